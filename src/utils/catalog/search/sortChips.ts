import type { ChipEntry } from '@/src/data/catalog/types';

/** A series digit and the digits that number a model within it: "3060" in "RTX 3060", "2400" in "i5-12400". */
const SERIES_AND_MODEL = /\d{3,4}(?!\d)/;
/** Low-power, business and regional editions: "Core i5-12400T", "Ryzen 5 PRO 5650G", "HD Graphics P530". */
const NICHE_EDITION = /\d(?:T|S|GE|GT|SP)\b| (?:PRO|OEM|D|MAX|Graphics P\d+)\b/;
/** "GeForce RTX 3060 8GB" */
const MEMORY_SUFFIX = / [\d.]+[GM]B$/;
const LAST_LEGACY_YEAR = 2010;

/** Lower values are suggested first. */
const PRIORITY = { desktop: 0, secondary: 1, rare: 2 } as const;

/** "GeForce RTX 3060 Ti" gives "GeForce RTX 3000". */
function getSeries(name: string): string {
  const match = SERIES_AND_MODEL.exec(name);
  return match ? name.slice(0, match.index + 1).padEnd(match.index + match[0].length, '0') : name;
}

function groupBySeries(chips: readonly ChipEntry[]): Map<string, ChipEntry[]> {
  const chipsBySeries = new Map<string, ChipEntry[]>();
  chips.forEach((chip) => {
    const series = getSeries(chip.name);
    const seriesChips = chipsBySeries.get(series);
    if (seriesChips) seriesChips.push(chip);
    else chipsBySeries.set(series, [chip]);
  });
  return chipsBySeries;
}

/** The main variant of a card has no memory suffix or, if every variant has one, the most memory. */
function isSecondaryMemoryVariant(chip: ChipEntry, seriesChips: readonly ChipEntry[]): boolean {
  if (chip.type !== 'gpu' || !MEMORY_SUFFIX.test(chip.name)) return false;
  const model = chip.name.replace(MEMORY_SUFFIX, '');
  return seriesChips.some(
    (other) =>
      other.type === 'gpu' &&
      other.name.replace(MEMORY_SUFFIX, '') === model &&
      (other.name === model || (other.vramGb ?? 0) > (chip.vramGb ?? 0)),
  );
}

function getPriority(chip: ChipEntry, seriesChips: readonly ChipEntry[]): 0 | 1 | 2 {
  if (chip.segment === 'workstation' || chip.releaseYear <= LAST_LEGACY_YEAR) return PRIORITY.rare;
  if (NICHE_EDITION.test(chip.name)) return PRIORITY.rare;
  if (chip.segment !== 'desktop' || isSecondaryMemoryVariant(chip, seriesChips)) return PRIORITY.secondary;
  return PRIORITY.desktop;
}

/** Returns `chips` in suggestion order: by priority, then the newest series, then by name. */
export function sortChips(chips: readonly ChipEntry[]): ChipEntry[] {
  const sortedSeries = [...groupBySeries(chips)]
    .map(([name, seriesChips]) => ({
      name,
      seriesChips: seriesChips.sort((first, second) => (first.name < second.name ? -1 : 1)),
      launchYear: Math.min(...seriesChips.map((chip) => chip.releaseYear)),
    }))
    .sort((first, second) => second.launchYear - first.launchYear || (first.name > second.name ? -1 : 1));

  const chipsByPriority: [ChipEntry[], ChipEntry[], ChipEntry[]] = [[], [], []];
  sortedSeries.forEach(({ seriesChips }) => {
    seriesChips.forEach((chip) => chipsByPriority[getPriority(chip, seriesChips)].push(chip));
  });
  const [desktopChips, secondaryChips, rareChips] = chipsByPriority;
  return desktopChips.concat(secondaryChips, rareChips);
}
