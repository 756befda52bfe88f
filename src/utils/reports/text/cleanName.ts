const PRIVATE_DETAILS = [
  /\b(?:s\/n|serial(?! ata)|seriennummer|service tag|(?:product|licen[cs]e) (?:key|id))\b.*/gi, // S/N: 4C530001
  /\b(?:sn|key|user(?:name)?|owner|host(?:name)?) ?[:#=].*/gi, // hostname: study-pc
  /\b\w{1,20}['’]s /g, // Owner's headset
  /\b(?:https?:\/\/|www\.)\S+/gi,
  /\b[\w.+-]{1,40}@[a-z][\w.-]*/gi, // owner@example.com, owner@study-pc
  /\b\d{1,3}(?:\.\d{1,3}){3}(?:\/\d+)?\b/g, // 192.0.2.1/24
  /\b[\da-f]{2}(?:-[\da-f]{2}){5}\b|\b[\da-f]{1,4}(?::[\da-f]{0,4}){2,7}/gi, // MAC and IPv6 addresses
  /\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/gi, // UUID
  /\b\w{5}(?:-\w{5}){3,4}\b/g, // Windows product key or id
  /\b(?:DESKTOP|LAPTOP)-[A-Z\d]{7,8}\b/g, // default Windows machine name
  /(?:\b[a-z]:\\|\\\\|\/(?:home|Users|media)\/)\S+/gi, // C:\Users\owner
];
const PRICES = [
  /\([^()]{0,20}[$£€¥₹₺₴][^()]*\)/g, // (£73.98 @ Amazon UK), (Purchased For $20.00)
  /[$£€¥₹₺₴] ?\d[\d.,]*(?: @.*)?/g, // $199.99 @ Newegg
  /\b\d[\d.,]{0,9} ?(?:[$£€₺₴]|zł|Kč|(?:kr|usd|eur|gbp|pln)\b)/gi, // 129,90 €
];
const TRADEMARK_ABBREVIATION = /\((?:r|tm|c)\)/gi;
/** "Intel\uFFFD": a trademark sign in a legacy code page. */
const UNDECODED_TRADEMARK =
  /\b(intel|core|xeon|pentium|celeron|iris|arc|amd|ryzen|radeon|nvidia|geforce|[gr]tx|microsoft|windows|realtek)\uFFFD+/gi;
const EMPTY_BRACKETS = /\([\s,;/@-]*\)|\[\s*\]/g;
const LEADING_PUNCTUATION = /^[\s,;:.|/\\*@&+=)-]+/;
const TRAILING_PUNCTUATION = /(?:[\s,;:.|/\\*@&=(-]| \+){1,12}$/;
const WHITESPACE = /\s+/g;

const PLACEHOLDERS = [
  /^(?:system (?:product name|manufacturer|version)|to be filled|default string|type2 - board|all series)/i,
  /^(?:n\/?a|none|no|yes|unknown|undefined|invalid|tb[ad]|idk|o\.?e\.?m|base ?board|integrated|on-?board)$/i,
  /^(?:not (?:available|applicable|specified|detected|sure)|none (?:detected|yet))/i,
  /^[^\p{L}\d\uFFFD]*$/u,
];

/** "(rev. 2)", "[Discrete]", or an unclosed bracket on a truncated line */
export const BRACKETED_TEXT = /\([^()]*(?:\)|$)|\[[^[\]]*(?:\]|$)/g;

/** Removes what `patterns` match from `text`, and the punctuation and spaces left behind. */
export function removePatterns(text: string, patterns: readonly RegExp[]): string {
  return [...patterns, EMPTY_BRACKETS, WHITESPACE]
    .reduce((remainder, pattern) => remainder.replace(pattern, ' '), text)
    .replace(LEADING_PUNCTUATION, '')
    .replace(TRAILING_PUNCTUATION, '');
}

/** Removes private details, prices, links and trademark signs. Returns an empty string for a placeholder. */
export function cleanName(text: string): string {
  const plainText = text.replace(TRADEMARK_ABBREVIATION, '').replace(UNDECODED_TRADEMARK, '$1');
  const name = removePatterns(plainText, [...PRICES, ...PRIVATE_DETAILS]);
  return PLACEHOLDERS.some((pattern) => pattern.test(name)) ? '' : name;
}
