import { listMatches } from '../listMatches';

export interface Size {
  /** The number as written, before its unit is applied. */
  amount: number;
  gb: number;
  start: number;
  end: number;
}

export const MB_PER_GB = 1024;
const GB_PER_TB = 1000;

/** By the first letter of a unit. */
const GB_PER_UNIT: Record<string, number> = {
  k: 1 / MB_PER_GB ** 2,
  m: 1 / MB_PER_GB,
  м: 1 / MB_PER_GB,
  g: 1,
  г: 1,
  t: GB_PER_TB,
  т: GB_PER_TB,
};

/** The module count of "2 x 8 gb". */
const MULTIPLIER = /(?:\b([1-8]) ?[x×] ?)?/;
/** "8", "1,5", ".5", "1 024" before a megabyte unit */
const AMOUNT = /(\b\d \d{3}(?= ?(?:mo|мб))|\d{1,9}(?:[.,]\d{1,3})?|\B\.\d)/;
/** What may stand between an amount and its unit: "46+ gb", "60 ssd gb" */
const UNIT_GAP = /[ +-]{0,3}(?:(?:ssd|hdd) )?/;
/** "gb", "гб", "gigs", but not the speeds "gbps", "gbit" and "gb/s" */
const BYTE_UNIT = /[kmgt]i?b(?!ps|it|\/s\b)|[мгт]б(?!ит)|(?:mega|giga|tera)(?!bit|hertz)|(?:gig|meg)s?\b/;
/** "go", "mo", "1 to d'espace", but not the range "4 to 8 gb" */
const OCTET_UNIT = /[mg]o\b|to(?= d[e']| ssd| ?[^\w ]|$)/;
/** "4g", "512m" */
const BARE_PREFIX = /[mg](?![\w.'])/;
/** The module count of "8 gb x 2", but not "8 gb x64". */
const TRAILING_MULTIPLIER = /(?: ?[x×] ?([1-8])\b)?/;
const UNITS = [BYTE_UNIT, OCTET_UNIT, BARE_PREFIX].map(({ source }) => source).join('|');
const SIZE = new RegExp(
  `${MULTIPLIER.source}${AMOUNT.source}${UNIT_GAP.source}(${UNITS})${TRAILING_MULTIPLIER.source}`,
  'g',
);
/** "1,024", "1.500", "1 024" */
const GROUPED_THOUSANDS = /^([1-9]\d?)[., ](\d{3})$/;

/** Finds every size in `folded`. A separator before three digits groups thousands only for megabytes. */
export function findSizes(folded: string): Size[] {
  return listMatches(folded, SIZE)
    .map(({ 0: text, 1: leadingCount, 2: digits = '', 3: unit = '', 4: trailingCount, index }) => {
      const gbPerUnit = GB_PER_UNIT[unit.charAt(0)] ?? 1;
      const decimal = gbPerUnit < 1 ? digits.replace(GROUPED_THOUSANDS, '$1$2') : digits;
      const amount = Number(leadingCount ?? trailingCount ?? 1) * Number(decimal.replace(',', '.'));
      return { amount, gb: amount * gbPerUnit, start: index, end: index + text.length };
    })
    .filter(({ gb }) => gb > 0);
}

export function hasSize(folded: string): boolean {
  return folded.search(SIZE) >= 0;
}
