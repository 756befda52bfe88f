import { TEXT_SEPARATOR, tokenizeText } from './searchTokens';

/** Each level implies the lower ones: a line boundary is also a token boundary. */
export const BOUNDARY = { none: 0, token: 1, line: 2, textStart: 3 } as const;

/** A text without spacing or punctuation. "Core i5-8400" is "corei58400" with boundaries at 0, 4, 5, 6, 10. */
export interface CompactText {
  value: string;
  /** The `BOUNDARY` level at each offset from 0 to `value.length`. */
  boundaries: Uint8Array;
}

/** Joins `texts` with `TEXT_SEPARATOR`, so that a whole list is normalized and searched as one string. */
export function createCompactText(texts: readonly string[]): CompactText {
  const tokens = tokenizeText(texts.map((text) => text.replaceAll(TEXT_SEPARATOR, ' ')).join(TEXT_SEPARATOR));
  const value = tokens.join('').replaceAll('\n', '');
  const boundaries = new Uint8Array(value.length + 1);
  boundaries[0] = BOUNDARY.textStart;
  let offset = 0;
  const markLineEnd = (): void => {
    if (boundaries[offset] !== BOUNDARY.textStart) boundaries[offset] = BOUNDARY.line;
  };
  for (const token of tokens) {
    if (token === '\n' || token === TEXT_SEPARATOR) markLineEnd();
    if (token === '\n') continue;
    offset += token.length;
    boundaries[offset] = token === TEXT_SEPARATOR ? BOUNDARY.textStart : BOUNDARY.token;
  }
  markLineEnd();
  return { value, boundaries };
}

/** `end` is exclusive. */
export function sliceCompactText(text: CompactText, start: number, end: number): CompactText {
  return { value: text.value.slice(start, end), boundaries: text.boundaries.subarray(start, end + 1) };
}
