/** Excludes a no-break space between digits, which groups thousands in some languages: "2 000". */
const WHITESPACE = /(?!(?<=\d)[\u00A0\u202F]\d)\s+/g;
const MARKDOWN_SYNTAX = /[\\`*_[\]<>|~^#!&:/]/g; // "*bold*", "https://", "r/name"
const WWW_PREFIX = /(www)\./gi; // "www.example.com"

export function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE, ' ');
}

/** Returns `text` as one line that Markdown shows literally, without automatic links. */
export function escapeMarkdown(text: string): string {
  return collapseWhitespace(text).replace(MARKDOWN_SYNTAX, '\\$&').replace(WWW_PREFIX, '$1\\.');
}

/** BBCode has no escape that forums agree on, so brackets become their full-width forms. */
export function escapeBbCode(text: string): string {
  return collapseWhitespace(text).replaceAll('[', '［').replaceAll(']', '］');
}
