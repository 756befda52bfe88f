import { splitLines, trimValue } from '../normalizeText';
import { COMPARED_FIELDS, type FieldName, type FieldValue, isChipField } from '../types';
import { inferField } from './inferField';
import { LATIN_CONJUNCTION } from '../values/keywords';

/** After this many lines in a row without a requirement, the rest is other page text. */
const MAX_UNRELATED_LINE_COUNT = 2;
/** One item of a list, with its brackets: "512 MB RAM (1 GB for Vista, 7)". "1,5 GHz" is one item. */
const LIST_ITEM = /(?:\([^()]*\)|\d,\d|[^,;、•|])+/g;
/** The end of an item in a list without separators: "500 MHz CPU 256 MB RAM 30 MB disk space" */
const UNSEPARATED_ITEM_END = /((?:hz|[gm]b) (?:of )?(?:cpu|processor|ram|memory)|space) (?=[\d.]+ ?[gm]b)/gi;
const SEMICOLON_ITEM = /;[^;\n]+/g;
/** A warning after a value: "GT 710 is not supported" */
const NEGATION = /\bnot\b/i;
/** A warning that rules out a whole class of part, which the comparison reads: "Laptop GPUs are not supported" */
const CLASS_EXCLUSION =
  /^(?:laptop|notebook|mobile|integrated|amd|intel|nvidia|arm)\b\D{0,40} not supported\.?$/i;
/** "© 2026 Example Studio", "… are trademarks of …" */
const LEGAL_NOTICE = /^©|© ?\d{4}|copyright|trademark|rights reserved/i;
/** On one line, the legal text directly follows the last value. */
const TRAILING_COPYRIGHT = / © ?\d{4}.*/;
/** A line that already ends or starts with a conjunction needs no separator: "GTX 1060 or" */
const EDGE_CONJUNCTION = /^or\b|\bor$/i;
/** A further alternative on its own line: "AMD equivalent" */
const LEADING_VENDOR = /^(?:amd|intel)\b/i;
/** A further size on its own line: "16 GB recommended" */
const LEADING_SIZE = /^[\d.,]+ ?[gm][bo]\b/i;
/** A conjunction that has a line of its own between two alternatives, or after the last: "or", "or better" */
const CONJUNCTION_LINE = new RegExp(
  `^(?:or (?:better|higher|equivalent)|${LATIN_CONJUNCTION.source}|или|або|または)$`,
  'i',
);
/** The end of a name that wrapped to its own line: "8400", "Ti", "(6 GB)" */
const NAME_REMAINDER = /^(?:(?:\d{3,5}[a-z]{0,2}|ti|super|xtx?|\(?\d\d? ?g[bo]\)?)(?: |$))+$/i;

function readListItems(line: string): FieldValue[] {
  if (LEGAL_NOTICE.test(line)) return [];
  const list = line.replace(UNSEPARATED_ITEM_END, '$1,').replaceAll('. ', ', ');
  const items = (list.match(LIST_ITEM) ?? []).flatMap((item) => {
    const field = inferField(item);
    return field ? [{ field, label: '', text: trimValue(item) }] : [];
  });
  // A line with nothing to compare stays whole, so that its note is a sentence and not a fragment.
  if (items.some(({ field }) => COMPARED_FIELDS.includes(field))) return items;
  const note = items.find(({ field }) => field === 'notes') ?? items[0];
  return note ? [{ ...note, text: line }] : [];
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

/** Starts a line at an unlabelled GPU after a size: "60 GB; video card GeForce GTX 760". */
function breakBeforeGpu(value: string): string {
  if (!value.includes(';')) return value;
  return value.replace(SEMICOLON_ITEM, (item) => (inferField(item) === 'gpu' ? `\n${item}` : item));
}

/** True when `line` is no alternative of its own, so that a space joins it to the lines around it. */
function isChipFragment(field: FieldName, line: string): boolean {
  return isChipField(field) && (CONJUNCTION_LINE.test(line) || NAME_REMAINDER.test(line));
}

function isChipExclusion(field: FieldName, line: string): boolean {
  return isChipField(field) && CLASS_EXCLUSION.test(line);
}

function getLineSeparator(field: FieldName, previousLine: string, line: string): string {
  if (isChipExclusion(field, line) || isChipExclusion(field, previousLine)) return '; ';
  const hasConjunction =
    EDGE_CONJUNCTION.test(previousLine) || CONJUNCTION_LINE.test(previousLine) || EDGE_CONJUNCTION.test(line);
  return hasConjunction || isChipFragment(field, line) ? ' ' : ' / ';
}

function continuesField(field: FieldName, line: string): boolean {
  if (isChipExclusion(field, line)) return true;
  if (field === 'equipment' || field === 'notes' || LEGAL_NOTICE.test(line) || NEGATION.test(line))
    return false;
  if (isChipFragment(field, line)) return true;
  const lineField = inferField(line);
  if (lineField) return lineField === field;
  return (isChipField(field) ? LEADING_VENDOR : LEADING_SIZE).test(line);
}

/** Reads the first line of `value`, the lines that continue it, and any unlabelled list after them. */
export function readLabelledValues(field: FieldName, label: string, value: string): FieldValue[] {
  const lines = splitLines(field === 'storage' || field === 'ram' ? breakBeforeGpu(value) : value);
  const firstLine = lines[0];
  if (firstLine === undefined) return [];
  let text = firstLine.replace(TRAILING_COPYRIGHT, '');
  if (lines.length === 1) return [{ field, label: trimValue(label), text }];
  const otherLines = lines.slice(1);
  let previousLine = firstLine;
  let continuationCount = 0;
  for (const line of otherLines) {
    if (!continuesField(field, line)) break;
    text += getLineSeparator(field, previousLine, line) + line;
    previousLine = line;
    continuationCount += 1;
  }
  return [
    { field, label: trimValue(label), text },
    ...readUnlabelledLines(otherLines.slice(continuationCount)),
  ];
}
