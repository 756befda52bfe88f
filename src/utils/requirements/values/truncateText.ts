import { sliceText } from '@/src/utils/format/sliceText';

/** Ends one alternative or clause: ", ", " / ", " or ", ". " */
const CLAUSE_END = /[,.] |[;/|(、。]| or /g;
/** Starts a model name in a list without separators: "… GTX 1060 AMD Radeon RX 580" */
const MODEL_START = / (?:intel|amd|nvidia|geforce|radeon|core|ryzen|[gr]tx)\b/gi;
const WORD_END = / /g;
/** A boundary that starts at `maxLength` is still found. */
const LOOKAHEAD_LENGTH = 9;

/** Cuts `text` to `maxLength` at the end of a clause, so that "RTX 3060 Ti" never becomes "RTX 3060". */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const head = text.slice(0, maxLength + LOOKAHEAD_LENGTH);
  for (const boundary of [CLAUSE_END, MODEL_START, WORD_END]) {
    const end = [...head.matchAll(boundary)].filter(({ index }) => index <= maxLength).at(-1)?.index ?? 0;
    if (end > maxLength / 3) return text.slice(0, end).trimEnd();
  }
  return sliceText(text, maxLength);
}
