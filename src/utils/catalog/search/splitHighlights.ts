import { getQueryTerms, tokenizeText } from './searchTokens';

interface HighlightSegment {
  text: string;
  isMatch: boolean;
}

/** Offsets into the concatenated tokens of a text; `end` is exclusive. */
interface MatchRange {
  start: number;
  end: number;
}

/** The combining accent of a decomposed "é". */
const COMBINING_MARK = /[\u0300-\u036f]/;

/** Prefers an occurrence at a token start: "ti" marks "Ti", not the middle of "Edition". */
function findTermRange(tokens: readonly string[], term: string): MatchRange | null {
  const compactText = tokens.join('');
  let tokenStart = 0;
  for (const token of tokens) {
    if (compactText.startsWith(term, tokenStart)) return { start: tokenStart, end: tokenStart + term.length };
    tokenStart += token.length;
  }
  const start = compactText.indexOf(term);
  return start === -1 ? null : { start, end: start + term.length };
}

function findMatchRanges(text: string, query: string): MatchRange[] {
  const tokens = tokenizeText(text);
  const terms = getQueryTerms(query);
  const phraseRange = findTermRange(tokens, terms.join(''));
  return phraseRange ? [phraseRange] : terms.flatMap((term) => findTermRange(tokens, term) ?? []);
}

/** Splits `text` into consecutive segments and marks those that `query` matches. */
export function splitHighlights(text: string, query: string): HighlightSegment[] {
  const ranges = findMatchRanges(text, query);
  const segments: HighlightSegment[] = [];
  let offset = 0;
  for (const character of text) {
    // Punctuation has no length in the tokens, so it is marked only strictly inside a range.
    const nextOffset = offset + tokenizeText(character).join('').length;
    const isMatch = ranges.some(({ start, end }) => start < nextOffset && offset < end);
    const lastSegment = segments.at(-1);
    if (lastSegment && (lastSegment.isMatch === isMatch || COMBINING_MARK.test(character))) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    offset = nextOffset;
  }
  return segments;
}
