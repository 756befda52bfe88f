import type { ChipEntry } from '@/src/data/catalog/types';

import type { Referent } from './types';
import { sortWeakestFirst } from './variants';

/** Low-power and cut-down editions: "Core i5-4570T", "Athlon II X4 600e", "GeForce 7300 LE". */
const REDUCED_EDITION = /\d(?:T|S|TE|GE|e|u)$| (?:LE|SE|OEM)$/;

function keepIfAny(
  entries: readonly ChipEntry[],
  predicate: (entry: ChipEntry) => boolean,
): readonly ChipEntry[] {
  const kept = entries.filter(predicate);
  return kept.length > 0 ? kept : entries;
}

/** Creates a family from its mainstream desktop `members`, or from all of them when it has no such member. */
export function createFamily(name: string, manufacturer: string, members: readonly ChipEntry[]): Referent {
  const desktopMembers = keepIfAny(members, ({ segment }) => segment === 'desktop');
  const mainstreamMembers = keepIfAny(desktopMembers, (entry) => !REDUCED_EDITION.test(entry.name));
  return { kind: 'family', name, manufacturer, entries: sortWeakestFirst(mainstreamMembers) };
}
