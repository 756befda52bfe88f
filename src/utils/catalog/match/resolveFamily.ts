import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { createLazy, memoizeByType } from '@/src/utils/cache/memoize';

import { getChipEntries } from './chipIndex';
import { ARCHITECTURE_ROWS, EARLY_FAMILIES, FAMILY_ROWS, type FamilyRow } from './families';
import { selectMainstreamMembers } from './selectMainstreamMembers';
import type { Referent } from './types';

interface ManufacturerEntries {
  desktopEntries: ChipEntry[];
  otherEntries: ChipEntry[];
}

const getEntriesByManufacturer = memoizeByType((type) => {
  const entriesByManufacturer: Record<string, ManufacturerEntries> = {};
  getChipEntries(type).forEach((entry) => {
    const group = (entriesByManufacturer[entry.manufacturer] ??= { desktopEntries: [], otherEntries: [] });
    (entry.segment === 'desktop' ? group.desktopEntries : group.otherEntries).push(entry);
  });
  return entriesByManufacturer;
});

function createFamily(type: ChipType, row: FamilyRow): Referent {
  const [name, manufacturer, , memberPattern] = row;
  if (!memberPattern) return { kind: 'family', name, manufacturer, entries: [], predatesCatalog: true };
  const isMember = (entry: ChipEntry): boolean => memberPattern.test(entry.name);
  const { desktopEntries = [], otherEntries = [] } = getEntriesByManufacturer(type)[manufacturer] ?? {};
  // Only a family without desktop members is represented by its others.
  const desktopMembers = desktopEntries.filter(isMember);
  const members = desktopMembers.length > 0 ? desktopMembers : otherEntries.filter(isMember);
  return {
    kind: 'family',
    name,
    manufacturer,
    entries: selectMainstreamMembers(members),
    predatesCatalog: EARLY_FAMILIES.has(name),
    isArchitecture: ARCHITECTURE_ROWS.includes(row),
  };
}

const getSpellings = memoizeByType((type) =>
  FAMILY_ROWS[type].flatMap((row) => {
    const [, , spellings] = row;
    const getFamily = createLazy(() => createFamily(type, row));
    return spellings.split(',').map((spelling) => ({ words: spelling.split(' '), getFamily }));
  }),
);

export function listFamilyWords(type: ChipType): string[] {
  return getSpellings(type).flatMap(({ words }) => words);
}

/** Returns the family that `words` name ("intel", "core", "i5"), or `null`. */
export function resolveFamily(type: ChipType, words: readonly string[]): Referent | null {
  const isStated = (word: string): boolean => words.includes(word);
  return (
    getSpellings(type)
      .find((spelling) => spelling.words.every(isStated))
      ?.getFamily() ?? null
  );
}
