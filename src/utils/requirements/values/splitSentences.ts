import { trimValue } from '../normalizeText';

/** A full stop before a capital, but not after an abbreviation as short as "min." or "e.g." */
const SENTENCE_END = /[.!](?<=(?:[^\s.]{4}|[A-Z\d]{2})[.!]) (?=[^a-z])/g;
/** "。", "・", " * ", "; " */
const ITEM_SEPARATOR = /[\n。•※]| ・| \*|; /;
const FINAL_FULL_STOP = /\.$/;

/** Splits one line of free text into sentences and bullet items, without their final full stops. */
export function splitSentences(text: string): string[] {
  return text
    .replace(SENTENCE_END, '\n')
    .split(ITEM_SEPARATOR)
    .map((sentence) => trimValue(sentence).replace(FINAL_FULL_STOP, ''))
    .filter(Boolean);
}
