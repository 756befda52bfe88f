import { findContentRange, foldPreservingIndexes } from '../normalizeText';
import type { Entry, LabelMatch } from '../types';
import { findColonlessLabels, findTrailingLabel } from './findInlineLabels';
import { findTierName } from './headingWords';
import { parseLabel } from './parseLabel';

/** Ends a label or a table cell. */
const SEGMENT_END = / *:|[\t|]| {2}|$/g;
/** Where a value may follow its label without a colon: "CPU - any", "Memory 8 GB", "Processor Intel" */
const VALUE_START = / [-–—=] | (?=[\dA-Z]|i[3579]\b|nVidia)/g;
const MAX_LEADING_LABEL_LENGTH = 40;
/** Separates "Processor Core i5" from a title such as "Memory Lane". */
const DIGIT = /\d/;
/** Without a colon these are values: "SSD", "SSD required" */
const DRIVE_TYPE = /^(?:ssd|hdd)\b/;

/** Finds the label that is all of `segment` or, before a colon, its end. */
function findSegmentLabel(
  segment: string,
  folded: string,
  hasColon: boolean,
  followsLabel: boolean,
): LabelMatch | null {
  const [start, end] = findContentRange(folded);
  const content = folded.slice(start, end);
  if (!hasColon && DRIVE_TYPE.test(content)) return null;
  const meaning = followsLabel ? null : parseLabel(content);
  if (meaning) return { ...meaning, start, end };
  return hasColon ? findTrailingLabel(segment.slice(0, end), folded.slice(0, end)) : null;
}

/** Extends `match` over the tier word before it: "… Recommended GPU:". */
function includeTierWord(match: LabelMatch, folded: string): LabelMatch {
  const start = folded.lastIndexOf(' ', match.start - 2) + 1;
  const tier = findTierName(folded.slice(start, match.start));
  return tier ? { ...match, tier, start } : match;
}

/** Finds the labels that end at a colon or fill a table cell. */
function findDelimitedLabels(line: string, folded: string): LabelMatch[] {
  const matches: LabelMatch[] = [];
  let offset = 0;
  let followsColon = false;
  for (const { 0: delimiter, index } of folded.matchAll(SEGMENT_END)) {
    const hasColon = delimiter.endsWith(':');
    const foldedSegment = folded.slice(offset, index);
    const previous = matches.at(-1);
    let match = findSegmentLabel(line.slice(offset, index), foldedSegment, hasColon, followsColon);
    if (match?.field && previous?.field && previous.tier) match = includeTierWord(match, foldedSegment);
    // In a field's row, "Windows" and "High" are values.
    if (match && (hasColon || match.field || !previous?.field)) {
      matches.push({
        ...match,
        start: offset + match.start,
        end: hasColon ? index + delimiter.length : index,
      });
    }
    offset = index + delimiter.length;
    followsColon = hasColon;
  }
  return matches;
}

/** Finds a field label that only a space or a dash separates from its value. */
function findLeadingLabel(line: string, folded: string): LabelMatch[] {
  const [start] = findContentRange(folded);
  if (!DIGIT.test(line) || DRIVE_TYPE.test(folded.slice(start))) return [];
  const separators = [...line.slice(0, start + MAX_LEADING_LABEL_LENGTH).matchAll(VALUE_START)];
  for (const { index: end } of separators.reverse()) {
    const meaning = parseLabel(folded.slice(start, end));
    // A qualifier after the label belongs to the value: "Processor Intel Core i5".
    if (meaning?.field && findTrailingLabel(line.slice(0, end), folded.slice(0, end).trimEnd())?.field) {
      return [{ ...meaning, start, end }];
    }
  }
  return [];
}

function findLineLabels(line: string, folded: string): LabelMatch[] {
  const delimitedLabels = findDelimitedLabels(line, folded);
  if (delimitedLabels.length > 0) return delimitedLabels;
  const colonlessLabels = findColonlessLabels(line, folded);
  return colonlessLabels.length > 0 ? colonlessLabels : findLeadingLabel(line, folded);
}

/** True when `entry` only looks like a label and is the value that `previous` lacks: "DirectX\nDirectX 12". */
function isMissingValue(entry: Entry, previous: Entry): boolean {
  if (!previous.field || entry.label.endsWith(':') || previous.value.trim() !== '') return false;
  if (!entry.field) return entry.tier === undefined || entry.tier === 'higher';
  return (
    entry.value.trim() !== '' &&
    (entry.field === previous.field || entry.field === 'directX') &&
    !entry.value.startsWith('\t')
  );
}

/** Splits normalized `text` at its labels. The first entry holds the text before any label. */
export function tokenizeEntries(text: string): Entry[] {
  let previous: Entry = { label: '', value: '', startsLine: true };
  const entries = [previous];
  for (const line of text.split('\n')) {
    const folded = foldPreservingIndexes(line);
    const [contentStart, contentEnd] = findContentRange(line);
    if (contentStart === contentEnd) continue;
    const matches = findLineLabels(line, folded);
    if (matches[0]?.start !== contentStart) previous.value += `\n${line.slice(0, matches[0]?.start)}`;
    for (const [index, { field, tier, platform, start, end }] of matches.entries()) {
      const label = line.slice(start, end);
      const value = line.slice(end, matches[index + 1]?.start);
      const entry = { field, tier, platform, label, value, startsLine: start === contentStart };
      if (isMissingValue(entry, previous)) {
        previous.value += `\n${label}${value}`;
      } else {
        entries.push(entry);
        previous = entry;
      }
    }
  }
  return entries;
}
