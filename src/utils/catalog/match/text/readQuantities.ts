import { getPairedCountKind, isPerformanceCoreCount, startsHybridCount } from './coreCounts';
import {
  CORE_BRAND_WORDS,
  COUNT_LABELS,
  COUNT_MODIFIERS,
  COUNT_WORDS,
  LABEL_MODIFIERS,
  LABELS,
  MEMORY_SIZES_MB,
  QUANTITY_START_WORDS,
  SCREEN_HEIGHTS,
  SHORT_UNITS,
  type Unit,
  UNIT_START_WORDS,
  UNITS,
} from './quantityWords';
import { getToken, type QuantityKind, type Token } from './token';

interface Quantity {
  kind: QuantityKind;
  value: number;
  tokenCount: number;
}

const MAX_COUNT = 48;
const MAX_COUNT_LENGTH = 4;
const MAX_CLOCK_GHZ = 7;
const MAX_SIZE_GB = 200;
const MEMORY_STEP_MB = 256;
const MIN_SCREEN_SIZE = 200;
const DIRECTX_ULTIMATE_LEVEL = 12.2;

const isClockUnit = ({ text }: Token): boolean => UNITS.get(text)?.kind === 'clockGhz';

/** Converts to the base unit, correcting a unit that the value rules out. */
function convertValue({ text, value }: Token, { kind, factor }: Unit): number {
  // "2.4 MHz", "2400 GHz".
  if (kind === 'clockGhz') return value > MAX_CLOCK_GHZ ? value / 1000 : value;
  if (kind !== 'sizeGb') return value;
  // "512 GB".
  if (MEMORY_SIZES_MB.has(value)) return value / 1024;
  // "1,024 MB".
  const hasThousandsSeparator = factor < 1 && value < 10 && text.length === 5;
  return hasThousandsSeparator ? Math.round(value * 1000) * factor : value * factor;
}

/** Reads "4 GB" and "2.0+ GHz", but not the name "HD 7970 GHz Edition". */
function readUnit(tokens: readonly Token[], index: number): Quantity | null {
  const next = getToken(tokens, index + 1).text;
  const unit = UNITS.get(next === '+' ? getToken(tokens, index + 2).text : next);
  if (!unit) return null;
  const tokenCount = next === '+' ? 3 : 2;
  const value = convertValue(getToken(tokens, index), unit);
  // A model number that ran into its size: "6800256 MB".
  if (unit.kind === 'sizeGb' && value > MAX_SIZE_GB) return { kind: 'reference', value, tokenCount };
  return unit.kind === 'clockGhz' && value > MAX_CLOCK_GHZ ? null : { kind: unit.kind, value, tokenCount };
}

/** Reads "4 cores", "quad core", "8 logical cores", "4 hardware CPU threads", "6th gen" and "10th". */
function readCount(tokens: readonly Token[], index: number, value: number): Quantity | null {
  const modifier = getToken(tokens, index + 1).text;
  let tokenCount = 2;
  while (tokenCount < MAX_COUNT_LENGTH && COUNT_MODIFIERS.has(getToken(tokens, index + tokenCount - 1).text))
    tokenCount += 1;
  const noun = getToken(tokens, index + tokenCount - 1).text;
  if (noun === 'gen') return { kind: 'generation', value, tokenCount };
  if (modifier === 'th') return { kind: 'generation', value, tokenCount: 2 };
  if (noun === 'thread' || modifier === 'logical') return { kind: 'threads', value, tokenCount };
  if (noun !== 'core') return null;
  const isBrand =
    getToken(tokens, index).kind === 'number' &&
    CORE_BRAND_WORDS.has(getToken(tokens, index + tokenCount).text);
  return isBrand ? null : { kind: 'cores', value, tokenCount };
}

/** Reads "1920x1080", and the cores × MHz notation "4 * 3800". */
function readProduct(tokens: readonly Token[], index: number): Quantity | null {
  const operator = getToken(tokens, index + 1);
  if (operator.text !== 'x' && operator.text !== '*') return null;
  const left = getToken(tokens, index);
  const right = getToken(tokens, index + 2);
  if (right.value < MIN_SCREEN_SIZE || isClockUnit(getToken(tokens, index + 3))) return null;
  // "X800 X1300", "R9 280X 3072MB".
  const isName =
    (left.isJoined && getToken(tokens, index - 1).kind === 'word') || (operator.isJoined && !right.isJoined);
  const isResolution = left.value >= MIN_SCREEN_SIZE && !isName;
  return isResolution || operator.text === '*' ? { kind: 'measure', value: 0, tokenCount: 3 } : null;
}

/** Reads "2-4 GB" and "4/8GB" as their lower bound. */
function readRange(tokens: readonly Token[], index: number, value: number): Quantity | null {
  const isChoice = getToken(tokens, index + 1).kind === 'or';
  const upperIndex = isChoice ? index + 2 : index + 1;
  const upper = getToken(tokens, upperIndex);
  if (
    upper.kind !== 'number' ||
    !upper.isJoined ||
    upper.value <= value ||
    upper.value > (isChoice ? value * 2 : MAX_COUNT)
  )
    return null;
  const quantity = readUnit(tokens, upperIndex) ?? readCount(tokens, upperIndex, upper.value);
  return quantity && { kind: quantity.kind, value, tokenCount: upperIndex - index + quantity.tokenCount };
}

/** Reads megabytes whose thousands a space groups: "4 096 MB", but not "GeForce 6 256 MB". */
function readGroupedSize(tokens: readonly Token[], index: number, thousands: number): Quantity | null {
  const { kind, text, value } = getToken(tokens, index + 1);
  if (kind !== 'number' || text.length !== 3 || getToken(tokens, index + 2).text !== 'mb') return null;
  const sizeMb = thousands * 1000 + value;
  return sizeMb % MEMORY_STEP_MB === 0 ? { kind: 'sizeGb', value: sizeMb / 1024, tokenCount: 3 } : null;
}

function readSmallNumber(
  tokens: readonly Token[],
  index: number,
  value: number,
  next: Token,
): Quantity | null {
  const { text, isJoined } = next;
  const kind = SHORT_UNITS.get(text);
  if (kind && (isJoined || kind === 'sizeGb')) return { kind, value, tokenCount: 2 };
  const pairedKind = getPairedCountKind(tokens, index);
  if (pairedKind) return { kind: pairedKind, value, tokenCount: 1 };
  if (startsHybridCount(tokens, index)) return { kind: 'cores', value, tokenCount: 2 };
  // "4 x 3.2 GHz".
  if ((text === 'x' || text === '*') && isClockUnit(getToken(tokens, index + 3)))
    return { kind: 'cores', value, tokenCount: 2 };
  return (
    readCount(tokens, index, value) ??
    readRange(tokens, index, value) ??
    readGroupedSize(tokens, index, value)
  );
}

function isMemorySize(tokens: readonly Token[], index: number, value: number): boolean {
  if (MEMORY_SIZES_MB.has(value)) return true;
  if (value % MEMORY_STEP_MB !== 0) return false;
  const labelIndex = getToken(tokens, index - 1).text === ':' ? index - 2 : index - 1;
  return getToken(tokens, labelIndex).text === 'vram' || getToken(tokens, index + 1).text === 'vram';
}

/** Reads "1080p", the driver version "460.89", and megabytes without their unit: "512M", "6144 VRAM", "8800 GT 512". */
function readLargeNumber(
  tokens: readonly Token[],
  index: number,
  value: number,
  next: Token,
): Quantity | null {
  const { kind, text, isJoined } = next;
  if (!Number.isInteger(value)) return { kind: 'reference', value, tokenCount: 1 };
  if (text === 'p' && SCREEN_HEIGHTS.has(value)) return { kind: 'measure', value, tokenCount: 2 };
  if (!isMemorySize(tokens, index, value)) return null;
  if (text === 'm') return { kind: 'sizeGb', value: value / 1024, tokenCount: 2 };
  return kind === 'word' && isJoined && text !== '+'
    ? null
    : { kind: 'sizeGb', value: value / 1024, tokenCount: 1 };
}

/** Reads "DirectX 11", "DirectX 12 Ultimate" and "OpenGL version 3.3". */
function readLabel(tokens: readonly Token[], index: number, text: string): Quantity | null {
  const label = LABELS.get(text);
  if (!label) return null;
  const tokenCount = LABEL_MODIFIERS.has(getToken(tokens, index + 1).text) ? 3 : 2;
  const number = getToken(tokens, index + tokenCount - 1);
  const next = getToken(tokens, index + tokenCount).text;
  if (number.kind !== 'number' || number.value > label.maxValue || UNITS.has(next)) return null;
  if (label.kind !== 'directX') return { kind: label.kind, value: number.value, tokenCount };
  if (next === 'ultimate')
    return { kind: 'featureLevel', value: DIRECTX_ULTIMATE_LEVEL, tokenCount: tokenCount + 1 };
  return { kind: number.text.includes('_') ? 'featureLevel' : 'directX', value: number.value, tokenCount };
}

/** Reads "Cores: 6" and "Threads: 12", but not "Core: 3 GHz" or "Core: 2 Duo". */
function readCountLabel(tokens: readonly Token[], index: number, kind: QuantityKind): Quantity | null {
  if (getToken(tokens, index + 1).text !== ':') return null;
  const { value } = getToken(tokens, index + 2);
  const next = getToken(tokens, index + 3).text;
  const isCount = Number.isInteger(value) && value > 0 && value <= MAX_COUNT;
  if (!isCount || UNITS.has(next) || CORE_BRAND_WORDS.has(next)) return null;
  return { kind: getPairedCountKind(tokens, index + 2) ?? kind, value, tokenCount: 3 };
}

function readNumber(tokens: readonly Token[], index: number, value: number): Quantity | null {
  const next = getToken(tokens, index + 1);
  const readBareNumber = value > MAX_COUNT ? readLargeNumber : readSmallNumber;
  if (!UNIT_START_WORDS.has(next.text)) return readBareNumber(tokens, index, value, next);
  return readUnit(tokens, index) ?? readProduct(tokens, index) ?? readBareNumber(tokens, index, value, next);
}

function readWord(tokens: readonly Token[], index: number, text: string): Quantity | null {
  const countKind = COUNT_LABELS.get(text);
  if (countKind) return readCountLabel(tokens, index, countKind);
  const count = COUNT_WORDS.get(text);
  return count ? readCount(tokens, index, count) : readLabel(tokens, index, text);
}

function createQuantityToken(tokens: readonly Token[], index: number, quantity: Quantity): Token {
  const { kind, value, tokenCount } = quantity;
  const token: Token = { kind, text: '', value, isJoined: false };
  return kind === 'cores' && isPerformanceCoreCount(tokens, index, index + tokenCount)
    ? { ...token, countsPerformanceCores: true }
    : token;
}

/** Replaces each number that has a unit or label with one quantity token, so it is never read as a model. */
export function readQuantities(tokens: readonly Token[]): Token[] {
  const result: Token[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    let quantity: Quantity | null = null;
    if (token.kind === 'number') quantity = readNumber(tokens, index, token.value);
    else if (QUANTITY_START_WORDS.has(token.text)) quantity = readWord(tokens, index, token.text);
    result.push(quantity ? createQuantityToken(tokens, index, quantity) : token);
    index += quantity ? quantity.tokenCount : 1;
  }
  return result;
}
