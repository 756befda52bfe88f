import { trimValue } from '../normalizeText';
import type { Entry, FieldName, PlatformName } from '../types';
import { inferField } from './inferField';
import { readUnlabelledValues } from './readValues';

/** The fields under one tier heading, or under the several headings of a table. */
export interface Block {
  headings: Entry[];
  fields: Entry[];
  fieldNames: Set<FieldName>;
  platform?: PlatformName;
}

/** A tier states each of these once, so a repeat is either the next tier or part of a value. */
const SINGLE_FIELDS: readonly FieldName[] = ['os', 'cpu', 'gpu', 'ram', 'storage'];
const MAX_VALUE_LINE_COUNT = 15;
export const MAX_COLUMN_COUNT = 8;
const MAX_COLUMN_TITLE_LENGTH = 40;
const LOWER_CASE_START = /^[a-z]/;
/** Precedes a label inside a note: "Preset: Low / Resolution: 1080p" */
const LIST_SEPARATOR = /[,;/|]/;

function createBlock(headings: Entry[], platform?: PlatformName): Block {
  return { headings, fields: [], fieldNames: new Set(), platform };
}

function repeatsField(block: Block, entry: Entry | undefined): boolean {
  const field = entry?.tier ? undefined : entry?.field;
  return field !== undefined && SINGLE_FIELDS.includes(field) && block.fieldNames.has(field);
}

/** True when `heading` applies only to the preceding field: "Memory\nMinimum: 8 GB\nRecommended: 16 GB". */
function qualifiesField(block: Block, heading: Entry, next: Entry | undefined): boolean {
  const previous = block.fields.at(-1);
  const [inlineValue = ''] = heading.value.split('\n', 1);
  if (!previous || trimValue(heading.value) === '' || repeatsField(block, next)) return false;
  if (previous.tier !== undefined || trimValue(previous.value) === '') return true;
  if (trimValue(inlineValue) === '' || heading.label === heading.label.toUpperCase()) return false;
  const describesSameField = readUnlabelledValues(inlineValue).every(({ field }) => field === previous.field);
  return !heading.startsLine || describesSameField;
}

/** True when `heading` is the next column of a table, because no requirement precedes it. */
function addsColumn(block: Block, heading: Entry): boolean {
  const previous = block.headings.at(-1);
  if (!previous?.tier || block.fields.length > 0 || block.headings.length === MAX_COLUMN_COUNT) return false;
  const textBetween = trimValue(previous.value);
  const isRepeat = heading.tier === 'minimum' && block.headings[0]?.tier === 'minimum';
  return !isRepeat && textBetween.length <= MAX_COLUMN_TITLE_LENGTH && !inferField(textBetween);
}

/** True when the label of `entry` is a word of the value before it: "Intel CPU: i5, AMD CPU: Ryzen 5". */
function continuesValue(block: Block, entry: Entry, previous: Entry): boolean {
  if (entry.startsLine) return false;
  if (entry.field === 'rayTracing' && entry.label.endsWith(':')) return true;
  if (entry.field === 'cores' && (previous.field === 'cpu' || !entry.label.endsWith(':'))) return true;
  if (block.headings.length > 1) return false;
  if (entry.field === 'vram') {
    // "GTX 1060 VRAM: 6 GB / RX 580 VRAM: 8 GB" states a size for each model.
    return (
      previous.field === 'gpu' && (inferField(entry.value) === 'gpu' || previous.value.includes(entry.label))
    );
  }
  const isInsideSentence = LOWER_CASE_START.test(entry.label) && !LOWER_CASE_START.test(previous.label);
  const isInsideNotes =
    previous.field === 'notes' &&
    entry.field === 'equipment' &&
    LIST_SEPARATOR.test(previous.value.slice(-2));
  return isInsideSentence || isInsideNotes || repeatsField(block, entry);
}

/** True when `entry` and `next` both repeat a field, as a second tier without a heading does. */
function startsUntitledTier(block: Block, entry: Entry, next: Entry | undefined): boolean {
  return (
    block.headings.length <= 1 &&
    repeatsField(block, entry) &&
    repeatsField(block, next) &&
    entry.field !== next?.field &&
    entry.field === block.fields[0]?.field
  );
}

/** True for a tier word that ends a value on one line: "Memory: 2 GB Minimum Graphics: …". */
function isWordOfValue(block: Block, heading: Entry, next: Entry | undefined): boolean {
  return (
    block.fields.length > 0 &&
    !heading.startsLine &&
    !heading.label.endsWith(':') &&
    !repeatsField(block, next)
  );
}

/** True when "High" is the value of a preset row, inside a table or between the fields of one tier. */
function isPresetName(block: Block, heading: Entry, next: Entry | undefined): boolean {
  if (heading.tier !== 'higher') return false;
  const isBetweenFields = block.fields.length > 0 && next?.field !== undefined && !repeatsField(block, next);
  return block.headings.length > 1 || (isBetweenFields && !heading.label.endsWith(':'));
}

/** True when so much page text follows `entry` that a later "Recommended" is a review and no tier. */
function endsRequirements(block: Block, entry: Entry): boolean {
  return block.headings.length <= 1 && entry.value.split('\n').length > MAX_VALUE_LINE_COUNT;
}

function appendToLastValue(block: Block, { label, value }: Entry): void {
  const previous = block.fields.at(-1);
  if (previous) previous.value += label + value;
}

function addField(block: Block, entry: Entry, field: FieldName): void {
  const previous = block.fields.at(-1);
  if (previous && continuesValue(block, entry, previous)) {
    appendToLastValue(block, entry);
  } else {
    block.fields.push({ ...entry });
    block.fieldNames.add(field);
  }
}

/** Groups `entries` under their headings. */
export function groupBlocks(entries: readonly Entry[]): Block[] {
  const blocks: Block[] = [];
  for (const [index, entry] of entries.entries()) {
    const block = blocks.at(-1);
    const next = entries[index + 1];
    if (!block) {
      blocks.push(createBlock([entry]));
    } else if (entry.field) {
      const target = startsUntitledTier(block, entry, next) ? createBlock([]) : block;
      if (target !== block) blocks.push(target);
      addField(target, entry, entry.field);
      if (endsRequirements(target, entry))
        blocks.push(createBlock([{ label: '', value: '', startsLine: true }]));
    } else if (!entry.tier) {
      // Adjacent platform names are tabs, which do not say whose requirements follow.
      const isTabBar =
        block.fields.length === 0 && block.headings.every(({ platform, tier }) => platform && !tier);
      if (isTabBar) block.platform = undefined;
      blocks.push(createBlock([entry], isTabBar ? undefined : entry.platform));
    } else if (isWordOfValue(block, entry, next)) {
      appendToLastValue(block, entry);
    } else if (qualifiesField(block, entry, next)) {
      const { field, label } = block.fields.at(-1) ?? entry;
      block.fields.push({ ...entry, field, label });
    } else if (addsColumn(block, entry)) {
      block.headings.push(entry);
    } else if (!isPresetName(block, entry, next)) {
      blocks.push(createBlock([entry], entry.platform));
    }
  }
  return blocks;
}
