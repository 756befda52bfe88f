import { getCatalogEntries } from '@/src/data/catalog/getCatalogEntries';
import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { createComponentInput } from '@/src/data/schemas/component';
import { identifyChip } from '@/src/utils/catalog/match/identifyChip';
import { compareRig } from '@/src/utils/comparison/compareRig';
import type { ComparisonRow, ProfileComparison } from '@/src/utils/comparison/types';

const MANUFACTURERS: Record<ChipType, readonly string[]> = { cpu: ['AMD', 'Intel'], gpu: ['NVIDIA', 'AMD'] };

/** Parts this much older than the catalog's newest are rarely still in shops. */
const MAX_AGE_YEARS = 3;

function listRecentDesktopChips(type: ChipType): ChipEntry[] {
  const chips = getCatalogEntries(type).filter((entry) => entry.perfScore !== null);
  const newestYear = Math.max(...chips.map(({ releaseYear }) => releaseYear));
  return chips
    .filter(({ segment, releaseYear }) => segment === 'desktop' && releaseYear >= newestYear - MAX_AGE_YEARS)
    .sort((first, second) => first.perfScore - second.perfScore);
}

/** Returns whether the part meets each of `rows` that is not met now, and fails none of the others. */
function satisfiesRows({ type, name }: ChipEntry, rows: readonly ComparisonRow[]): boolean {
  const rig = {
    components: [{ ...createComponentInput(type, { name }), id: name, rigId: name, sortIndex: 0 }],
  };
  return rows.every(({ required, status }) => {
    const { verdict } = compareRig(rig, {
      cpu: null,
      gpu: null,
      ramGb: null,
      storageGb: null,
      [type]: required,
    });
    return status === 'not_met' ? verdict === 'met' : verdict !== 'not_met';
  });
}

/**
 * Returns each main manufacturer's weakest recent desktop part that meets every minimum the rig's `type` misses.
 * A suggestion is never slower than the rig's part and never fails a minimum that the rig's part meets.
 */
export function suggestUpgrades(type: ChipType, comparisons: readonly ProfileComparison[]): ChipEntry[] {
  const decidedRows = comparisons
    .flatMap(({ minimum }) => minimum.rows)
    .filter((row) => row.key === type && row.status !== 'unknown')
    // The most demanding line comes first, because it rules out most candidates.
    .sort((first, second) => (first.ratio ?? 0) - (second.ratio ?? 0));
  const unmetRow = decidedRows.find((row) => row.status === 'not_met');
  if (!unmetRow) return [];

  const currentScore = identifyChip(type, unmetRow.actual).at(-1)?.perfScore ?? 0;
  const candidates = listRecentDesktopChips(type).filter(({ perfScore }) => perfScore >= currentScore);
  return MANUFACTURERS[type].flatMap(
    (manufacturer) =>
      candidates.find((entry) => entry.manufacturer === manufacturer && satisfiesRows(entry, decidedRows)) ??
      [],
  );
}
