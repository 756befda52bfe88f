import { trimValue } from '../normalizeText';
import type { FieldName, FieldValue } from '../types';
import { inferField } from './inferField';

/** After this many lines in a row without a requirement, the rest is other page text. */
const MAX_UNRELATED_LINE_COUNT = 2;
/** One item of a list, with its brackets: "512 MB RAM (1 GB for Vista, 7)". "1,5 GHz" is one item. */
const LIST_ITEM = /(?:\([^()]*\)|\d,\d|[^,;、•|])+/g;
/** The end of an item in a list without separators: "500 MHz CPU 256 MB RAM 30 MB disk space" */
const UNSEPARATED_ITEM_END = /((?:hz|[gm]b) (?:of )?(?:cpu|processor|ram|memory)|space) (?=[\d.]+ ?[gm]b)/gi;
/** A warning after a value: "Laptop GPUs are not supported" */
const NEGATION = /\bnot\b/i;
/** "© 2026 Example Studio", "… are trademarks of …" */
const LEGAL_NOTICE = /©|copyright|trademark|rights reserved/i;
/** A line that already ends or starts with a conjunction needs no separator: "GTX 1060 or" */
const EDGE_CONJUNCTION = /^or\b|\bor$/i;
/** A tab after the label or a cell, as opposed to indentation. */
const CELL_TAB = /(?:^|\S) {0,2}\t/;
/** These also occur inside values, so they separate cells only where one follows the label. */
const LEADING_CELL_SEPARATOR = /^ *(\|)|^( {2})/;

function splitLines(text: string): string[] {
  return text.split('\n').map(trimValue).filter(Boolean);
}

function readListItems(line: string): FieldValue[] {
  if (LEGAL_NOTICE.test(line)) return [];
  return (line.replace(UNSEPARATED_ITEM_END, '$1,').match(LIST_ITEM) ?? []).flatMap((item) => {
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
    if (LEGAL_NOTICE.test(line) || NEGATION.test(line) || inferField(line) !== field) break;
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
  const [, pipe, spaces] = LEADING_CELL_SEPARATOR.exec(value) ?? [];
  const separator = CELL_TAB.test(value) ? '\t' : (pipe ?? spaces);
  if (separator) {
    const cells = value.split(separator);
    return cells.slice(cells[0]?.trim() === '' ? 1 : 0).slice(0, columnCount);
  }
  // One cell may take several lines, such as one for each manufacturer.
  const lines = splitLines(value);
  const fieldLineCount = lines.filter((line) => inferField(line) === field).length;
  const linesPerCell = Math.max(1, Math.floor(fieldLineCount / columnCount));
  return Array.from({ length: Math.min(columnCount, lines.length) }, (_, index) =>
    lines.slice(index * linesPerCell, (index + 1) * linesPerCell).join('\n'),
  );
}
