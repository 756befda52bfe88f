import { getCatalogEntries } from '@/src/data/catalog/getCatalogEntries';
import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { createComponentInput } from '@/src/data/schemas/component';
import { compareRig } from '@/src/utils/comparison/compareRig';
import type { ProfileComparison } from '@/src/utils/comparison/types';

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

function meetsEveryLine({ type, name }: ChipEntry, requirementLines: readonly string[]): boolean {
  const rig = {
    components: [{ ...createComponentInput(type, { name }), id: name, rigId: name, sortIndex: 0 }],
  };
  return requirementLines.every(
    (line) =>
      compareRig(rig, { cpu: null, gpu: null, ramGb: null, storageGb: null, [type]: line }).verdict === 'met',
  );
}

/** Returns each main manufacturer's weakest recent desktop part that meets every minimum the rig's `type` misses. */
export function suggestUpgrades(type: ChipType, comparisons: readonly ProfileComparison[]): ChipEntry[] {
  const unmetLines = comparisons
    .flatMap(({ minimum }) => minimum.rows)
    .filter((row) => row.key === type && row.status === 'not_met')
    // The most demanding line comes first, because it rules out most candidates.
    .sort((first, second) => (first.ratio ?? 0) - (second.ratio ?? 0))
    .map((row) => row.required);
  if (unmetLines.length === 0) return [];

  const candidates = listRecentDesktopChips(type);
  return MANUFACTURERS[type].flatMap(
    (manufacturer) =>
      candidates.find((entry) => entry.manufacturer === manufacturer && meetsEveryLine(entry, unmetLines)) ??
      [],
  );
}
