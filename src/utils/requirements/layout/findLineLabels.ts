import { listMatches } from '../listMatches';
import { findContentRange } from '../normalizeText';
import type { LabelMatch, LabelMeaning } from '../types';
import { findHeaderLabels } from './findHeaderLabels';
import { findColonlessLabels, findTrailingLabel } from './findInlineLabels';
import { parseLabel } from './parseLabel';
import { DIGIT } from '../values/keywords';

/** Ends a label or a table cell. */
const SEGMENT_END = / *:|[\t|]| {2}|$/g;
/** Where a value may follow its label without a colon: "CPU - any", "Memory 8 GB", "Processor Intel" */
const VALUE_START = / [-–—=] | (?=[\dA-Z]|i[3579]\b|nVidia)/g;
/** A line with one of these has an unknown label: "Graphics Preset: Low" */
const LABEL_DELIMITER = /[:\t]/;
/** Makes another label of the label before it: "Graphics Preset", "System Requirements" */
const LABEL_SUFFIX = /^ (?:preset|setting|quality|driver|requirements)/;
const MAX_LEADING_LABEL_LENGTH = 50;
const LOWER_CASE_LETTER = /[a-z]/;
/** Without a colon these are values: "SSD", "SSD required" */
const DRIVE_TYPE = /^(?:ssd|hdd)\b/;

function createMatch({ field, tier, platform }: LabelMeaning, start: number, end: number): LabelMatch {
  return { field, tier, platform, start, end };
}

/** Finds the label that is all of `folded`, apart from bullets and spaces. */
function findWholeLabel(folded: string): LabelMatch | null {
  const { start, end } = findContentRange(folded);
  const meaning = parseLabel(folded.slice(start, end));
  return meaning && createMatch(meaning, start, end);
}

/** Finds the label that fills a table cell or a line. */
function findCellLabels(folded: string, previous: LabelMatch | undefined): LabelMatch[] {
  const match = findWholeLabel(folded);
  if (!match || DRIVE_TYPE.test(folded.slice(match.start))) return [];
  // In a field's row, "Windows" and "High" are values.
  return (match.field ?? !previous?.field) ? [match] : [];
}

/** Finds the label at the end of `segment`, which starts with the value of `previous`. */
function findLabelsAfterValue(
  segment: string,
  folded: string,
  previous: LabelMatch | undefined,
): LabelMatch[] {
  const match = findTrailingLabel(segment, folded);
  if (!match?.field) return match ? [match] : [];
  const heading = findTrailingLabel(segment, folded.slice(0, match.start));
  if (!heading?.tier || LOWER_CASE_LETTER.test(segment.charAt(heading.start))) return [match];
  // After "Minimum GPU:", the tier word of "Recommended GPU:" is part of the label and no heading.
  return previous?.field && previous.tier
    ? [{ ...heading, field: match.field, end: match.end }]
    : [heading, match];
}

/** Finds the labels that end at a colon or fill a table cell. */
function findDelimitedLabels(line: string, folded: string): LabelMatch[] {
  const matches: LabelMatch[] = [];
  let offset = 0;
  let followsColon = false;
  let hasColonLabel = false;
  for (const { 0: delimiter, index } of listMatches(line, SEGMENT_END)) {
    const hasColon = delimiter.endsWith(':');
    const foldedSegment = folded.slice(offset, index);
    let found: LabelMatch[] = [];
    if (hasColon) {
      const wholeLabel = followsColon ? null : findWholeLabel(foldedSegment);
      found = wholeLabel
        ? [wholeLabel]
        : findLabelsAfterValue(line.slice(offset, index), foldedSegment, matches.at(-1));
      hasColonLabel ||= found.length > 0;
    } else if (!hasColonLabel) {
      found = findCellLabels(foldedSegment, matches.at(-1));
    }
    for (const match of found) {
      const end = hasColon && match === found.at(-1) ? index + delimiter.length : offset + match.end;
      matches.push(createMatch(match, offset + match.start, end));
    }
    offset = index + delimiter.length;
    followsColon = hasColon;
  }
  return matches;
}

/** Finds a field label that only a space or a dash separates from its value. */
function findLeadingLabel(line: string, folded: string): LabelMatch[] {
  const { start } = findContentRange(folded);
  // A digit tells "Processor Core i5" from a title such as "Memory Lane".
  if (!DIGIT.test(line) || DRIVE_TYPE.test(folded.slice(start))) return [];
  const head = line.slice(0, start + MAX_LEADING_LABEL_LENGTH);
  const separators = LABEL_DELIMITER.test(head.slice(start)) ? [] : listMatches(head, VALUE_START);
  for (const { index: end } of separators.reverse()) {
    if (LABEL_SUFFIX.test(folded.slice(end))) return [];
    const meaning = parseLabel(folded.slice(start, end));
    // A qualifier after the label belongs to the value: "Processor Intel Core i5".
    if (meaning?.field && findTrailingLabel(line.slice(0, end), folded.slice(0, end))?.field) {
      return [createMatch(meaning, start, end)];
    }
  }
  return [];
}

/** Finds the labels and headings of one `line`, in order. */
export function findLineLabels(line: string, folded: string): LabelMatch[] {
  const headerLabels = findHeaderLabels(folded);
  if (headerLabels.length > 0) return headerLabels;
  const delimitedLabels = findDelimitedLabels(line, folded);
  if (delimitedLabels.length > 0) return delimitedLabels;
  const colonlessLabels = findColonlessLabels(line, folded);
  return colonlessLabels.length > 0 ? colonlessLabels : findLeadingLabel(line, folded);
}
