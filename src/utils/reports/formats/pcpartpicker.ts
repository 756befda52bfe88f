import { getKeyType } from '../text/componentKeys';
import { MAX_LINE_LENGTH } from '../text/splitLines';
import { stripMarkup } from '../text/stripMarkup';
import type { ReportedDevice } from '../types';

const LIST_LINE_COUNT = 2000;
/** The type and the item of "CPU: item ($1 @ shop)" or "| CPU | item | price |" */
const ROW = /^[\s|*-]*([a-z][a-z /]{1,30})[:|\t]([^|]+)/i;
const HTML_ROW_START = /<tr\b/i;

/** The HTML export has each cell on a line of its own. */
function joinHtmlRows(lines: readonly string[]): readonly string[] {
  if (!lines.some((line) => HTML_ROW_START.test(line))) return lines;
  return lines
    .join(' ')
    .split(HTML_ROW_START)
    .map((row) => `<tr${row.slice(0, MAX_LINE_LENGTH)}`);
}

function readRow(line: string): ReportedDevice[] {
  const [, key = '', name = ''] = ROW.exec(stripMarkup(line)) ?? [];
  const type = key.trim() === 'Custom' ? 'other_hw' : getKeyType(key);
  return type ? [{ type, name }] : [];
}

/** Reads the Markdown, text, BBCode and HTML exports. */
export function readPcPartPicker(lines: readonly string[]): ReportedDevice[] {
  return joinHtmlRows(lines.slice(0, LIST_LINE_COUNT)).flatMap(readRow);
}
