import { isChipType } from '@/src/data/catalog/types';
import type { ComponentType } from '@/src/data/schemas/component';

/** In each pattern, group 1 is text to keep and group 2 is the quantity. */
const CHIP_QUANTITIES = [
  /^()\(?([1-9]\d?) ?[x×*]\)?(?= |\d)/i, // 2x Xeon E5-2670
  /()\([x×] ?([1-9])\)/i, // RTX 3090 (x2)
  /()\(([1-9]) ?[x×]\)/i, // RTX 3090 (2x)
  /(\d\w{0,3}|ti|super|xt) [x×] ?([1-9])$/i, // RTX 3090 x2
];
/** In the name of a chip, these additional forms belong to the model: "Ventus 2X 12GB", "Twin x2". */
const PRODUCT_QUANTITIES = [
  ...CHIP_QUANTITIES,
  /(\s|\()([1-9]) ?[x×*] ?(?=[\d.]+ ?[gt]b)/i, // WD Red 2x4TB
  /(\d ?[gt]b) ?[x×*] ?([1-9]\d?)\b/i, // 500GB x 2
  /() (?:[x×] ?|X )([1-9])$/, // WD Red x2
];
/** "PCIe 4.0 x4" and "Gen4 x4" count lanes. */
const PCIE_LANES = /\b(pci-?e(?: ?\d(?:\.0)?)?|gen ?\d) ?x ?\d+\b/gi;
/** 'Dual 27" monitors', but not the card line in "Dual 4070" */
const DUAL_PREFIX = /^(?:dual|two) (?=\d{1,3}\D)/i;

/** Separates a count such as "2x" from the name in `text`. */
export function splitQuantity(type: ComponentType, text: string): { name: string; quantity: number } {
  const name = text.replace(PCIE_LANES, '$1').replace(DUAL_PREFIX, '2x ');
  const patterns = isChipType(type) ? CHIP_QUANTITIES : PRODUCT_QUANTITIES;
  const pattern = patterns.find((candidate) => candidate.test(name));
  if (!pattern) return { name, quantity: 1 };
  return { name: name.replace(pattern, '$1').trim(), quantity: Number(pattern.exec(name)?.[2]) };
}
