import type { ChipType } from '@/src/data/catalog/types';
import { findMentions } from '@/src/utils/catalog/match/findMentions';
import { findStatements, type Statement } from '@/src/utils/catalog/match/findStatements';
import { splitExclusions } from '@/src/utils/catalog/match/text/splitExclusions';
import type { Token, TokenKind } from '@/src/utils/catalog/match/text/token';
import { tokenize } from '@/src/utils/catalog/match/text/tokenize';
import type { Mention } from '@/src/utils/catalog/match/types';

/** One CPU or GPU line, read once for all rules. */
export interface Line {
  /** Without the negated and optional clauses. */
  tokens: readonly Token[];
  /** The tokens of the negated clauses. */
  excluded: readonly Token[];
  mentions: readonly Mention[];
  words: readonly string[];
  /** Several values of one kind are alternatives ("DX11, DX12 capable"), so the lowest is the one required. */
  lowestValues: Partial<Record<TokenKind, number>>;
  /** The quantities that may describe either one alternative or the whole line. */
  statements: Record<'vramGb' | 'cores' | 'threads' | 'clockGhz', readonly Statement[]>;
}

const NO_STATEMENTS: readonly Statement[] = [];

export function readLine(type: ChipType, text: string): Line {
  const { included: tokens, excluded } = splitExclusions(tokenize(text));
  const mentions = findMentions(type, tokens);
  const words: string[] = [];
  const lowestValues: Line['lowestValues'] = {};
  tokens.forEach((token) => {
    if (token.kind === 'word') words.push(token.text);
    else if (token.text === '')
      lowestValues[token.kind] = Math.min(token.value, lowestValues[token.kind] ?? Infinity);
  });
  const { sizeGb, cores, threads, clockGhz } = lowestValues;
  const statements = {
    vramGb: sizeGb ? findStatements(tokens, mentions, 'sizeGb') : NO_STATEMENTS,
    cores: cores ? findStatements(tokens, mentions, 'cores') : NO_STATEMENTS,
    threads: threads ? findStatements(tokens, mentions, 'threads') : NO_STATEMENTS,
    clockGhz: clockGhz ? findStatements(tokens, mentions, 'clockGhz') : NO_STATEMENTS,
  };
  return { tokens, excluded, mentions, words, lowestValues, statements };
}
