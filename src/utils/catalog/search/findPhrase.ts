import type { CompactText } from './compactText';

/** One or more query terms that must be adjacent. */
interface Phrase {
  value: string;
  terms: readonly string[];
}

/** What an occurrence covers: any part of a token, the start of one, or whole tokens. Greater is better. */
export const ALIGNMENT = { none: 0, fragment: 1, prefix: 2, whole: 3 } as const;

/** `terms` must not be empty. */
export function createPhrase(terms: readonly string[]): Phrase {
  return { value: terms.join(''), terms };
}

/** A typed number stays in one token: "ryzen 56" means the Ryzen 5 5600, not the Ryzen 5 6600H. */
function splitsNumber({ nextNumberBoundaries }: CompactText, { terms }: Phrase, start: number): boolean {
  let end = start;
  return terms.some((term) => {
    const numberBoundary = nextNumberBoundaries[end] ?? Infinity;
    end += term.length;
    return numberBoundary < end;
  });
}

/** Returns the `ALIGNMENT` of the occurrence of `phrase` at the offset `start`. */
export function getAlignment(text: CompactText, phrase: Phrase, start: number): number {
  const { boundaries } = text;
  const end = start + phrase.value.length;
  // A fragment runs from a token start across any boundary ("i58400"), or inside one token ("adder").
  if (!boundaries[start]) {
    for (let offset = start + 1; offset < end; offset++) if (boundaries[offset]) return ALIGNMENT.none;
    return ALIGNMENT.fragment;
  }
  const spansTwoNumbers = (text.nextNumberBoundaries[start] ?? end) < end;
  if (spansTwoNumbers && splitsNumber(text, phrase, start)) return ALIGNMENT.fragment;
  return boundaries[end] ? ALIGNMENT.whole : ALIGNMENT.prefix;
}

/** Returns the offset of the first occurrence of `phrase` from `start` to `end` that has `minAlignment`. */
export function findPhrase(
  text: CompactText,
  phrase: Phrase,
  minAlignment: number,
  start = 0,
  end = text.value.length,
): number | null {
  let offset = text.value.indexOf(phrase.value, start);
  while (offset !== -1 && offset < end) {
    if (getAlignment(text, phrase, offset) >= minAlignment) return offset;
    offset = text.value.indexOf(phrase.value, offset + 1);
  }
  return null;
}
