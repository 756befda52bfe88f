import { LIMITS } from '@/src/data/schemas/limits';
import type { RequirementTier, TierName } from '@/src/data/schemas/profile';

import { FACT_SEPARATOR, formatGraphicsFacts } from '../formatGraphicsFacts';
import type { FieldValue } from '../types';
import { PLACEHOLDER } from './keywords';
import { readGraphicsFacts } from './readGraphicsFacts';
import type { QualifiedSize } from './readSizes';
import { resolveRamGb, resolveStorageGb } from './resolveSizes';
import { selectValues } from './selectValues';
import { truncateText } from './truncateText';

function joinChipValues(values: readonly FieldValue[], field: 'cpu' | 'gpu'): string {
  const chipValues = selectValues(values, field).filter(({ text }) => !PLACEHOLDER.test(text));
  // Labelled lines are alternatives ("CPU (Intel)", "CPU (AMD)"); unlabelled ones were split at commas.
  return [...new Set(chipValues.map(({ text }) => text))].join(chipValues[0]?.label ? ' / ' : ', ');
}

function buildGpuText(
  tierName: TierName,
  values: readonly FieldValue[],
  sizes: readonly QualifiedSize[],
): string {
  const text = joinChipValues(values, 'gpu');
  const facts = formatGraphicsFacts(readGraphicsFacts(tierName, values, sizes, text));
  const gpuText = [text, ...facts].filter(Boolean).join(FACT_SEPARATOR);
  if (gpuText.length <= LIMITS.profileChipTextLength) return gpuText;
  // Truncation may remove a fact that `text` states, so every fact is appended.
  const suffix = ['', ...formatGraphicsFacts(readGraphicsFacts(tierName, values, sizes, ''))].join(
    FACT_SEPARATOR,
  );
  return truncateText(text, LIMITS.profileChipTextLength - suffix.length) + suffix;
}

/** Returns null when `values` and `sizes` hold nothing that can be compared. */
export function buildTier(
  tierName: TierName,
  values: readonly FieldValue[],
  sizes: readonly QualifiedSize[],
): RequirementTier | null {
  const tier = {
    cpu: truncateText(joinChipValues(values, 'cpu'), LIMITS.profileChipTextLength) || null,
    gpu: buildGpuText(tierName, values, sizes) || null,
    ramGb: resolveRamGb(sizes, values),
    storageGb: resolveStorageGb(sizes),
  };
  return Object.values(tier).some((value) => value !== null) ? tier : null;
}
