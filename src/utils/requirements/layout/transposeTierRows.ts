import type { Entry } from '../types';
import { CELL_SEPARATOR, ROW_START } from './splitCells';

/** The field label of each column after the tier's own cell; null for an unknown title. */
type Columns = (Entry | null)[];

const MIN_HEADER_FIELD_COUNT = 2;

/** Returns a null for each whole cell inside `text`, the part of a header between two labels. */
function listUnknownColumns(text: string): Columns {
  return text
    .split(CELL_SEPARATOR)
    .slice(1, -1)
    .map(() => null);
}

/** Returns the columns of the line before `index`, or none when that line is no header of field labels. */
function findColumns(entries: readonly Entry[], index: number): Columns {
  let startIndex = index;
  while (startIndex === index || !entries[startIndex]?.startsLine) {
    const entry = entries[startIndex - 1];
    if (!entry?.field || entry.label.endsWith(':') || entry.value.includes('\n')) break;
    startIndex -= 1;
  }
  const header = entries.slice(startIndex, index);
  if (new Set(header.map(({ field }) => field)).size < MIN_HEADER_FIELD_COUNT) return [];
  const leadingText = header[0]?.startsLine ? '' : entries[startIndex - 1]?.value.split(ROW_START).at(-1);
  return [
    ...listUnknownColumns(leadingText ?? ''),
    ...header.flatMap((entry) => [entry, ...listUnknownColumns(entry.value)]),
  ];
}

function splitTierRow(heading: Entry, columns: Columns): Entry[] {
  const cells = heading.value.split(CELL_SEPARATOR).slice(1);
  const fields = cells.flatMap((value, index) => {
    const column = columns[index];
    return column ? [{ ...column, value, startsLine: true }] : [];
  });
  return [{ ...heading, value: '' }, ...fields];
}

/** Rewrites a table with a row for each tier and a column for each field as one list for each tier. */
export function transposeTierRows(entries: readonly Entry[]): Entry[] {
  let columns: Columns = [];
  return entries.flatMap((entry, index) => {
    const isTierRow = entry.tier && !entry.field && entry.startsLine && CELL_SEPARATOR.test(entry.value);
    if (!isTierRow) columns = [];
    else if (columns.length === 0) columns = findColumns(entries, index);
    return columns.length > 0 ? splitTierRow(entry, columns) : entry;
  });
}
