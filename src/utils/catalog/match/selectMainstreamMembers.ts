import type { ChipEntry } from '@/src/data/catalog/types';

import { sortWeakestFirst } from './variants';

/** Intel's high-end desktop platform: "Core i7-6800K", "Core i9-7900X". */
const HIGH_END_DESKTOP = /^Core i(?:7-\d[89]\d\dK|\d-\d+XE?)$/;
/** Low-power and cut-down editions: "Core i5-4570T", "Athlon II X4 600e", "GeForce 7300 LE". */
const REDUCED_EDITION = /(?:\d(?:T|S|TE|GE|e|u)| LE| SE| OEM)$/;

function filterWithFallback(
  entries: readonly ChipEntry[],
  predicate: (entry: ChipEntry) => boolean,
): readonly ChipEntry[] {
  const kept = entries.filter(predicate);
  return kept.length > 0 ? kept : entries;
}

/** Returns the mainstream desktop `members` of a family, weakest first, or all of them when it has no such member. */
export function selectMainstreamMembers(members: readonly ChipEntry[]): ChipEntry[] {
  const desktopMembers = filterWithFallback(members, ({ segment }) => segment === 'desktop');
  return sortWeakestFirst(
    filterWithFallback(
      desktopMembers,
      ({ name }) => !REDUCED_EDITION.test(name) && !HIGH_END_DESKTOP.test(name),
    ),
  );
}
