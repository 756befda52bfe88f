import { findContentRange, foldPreservingIndexes } from '../normalizeText';
import type { Entry } from '../types';
import { findLineLabels } from './findLineLabels';

/** On one line, "Dedicated" may end the GPU value before the RAM label: "Graphics: 1 GB Dedicated Memory: 4 GB RAM" */
const RAM_AFTER_DEDICATED = /^dedicated memory: ?[\d.,]+ ?[gm]b ram\b/i;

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
      const startsLine = start === contentStart;
      const isRam = field === 'vram' && !startsLine && RAM_AFTER_DEDICATED.test(label + value);
      const entry: Entry = { field: isRam ? 'ram' : field, tier, platform, label, value, startsLine };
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
