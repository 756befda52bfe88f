import { COUNT_LABELS } from './quantityWords';
import { getToken, type QuantityKind, type Token } from './token';

/** The token count of "6/12" and of "cores/threads". */
const PAIR_LENGTH = 3;
const PERFORMANCE_WORDS = ['p', 'performance'];

/** Returns the kinds that "cores/threads" at `start` names, in text order. */
function readLabelPair(tokens: readonly Token[], start: number): [QuantityKind, QuantityKind] | null {
  const first = COUNT_LABELS.get(getToken(tokens, start).text);
  const second = COUNT_LABELS.get(getToken(tokens, start + 2).text);
  return first && second && getToken(tokens, start + 1).kind === 'or' ? [first, second] : null;
}

/** Returns what the number at `index` counts in "Cores/Threads: 6/12" or "6/12 cores/threads", otherwise `null`. */
export function getPairedCountKind(tokens: readonly Token[], index: number): QuantityKind | null {
  const isSecond = getToken(tokens, index - 1).kind === 'or' && getToken(tokens, index - 2).kind === 'number';
  const start = isSecond ? index - 2 : index;
  if (getToken(tokens, start + 1).kind !== 'or' || getToken(tokens, start + 2).kind !== 'number') return null;
  const labelEnd = getToken(tokens, start - 1).text === ':' ? start - 1 : start;
  const kinds = readLabelPair(tokens, labelEnd - PAIR_LENGTH) ?? readLabelPair(tokens, start + PAIR_LENGTH);
  return kinds && kinds[isSecond ? 1 : 0];
}

/** Tells whether the number at `index` starts the notation "6P+4E". */
export function startsHybridCount(tokens: readonly Token[], index: number): boolean {
  return (
    getToken(tokens, index + 1).text === 'p' &&
    getToken(tokens, index + 2).text !== 'core' &&
    getToken(tokens, index + 4).text === 'e'
  );
}

/** Tells whether the core count from `start` to `end` (exclusive) is worded like "6 P-cores" or "P-cores: 6". */
export function isPerformanceCoreCount(tokens: readonly Token[], start: number, end: number): boolean {
  const wordingStart = getToken(tokens, start).text === 'core' ? Math.max(0, start - 1) : start;
  return tokens.slice(wordingStart, end).some(({ text }) => PERFORMANCE_WORDS.includes(text));
}
