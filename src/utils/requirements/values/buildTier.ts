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

/** Tells "Threads: 12" from a forum's "Threads: 1,204". */
const LEADING_COUNT = /^\d\d?(?![.,]?\d)/;

function joinChipValues(values: readonly FieldValue[], field: 'cpu' | 'gpu'): string {
  const chipValues = selectValues(values, field).filter(({ text }) => !PLACEHOLDER.test(text));
  // Labelled lines are alternatives ("CPU (Intel)", "CPU (AMD)"); unlabelled ones were split at commas.
  return [...new Set(chipValues.map(({ text }) => text))].join(chipValues[0]?.label ? ' / ' : ', ');
}

/** Appends each core or thread count in the page's words: "3 GHz; Cores: 6". */
function buildCpuText(values: readonly FieldValue[]): string {
  const counts = selectValues(values, 'cores')
    .filter(({ text }) => LEADING_COUNT.test(text))
    .map(({ label, text }) => `${label}: ${text}`);
  const cpuText = [joinChipValues(values, 'cpu'), ...counts].filter(Boolean).join(FACT_SEPARATOR);
  return truncateText(cpuText, LIMITS.profileChipTextLength);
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
    cpu: buildCpuText(values) || null,
    gpu: buildGpuText(tierName, values, sizes) || null,
    ramGb: resolveRamGb(sizes, values),
    storageGb: resolveStorageGb(sizes),
  };
  return Object.values(tier).some((value) => value !== null) ? tier : null;
}
