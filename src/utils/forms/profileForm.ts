import { z } from 'zod';

import {
  type RequirementProfile,
  requirementProfileSchema,
  type Requirements,
} from '@/src/data/schemas/profile';

import { formatNumberInput, parseNumberInput } from './numberInput';

export type ProfileFields = Omit<RequirementProfile, 'id'>;
export type ProfileFormValues = Record<keyof ProfileFields, string>;
type TierFormValues = Omit<ProfileFormValues, 'title' | 'notes'>;

export const profileFormSchema = z.preprocess(
  (values: ProfileFormValues) => ({
    ...values,
    minCpu: values.minCpu.trim() || null,
    minGpu: values.minGpu.trim() || null,
    minRamGb: parseNumberInput(values.minRamGb),
    minStorageGb: parseNumberInput(values.minStorageGb),
    recommendedCpu: values.recommendedCpu.trim() || null,
    recommendedGpu: values.recommendedGpu.trim() || null,
    recommendedRamGb: parseNumberInput(values.recommendedRamGb),
    recommendedStorageGb: parseNumberInput(values.recommendedStorageGb),
  }),
  requirementProfileSchema.omit({ id: true }),
);

export function createTierFormValues(
  { minimum, recommended }: Omit<Requirements, 'notes'>,
  locale: string,
): TierFormValues {
  return {
    minCpu: minimum?.cpu ?? '',
    minGpu: minimum?.gpu ?? '',
    minRamGb: formatNumberInput(minimum?.ramGb ?? null, locale),
    minStorageGb: formatNumberInput(minimum?.storageGb ?? null, locale),
    recommendedCpu: recommended?.cpu ?? '',
    recommendedGpu: recommended?.gpu ?? '',
    recommendedRamGb: formatNumberInput(recommended?.ramGb ?? null, locale),
    recommendedStorageGb: formatNumberInput(recommended?.storageGb ?? null, locale),
  };
}

/** Appends the lines of `addedNotes` that `notes` lacks, so filling the form never erases typed notes. */
export function mergeNotes(notes: string, addedNotes: string): string {
  const lines = notes.split('\n');
  return [...lines, ...addedNotes.split('\n').filter((line) => !lines.includes(line))].join('\n').trim();
}
