import { foldText } from '@/src/utils/format/foldText';

/** Separates the texts of a list. It is whitespace, so no query term contains it. */
export const TEXT_SEPARATOR = '\f';

/** "baldur's", "baldur’s" */
const APOSTROPHES = /['`´‘’ʼ]/g;
/** A number, a separator, or a run of letters in any script. The excluded ranges are punctuation. */
const TOKEN =
  /\d+|[\n\f]|[a-z\u00c0-\u00d6\u00d8-\u1fff\u2c00-\u2fff\u3005-\u3007\u3021-\u30fa\u30fc-\uffff]+/g;
/** A separator ("i5-8400", "b550/x570"), or where a word meets a model code: "ryzen|5800x3d", "b550|tomahawk". */
const TERM_BOUNDARY = /[\s,:/・、\u2010-\u2015-]+|(?=\d)(?<=[a-z]{3})|(?<=\d)(?=[a-z]{3})/;
/** A character that normalization may change or remove: "+" in "MV7+", "é" in "Pokémon". */
const SPECIAL_CHARACTER = /[^a-zA-Z\d -]/;

/** Spells out the symbols that carry meaning in a name: "2×16GB", "MV7+". */
function normalizeText(text: string): string {
  return foldText(text.replace(APOSTROPHES, '')).replaceAll('×', 'x').replaceAll('+', ' plus ');
}

/** "Core i5-8400" gives ["core", "i", "5", "8400"]. */
export function tokenizeText(text: string): string[] {
  return normalizeText(text).match(TOKEN) ?? [];
}

/** Returns the parts of `query` that may match in any order: "Core i5-8400" gives ["core", "i5", "8400"]. */
export function getQueryTerms(query: string): string[] {
  if (!SPECIAL_CHARACTER.test(query)) return query.toLowerCase().split(TERM_BOUNDARY).filter(Boolean);
  return normalizeText(query)
    .split(TERM_BOUNDARY)
    .map((term) => term.match(TOKEN)?.join('') ?? '')
    .filter(Boolean);
}
