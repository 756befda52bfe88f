/** "16 GB", "8,00 Go", "31983 Mb", "1,000GB", "15.6 GiB", "16,0ГБ", "500G", "4 gigs"; not "6 Gb/s" */
export const SIZE =
  /\b(\d{1,3}[,.]\d{3}(?= ?[mg])|\d{1,7}(?:[.,]\d{1,2})?) ?([mgt]i?[bo]|[мгт][бb]|gigs?|[gt])(?![a-zа-я\d]|\/s)/i;
/** "1920x1080", "2560 × 1440" */
export const RESOLUTION = /\b(\d{3,5}) ?[x×*] ?(\d{3,4})(?!\d)/i;
/** "144Hz", "59.95 Hz", "60 Гц" */
export const REFRESH_RATE = /\b(\d{2,3}(?:[.,]\d{1,3})?) ?(?:hz|гц)/i;
/** '27"', "23,8 Zoll", "34-inch" */
export const DIAGONAL =
  /\b(\d{2}(?:[.,]\d{1,2})?)[ -]?(?:"|''|(?:inch(?:es)?|in|zoll|pouces|pulgadas|polegadas|cali|tum)\b|インチ)/i;
/** "750 W", "650watt" */
export const WATTAGE = /\b(\d{3,4}) ?(?:w(?:atts?)?\b|вт)/i;

/** The comma of "8,192" */
const THOUSANDS_SEPARATOR = /[,.](?=\d{3})/;
const GIGABYTE_EXPONENTS: Record<string, number> = { m: -1, м: -1, t: 1, т: 1 };
const GB_PER_GIB = 1.073741824;

/** Returns the number in the first group of `pattern`, which may have a decimal comma. */
export function parseNumber(text: string, pattern: RegExp): number | undefined {
  const digits = pattern.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}

function parseSize(text: string, unitBase: number): number | undefined {
  const [, digits, unit] = SIZE.exec(text) ?? [];
  if (!digits || !unit) return undefined;
  const exponent = GIGABYTE_EXPONENTS[unit.charAt(0).toLowerCase()] ?? 0;
  return Number(digits.replace(THOUSANDS_SEPARATOR, '').replace(',', '.')) * unitBase ** exponent;
}

/** Returns the first size in `text`, with 1 GB = 1,024 MB. */
export function parseMemoryGb(text: string): number | undefined {
  return parseSize(text, 1024);
}

/** Returns the first size in `text`, with 1 TB = 1,000 GB. */
export function parseDecimalGb(text: string): number | undefined {
  return parseSize(text, 1000);
}

/** Returns the first size in `text`, which is in binary units, in decimal GB: "465GB" is 499.3. */
export function parseBinaryAsDecimalGb(text: string): number {
  return (parseMemoryGb(text) ?? 0) * GB_PER_GIB;
}

export function isSize(text: string): boolean {
  return SIZE.exec(text)?.[0] === text;
}
