import type { ModelName } from './readModelName';

/** Line words that people also write after the number: "GeForce 460 GTX", "560 GTX Ti". */
const TRANSPOSED_LINE = /^(gt[sx]?|rtx|rx|hd|mx|fx)(ti|m|)$/;
/** The tiers that follow the number in names up to the GeForce 9 series: "9800 GT". */
const TRAILING_TIERS = ['gt', 'gts', 'gtx'];
const FIRST_TRAILING_TIER_NUMBER = 6000;
/** Suffixes of old cards that board partners reuse as product names: "RTX 3060 Ti Ultra", "RX 580 GTS". */
const PARTNER_SUFFIX = /(?:gts?|gs|ultra|pro|le|se|xl|x2|v2)$/;

/** Returns `name` itself, unless a word is on the wrong side of its number: "GT 9800", "GTX Ti 1050", "AMD 6300FX". */
export function getFirstReading(name: ModelName): ModelName {
  const { words, suffix } = name;
  if (name.type === 'cpu') return suffix === 'fx' ? { ...name, words: [...words, suffix], suffix: '' } : name;
  const lastWord = words[words.length - 1] ?? '';
  const isTrailingTier = name.number >= FIRST_TRAILING_TIER_NUMBER && TRAILING_TIERS.includes(lastWord);
  return isTrailingTier || lastWord === 'ti'
    ? { ...name, words: words.slice(0, -1), suffix: suffix + lastWord }
    : name;
}

function listGpuReadings(name: ModelName): ModelName[] {
  const { words, number, suffix, formFactor } = name;
  const readings = getFirstReading(name) === name ? [] : [name];
  // "GTX 960 (laptop)" is the GTX 960M.
  if (formFactor === 'laptop') readings.push({ ...name, suffix: `m${suffix}` });
  if (suffix === '') return readings;

  const [, line, rest = ''] = TRANSPOSED_LINE.exec(suffix) ?? [];
  if (line) readings.push({ ...name, words: [...words, line], suffix: rest });
  // "RTX 3060M" is the RTX 3060 Laptop GPU.
  if (suffix.endsWith('m')) readings.push({ ...name, suffix: suffix.slice(0, -1), formFactor: 'laptop' });
  if (suffix === 'superti') readings.push({ ...name, suffix: 'tisuper' });
  if (suffix === 's' || suffix === 'tis') readings.push({ ...name, suffix: `${suffix}uper` });
  const isRecentLine =
    words.includes('rtx') ||
    words.includes('rx') ||
    (words.includes('gtx') && number >= 900 && number < 2000);
  if (isRecentLine) readings.push({ ...name, suffix: suffix.replace(PARTNER_SUFFIX, '') });
  return readings;
}

function listCpuReadings(name: ModelName): ModelName[] {
  const { words, letter, suffix } = name;
  // First-generation Core driver strings put the suffix first: "i5 CPU M 520", "i7 CPU Q 720" (720QM).
  if (letter && !suffix && words.length > 0)
    return [
      { ...name, letter: '', suffix: letter },
      { ...name, letter: '', suffix: `${letter}m` },
    ];
  // "Core 2 Quad 6600Q".
  if (!letter && suffix.length === 1 && words.includes('2')) return [{ ...name, letter: suffix, suffix: '' }];
  return [];
}

/** Returns the readings of `name` to try after the first. Each moves or spells out a part; none changes the model. */
export function listOtherReadings(name: ModelName): ModelName[] {
  return name.type === 'gpu' ? listGpuReadings(name) : listCpuReadings(name);
}
