import { listMatches } from '../listMatches';
import { foldPreservingIndexes, trimValue } from '../normalizeText';
import { LATIN_CONJUNCTION } from '../values/keywords';

/** The ways in which a cell starts. All cells of one row start in the same way. */
const CELL_STARTS = [
  // "nvidia geforce gtx", "rtx"
  /(?:\b(?:nvidia|geforce|gt[xs]?|rtx)(?![a-z])[ ®™]*)+/g,
  // "intel core i5", "i7"
  /(?:\b(?:intel|core(?=[ ™]+(?:i\d|2 |ultra))|i[3579]|pentium|celeron|arc)(?![a-z])[ ®™]*)+/g,
  // "amd radeon rx", "ryzen"
  /(?:\b(?:amd|ati|radeon|rx|r[579]|ryzen|fx|athlon|phenom)(?![a-z])[ ®™]*)+/g,
  // "quad-core", "6 cores"
  /\b(?:dual|quad|hexa|six|octa|eight|\d\d?)[ -]?core/g,
  // "2.4 ghz"
  /\b\d(?:[.,]\d\d?)? ?ghz/g,
  // "8 gb", and "8" in "8/16 gb"
  /\b\d{1,5}(?:[.,]\d)?(?: ?(?:[mgt][bo]\b|[мгт]б)|(?= ?\/ ?\d{1,5} ?g[bo]))/g,
  // "windows 10", "directx 11", "version 12"
  /\b(?:windows|directx|dx|version)(?![a-z])/g,
  // A DirectX version alone: "11"
  /\b(?:9|1[0-2])(?=$|[ /])/g,
];
const BRACKETED_REMARK = /\([^()]*\)/g;
/** Makes the next name an alternative in the same cell: "gtx 970 or " */
const TRAILING_CONJUNCTION = new RegExp(`(?:[,+-]|\\b(?:${LATIN_CONJUNCTION.source})|или|або) ?$`);
const TRAILING_SLASH = /\/ ?$/;
const MAX_ROW_LENGTH = 1000;

/**
 * Splits a `row` whose cells only a single space or a slash separates: "GTX 970 / RX 470 RTX 2070 / RX 5700".
 * Returns null unless exactly `columnCount` cells start like the first one.
 */
export function splitMergedCells(row: string, columnCount: number): string[] | null {
  if (row.length > MAX_ROW_LENGTH) return null;
  const folded = foldPreservingIndexes(row).replace(BRACKETED_REMARK, (remark) => ' '.repeat(remark.length));
  const pattern = CELL_STARTS.find((cellStart) => folded.search(cellStart) === 0);
  if (!pattern) return null;
  const allStarts = listMatches(folded, pattern)
    .map(({ index }) => index)
    .filter((index) => !TRAILING_CONJUNCTION.test(folded.slice(0, index)));
  const spacedStarts = allStarts.filter((index) => !TRAILING_SLASH.test(folded.slice(0, index)));
  // Where spaces separate the cells, a slash separates alternatives.
  const starts = spacedStarts.length > 1 ? spacedStarts : allStarts;
  if (starts.length !== columnCount) return null;
  return starts.map((start, index) => trimValue(row.slice(start, starts[index + 1])));
}
