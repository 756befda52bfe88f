import { foldText } from '@/src/utils/format/foldText';

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const ZERO_WIDTH_CHARACTER = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const SPACE_VARIANT = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
/** "８ ＧＢ：" */
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]+/g;
/** "**Memory:**" */
const MARKDOWN_EMPHASIS = /\*\*|__|`/g;
/** The line break of a Markdown table cell: "GTX 1060<br>RX 580" */
const HTML_LINE_BREAK = /<br ?\/?>/gi;
/** A Japanese label or heading: "【CPU】" */
const BRACKETED_LABEL = /^【([^】\n]{1,30})】:?/gm;
const LONG_SPACE_RUN = / {3,}/g;
/** "é", "й". For ASCII, the other basic Cyrillic letters and kanji, lowercasing is all of folding. */
const FOLDABLE_CHARACTER = /[\u0080-\u040fЙй\u0450-\u4dff\ua000-\uffff]/g;
/** Any whitespace except a single space. */
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const LEADING_PUNCTUATION = ' \t\n-–—•·・●▪■◦*#>|,;:=';
const TRAILING_PUNCTUATION = ' \t\n-–—•·・●▪■◦*#|,;:/、';

/** Removes the differences between a clean text and the same text from another clipboard or editor. */
export function normalizePageText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LINE_BREAK, '\n')
    .replace(ZERO_WIDTH_CHARACTER, '')
    .replace(SPACE_VARIANT, ' ')
    .replace(FULL_WIDTH_ASCII, (characters) => characters.normalize('NFKC'))
    .replace(MARKDOWN_EMPHASIS, '')
    .replace(HTML_LINE_BREAK, ' / ')
    .replace(BRACKETED_LABEL, '$1:')
    .replace(LONG_SPACE_RUN, '  ');
}

const foldedCharacters = new Map([
  ['’', "'"],
  ['ʼ', "'"],
]);

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = foldText(character)[0] ?? ' ';
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Like `foldText`, but an index into the result is also an index into `text`. */
export function foldPreservingIndexes(text: string): string {
  if (text.search(FOLDABLE_CHARACTER) === -1) return text.toLowerCase();
  return text.replace(FOLDABLE_CHARACTER, foldCharacter).toLowerCase();
}

/** Returns the [start, end) range of `text` without the bullets and separators around it. */
export function findContentRange(text: string): { start: number; end: number } {
  let start = 0;
  let end = text.length;
  while (start < end && LEADING_PUNCTUATION.includes(text.charAt(start))) start += 1;
  while (end > start && TRAILING_PUNCTUATION.includes(text.charAt(end - 1))) end -= 1;
  return { start, end };
}

/** Returns `text` on one line, without the bullets and separators around it. */
export function trimValue(text: string): string {
  const { start, end } = findContentRange(text);
  return text.slice(start, end).replace(IRREGULAR_WHITESPACE, ' ');
}

/** Returns the trimmed lines of `text` that have content. */
export function splitLines(text: string): string[] {
  return text.split('\n').map(trimValue).filter(Boolean);
}
