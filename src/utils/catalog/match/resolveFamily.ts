import type { ChipType } from '@/src/data/catalog/types';

import { getChipIndex } from './chipIndex';
import { createFamily } from './createFamily';
import { EARLY_FAMILIES, FAMILY_ROWS } from './families';
import { createLazy, memoize } from './memoize';
import type { Referent } from './types';

const getFamilies = memoize((type: ChipType) =>
  FAMILY_ROWS[type].flatMap(([name, manufacturer, spellings, members]) => {
    const getFamily = createLazy(() => {
      const entries = members
        ? getChipIndex(type).entries.filter(
            (entry) => entry.manufacturer === manufacturer && members.test(entry.name),
          )
        : [];
      return {
        ...createFamily(name, manufacturer, entries),
        predatesCatalog: !members || EARLY_FAMILIES.has(name),
      };
    });
    return spellings.split(',').map((spelling) => ({ words: spelling.split(' '), getFamily }));
  }),
);

export const getFamilyWords = memoize(
  (type: ChipType): ReadonlySet<string> => new Set(getFamilies(type).flatMap(({ words }) => words)),
);

/** Returns the family that `words` name ("intel", "core", "i5"), or `null`. */
export function resolveFamily(type: ChipType, words: readonly string[]): Referent | null {
  const isStated = (word: string): boolean => words.includes(word);
  return (
    getFamilies(type)
      .find((family) => family.words.every(isStated))
      ?.getFamily() ?? null
  );
}
