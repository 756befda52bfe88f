import type { ChipEntry, ChipType } from '@/src/data/catalog/types';

import { findMentions } from './findMentions';
import { findStatements, getOwnedValues, type Statement } from './findStatements';
import { splitExclusions } from './text/splitExclusions';
import type { Token } from './text/token';
import { tokenize } from './text/tokenize';
import type { Mention } from './types';
import { selectVariants } from './variants';

/** The names in a text, and the memory sizes beside them. */
export interface TextMatch {
  /** Without the negated and optional clauses. */
  tokens: readonly Token[];
  /** The tokens of the negated clauses. */
  excluded: readonly Token[];
  mentions: readonly Mention[];
  sizeStatements: readonly Statement[];
  sizesGb: ReadonlyMap<Mention | null, number>;
}

export function matchText(type: ChipType, text: string): TextMatch {
  const { included: tokens, excluded } = splitExclusions(tokenize(text));
  const mentions = findMentions(type, tokens);
  const sizeStatements = type === 'gpu' ? findStatements(tokens, mentions, 'sizeGb') : [];
  return { tokens, excluded, mentions, sizeStatements, sizesGb: getOwnedValues(sizeStatements) };
}

/** Returns the variants of the model `mention` that have its stated size, weakest first; all for a bare name. */
export function listStatedVariants(
  { sizesGb }: Pick<TextMatch, 'sizesGb'>,
  mention: Mention,
): readonly ChipEntry[] {
  return selectVariants(mention.referent.entries, sizesGb.get(mention) ?? null);
}
