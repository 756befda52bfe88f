import type { ComponentType } from '@/src/data/schemas/component';

import { classifyText } from './classifyText';
import { splitFragments } from './splitFragments';
import { startsWithManufacturer } from '../components/manufacturers';
import { BRACKETED_TEXT } from '../text/cleanName';
import { getKeyType } from '../text/componentKeys';

export interface Field {
  /** The text before the separator. Empty for text without a key. */
  label: string;
  /** The type that `label` names. */
  type?: ComponentType;
  value: string;
}

/** "CPU: x", "CPU = x", "CPU | x", "CPU - x", "CPU -> x", a tab or a run of spaces */
const LEADING_SEPARATOR = /\s*(?::(?!\/\/)|=>?|\||->|→|\t|\s-|-\s|\s{2})[\s|:-]*/;
/** The separator of a key in the middle of a line. */
const INLINE_SEPARATOR = / ?[:=] ?| - /g;
/** The last words before a separator, back to the previous punctuation. */
const TRAILING_WORDS = /[^,;/|()]{1,40}$/;
const STARTS_WITH_LETTER = /^\p{L}/u;
/** "3600", "5600x" */
const BARE_MODEL_NUMBER = /^\d{3,5}\w{0,3}$/;
const MAX_KEY_WORD_COUNT = 3;
const MAX_LABEL_LENGTH = 40;

/** Returns the longest key that ends `text`: "Video Card" for "Ryzen 5 3600 Video Card". */
function findTrailingKey(text: string): string | undefined {
  const words = (TRAILING_WORDS.exec(text.slice(-MAX_LABEL_LENGTH))?.[0] ?? '')
    .split(' ')
    .slice(-MAX_KEY_WORD_COUNT);
  const candidates = words.map((_, index) => words.slice(index).join(' '));
  return candidates.find((candidate) => STARTS_WITH_LETTER.test(candidate) && getKeyType(candidate));
}

/** Splits "5800X3D / RAM: 32 GB" at each further key. */
function splitAtInlineKeys(field: Field): Field[] {
  for (const separator of field.value.matchAll(INLINE_SEPARATOR)) {
    const label = findTrailingKey(field.value.slice(0, separator.index));
    if (!label) continue;
    const precedingText = field.value.slice(0, separator.index - label.length);
    const nextField = {
      label,
      type: getKeyType(label),
      value: field.value.slice(separator.index + separator[0].length),
    };
    // A dash also separates details ("1TB SSD - Samsung"), so it needs a value that fits the key.
    const isDetail = separator[0] === ' - ' && (nextField.type === field.type || !fitsKey(nextField));
    if (!isDetail) return [{ ...field, value: precedingText }, ...splitAtInlineKeys(nextField)];
  }
  return [field];
}

function fitsKey({ type, value }: Field): boolean {
  return classifyText(splitFragments(value)[0] ?? '') === type;
}

/** Reads "CPU Ryzen 5 3600". Without a separator, the value must fit the key or start with a manufacturer. */
function readUnseparatedKey(line: string): Field | undefined {
  const words = line.split(' ');
  for (let wordCount = 1; wordCount <= MAX_KEY_WORD_COUNT; wordCount += 1) {
    const label = words.slice(0, wordCount).join(' ');
    const field = { label, type: getKeyType(label), value: words.slice(wordCount).join(' ') };
    if (
      field.type &&
      (fitsKey(field) || startsWithManufacturer(field.value) || BARE_MODEL_NUMBER.test(field.value))
    )
      return field;
  }
  return undefined;
}

function readLeadingField(line: string): Field {
  const separator = LEADING_SEPARATOR.exec(line);
  const label = line.slice(0, separator?.index);
  const value = separator ? line.slice(separator.index + separator[0].length) : '';
  const type = getKeyType(label.replace(BRACKETED_TEXT, ''));
  if (type) return { label, type, value };

  const isLabel =
    separator !== null && label.length <= MAX_LABEL_LENGTH && !classifyText(label) && !findTrailingKey(label);
  return isLabel ? { label, value } : (readUnseparatedKey(line) ?? { label: '', value: line });
}

/** Returns the keyed values of `line`. The first field holds whatever precedes the first key. */
export function splitFields(line: string): Field[] {
  return splitAtInlineKeys(readLeadingField(line));
}
