import { parseBinaryAsDecimalGb, parseDecimalGb } from '../text/measurements';

const MARKETED_SIZES_GB = [
  16, 32, 40, 60, 64, 80, 120, 128, 160, 180, 240, 250, 256, 275, 300, 320, 400, 480, 500, 512, 525, 640, 750,
  960, 1000, 1500, 1920, 2000, 3000, 3840, 4000, 5000, 6000, 8000, 10_000, 12_000, 14_000, 16_000, 18_000,
  20_000, 22_000, 24_000, 26_000, 28_000, 30_000,
];
/** Drives of 1,024, 2,048 and 4,096 GB are sold as 1, 2 and 4 TB. */
const MAX_TERABYTE_RATIO = 1.026;
const MAX_GIGABYTE_RATIO = 1.005;
/** Speccy truncates to whole GiB, which is up to 6% of a small drive. */
const MIN_MEASURED_RATIO = 0.93;
const MIN_CONVERTED_RATIO = 0.99;

/** Part number conventions, each with the GB per unit of its first group. */
const MODEL_CAPACITIES: readonly (readonly [RegExp, number])[] = [
  [/(?:^|[\s_-])(\d{1,2}) ?TB/i, 1000], // 980 PRO 2TB
  [/(120|128|240|250|256|480|500|512|960|[1248]000)G/i, 1], // SA400S37480G
  [/[A-Z](128|256|512)[A-Z]/, 1], // MZVLB512HBJQ
  [/\b(?:ST|CT)(\d{3,5})[A-Z]\w{3}/, 1], // ST2000DM008, CT500MX500SSD1
  [/\bWD(\d{1,2})\d[A-Z]{4}/, 1000], // WD10EZEX, WD140EDGZ
  [/\bWDS(\d)00T/, 1000], // WDS100T2B0A
];

/** Returns the smallest marketed capacity that holds `sizeGb`. */
function findMarketedGb(sizeGb: number): number | undefined {
  return MARKETED_SIZES_GB.find(
    (candidateGb) =>
      sizeGb <= candidateGb * (candidateGb % 1000 === 0 ? MAX_TERABYTE_RATIO : MAX_GIGABYTE_RATIO),
  );
}

export function roundUpToMarketedGb(sizeGb: number): number {
  return findMarketedGb(sizeGb) ?? Math.ceil(sizeGb);
}

/** Returns the marketed capacity of a whole drive of `sizeGb`, or `sizeGb` itself when none is close. */
export function roundToMarketedGb(sizeGb: number): number {
  const marketedGb = roundUpToMarketedGb(sizeGb);
  return sizeGb >= marketedGb * MIN_MEASURED_RATIO ? marketedGb : Math.round(sizeGb);
}

/** Returns the size in `text` in decimal GB. A size that no drive is sold at may be copied from Windows: "932 GB". */
export function parseDriveSizeGb(text: string): number | undefined {
  const decimalGb = parseDecimalGb(text);
  if (!decimalGb || MARKETED_SIZES_GB.includes(decimalGb)) return decimalGb;
  const convertedGb = parseBinaryAsDecimalGb(text);
  const marketedGb = findMarketedGb(convertedGb);
  return marketedGb && convertedGb >= marketedGb * MIN_CONVERTED_RATIO ? convertedGb : decimalGb;
}

export function getModelCapacityGb(model: string): number | undefined {
  for (const [pattern, unitGb] of MODEL_CAPACITIES) {
    const digits = pattern.exec(model)?.[1];
    if (digits) return Number(digits) * unitGb;
  }
  return undefined;
}
