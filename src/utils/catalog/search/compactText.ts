import { TEXT_SEPARATOR, tokenizeText } from './searchTokens';

/** Each level implies the lower ones: a line boundary is also a token boundary. */
export const BOUNDARY = { none: 0, token: 1, line: 2, textStart: 3 } as const;

/** A text without spacing or punctuation. "Core i5-8400" is "corei58400" with boundaries at 0, 4, 5, 6, 10. */
export interface CompactText {
  value: string;
  /** The `BOUNDARY` level at each offset from 0 to `value.length`. */
  boundaries: Uint8Array;
  /** For each offset, the next later one between two numbers (6 in "corei58400"), or else `value.length`. */
  nextNumberBoundaries: Uint32Array;
}

/** An empty first line ends at the start of its text, which keeps the higher level. */
function markLineEnd(boundaries: Uint8Array, offset: number): void {
  if (boundaries[offset] !== BOUNDARY.textStart) boundaries[offset] = BOUNDARY.line;
}

/** Joins `texts` with `TEXT_SEPARATOR`, so that a whole list is normalized and searched as one string. */
export function createCompactText(texts: readonly string[]): CompactText {
  const tokens = tokenizeText(texts.map((text) => text.replaceAll(TEXT_SEPARATOR, ' ')).join(TEXT_SEPARATOR));
  const value = tokens.join('').replaceAll('\n', '');
  const boundaries = new Uint8Array(value.length + 1);
  boundaries[0] = BOUNDARY.textStart;
  const nextNumberBoundaries = new Uint32Array(value.length);
  let numberBoundary = 0;
  let followsNumber = false;
  let offset = 0;
  tokens.forEach((token) => {
    if (token === '\n') {
      markLineEnd(boundaries, offset);
    } else if (token === TEXT_SEPARATOR) {
      markLineEnd(boundaries, offset);
      offset += token.length;
      boundaries[offset] = BOUNDARY.textStart;
      followsNumber = false;
    } else {
      // Digits sort before the letters of every script.
      const isNumber = token < 'a';
      if (isNumber && followsNumber) {
        nextNumberBoundaries.fill(offset, numberBoundary, offset);
        numberBoundary = offset;
      }
      followsNumber = isNumber;
      offset += token.length;
      boundaries[offset] = BOUNDARY.token;
    }
  });
  markLineEnd(boundaries, offset);
  nextNumberBoundaries.fill(value.length, numberBoundary);
  return { value, boundaries, nextNumberBoundaries };
}
