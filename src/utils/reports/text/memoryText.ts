/** "DDR4", "LPDDR5X" */
export const MEMORY_TYPE = /\b(?:LP)?DDR\d[LX]?\b/i;
/** A size or a kit: "64GB", "2x32 GB", "16GB x 4" */
const AMOUNT = /\b(?:\d ?[x×*] ?)?\d{1,4} ?(?:[gt]i?[bo]?\b|гб)(?: ?[x×*] ?\d\b)?/;
/** "up to" in "up to 64GB" */
const LIMIT_PREFIX =
  /(?:\b(?:up ?to|max\w*\.?|supports?|(?:upgrad|expand)\w* to|bis(?: zu)?|jusqu.à|hasta|até|fino a)|до|макс\.?):? /;
/** "max" in "64GB max", but not in "16GB max 64GB" */
const LIMIT_SUFFIX = / (?:max(?:imum)?|supported|planned|swap|page ?file|virtual)\b(?![.:]? ?\d)/;
const UNINSTALLED_AMOUNT = new RegExp(
  `${LIMIT_PREFIX.source}${AMOUNT.source}|${AMOUNT.source}${LIMIT_SUFFIX.source}`,
  'gi',
);
/** "8+16", "8 + 16 GB" */
const UNITLESS_SUM = /^(\d{1,2}) ?\+ ?(\d{1,2})(?: ?gb?)?\b/i;
/** Captures the count and size of "2x8GB" or "8 GB". */
const TERM = /\b(?:(\d) ?[x×*] ?)?(\d{1,3}) ?(?:g[bo]?\b|гб)/gi;

/** Removes the sizes that are not installed RAM: "up to 64GB", "32GB max", "8GB swap". */
export function removeUninstalledMemory(text: string): string {
  return text.replace(UNINSTALLED_AMOUNT, '').trim();
}

const getTermGb = ([, count = '1', sizeGb]: RegExpExecArray): number => Number(count) * Number(sizeGb);

/** Removes the sum that follows its own total: "8GB + 8GB" in "16GB, 8GB + 8GB". */
function removeItemizedTotal(text: string): string {
  const [total, firstTerm, ...laterTerms] = text.matchAll(TERM);
  if (!total || !firstTerm || text.slice(total.index, firstTerm.index).includes('+')) return text;
  let sumGb = getTermGb(firstTerm);
  for (const term of laterTerms) {
    if (!text.slice(firstTerm.index, term.index).includes('+')) break;
    sumGb += getTermGb(term);
    if (sumGb === getTermGb(total))
      return text.slice(0, firstTerm.index) + text.slice(term.index + term[0].length);
  }
  return text;
}

/** Rewrites the value of a RAM key so that each "+" adds a size with a unit that no total includes. */
export function normalizeMemorySum(text: string): string {
  return removeItemizedTotal(text.replace(UNITLESS_SUM, '$1GB + $2GB'));
}
