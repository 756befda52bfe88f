import { foldText } from '@/src/utils/format/foldText';

/** Separates the texts of a list. It is whitespace, so no query term contains it. */
export const TEXT_SEPARATOR = '\f';

/** "baldur's", "baldur’s" */
const APOSTROPHES = /['`´‘’ʼ]/g;
/** A number, a separator, or a run of letters in any script. The excluded ranges are punctuation. */
const TOKEN =
  /\d+|[\n\f]|[a-z\u00c0-\u00d6\u00d8-\u1fff\u2c00-\u2fff\u3005-\u3007\u3021-\u30fa\u30fc-\uffff]+/g;
/** The end of a word that was typed against a model code: "ryzen|5800x3d", "b550|tomahawk". */
const MISSING_SPACE = /[a-z]{3}(?=\d)|\d(?=[a-z]{3})/g;
/** "i5-8400", "rtx 3060", "b550/x570" */
const TERM_SEPARATOR = /[\s,:/・、\u2010-\u2015-]+/;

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
  return normalizeText(query)
    .replace(MISSING_SPACE, '$& ')
    .split(TERM_SEPARATOR)
    .map((term) => term.match(TOKEN)?.join('') ?? '')
    .filter((term) => term !== '');
}
