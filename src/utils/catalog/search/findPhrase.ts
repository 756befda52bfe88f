import { tokenizeText } from './searchTokens';

/** A text without spacing or punctuation. "Core i5-8400" is "corei58400" with boundaries 0, 4, 5, 6, 10. */
export interface CompactText {
  value: string;
  tokenBoundaries: number[];
  lineBoundaries: number[];
}

/** One or more query terms that must be adjacent. */
interface Phrase {
  value: string;
  /** The offsets between two digits of one typed number. */
  innerDigitOffsets: number[];
}

/** What an occurrence must cover: whole lines, whole tokens, the start of a token, or any part of one. */
export type MatchMode = 'exact' | 'whole' | 'prefix' | 'fragment';

/** The "5" of "56". */
const DIGIT_BEFORE_DIGIT = /\d(?=\d)/g;

export function createCompactText(text: string): CompactText {
  let value = '';
  const tokenBoundaries = [0];
  const lineBoundaries = [0];
  for (const token of tokenizeText(text)) {
    if (token === '\n') {
      lineBoundaries.push(value.length);
    } else {
      value += token;
      tokenBoundaries.push(value.length);
    }
  }
  lineBoundaries.push(value.length);
  return { value, tokenBoundaries, lineBoundaries };
}

/** `terms` must not be empty. */
export function createPhrase(terms: readonly string[]): Phrase {
  let value = '';
  const innerDigitOffsets: number[] = [];
  for (const term of terms) {
    for (const { index } of term.matchAll(DIGIT_BEFORE_DIGIT))
      innerDigitOffsets.push(value.length + index + 1);
    value += term;
  }
  return { value, innerDigitOffsets };
}

function isAligned(text: CompactText, phrase: Phrase, start: number, mode: MatchMode): boolean {
  const { tokenBoundaries, lineBoundaries } = text;
  const end = start + phrase.value.length;
  if (mode === 'exact') return lineBoundaries.includes(start) && lineBoundaries.includes(end);
  const isTokenStart = tokenBoundaries.includes(start);
  if (mode === 'fragment') {
    // From a token start across any boundary ("i58400"), or inside one token ("adder").
    return isTokenStart || !tokenBoundaries.some((boundary) => start < boundary && boundary < end);
  }
  if (!isTokenStart || (mode === 'whole' && !tokenBoundaries.includes(end))) return false;
  // A number stays in one token: "ryzen 56" means the Ryzen 5 5600, not the Ryzen 5 6600H.
  return !phrase.innerDigitOffsets.some((offset) => tokenBoundaries.includes(start + offset));
}

/** Returns the offset in `text.value` of the first occurrence of `phrase` that satisfies `mode`. */
export function findPhrase(text: CompactText, phrase: Phrase, mode: MatchMode): number | null {
  let start = text.value.indexOf(phrase.value);
  while (start !== -1) {
    if (isAligned(text, phrase, start, mode)) return start;
    start = text.value.indexOf(phrase.value, start + 1);
  }
  return null;
}
