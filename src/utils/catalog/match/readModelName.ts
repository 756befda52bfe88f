import type { ChipType } from '@/src/data/catalog/types';

import { getNameWords, getSuffixWords, NON_SUFFIX_WORDS } from './nameWords';
import { getToken, isModelNumber, type Token } from './text/token';

type FormFactor = 'unstated' | 'laptop' | 'maxq';

/** The parts of a name around its model number. Catalog names and free text are read by the same rules. */
export interface ModelName {
  type: ChipType;
  manufacturer: string | null;
  /** The name words before the number, without fillers: "nvidia", "geforce", "gtx". */
  words: readonly string[];
  /** "e" in "E8400". */
  letter: string;
  number: number;
  /** "tisuper" in "4070 Ti Super". */
  suffix: string;
  formFactor: FormFactor;
  /** The word after the suffix, which tells a few entries apart: "ddr" in "GT 1030 (DDR4)", "+" in "3800+". */
  qualifier: string;
  /** Token range, `end` exclusive. */
  start: number;
  end: number;
}

interface NamePrefix extends Pick<ModelName, 'manufacturer' | 'words' | 'start'> {
  /** "Mobility Radeon", "Notebook NVIDIA RTX". */
  isLaptop: boolean;
}

const MAX_PREFIX_LENGTH = 8;
const MAX_TAIL_LENGTH = 6;
/** Prepositions in Czech, so after a space they are a suffix only at the end of the text: "RX 7600 S". */
const FINAL_SUFFIX_WORDS = ['s', 'v'];
const LATIN_WORD = /^[a-z]/;

/** A letter counts when it is joined to the number or follows a name word, unlike the article in "a 1060". */
function readLetter(type: ChipType, tokens: readonly Token[], index: number): string {
  const { kind, text } = getToken(tokens, index - 1);
  if (kind !== 'word' || text.length > 2) return '';
  const nameWords = getNameWords(type);
  if (nameWords.has(text) || !LATIN_WORD.test(text)) return '';
  const followsNameWord = text.length === 1 && nameWords.has(getToken(tokens, index - 2).text);
  return getToken(tokens, index).isJoined || followsNameWord ? text : '';
}

/** "Dual Core" in "Athlon 64 X2 Dual Core 4200+", "+" in "Ryzen AI Max+ 395". */
function isInsidePrefix({ kind, text, isJoined }: Token): boolean {
  return kind === 'cores' || kind === 'generation' || (text === '+' && isJoined);
}

/** Reads name words backwards from `end`, up to a word of another manufacturer. */
export function readPrefix(
  type: ChipType,
  tokens: readonly Token[],
  minStart: number,
  end: number,
): NamePrefix {
  const nameWords = getNameWords(type);
  const words: string[] = [];
  let manufacturer: string | null = null;
  let start = end;
  let isLaptop = false;
  const minIndex = Math.max(minStart, end - MAX_PREFIX_LENGTH);
  for (let index = end - 1; index >= minIndex; index -= 1) {
    const token = getToken(tokens, index);
    const { text } = token;
    const nameWord = nameWords.get(text);
    if (!nameWord) {
      if (isInsidePrefix(token)) continue;
      break;
    }
    const { role, manufacturer: wordManufacturer } = nameWord;
    if (manufacturer && wordManufacturer && wordManufacturer !== manufacturer) break;
    manufacturer ??= wordManufacturer;
    if (role !== 'filler') words.push(text);
    isLaptop ||= text === 'laptop';
    start = index;
    if (role === 'manufacturer') {
      isLaptop ||= index > minStart && getToken(tokens, index - 1).text === 'laptop';
      break;
    }
  }
  return { manufacturer, words: words.reverse(), start, isLaptop };
}

function isSuffix(type: ChipType, tokens: readonly Token[], index: number): boolean {
  const { kind, text, isJoined } = getToken(tokens, index);
  if ((kind !== 'word' && kind !== 'number') || NON_SUFFIX_WORDS.has(text)) return false;
  const next = getToken(tokens, index + 1);
  // "RX 580 2048SP", "9800 GX2".
  if (kind === 'number')
    return next.text === 'sp' || (text === '2' && getToken(tokens, index - 1).text === 'gx');
  if (index === tokens.length - 1 && FINAL_SUFFIX_WORDS.includes(text)) return true;
  const nameWord = getNameWords(type).get(text);
  // The word starts the next name: "GTX 970 GTX 1060", "X800 X1300".
  if (!isJoined && isModelNumber(next) && (nameWord?.role === 'line' || next.isJoined)) return false;
  return (
    getSuffixWords(type).has(text) || (isJoined && LATIN_WORD.test(text) && (!nameWord || text.length <= 3))
  );
}

/** Reads "Laptop GPU", "(Mobile)" or "with Max-Q Design" after a name, but not "(laptop: GTX 860M)". */
function readFormFactor(type: ChipType, tokens: readonly Token[], start: number): FormFactor {
  let formFactor: FormFactor = 'unstated';
  for (let index = start; index < start + MAX_TAIL_LENGTH; index += 1) {
    const { kind, text } = getToken(tokens, index);
    // A comma ends the name unless a single word follows: "RTX 4060, laptop".
    if (kind === 'or' || kind === 'stop' || (kind === 'comma' && index + 2 < tokens.length)) break;
    if (text === 'maxq') return 'maxq';
    if (text !== 'laptop') {
      if (getNameWords(type).get(text)?.manufacturer) break;
      continue;
    }
    const next = getToken(tokens, index + 1);
    const startsNextName = next.text === ':' || getNameWords(type).get(next.text)?.manufacturer;
    const startsRemark =
      getToken(tokens, index - 1).kind === 'open' &&
      next.kind === 'word' &&
      getToken(tokens, index + 2).kind !== 'close';
    if (!startsNextName && !startsRemark) formFactor = 'laptop';
  }
  return formFactor;
}

function readQualifier(tokens: readonly Token[], index: number): string {
  const token = getToken(tokens, index);
  const { kind, text } = token.kind === 'open' ? getToken(tokens, index + 1) : token;
  // The "+" that stands for "or better" is not joined, unlike the one in "9800 GTX+".
  if (text === '+') return token.isJoined ? text : '';
  return kind === 'word' || kind === 'number' ? text : '';
}

/** Reads the name around the model number at `index`, using no token before `minStart`. */
export function readModelName(
  type: ChipType,
  tokens: readonly Token[],
  index: number,
  minStart: number,
): ModelName {
  const letter = index > minStart ? readLetter(type, tokens, index) : '';
  const { manufacturer, words, start, isLaptop } = readPrefix(
    type,
    tokens,
    minStart,
    letter ? index - 1 : index,
  );
  let suffix = '';
  let end = index + 1;
  for (; end < tokens.length && end <= index + MAX_TAIL_LENGTH && isSuffix(type, tokens, end); end += 1)
    suffix += getToken(tokens, end).text;
  const endsText = end === tokens.length;
  const formFactor = endsText ? 'unstated' : readFormFactor(type, tokens, end);
  return {
    type,
    manufacturer,
    words,
    letter,
    number: getToken(tokens, index).value,
    suffix,
    formFactor: isLaptop && formFactor === 'unstated' ? 'laptop' : formFactor,
    qualifier: endsText ? '' : readQualifier(tokens, end),
    start,
    end,
  };
}
