import { BOUNDARY, type CompactText } from './compactText';

/** One or more query terms that must be adjacent. */
interface Phrase {
  value: string;
  /** The offsets between two digits of one typed number. */
  innerDigitOffsets: number[];
}

/**
 * What an occurrence must cover: whole lines, whole tokens, the start of the text, the start of a token,
 * or any part of one.
 */
export type MatchMode = 'exact' | 'whole' | 'textPrefix' | 'prefix' | 'fragment';

/** The lowest boundary level that a mode accepts at each end of an occurrence. */
const MIN_BOUNDARIES = {
  exact: { minStart: BOUNDARY.line, minEnd: BOUNDARY.line },
  whole: { minStart: BOUNDARY.token, minEnd: BOUNDARY.token },
  textPrefix: { minStart: BOUNDARY.textStart, minEnd: BOUNDARY.none },
  prefix: { minStart: BOUNDARY.token, minEnd: BOUNDARY.none },
  fragment: { minStart: BOUNDARY.none, minEnd: BOUNDARY.none },
} as const;

function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

/** `terms` must not be empty. */
export function createPhrase(terms: readonly string[]): Phrase {
  let value = '';
  const innerDigitOffsets: number[] = [];
  for (const term of terms) {
    for (let index = 1; index < term.length; index++) {
      if (isDigit(term.charAt(index)) && isDigit(term.charAt(index - 1)))
        innerDigitOffsets.push(value.length + index);
    }
    value += term;
  }
  return { value, innerDigitOffsets };
}

/** Returns every offset of `phrase` in `text.value`, whatever its alignment. */
export function findOccurrences({ value }: CompactText, phrase: Phrase): number[] {
  const offsets: number[] = [];
  let offset = value.indexOf(phrase.value);
  while (offset !== -1) {
    offsets.push(offset);
    offset = value.indexOf(phrase.value, offset + 1);
  }
  return offsets;
}

function hasInvalidSplit(
  { boundaries }: CompactText,
  phrase: Phrase,
  start: number,
  mode: MatchMode,
): boolean {
  if (mode === 'exact') return false;
  if (mode === 'fragment') {
    // A fragment runs from a token start across any boundary ("i58400"), or inside one token ("adder").
    return !boundaries[start] && boundaries.subarray(start, start + phrase.value.length).some(Boolean);
  }
  // A number stays in one token: "ryzen 56" means the Ryzen 5 5600, not the Ryzen 5 6600H.
  return phrase.innerDigitOffsets.some((offset) => boundaries[start + offset] !== BOUNDARY.none);
}

/** Returns a test of whether the occurrence of `phrase` at an offset satisfies `mode`. */
export function createModePredicate(
  text: CompactText,
  phrase: Phrase,
  mode: MatchMode,
): (start: number) => boolean {
  const { boundaries } = text;
  const { length } = phrase.value;
  const { minStart, minEnd } = MIN_BOUNDARIES[mode];
  return (start) =>
    (boundaries[start] ?? BOUNDARY.none) >= minStart &&
    (boundaries[start + length] ?? BOUNDARY.none) >= minEnd &&
    !hasInvalidSplit(text, phrase, start, mode);
}

/** Returns the offset in `text.value` of the first occurrence of `phrase` that satisfies `mode`. */
export function findPhrase(text: CompactText, phrase: Phrase, mode: MatchMode): number | null {
  return findOccurrences(text, phrase).find(createModePredicate(text, phrase, mode)) ?? null;
}
