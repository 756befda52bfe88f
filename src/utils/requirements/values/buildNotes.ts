import { LIMITS } from '@/src/data/schemas/limits';
import { TIER_NAMES } from '@/src/data/schemas/profile';

import type { FieldValue, Section } from '../types';
import { PLACEHOLDER, SSD_WORD } from './keywords';
import { selectValues } from './selectValues';
import { splitSentences } from './splitSentences';
import { truncateText } from './truncateText';

interface Note {
  text: string;
  /** The operating system and an SSD keep their lines when not every note fits. */
  isEssential: boolean;
}

const MAX_NOTE_LENGTH = 160;
/** Ignored when notes are compared: "Windows® 10 (64-bit)" equals "Windows 10 64 bit". */
const PUNCTUATION = /[\s.,:;()®™*-]+/g;

function listNoteTexts({ field, label, text }: FieldValue): string[] {
  if (PLACEHOLDER.test(text)) return [];
  if (field === 'notes') return splitSentences(text);
  const line = label ? `${label}: ${text}` : text;
  const isUnchecked =
    field === 'os' || field === 'equipment' || (field === 'storage' && SSD_WORD.test(line.toLowerCase()));
  return isUnchecked ? [line] : [];
}

/** Lists the OS first, and drops Steam's 64-bit sentence when the minimum OS line already says so. */
function listNoteValues(values: readonly FieldValue[], section: Section): FieldValue[] {
  const is64BitStated = section.minimum.some(({ field, text }) => field === 'os' && text.includes('64'));
  const isRedundant = ({ field, label, text }: FieldValue): boolean =>
    is64BitStated && field === 'equipment' && label === '' && text.includes('64');
  return [
    ...selectValues(values, 'os'),
    ...values.filter((value) => value.field !== 'os' && !isRedundant(value)),
  ];
}

function listNotes(section: Section): Note[] {
  const notes = new Map<string, Note>();
  for (const tierName of TIER_NAMES) {
    const tierWord = tierName === 'recommended' ? section.recommendedWord : undefined;
    for (const value of listNoteValues(section[tierName], section)) {
      for (const fullText of listNoteTexts(value)) {
        const lowerCaseText = fullText.toLowerCase();
        const key = lowerCaseText.replace(PUNCTUATION, '');
        if (notes.has(key)) continue;
        const text =
          fullText.length > MAX_NOTE_LENGTH ? `${truncateText(fullText, MAX_NOTE_LENGTH)}…` : fullText;
        notes.set(key, {
          text: tierWord && !key.includes(tierWord) ? `${text} (${tierWord})` : text,
          isEssential: value.field === 'os' || SSD_WORD.test(lowerCaseText),
        });
      }
    }
  }
  return [...notes.values()];
}

/** Lists what cannot be checked, one item a line. An item of the recommended tier alone is marked so. */
export function buildNotes(section: Section): string {
  const notes = listNotes(section);
  const lines: string[] = [];
  let remainingLength: number = LIMITS.profileNotesLength;
  for (const { text } of [
    ...notes.filter((note) => note.isEssential),
    ...notes.filter((note) => !note.isEssential),
  ]) {
    if (text.length > remainingLength) continue;
    lines.push(text);
    remainingLength -= text.length + 1;
  }
  return lines.join('\n');
}
