import type { ChipEntry } from '@/src/data/catalog/types';

/** The name up to the generation digits: "GeForce RTX 3" of "GeForce RTX 3060", "Core i5-12" of "Core i5-12400". */
const SERIES_PREFIX = /^.*?\d(?=\d{2,3}(?!\d))/;
/** "GeForce RTX 3060 8GB" */
const MEMORY_SUFFIX = / \d+ ?GB$/;

const SEGMENT_PRIORITIES: Record<ChipEntry['segment'], number> = {
  desktop: 0,
  handheld: 1,
  laptop: 1,
  integrated: 1,
  workstation: 2,
};

function getSeries(name: string): string {
  return SERIES_PREFIX.exec(name)?.[0] ?? name;
}

function getPriority(chip: ChipEntry): number {
  return SEGMENT_PRIORITIES[chip.segment] + (MEMORY_SUFFIX.test(chip.name) ? 1 : 0);
}

/** Returns `chips` in suggestion order: desktop parts first, then the newest series, then by name. */
export function sortChips(chips: readonly ChipEntry[]): ChipEntry[] {
  const launchYears = new Map<string, number>();
  for (const { name, releaseYear } of chips) {
    const series = getSeries(name);
    launchYears.set(series, Math.min(releaseYear, launchYears.get(series) ?? releaseYear));
  }
  return chips
    .map((chip) => ({ chip, priority: getPriority(chip), year: launchYears.get(getSeries(chip.name)) ?? 0 }))
    .sort((a, b) => a.priority - b.priority || b.year - a.year || (a.chip.name < b.chip.name ? -1 : 1))
    .map(({ chip }) => chip);
}
