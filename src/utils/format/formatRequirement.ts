import type { TFunction } from 'i18next';

import type { ChipType } from '@/src/data/catalog/types';
import type { RequirementProfile, RequirementTier } from '@/src/data/schemas/profile';
import { getTier } from '@/src/utils/comparison/compareProfile';
import { describeRequirement, type RequirementFact } from '@/src/utils/comparison/describeRequirement';
import type { ComparisonKey } from '@/src/utils/comparison/types';

import { formatGb, joinDetails } from './formatValues';
import { shortenChipName } from './shortenChipName';

export function formatFact(fact: RequirementFact, t: TFunction): string {
  if (!('value' in fact)) return t(`fact.${fact.kind}`);
  const { kind, value } = fact;
  if (kind === 'cores' || kind === 'threads') return t(`format.${kind}`, { count: value });
  return kind === 'clockGhz' ? t('format.gigahertz', { value }) : t(`fact.${kind}`, { value });
}

/** Returns each requirement that `tier` states, in full. */
export function formatTierRows(
  { cpu, gpu, ramGb, storageGb }: RequirementTier,
  t: TFunction,
): { key: ComparisonKey; text: string }[] {
  const rows = [
    { key: 'cpu', text: cpu },
    { key: 'gpu', text: gpu },
    { key: 'ram', text: ramGb && formatGb(ramGb, t) },
    { key: 'storage', text: storageGb && formatGb(storageGb, t) },
  ] as const;
  return rows.flatMap(({ key, text }) => (text ? { key, text } : []));
}

function summarizeChipText(type: ChipType, text: string | null, t: TFunction): string | null {
  if (!text) return null;
  const {
    names: [name],
    facts: [fact],
  } = describeRequirement(type, text);
  if (name) return shortenChipName(name);
  return fact ? formatFact(fact, t) : text;
}

function summarizeTier({ cpu, gpu, ramGb, storageGb }: RequirementTier, t: TFunction): string {
  const summary = joinDetails([
    summarizeChipText('cpu', cpu, t),
    summarizeChipText('gpu', gpu, t),
    ramGb !== null && formatGb(ramGb, t),
  ]);
  if (summary || storageGb === null) return summary;
  return t('comparison.needsFree', { size: formatGb(storageGb, t) });
}

/** Returns one line for a list row: "Core i5-8400 · GTX 1060 · 12 GB". */
export function summarizeProfile(profile: RequirementProfile, t: TFunction): string {
  return (
    summarizeTier(getTier(profile, 'minimum'), t) ||
    summarizeTier(getTier(profile, 'recommended'), t) ||
    t('profiles.noRequirements')
  );
}
