import type { ChipEntry, ChipType } from '@/src/data/catalog/types';

import { listStatedVariants, matchText, type TextMatch } from './matchText';
import type { Mention } from './types';

function getMentionedEntry(match: TextMatch, mention: Mention): ChipEntry | undefined {
  if (mention.referent.kind === 'model') return listStatedVariants(match, mention)[0];
  const isWholeText = mention.end - mention.start === match.tokens.length;
  return isWholeText ? mention.referent.sameNameEntry : undefined;
}

/**
 * Returns one entry for each specific model in `text`, in text order. Families, series and excluded
 * models are left out. A name without a size gives its weakest variant, as in a comparison.
 */
export function matchCatalogEntries(type: ChipType, text: string): ChipEntry[] {
  const match = matchText(type, text);
  const entries: ChipEntry[] = [];
  match.mentions.forEach((mention) => {
    const entry = getMentionedEntry(match, mention);
    if (entry && !entries.includes(entry)) entries.push(entry);
  });
  return entries;
}
