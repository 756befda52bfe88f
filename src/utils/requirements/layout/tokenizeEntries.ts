import { findContentRange, foldPreservingIndexes } from '../normalizeText';
import type { Entry } from '../types';
import { findLineLabels } from './findLineLabels';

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
    const { start: contentStart, end: contentEnd } = findContentRange(line);
    if (contentStart === contentEnd) {
      // Between two multi-line cells of a table row, the tab has a line of its own.
      if (line === '\t' && previous.value.startsWith('\t')) previous.value += line;
      continue;
    }
    const matches = findLineLabels(line, foldPreservingIndexes(line));
    if (matches[0]?.start !== contentStart) previous.value += `\n${line.slice(0, matches[0]?.start)}`;
    matches.forEach(({ field, tier, platform, start, end }, index) => {
      const label = line.slice(start, end);
      const value = line.slice(end, matches[index + 1]?.start);
      const entry = { field, tier, platform, label, value, startsLine: start === contentStart };
      if (isMissingValue(entry, previous)) {
        previous.value += `\n${label}${value}`;
      } else {
        entries.push(entry);
        previous = entry;
      }
    });
  }
  return entries;
}
