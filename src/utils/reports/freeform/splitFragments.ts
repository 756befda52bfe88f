import { classifyText } from './classifyText';
import { removePatterns } from '../text/cleanName';

const SEPARATORS = [
  /[;|•·、\t]/,
  /,(?!\d{1,3}\b|\d{1,3} ?[gt]b)/, // not the comma in "1,5 TB"
  /\.\s/,
  /\s(?:\/\/?|[+&])\s/,
  /\s(?:and|with|und|mit|et|avec|и)\s/,
];
/** Parentheses are matched first, so that a separator inside them is skipped. */
const SEPARATOR = new RegExp(`(\\([^()]*\\))|${SEPARATORS.map(({ source }) => source).join('|')}`, 'gi');
/** Not the slash of "MT/s" */
const WEAK_SEPARATOR = / - |\/(?!s\b)/;
const PARENTHESIZED_TEXT = /\(([^()]*)\)/g;

/** Boundaries between parts that have no spaced separator. Group 1 ends the first part. */
const IMPLICIT_BOUNDARIES = [
  /(\d[gt]b|ssd|hdd|nvme|ram|\d{4}[a-z]\w{0,2})[+/,](?=[\d.,]+ ?[gt]b|[gr]tx|rx)/gi, // 512GB SSD+1TB HDD
  /((?:ryzen|i[3579])[\w -]{0,6}\d{3}\w{0,4}) (?=nvidia|geforce|[gr]tx|rx ?\d)/gi, // i5 8400 GTX 1060
  /(\d{3}\w{0,4}|ti|super|xt) (?=\d+ ?gb (?:of )?(?:ram|ddr))/gi, // GTX 1060 16GB RAM
  /(ram|ddr\d|mhz) (?=\d+ ?[gt]b (?:ssd|hdd|nvme|m\.2))/gi, // 16GB RAM 1TB SSD
];
/** "I have a", "my specs are", "running" */
const INTRODUCTION =
  /^\s*(?:(?:i|i'm|i've|my|it|is|are|has|have|got|run|runs|running|using|and|an?|the|pc|rig|specs|currently|on) )+/i;
/** Words of a sentence that are no part of a name: "an old Seagate one is 2TB" */
const FILLER_WORD = /\b(?:(?:one )?is|other|random|some|old|cheap)\b/g;

/** Splits "5600X/RTX 3070", but not "EVGA - GTX 1080" or "Wi-Fi/BT". */
function splitAtWeakSeparators(text: string): string[] {
  const fragments = text.split(WEAK_SEPARATOR);
  return fragments.length > 1 && fragments.filter(classifyText).length > 1 ? fragments : [text];
}

/** The parentheses of "my PC (5600X, RTX 3070)" hold parts, not the details of one part. */
function unwrapPartLists(text: string): string {
  return text.replace(PARENTHESIZED_TEXT, (parenthesized, content: string) => {
    const types = content.split(',').map(classifyText);
    return types.includes('cpu') && types.filter(Boolean).length > 1 ? `;${content};` : parenthesized;
  });
}

/** Splits `text` wherever one part could end and another begin. */
export function splitFragments(text: string): string[] {
  return IMPLICIT_BOUNDARIES.reduce(
    (result, boundary) => result.replace(boundary, '$1;'),
    unwrapPartLists(text),
  )
    .replace(SEPARATOR, (_separator, parenthesized?: string) => parenthesized ?? '\n')
    .split('\n')
    .flatMap(splitAtWeakSeparators)
    .map((fragment) => removePatterns(fragment, [INTRODUCTION, FILLER_WORD]))
    .filter(Boolean);
}
