import type { TFunction } from 'i18next';

import { describeRequirement } from '@/src/utils/comparison/describeRequirement';
import type {
  ChipRow,
  ComparisonReason,
  ComparisonRow,
  ProfileComparison,
} from '@/src/utils/comparison/types';
import { getUnmetKeys } from '@/src/utils/profiles/verdicts';

import { formatGb, joinDetails } from './formatValues';

function joinAlternatives(names: readonly string[], t: TFunction): string {
  return names.join(` ${t('common.or')} `);
}

export function formatActual(row: ComparisonRow, t: TFunction): string {
  if ('requiredNames' in row) return row.actual || t('home.notAdded');
  if (row.actualGb === null) return t('home.notAdded');
  const size = formatGb(row.actualGb, t);
  return row.key === 'storage' ? t('comparison.inTotal', { size }) : size;
}

/** Returns the line as entered unless it consists of recognized models, so no alternative or clock is hidden. */
function formatChipRequirement({ key, required, requiredNames }: ChipRow, t: TFunction): string {
  const { hasUnrecognizedModel, hasFamily } = describeRequirement(key, required);
  if (requiredNames.length === 0 || hasUnrecognizedModel || hasFamily) return required;
  return joinAlternatives(requiredNames, t);
}

export function formatRequired(row: ComparisonRow, t: TFunction): string {
  if ('requiredNames' in row) return t('comparison.needs', { requirement: formatChipRequirement(row, t) });
  const size = formatGb(row.requiredGb, t);
  return row.key === 'storage'
    ? t('comparison.needsFree', { size })
    : t('comparison.needs', { requirement: size });
}

function formatReason(reason: ComparisonReason, t: TFunction): string {
  if (reason.code === 'unrecognized_part') return t('reason.unrecognized_part', { name: reason.partName });
  if (reason.code === 'ambiguous_variant')
    return t('reason.ambiguous_variant', { names: joinAlternatives(reason.variantNames, t) });
  if ('required' in reason)
    return t(`reason.${reason.code}`, { required: reason.required, actual: reason.actual });
  return t(`reason.${reason.code}`);
}

/** Returns "Close call" and the reason, as far as each applies; empty for a row that is plainly met. */
export function formatRemark(row: ComparisonRow, t: TFunction): string {
  const isCloseCall = 'isCloseCall' in row && row.isCloseCall;
  return joinDetails([isCloseCall && t('comparison.closeCall'), row.reason && formatReason(row.reason, t)]);
}

/** Names the parts that are below the minimum; `null` when none is. */
export function formatUnmetRequirements({ minimum }: ProfileComparison, t: TFunction): string | null {
  const unmetKeys = getUnmetKeys(minimum);
  const [firstKey] = unmetKeys;
  if (!firstKey) return null;
  if (unmetKeys.length === 1) return t(`profiles.partBelowMinimum.${firstKey}`);
  return t('profiles.belowMinimum', { parts: unmetKeys.map((key) => t(`componentType.${key}`)).join(', ') });
}

export function formatVerdictSummary({ minimum, verdict }: ProfileComparison, t: TFunction): string {
  if (verdict === 'unknown' && minimum.rows.length === 0) return t('comparison.summary.empty');
  const [unmetKey, ...otherUnmetKeys] = getUnmetKeys(minimum);
  if (!unmetKey || otherUnmetKeys.length > 0) return t(`comparison.summary.${verdict}`);
  // An unknown row could fall short too, so "only" would promise that one upgrade is enough.
  return minimum.rows.some((row) => row.status === 'unknown')
    ? t('profiles.belowMinimum', { parts: t(`componentType.${unmetKey}`) })
    : t(`comparison.onlyShortfall.${unmetKey}`);
}
