import type { Statement } from '@/src/utils/catalog/match/findStatements';
import { getToken, type Token } from '@/src/utils/catalog/match/text/token';
import type { Mention } from '@/src/utils/catalog/match/types';

import { getFactValue } from './factValues';

export interface Line {
  tokens: readonly Token[];
  mentions: readonly Mention[];
}

type CountedKind = 'vramGb' | 'cores' | 'threads';

const NEIGHBOUR_DISTANCE = 3;

function hasNeighbour({ tokens }: Line, { index, owner }: Statement, word: string): boolean {
  const start = Math.max(index - NEIGHBOUR_DISTANCE, owner && owner.end <= index ? owner.end : 0);
  return tokens.slice(start, index + NEIGHBOUR_DISTANCE + 1).some(({ text }) => text === word);
}

/** The wording sets the only quantity of a line apart from the model beside it. */
function isWordedForLine(line: Line, statement: Statement, owner: Mention, kind: CountedKind): boolean {
  const { tokens, mentions } = line;
  // "Quad-core Intel Core i5", "Radeon HD 5000 series 1 GB".
  if (mentions.length === 1 && owner.referent.kind === 'family') return true;
  // "2 GB GTX 660 / HD 7850", "6-core Ryzen 5 1600".
  if (statement.index < owner.start)
    return owner === mentions[0] && (mentions.length > 1 || kind !== 'vramGb');
  if (owner !== mentions[mentions.length - 1]) return false;
  if (
    hasNeighbour(line, statement, 'with') ||
    (getToken(tokens, statement.index + 1).isJoined && getToken(tokens, statement.index + 1).text === '+')
  )
    return true;
  const followsComma = tokens.slice(owner.end, statement.index).some((token) => token.kind === 'comma');
  if (kind !== 'vramGb') return followsComma;
  // "GTX 1060 / RX 580 - 6GB VRAM" and "GTX 970, 4 GB VRAM", but not "RTX 3060 (VRAM 12GB)".
  return hasNeighbour(line, statement, 'vram') && (mentions.length > 1 || followsComma);
}

function isReachedByEveryModel({ mentions }: Line, { value }: Statement, kind: CountedKind): boolean {
  return mentions.every(
    ({ referent }) =>
      referent.entries.length === 0 ||
      referent.entries.some((entry) => (getFactValue(entry, kind) ?? value) >= value),
  );
}

function isForWholeLine(line: Line, statement: Statement, ownedCount: number, kind: CountedKind): boolean {
  const { owner } = statement;
  if (!owner) return true;
  if (ownedCount > 1) return false;
  if (owner === line.mentions[line.mentions.length - 1] && hasNeighbour(line, statement, 'minimum'))
    return true;
  return isWordedForLine(line, statement, owner, kind) && isReachedByEveryModel(line, statement, kind);
}

/**
 * Returns the lowest of the `statements` that bind the whole line, or `null` when each only describes
 * the alternative beside it, as in "GTX 1060 6GB or RX 580 8GB".
 */
export function getLineValue(line: Line, statements: readonly Statement[], kind: CountedKind): number | null {
  if (statements.length === 0) return null;
  const ownedCount = statements.filter(({ owner }) => owner).length;
  const values = statements
    .filter((statement) => isForWholeLine(line, statement, ownedCount, kind))
    .map(({ value }) => value);
  return values.length > 0 ? values.reduce((left, right) => Math.min(left, right)) : null;
}
