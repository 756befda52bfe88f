import type { ChipEntry, ChipType } from '@/src/data/catalog/types';

import { findMentions } from './findMentions';
import { findStatements, getOwnedValues } from './findStatements';
import { splitExclusions } from './text/splitExclusions';
import { tokenize } from './text/tokenize';
import { getModelName, selectVariants } from './variants';

/**
 * Returns one entry for each specific model in `text`, in text order. Families, series and excluded
 * models are left out. A name without a size gives the entry of exactly that name, or else its weakest variant.
 */
export function matchCatalogEntries(type: ChipType, text: string): ChipEntry[] {
  const tokens = splitExclusions(tokenize(text)).included;
  const mentions = findMentions(type, tokens);
  const sizesGb = getOwnedValues(findStatements(tokens, mentions, 'sizeGb'));
  const entries = mentions.flatMap((mention) => {
    const { referent, start, end } = mention;
    if (referent.kind !== 'model') return (end - start === tokens.length && referent.namesake) || [];
    const variants = selectVariants(referent.entries, sizesGb.get(mention) ?? null);
    return variants.find((variant) => variant.name === getModelName(variant)) ?? variants.slice(0, 1);
  });
  return [...new Set(entries)];
}
