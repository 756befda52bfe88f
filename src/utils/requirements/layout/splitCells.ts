import { findContentRange, splitLines } from '../normalizeText';
import type { FieldName } from '../types';
import { inferField } from './inferField';
import { DIGIT } from '../values/keywords';

export const CELL_SEPARATOR = /[\t|]/;
/** A line break, with the pipe that opens a Markdown row. */
export const ROW_START = /\n\|?/;
/** A tab after the label or a cell, as opposed to indentation. */
const CELL_TAB = /(?:^|\S) {0,2}\t/;
/** These also occur inside values, so they separate cells only where one follows the label. */
const LEADING_CELL_SEPARATOR = /^ *(\|)|^( {2})/;
/** A cell that only titles one manufacturer's row: "\tIntel" in "CPU\tIntel\tCore i3\tCore i5" */
const MANUFACTURER_CELL = /^[ \t|]{0,6}(?:amd|intel|nvidia) *(?=[\t|])/gim;

function splitRow(line: string): string[] {
  const { start, end } = findContentRange(line);
  return line.slice(start, end).split(CELL_SEPARATOR);
}

/** Joins, column by column, the rows that one label spans. Returns null when `value` is a single row. */
function joinSpannedRows(value: string): string[] | null {
  const [firstLine = '', ...otherLines] = value.split('\n');
  const firstRow = splitRow(firstLine);
  const otherRows = otherLines
    .filter((line) => CELL_SEPARATOR.test(line.charAt(0)))
    .map(splitRow)
    .filter((row) => row.length === firstRow.length);
  if (firstRow.length < 2 || otherRows.length === 0) return null;
  return firstRow.map((cell, index) => [cell, ...otherRows.map((row) => row[index])].join('\n'));
}

/** Splits the `value` of a table row into at most `columnCount` cells. An empty cell keeps its index. */
export function splitCells(field: FieldName, value: string, columnCount: number): string[] {
  const [, pipe, spaces] = LEADING_CELL_SEPARATOR.exec(value) ?? [];
  const separator = CELL_TAB.test(value) ? '\t' : (pipe ?? spaces);
  if (separator) {
    const rows = value.replace(MANUFACTURER_CELL, '');
    const cells = joinSpannedRows(rows) ?? rows.split(separator);
    return cells.slice(cells[0]?.trim() === '' ? 1 : 0).slice(0, columnCount);
  }
  // One cell may take several lines, such as one for each manufacturer.
  const lines = splitLines(value);
  const fieldLineCount = lines.filter((line) => inferField(line) === field).length;
  const linesPerCell = Math.max(1, Math.floor(fieldLineCount / columnCount));
  const cells = Array.from({ length: columnCount }, (_, index) =>
    lines.slice(index * linesPerCell, (index + 1) * linesPerCell).join('\n'),
  );
  // After a row with one cell comes page text, which names no hardware and no number.
  return cells.map((cell, index) => (index === 0 || DIGIT.test(cell) || inferField(cell) ? cell : ''));
}
