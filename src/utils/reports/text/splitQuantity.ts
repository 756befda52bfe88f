/** In each pattern, group 1 is text to keep and group 2 is the quantity. */
const QUANTITY_PATTERNS = [
  /^()\(?([1-9]\d?) ?[x×*]\)?(?= |\d)/i, // 2x Dell U2720Q
  /(\s|\()([1-9]) ?[x×*] ?(?=[\d.]+ ?[gt]b)/i, // WD Red 2x4TB
  /(\d ?[gt]b) ?[x×*] ?([1-9]\d?)\b/i, // 500GB x 2
  /()\((?:[x×] ?(?=\d\))|(?=\d ?[x×]\)))([1-9]) ?[x×]?\)/i, // Dell U2720Q (x2), Dell U2720Q (2x)
  /() (?:[x×] ?|X )([1-9])$/, // Dell U2720Q x2, but not the model suffix of Twin X2
];
/** "PCIe 4.0 x4" and "Gen4 x4" count lanes. */
const PCIE_LANES = /\b(pci-?e(?: ?\d(?:\.0)?)?|gen ?\d) ?x ?\d+\b/gi;

/** Separates a count such as "2x" from the name in `text`. */
export function splitQuantity(text: string): { name: string; quantity: number } {
  const name = text.replace(PCIE_LANES, '$1');
  const pattern = QUANTITY_PATTERNS.find((candidate) => candidate.test(name));
  if (!pattern) return { name, quantity: 1 };
  return { name: name.replace(pattern, '$1').trim(), quantity: Number(pattern.exec(name)?.[2]) };
}
