import { z } from 'zod';

import {
  type RequirementProfile,
  requirementProfileSchema,
  type Requirements,
  TIER_FIELD_NAMES,
  TIER_NAMES,
} from '@/src/data/schemas/profile';

import { formatNumberInput, parseNumberInput } from './numberInput';

export type ProfileFields = Omit<RequirementProfile, 'id'>;
export type ProfileFormValues = Record<keyof ProfileFields, string>;
type TierFormValues = Omit<ProfileFormValues, 'title' | 'notes'>;

const SEPARATOR_CHARACTER = /[/,;|\n／，；｜、]/; // "/" in "GTX 1060 / RX 580"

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

/** Like `createTierFormValues`, but omits the fields of a `null` tier instead of blanking them. */
export function createStatedTierFormValues(
  tiers: Omit<Requirements, 'notes'>,
  locale: string,
): Partial<TierFormValues> {
  const values = createTierFormValues(tiers, locale);
  const fieldNames = TIER_NAMES.flatMap((name) => (tiers[name] ? Object.values(TIER_FIELD_NAMES[name]) : []));
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, values[fieldName]]));
}

/** Replaces the lines that an earlier fill added with `addedNotes`, and keeps every line that the user typed. */
export function mergeNotes(notes: string, previouslyAddedNotes: string, addedNotes: string): string {
  const generatedLines = `${previouslyAddedNotes}\n${addedNotes}`.split('\n').filter(Boolean);
  const typedLines = notes.split('\n').filter((line) => !generatedLines.includes(line));
  return [...typedLines, addedNotes].join('\n').trim();
}

/** Splits "GTX 1060 / rx 58" after its last separator. `orWord` is "or" in the user's language. */
export function splitLastAlternative(
  text: string,
  orWord: string,
): { prefix: string; lastAlternative: string } {
  // Japanese writes "or" without surrounding spaces.
  const separator = new RegExp(`${SEPARATOR_CHARACTER.source}|\\s(?:or|${orWord})\\s|または`, 'gi');
  const separatorEnds = [...text.matchAll(separator)].map((match) => match.index + match[0].length);
  const lastAlternative = text.slice(Math.max(0, ...separatorEnds)).trimStart();
  return { prefix: text.slice(0, text.length - lastAlternative.length), lastAlternative };
}
