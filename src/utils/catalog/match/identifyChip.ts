import type { ChipEntry, ChipType } from '@/src/data/catalog/types';

import { findMentions } from './findMentions';
import { tokenize } from './text/tokenize';
import type { Referent } from './types';
import { getModelName, hasSize, selectVariants, sortWeakestFirst } from './variants';

/** Board partners fitted older cards with other sizes up to this. A larger one beside a name is system RAM. */
const MAX_PARTNER_SIZE_GB = 4;

/** A stated size selects its variant. Without one, the entry of exactly that name is the standard card. */
function selectOwnedVariants({ name, entries }: Referent, sizesGb: readonly number[]): readonly ChipEntry[] {
  const variantSizeGb = sizesGb.find((size) => entries.some((entry) => hasSize(entry, size)));
  if (variantSizeGb) return selectVariants(entries, variantSizeGb);
  const standard = entries.find((entry) => entry.name === name);
  const sizeGb = sizesGb[0];
  const base = standard ?? entries[0];
  if (
    sizeGb &&
    sizeGb <= MAX_PARTNER_SIZE_GB &&
    base?.type === 'gpu' &&
    (base.vramGb ?? Infinity) <= MAX_PARTNER_SIZE_GB
  )
    return [{ ...base, vramGb: sizeGb }];
  return standard ? [standard] : entries;
}

/**
 * Returns every entry that one rig part could be, weakest first; empty when `text` names no specific model.
 * For a card with a memory size that the catalog lacks ("GTX 650 2GB") it returns a copy with that size.
 */
export function identifyChip(type: ChipType, text: string): ChipEntry[] {
  const tokens = tokenize(text);
  const referents = findMentions(type, tokens).map(({ referent }) => referent);
  const models = referents.filter(({ kind }) => kind === 'model');
  if (models.length === 0) return referents.flatMap(({ namesake }) => namesake ?? []).slice(0, 1);
  const sizesGb = [...new Set(tokens.filter(({ kind }) => kind === 'sizeGb').map(({ value }) => value))];
  return sortWeakestFirst([...new Set(models)].flatMap((model) => selectOwnedVariants(model, sizesGb)));
}

/** Returns the name of a single entry, or the names that several `variants` share without their sizes. */
export function getChipName(variants: readonly ChipEntry[]): string {
  const names = variants.length === 1 ? variants.map(({ name }) => name) : variants.map(getModelName);
  return [...new Set(names)].join(' / ');
}
