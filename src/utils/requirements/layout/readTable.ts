import { splitLines, trimValue } from '../normalizeText';
import { COMPARED_FIELDS, type Entry, type FieldName, type FieldValue, type PageTierName } from '../types';
import { EXPLICIT_CELL_SEPARATOR } from './findHeaderLabels';
import { type Block, MAX_COLUMN_COUNT } from './groupBlocks';
import { listColumns } from './listColumns';
import { splitCells } from './splitCells';
import { splitMergedCells } from './splitMergedCells';
import { DIGIT } from '../values/keywords';

/** A value that has a tab, or starts in its own cell or on its own line: "\t8 GB\t16 GB" */
const SEPARATED_VALUE = /\t|^(?: ?[|\n]| {2})/;

interface Row {
  field: FieldName;
  label: string;
  cells: readonly string[];
  /** The text after the label when no cell separator divides it, else null. */
  mergedValue: string | null;
}

interface Cell extends FieldValue {
  tier: PageTierName;
}

/** Groups the entries that repeat a label for each column. "GPU (AMD)" and "GPU (NVIDIA)" are two rows. */
function groupRows(fields: readonly Entry[]): Entry[][] {
  const rows = new Map<string, Entry[]>();
  for (const entry of fields) {
    const hasRowPerLabel = entry.field === 'equipment' || entry.field === 'cores';
    const key = hasRowPerLabel ? entry.label : `${entry.field} ${entry.label.split('(')[1] ?? ''}`;
    const row = rows.get(key) ?? [];
    row.push(entry);
    rows.set(key, row);
  }
  return [...rows.values()];
}

function listRows(fields: readonly Entry[], columnCount: number): Row[] {
  return groupRows(fields).flatMap((entries) => {
    const { field, label = '', value = '' } = entries.at(-1) ?? {};
    if (!field) return [];
    // Either each label has its own cell, or all cells follow the last label.
    const hasOwnCells = entries.slice(0, -1).some((entry) => trimValue(entry.value) !== '');
    const cells = hasOwnCells ? entries.map((entry) => entry.value) : splitCells(field, value, columnCount);
    return { field, label, cells, mergedValue: hasOwnCells || SEPARATED_VALUE.test(value) ? null : value };
  });
}

/** Counts the cells of the shortest row that has several, because a longer one may have several lines a cell. */
function countCells(fields: readonly Entry[]): number {
  const cellCounts = listRows(fields, MAX_COLUMN_COUNT)
    .filter(({ field }) => COMPARED_FIELDS.includes(field))
    .map(({ cells }) => cells.filter((cell) => DIGIT.test(cell)).length)
    .filter((cellCount) => cellCount > 1);
  return cellCounts.length > 0 ? Math.min(...cellCounts) : 0;
}

function assignTiers({ field, label, cells }: Row, columns: readonly PageTierName[]): Cell[] {
  return columns.map((tier, index) => ({ tier, field, label, text: cells[index] ?? '' }));
}

/** Splits every line of a row's `value`. A later line that cannot be split stays in the first cell. */
function splitMergedValue(value: string, columnCount: number): string[] | null {
  const lines = splitLines(value).map((line) => splitMergedCells(line, columnCount) ?? [line]);
  const [firstCells = []] = lines;
  if (firstCells.length < columnCount) return null;
  return firstCells.map((_, index) => lines.map((cells) => cells[index] ?? '').join('\n'));
}

/**
 * Reads the `rows` under a merged header. A row that cannot be split stays whole in the minimum tier. Without that
 * CPU or GPU row the recommended tier would be met too easily, so the rows that were split become notes instead.
 */
function readMergedRows(rows: readonly Row[], columns: readonly PageTierName[]): Cell[] {
  const notes: Cell[] = [];
  const unsplitFields = new Set<FieldName>();
  const cells = rows.flatMap((row): Cell[] => {
    const { field, label, mergedValue } = row;
    if (mergedValue === null) return assignTiers(row, columns);
    const texts = splitMergedValue(mergedValue, columns.length);
    if (!texts) {
      unsplitFields.add(field);
      return [{ tier: 'minimum', field, label, text: mergedValue }];
    }
    notes.push({ tier: 'minimum', field: 'equipment', label, text: splitLines(mergedValue)[0] ?? '' });
    return assignTiers({ ...row, cells: texts }, columns);
  });
  const isIncomplete = notes.length > 0 && (unsplitFields.has('cpu') || unsplitFields.has('gpu'));
  return isIncomplete ? [...cells.filter(({ tier }) => tier === 'minimum'), ...notes] : cells;
}

/** True when only a single space or a slash separates the titles: "Minimum Recommended". */
function hasMergedHeader({ headings: [first, second] }: Block): boolean {
  return !second?.startsLine && !EXPLICIT_CELL_SEPARATOR.test(first?.value ?? '');
}

/** True when no size row has a value for each column, so the header titles one tier: "Minimum recommended specs". */
function hasSingleSizes(rows: readonly Row[], columnCount: number): boolean {
  const sizeRows = rows.filter(({ field }) => field === 'ram' || field === 'storage');
  return (
    sizeRows.length > 0 &&
    sizeRows.every(({ mergedValue }) => mergedValue !== null && !splitMergedValue(mergedValue, columnCount))
  );
}

/** Returns the cells of a `block` with several headings. `previous` is the block before it. */
export function readTable(block: Block, previous: Block | undefined): Cell[] {
  const columns = listColumns(block, previous, countCells(block.fields));
  const rows = listRows(block.fields, columns.length);
  if (!hasMergedHeader(block)) return rows.flatMap((row) => assignTiers(row, columns));
  if (!hasSingleSizes(rows, columns.length)) return readMergedRows(rows, columns);
  return rows.map(({ field, label, cells, mergedValue }) => ({
    tier: 'minimum',
    field,
    label,
    text: mergedValue ?? cells.join('\n'),
  }));
}
