import { trimValue } from '../normalizeText';
import type { FieldName, FieldValue } from '../types';
import { inferField } from './inferField';

/** After this many lines in a row without a requirement, the rest is other page text. */
const MAX_UNRELATED_LINE_COUNT = 2;
/** One item of a list, with its brackets: "512 MB RAM (1 GB for Vista, 7)". "1,5 GHz" is one item. */
const LIST_ITEM = /(?:\([^()]*\)|\d,\d|[^,;、•|])+/g;
/** "© 2026 Example Studio", "… are trademarks of …" */
const LEGAL_NOTICE = /©|copyright|trademark|rights reserved/i;
/** A line that already ends or starts with a conjunction needs no separator: "GTX 1060 or" */
const EDGE_CONJUNCTION = /^or\b|\bor$/i;
/** From the most to the least certain. */
const CELL_SEPARATORS = ['\t', '|', '  '];

function splitLines(text: string): string[] {
  return text.split('\n').map(trimValue).filter(Boolean);
}

function readListItems(line: string): FieldValue[] {
  if (LEGAL_NOTICE.test(line)) return [];
  return (line.match(LIST_ITEM) ?? []).flatMap((item) => {
    const field = inferField(item);
    return field ? [{ field, label: '', text: trimValue(item) }] : [];
  });
}

function readUnlabelledLines(lines: readonly string[]): FieldValue[] {
  const values: FieldValue[] = [];
  let unrelatedLineCount = 0;
  for (const line of lines) {
    const items = readListItems(line);
    unrelatedLineCount = items.length > 0 ? 0 : unrelatedLineCount + 1;
    if (unrelatedLineCount === MAX_UNRELATED_LINE_COUNT) break;
    values.push(...items);
  }
  return values;
}

/** Reads a list without labels: "1.8 GHz processor, 512 MB RAM, Windows XP". */
export function readUnlabelledValues(text: string): FieldValue[] {
  return readUnlabelledLines(splitLines(text));
}

/** Reads the first line of `value`, the lines that continue it, and any unlabelled list after them. */
export function readLabelledValues(field: FieldName, label: string, value: string): FieldValue[] {
  const [firstLine, ...otherLines] = splitLines(value);
  if (firstLine === undefined) return [];
  let text = firstLine;
  let previousLine = firstLine;
  let continuationCount = 0;
  for (const line of otherLines) {
    if (LEGAL_NOTICE.test(line) || inferField(line) !== field) break;
    text += EDGE_CONJUNCTION.test(previousLine) || EDGE_CONJUNCTION.test(line) ? ` ${line}` : ` / ${line}`;
    previousLine = line;
    continuationCount += 1;
  }
  return [
    { field, label: trimValue(label), text },
    ...readUnlabelledLines(otherLines.slice(continuationCount)),
  ];
}

/** Splits the `value` of a table row into at most `columnCount` cells. An empty cell keeps its index. */
export function splitCells(field: FieldName, value: string, columnCount: number): string[] {
  for (const separator of CELL_SEPARATORS) {
    const cells = value.split(separator);
    if (cells[0]?.trim() === '') cells.shift();
    if (cells.length > 1) return cells.slice(0, columnCount);
  }
  // One cell may take several lines, such as one for each manufacturer.
  const lines = splitLines(value);
  const fieldLineCount = lines.filter((line) => inferField(line) === field).length;
  const linesPerCell = Math.max(1, Math.floor(fieldLineCount / columnCount));
  return Array.from({ length: Math.min(columnCount, lines.length) }, (_, index) =>
    lines.slice(index * linesPerCell, (index + 1) * linesPerCell).join('\n'),
  );
}
