import { type CompactText, createCompactText } from './compactText';
import { ALIGNMENT, createPhrase, findPhrase } from './findPhrase';
import { getQueryTerms, tokenizeText } from './searchTokens';

interface HighlightSegment {
  text: string;
  isMatch: boolean;
}

/** Offsets into a `CompactText`; `end` is exclusive. */
interface MatchRange {
  start: number;
  end: number;
}

/** The combining accent of a decomposed "é". */
const COMBINING_MARK = /[\u0300-\u036f]/;

/** Prefers an occurrence at a token start: "ti" marks "Ti", not the middle of "Edition". */
function findPhraseRange(text: CompactText, terms: readonly string[]): MatchRange | null {
  const phrase = createPhrase(terms);
  const start = findPhrase(text, phrase, ALIGNMENT.prefix) ?? findPhrase(text, phrase, ALIGNMENT.fragment);
  return start === null ? null : { start, end: start + phrase.value.length };
}

function findMatchRanges(text: string, query: string): MatchRange[] {
  const terms = getQueryTerms(query);
  if (terms.length === 0) return [];
  const compactText = createCompactText([text]);
  const phraseRange = findPhraseRange(compactText, terms);
  return phraseRange ? [phraseRange] : terms.flatMap((term) => findPhraseRange(compactText, [term]) ?? []);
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
