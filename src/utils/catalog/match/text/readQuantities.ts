import { getToken, type QuantityKind, type Token } from './token';

interface Quantity {
  kind: QuantityKind;
  value: number;
  tokenCount: number;
}

/** Unit word → the kind it measures and its factor to that kind's base unit. */
const UNITS = new Map<string, [QuantityKind, number]>([
  ['gb', ['sizeGb', 1]],
  ['mb', ['sizeGb', 1 / 1024]],
  ['ghz', ['clockGhz', 1]],
  ['mhz', ['clockGhz', 1 / 1000]],
  ['thread', ['threads', 1]],
  ['bit', ['measure', 1]],
  ['bits', ['measure', 1]],
  ['hz', ['measure', 1]],
  ['fps', ['measure', 1]],
]);
/** Label word → the kind it names and the highest version that exists. */
const VERSION_LABELS = new Map<string, [QuantityKind, number]>([
  ['directx', ['directX', 12.2]],
  ['featurelevel', ['featureLevel', 12.2]],
  ['opengl', ['openGl', 4.6]],
  ['shader', ['shaderModel', 6.9]],
  ['windows', ['measure', 2003]],
]);
const CORE_COUNTS = new Map([
  ['single', 1],
  ['dual', 2],
  ['multi', 2],
  ['triple', 3],
  ['quad', 4],
  ['hexa', 6],
  ['octa', 8],
]);
/** After these words "core" is Intel's brand: "Pentium 4 Core i3". */
const CORE_BRAND_WORDS = new Set(['i3', 'i5', 'i7', 'i9', 'duo', 'ultra']);
/** Words between a count and its noun: "4 physical cores", "8th gen". */
const COUNT_MODIFIERS = new Set([
  'physical',
  'hardware',
  'cpu',
  'logical',
  'x',
  'th',
  'st',
  'nd',
  'rd',
  'a',
  'e',
  'х',
  '+',
]);
const VERSION_MODIFIERS = new Set(['v', 'version', 'ver', 'level', ':']);
/** Words that mean GB after a small number ("12G", "2 Go") and MB after a memory size ("512M"). */
const SHORT_SIZE_UNITS = new Set(['g', 'go', 'm', 'vram']);
/** No model has one of these numbers, so they are megabytes even without a unit. */
const MEMORY_SIZES_MB = new Set([128, 256, 512, 1024, 2048, 4096]);
const SCREEN_HEIGHTS = new Set([480, 720, 900, 1080, 1440, 2160]);
const MAX_COUNT = 48;
const MAX_CLOCK_GHZ = 10;

function readUnit({ text, value }: Token, [kind, factor]: [QuantityKind, number]): Quantity {
  // "1,024 MB" has a thousands separator, "2.4 MHz" and "2400 GHz" have the wrong unit.
  if (factor < 1 && value < MAX_CLOCK_GHZ && text.length > 2)
    return { kind, value: kind === 'sizeGb' ? Math.floor(value * 2) / 2 : value, tokenCount: 2 };
  if (kind === 'clockGhz' && value > MAX_CLOCK_GHZ) return { kind, value: value / 1000, tokenCount: 2 };
  if (kind === 'sizeGb' && MEMORY_SIZES_MB.has(value)) return { kind, value: value / 1024, tokenCount: 2 };
  return { kind, value: value * factor, tokenCount: 2 };
}

/** Reads "4 cores", "quad core", "8 logical cores" and "6th gen". */
function readCount(tokens: readonly Token[], index: number, value: number): Quantity | null {
  const modifier = getToken(tokens, index + 1).text;
  const tokenCount = COUNT_MODIFIERS.has(modifier) ? 3 : 2;
  const noun = getToken(tokens, index + tokenCount - 1).text;
  if (noun === 'gen') return { kind: 'generation', value, tokenCount };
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
  const factor = getToken(tokens, index + 2);
  if (factor.value < 200 || UNITS.has(getToken(tokens, index + 3).text)) return null;
  const isResolution =
    operator.text === 'x' && operator.isJoined === factor.isJoined && getToken(tokens, index).value >= 320;
  return isResolution || operator.text === '*' ? { kind: 'measure', value: 0, tokenCount: 3 } : null;
}

function readFromNumber(tokens: readonly Token[], index: number, number: Token): Quantity | null {
  const { value } = number;
  const next = getToken(tokens, index + 1);
  const unit = UNITS.get(next.text);
  if (unit) return readUnit(number, unit);
  const unitAfterPlus = next.text === '+' && UNITS.get(getToken(tokens, index + 2).text);
  if (unitAfterPlus) return { ...readUnit(number, unitAfterPlus), tokenCount: 3 };
  const product = (next.text === 'x' || next.text === '*') && readProduct(tokens, index);
  if (product) return product;
  if (next.text === 'p' && SCREEN_HEIGHTS.has(value)) return { kind: 'measure', value, tokenCount: 2 };
  const hasShortUnit = SHORT_SIZE_UNITS.has(next.text);
  if (MEMORY_SIZES_MB.has(value) && next.text !== 'sp')
    return { kind: 'sizeGb', value: value / 1024, tokenCount: hasShortUnit ? 2 : 1 };
  if (value > MAX_COUNT) return null;
  return hasShortUnit ? { kind: 'sizeGb', value, tokenCount: 2 } : readCount(tokens, index, value);
}

function readFromWord(tokens: readonly Token[], index: number, word: Token): Quantity | null {
  const coreCount = CORE_COUNTS.get(word.text);
  if (coreCount) return readCount(tokens, index, coreCount);
  const label = VERSION_LABELS.get(word.text);
  if (!label) return null;
  const [kind, maxVersion] = label;
  const tokenCount = VERSION_MODIFIERS.has(getToken(tokens, index + 1).text) ? 3 : 2;
  const version = getToken(tokens, index + tokenCount - 1);
  const next = getToken(tokens, index + tokenCount).text;
  if (version.kind !== 'number' || version.value > maxVersion || UNITS.has(next)) return null;
  if (kind === 'directX' && next === 'ultimate')
    return { kind: 'featureLevel', value: 12.2, tokenCount: tokenCount + 1 };
  return {
    kind: kind === 'directX' && version.text.includes('_') ? 'featureLevel' : kind,
    value: version.value,
    tokenCount,
  };
}

/** Replaces each number that has a unit or label with one quantity token, so it is never read as a model. */
export function readQuantities(tokens: readonly Token[]): Token[] {
  const result: Token[] = [];
  let index = 0;
  while (index < tokens.length) {
    const token = getToken(tokens, index);
    const quantity =
      token.kind === 'number' ? readFromNumber(tokens, index, token) : readFromWord(tokens, index, token);
    result.push(quantity ? { kind: quantity.kind, text: '', value: quantity.value, isJoined: false } : token);
    index += quantity ? quantity.tokenCount : 1;
  }
  return result;
}
