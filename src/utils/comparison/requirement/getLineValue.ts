import type { Statement } from '@/src/utils/catalog/match/findStatements';
import { getToken } from '@/src/utils/catalog/match/text/token';
import type { Mention } from '@/src/utils/catalog/match/types';

import { getFactValue } from './factValues';
import type { Line } from './readLine';

type CountedKind = 'vramGb' | 'cores' | 'performanceCores' | 'threads';

const NEIGHBOUR_DISTANCE = 3;

/** Looks for `word` near the statement, within its own sentence and after its owner. */
function hasNeighbour({ tokens }: Line, { index, owner }: Statement, word: string): boolean {
  const start = Math.max(index - NEIGHBOUR_DISTANCE, owner && owner.end <= index ? owner.end : 0);
  for (let tokenIndex = start; tokenIndex <= index + NEIGHBOUR_DISTANCE; tokenIndex += 1) {
    const { kind, text } = getToken(tokens, tokenIndex);
    if (tokenIndex > index && kind !== 'word') return false;
    if (text === word) return true;
  }
  return false;
}

/** "at least 4 GB", "1GB+", "Dedicated Memory: 2 GB". */
function isLowerBound(line: Line, statement: Statement): boolean {
  const next = getToken(line.tokens, statement.index + 1);
  return (
    (next.text === '+' && next.isJoined) ||
    (getToken(line.tokens, statement.index - 1).text === ':' && hasNeighbour(line, statement, 'dedicated')) ||
    hasNeighbour(line, statement, 'minimum') ||
    hasNeighbour(line, statement, 'required')
  );
}

/** Tells whether the wording sets the only quantity of a line apart from the name beside it. */
function isWordedForLine(line: Line, statement: Statement, owner: Mention, kind: CountedKind): boolean {
  const { tokens, mentions } = line;
  // "Intel Core i5 quad-core", "Radeon HD 5000 series 1 GB".
  if (mentions.length === 1 && owner.referent.kind === 'family') return true;
  // "2 GB GTX 660 / HD 7850", "6-core Ryzen 5 1600".
  if (statement.index < owner.end) return owner === mentions[0] && (mentions.length > 1 || kind !== 'vramGb');
  if (owner !== mentions[mentions.length - 1]) return false;
  if (hasNeighbour(line, statement, 'with')) return true;
  const followsComma = tokens.slice(owner.end, statement.index).some((token) => token.kind === 'comma');
  if (kind !== 'vramGb') return followsComma;
  // "GTX 660 / HD 7850, 2 GB", "GTX 1060 / RX 580 (6GB VRAM)" and "GTX 970, 4 GB VRAM", but not "RTX 3060 (12GB VRAM)".
  const indicators = [followsComma, mentions.length > 1, hasNeighbour(line, statement, 'vram')];
  return indicators.filter(Boolean).length >= 2;
}

function isReachedByEveryPart({ mentions }: Line, { value }: Statement, kind: CountedKind): boolean {
  return mentions.every(
    ({ referent: { entries } }) =>
      entries.length === 0 || entries.some((entry) => (getFactValue(entry, kind) ?? value) >= value),
  );
}

function listBindingStatements(line: Line, kind: CountedKind): readonly Statement[] {
  const statements = line.statements[kind];
  const owned = statements.filter(({ owner }) => owner);
  // "GTX 1060 (min. 6 GB) / RX 580 (min. 6 GB)".
  if (owned.every((statement) => isLowerBound(line, statement))) return statements;
  const only = owned.length === 1 ? owned[0] : undefined;
  const isForWholeLine =
    only?.owner && isWordedForLine(line, only, only.owner, kind) && isReachedByEveryPart(line, only, kind);
  return isForWholeLine ? statements : statements.filter(({ owner }) => !owner);
}

/**
 * Returns the lowest value of `kind` that binds the whole line. There is none when each only describes
 * the alternative beside it, as in "GTX 1060 6GB or RX 580 8GB".
 */
export function getLineValue(line: Line, kind: CountedKind): number | undefined {
  if (line.statements[kind].length === 0) return undefined;
  const binding = listBindingStatements(line, kind);
  return binding.length > 0
    ? binding.reduce((lowest, { value }) => Math.min(lowest, value), Infinity)
    : undefined;
}
