import type { ChipType } from '@/src/data/catalog/types';
import { findStatements, type Statement } from '@/src/utils/catalog/match/findStatements';
import { matchText, type TextMatch } from '@/src/utils/catalog/match/matchText';
import type { TokenKind } from '@/src/utils/catalog/match/text/token';

/** One CPU or GPU line, read once for all rules. */
export interface Line extends Omit<TextMatch, 'sizeStatements'> {
  words: readonly string[];
  /** Several values of one kind are alternatives ("DX11, DX12 capable"), so the lowest is the one required. */
  lowestValues: Partial<Record<TokenKind, number>>;
  /** The quantities that may describe either one alternative or the whole line. */
  statements: Record<'vramGb' | 'cores' | 'performanceCores' | 'threads' | 'clockGhz', readonly Statement[]>;
}

const NO_STATEMENTS: readonly Statement[] = [];

export function readLine(type: ChipType, text: string): Line {
  const { tokens, excluded, mentions, sizeStatements, sizesGb } = matchText(type, text);
  const words: string[] = [];
  const lowestValues: Line['lowestValues'] = {};
  tokens.forEach((token) => {
    if (token.kind === 'word') words.push(token.text);
    else if (token.text === '')
      lowestValues[token.kind] = Math.min(token.value, lowestValues[token.kind] ?? Infinity);
  });
  const { cores, threads, clockGhz } = lowestValues;
  const coreStatements = cores ? findStatements(tokens, mentions, 'cores') : NO_STATEMENTS;
  const statements = {
    vramGb: sizeStatements,
    cores: coreStatements,
    performanceCores: coreStatements.filter(({ index }) => tokens[index]?.countsPerformanceCores),
    threads: threads ? findStatements(tokens, mentions, 'threads') : NO_STATEMENTS,
    clockGhz: clockGhz ? findStatements(tokens, mentions, 'clockGhz') : NO_STATEMENTS,
  };
  return { tokens, excluded, mentions, sizesGb, words, lowestValues, statements };
}
