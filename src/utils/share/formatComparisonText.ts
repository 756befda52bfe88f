import type { TFunction } from 'i18next';

import { type RequirementProfile, TIER_NAMES } from '@/src/data/schemas/profile';
import type { ComparisonRow, ProfileComparison } from '@/src/utils/comparison/types';
import { formatActual, formatRemark, formatRequired } from '@/src/utils/format/formatComparison';
import { joinDetails } from '@/src/utils/format/formatValues';

function formatRow(row: ComparisonRow, t: TFunction): string {
  const details = [
    t(`status.${row.status}`),
    formatActual(row, t),
    formatRequired(row, t),
    formatRemark(row, t),
  ];
  return `${t(`componentType.${row.key}`)}: ${joinDetails(details)}`;
}

export function formatComparisonText(
  { title, notes }: RequirementProfile,
  rigName: string,
  comparison: ProfileComparison,
  t: TFunction,
): string {
  const tierBlocks = TIER_NAMES.flatMap((tierName) => {
    const rows = comparison[tierName]?.rows ?? [];
    return rows.length === 0
      ? []
      : [t(`tier.${tierName}`), ...rows.map((row) => formatRow(row, t))].join('\n');
  });
  const heading = `${joinDetails([title, rigName])}\n${t(`verdict.${comparison.verdict}`)}`;
  const notesBlock = notes && `${t('comparison.notChecked')}\n${notes}`;
  return [heading, ...tierBlocks, notesBlock, t('comparison.estimate')].filter(Boolean).join('\n\n');
}
