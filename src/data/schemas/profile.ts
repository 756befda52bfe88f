import { z } from 'zod';

import { idSchema } from './common';
import { LIMITS } from './limits';

export const TIER_NAMES = ['minimum', 'recommended'] as const;
export type TierName = (typeof TIER_NAMES)[number];

const chipTextSchema = z.string().trim().max(LIMITS.profileChipTextLength).nullable();
const ramGbSchema = z.number().positive().max(LIMITS.profileRamGb).nullable();
const storageGbSchema = z.number().positive().max(LIMITS.storageGb).nullable();

export const requirementProfileSchema = z.object({
  id: idSchema,
  title: z.string().trim().min(1).max(LIMITS.profileTitleLength),
  minCpu: chipTextSchema,
  minGpu: chipTextSchema,
  minRamGb: ramGbSchema,
  minStorageGb: storageGbSchema,
  recommendedCpu: chipTextSchema,
  recommendedGpu: chipTextSchema,
  recommendedRamGb: ramGbSchema,
  recommendedStorageGb: storageGbSchema,
  notes: z.string().trim().max(LIMITS.profileNotesLength),
});
export type RequirementProfile = z.infer<typeof requirementProfileSchema>;

export const EMPTY_PROFILE_FIELDS: Omit<RequirementProfile, 'id'> = {
  title: '',
  minCpu: null,
  minGpu: null,
  minRamGb: null,
  minStorageGb: null,
  recommendedCpu: null,
  recommendedGpu: null,
  recommendedRamGb: null,
  recommendedStorageGb: null,
  notes: '',
};

/** The profile field that holds each `RequirementTier` field. */
export const TIER_FIELD_NAMES = {
  minimum: { cpu: 'minCpu', gpu: 'minGpu', ramGb: 'minRamGb', storageGb: 'minStorageGb' },
  recommended: {
    cpu: 'recommendedCpu',
    gpu: 'recommendedGpu',
    ramGb: 'recommendedRamGb',
    storageGb: 'recommendedStorageGb',
  },
} as const;

/** One tier of a profile. `cpu` and `gpu` are free text, interpreted at comparison time. */
export interface RequirementTier {
  cpu: string | null;
  gpu: string | null;
  ramGb: number | null;
  storageGb: number | null;
}

/** Both tiers of a game, as a store page or the bundled game list states them. */
export interface Requirements {
  minimum: RequirementTier | null;
  recommended: RequirementTier | null;
  notes: string;
}
