import type { ChipEntry } from '@/src/data/catalog/types';

import { identifyChip } from './identifyChip';

/** A name that drivers report for GPUs of very different speed → the common ones among them. */
const SHARED_DRIVER_NAMES = new Map([
  ['Radeon Graphics', 'Radeon 610M, Radeon Vega 8, Radeon 680M, Radeon 780M'],
  ['Graphics', 'UHD Graphics 730, Iris Xe Graphics, Arc 130T'],
  ['UHD Graphics', 'UHD Graphics 605, UHD Graphics 620, UHD Graphics 770'],
  ['HD Graphics', 'HD Graphics 2000, HD Graphics 4400, HD Graphics 630'],
]);

/**
 * Returns the models that a part identified as `variants` could be, weakest first. A shared driver name
 * ("Radeon Graphics") is expanded; for any other part the result is `variants` itself.
 */
export function listPossibleModels(variants: readonly ChipEntry[]): readonly ChipEntry[] {
  const modelNames = variants[0] && SHARED_DRIVER_NAMES.get(variants[0].name);
  return modelNames ? identifyChip('gpu', modelNames) : variants;
}
