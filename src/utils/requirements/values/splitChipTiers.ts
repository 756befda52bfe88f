import { MINIMUM_WORD, RECOMMENDED_WORD } from '../layout/headingWords';
import { inferField } from '../layout/inferField';
import { foldPreservingIndexes, trimValue } from '../normalizeText';
import { type FieldValue, isChipField, type Section } from '../types';

/** A minimum word after its value, with the separator after it: " (minimum)," in "gtx 970 (minimum), rtx 2070" */
const MINIMUM_SUFFIX = new RegExp(` \\(?(?:${MINIMUM_WORD.source})[a-zа-яі]*(?:\\)? ?[,;/]|\\))`);
/** A recommended word that ends the line, with its brackets: " recommended)", " (recommended)" */
const RECOMMENDED_SUFFIX = new RegExp(` \\(?(?:${RECOMMENDED_WORD.source})[).]*$`);
/** The bracket that `RECOMMENDED_SUFFIX` closes: "(" in "gtx 970 (rtx 2070" */
const UNCLOSED_BRACKET = /\((?=[^()]*$)/;

/** Returns the minimum and recommended text of a CPU or GPU line that states both, else null. */
function splitChipText({ field, text }: FieldValue): [string, string] | null {
  if (!isChipField(field)) return null;
  const folded = foldPreservingIndexes(text);
  const end = folded.search(RECOMMENDED_SUFFIX);
  if (end < 0) return null;
  const head = folded.slice(0, end);
  const boundary = UNCLOSED_BRACKET.exec(head) ?? MINIMUM_SUFFIX.exec(head);
  if (!boundary) return null;
  const recommendedText = trimValue(text.slice(boundary.index + boundary[0].length, end));
  return inferField(recommendedText) === field
    ? [trimValue(text.slice(0, boundary.index)), recommendedText]
    : null;
}

/** Moves the second part of "GTX 970 (RTX 2070 recommended)" to the recommended tier, unless that has its own line. */
export function splitChipTiers(section: Section): Section {
  const minimum: FieldValue[] = [];
  const recommended = [...section.recommended];
  for (const value of section.minimum) {
    const hasOwnLine = section.recommended.some(({ field }) => field === value.field);
    const texts = hasOwnLine ? null : splitChipText(value);
    minimum.push(texts ? { ...value, text: texts[0] } : value);
    if (texts) recommended.push({ ...value, text: texts[1] });
  }
  return { ...section, minimum, recommended };
}
