import { listMatches } from '../listMatches';
import { findContentRange } from '../normalizeText';
import type { LabelMatch } from '../types';
import { getLabelField, MAX_FIELD_LABEL_LENGTH } from './fieldLabels';
import { FILLER_WORD, findTierName, HIGHER_TIER_WORD, REQUIREMENTS_WORD } from './headingWords';
import { MAX_LABEL_LENGTH } from './parseLabel';

// Finds labels in the middle of a line, where nothing marks the end of the previous value.

const MAX_LABEL_WORD_COUNT = 4;
const MIN_COLONLESS_FIELD_COUNT = 3;
const WORD = /\S+/g;
/** "recommended (1080p)", "gpu (amd)" */
const TRAILING_REMARK = / ?\([^()]*\)$/;
const FIRST_JAPANESE_CHARACTER = '\u3041';
/** A heading that no space or change of case precedes: "利用可能推奨", "8 GB RAMRECOMMENDED" */
const UNSPACED_HEADING = /(?:(?:最低|最小|推奨)(?:動作)?(?:環境|要件)?|必[要須](?:動作)?環境|\Brecommended)$/;

const isUpperCase = (character: string): boolean => character !== character.toLowerCase();
const isLowerCase = (character: string): boolean => character !== character.toUpperCase();

/** Also true where lines were joined without a space: "8 GB RAMGraphics", "systemOS". */
function isWordStart(text: string, index: number): boolean {
  if (text.charAt(index) >= FIRST_JAPANESE_CHARACTER) return true;
  const previous = text.charAt(index - 1);
  if (isLowerCase(previous)) return isUpperCase(text.charAt(index));
  if (isUpperCase(previous)) return isUpperCase(text.charAt(index)) && isLowerCase(text.charAt(index + 1));
  // A label in brackets is part of a value: "GTX 1060 (VRAM: 6 GB)".
  return previous !== '(' && previous !== '[' && text.charAt(index) !== ' ';
}

function findTrailingField(text: string, folded: string): LabelMatch | null {
  const end = folded.length;
  let lowerCaseMatch: LabelMatch | null = null;
  for (let start = Math.max(0, end - MAX_FIELD_LABEL_LENGTH); start < end; start += 1) {
    const field = getLabelField(folded.slice(start));
    if (!field || !isWordStart(text, start)) continue;
    // The capital marks the label in "integrated graphics Memory:".
    if (!isLowerCase(text.charAt(start))) return { field, start, end };
    lowerCaseMatch ??= { field, start, end };
  }
  return lowerCaseMatch;
}

function findTrailingHeading(text: string, folded: string): LabelMatch | null {
  const unspaced = UNSPACED_HEADING.exec(folded);
  if (unspaced) return { tier: findTierName(unspaced[0]), start: unspaced.index, end: folded.length };
  let match: LabelMatch | null = null;
  let wordEnd = folded.length;
  for (let start = wordEnd - 1; start >= Math.max(0, folded.length - MAX_LABEL_LENGTH); start -= 1) {
    if (!isWordStart(text, start)) continue;
    const word = folded.slice(start, wordEnd).trim();
    const isCapitalized = isUpperCase(text.charAt(start));
    // Some languages put the noun first: "Configuration minimale".
    if (match) return isCapitalized && REQUIREMENTS_WORD.test(word) ? { ...match, start } : match;
    const tier = isCapitalized && HIGHER_TIER_WORD.test(word) ? 'higher' : findTierName(word);
    if (tier) match = { tier, start, end: folded.length };
    else if (!FILLER_WORD.test(word) && !REQUIREMENTS_WORD.test(word)) return null;
    wordEnd = start;
  }
  return match;
}

/** Finds the label that ends `folded`, which is the folded start of `text`. */
export function findTrailingLabel(text: string, folded: string): LabelMatch | null {
  const content = folded.slice(0, findContentRange(folded).end);
  const withoutRemark = content.endsWith(')') ? content.replace(TRAILING_REMARK, '') : content;
  const match = findTrailingField(text, withoutRemark) ?? findTrailingHeading(text, withoutRemark);
  return match && { ...match, end: content.length };
}

function matchLabelWords(words: readonly RegExpExecArray[], folded: string): LabelMatch | null {
  const [firstWord] = words;
  if (!firstWord) return null;
  const start = firstWord.index;
  const tier = findTierName(firstWord[0]);
  let match: LabelMatch | null = null;
  for (const word of words) {
    const end = word.index + word[0].length;
    if (tier && word !== firstWord && !FILLER_WORD.test(word[0]) && !REQUIREMENTS_WORD.test(word[0])) break;
    const field = getLabelField(folded.slice(start, end));
    if (tier ?? field) match = { tier, field, start, end };
  }
  return match;
}

/** True for a label word inside the value of `previous`: "Memory 8 GB RAM", "DirectX DirectX 12". */
function isPartOfValue(match: LabelMatch, previous: LabelMatch, folded: string): boolean {
  if (!previous.field) return false;
  if (match.start === previous.end + 1 || match.field === 'vram') return true;
  return (
    match.field === previous.field &&
    folded.slice(match.start, match.end) !== folded.slice(previous.start, previous.end)
  );
}

/** Finds the labels of a whole block on one line without colons: "OS Windows 10 CPU Core i5 Memory 8 GB". */
export function findColonlessLabels(line: string, folded: string): LabelMatch[] {
  const words = listMatches(folded, WORD);
  const matches: LabelMatch[] = [];
  for (const [wordIndex, word] of words.entries()) {
    const previous = matches.at(-1);
    if (previous && (word.index < previous.end || isLowerCase(line.charAt(word.index)))) continue;
    const match = matchLabelWords(words.slice(wordIndex, wordIndex + MAX_LABEL_WORD_COUNT), folded);
    // Text before the first field label means that values precede their nouns: "2 GHz Processor 4 GB RAM".
    if (!match && !previous?.field && matches.every(({ field }) => !field)) return [];
    if (match && !(previous && isPartOfValue(match, previous, folded))) matches.push(match);
  }
  const fields = new Set(matches.flatMap(({ field }) => field ?? []));
  return fields.size >= MIN_COLONLESS_FIELD_COUNT ? matches : [];
}
