/** Bounds the cost of every regular expression that runs on a line. */
export const MAX_LINE_LENGTH = 1000;
/** Every format lists its hardware first; what follows is drivers, software and logs. */
const MAX_LINE_COUNT = 40_000;

const LINE_BREAK = /[\r\n\u2028\u2029]+|<br ?\/?>|<\/tr>|<\/li>/;
const SPECIAL_CHARACTER = /[^\t\x20-\x7e]/;
/** "ESC[47C", which fetch tools print between the logo and a key. */
const CURSOR_FORWARD = /\x1b\[\d*[CG]/g;
/** "ESC[1;34m", or the IRC colour code "ETX12" that inxi prints outside a terminal. */
const COLOR_CODE = /\x1b\[[\d;?]*[a-z]|\x03\d{0,2}/gi;
/** Control and zero-width characters, and trademark signs: NFKC normalization would turn ™ into "TM". */
const IGNORED_CHARACTER = /[\x00-\x08\x0b-\x1f\x7f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff™®©]/g;
const DOUBLE_QUOTE = /[“”″]/g;
const DASH = /[\u2010-\u2015\u2212]/g;
/** "> " of a quoted message. */
const QUOTE_PREFIX = /^(?:> ?)+/;

function normalizeCharacters(line: string): string {
  const hasTerminalCode = line.includes('\x1b') || line.includes('\x03');
  const text = hasTerminalCode ? line.replace(CURSOR_FORWARD, ' ').replace(COLOR_CODE, '') : line;
  return text.replace(IGNORED_CHARACTER, '').replace(DOUBLE_QUOTE, '"').replace(DASH, '-').normalize('NFKC');
}

/** Returns the non-blank lines of `text` with their indentation, without terminal codes or width variants. */
export function splitLines(text: string): string[] {
  const lines: string[] = [];
  for (const rawLine of text.split(LINE_BREAK, MAX_LINE_COUNT)) {
    const boundedLine = rawLine.slice(0, MAX_LINE_LENGTH);
    const plainLine = SPECIAL_CHARACTER.test(boundedLine) ? normalizeCharacters(boundedLine) : boundedLine;
    const line = plainLine.replace(QUOTE_PREFIX, '').trimEnd();
    if (line) lines.push(line);
  }
  return lines;
}
