import type { ChipEntry, ChipType } from '@/src/data/catalog/types';

import { listStatedVariants, matchText } from './matchText';

/**
 * Returns one entry for each specific model in `text`, in text order. Families, series and excluded
 * models are left out. A name without a size gives its weakest variant, as in a comparison.
 */
export function matchCatalogEntries(type: ChipType, text: string): ChipEntry[] {
  const match = matchText(type, text);
  const entries = match.mentions.flatMap((mention) => {
    const { referent, start, end } = mention;
    if (referent.kind !== 'model')
      return (end - start === match.tokens.length && referent.sameNameEntry) || [];
    return listStatedVariants(match, mention).slice(0, 1);
  });
  return [...new Set(entries)];
}
