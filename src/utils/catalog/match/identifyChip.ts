import type { ChipEntry, ChipType } from '@/src/data/catalog/types';

import { findMentions } from './findMentions';
import { tokenize } from './text/tokenize';
import type { Referent } from './types';
import { getModelName, hasSize, sortWeakestFirst } from './variants';

/** Board partners fitted older cards with other sizes up to this. A larger one beside a name is system RAM. */
const MAX_PARTNER_SIZE_GB = 4;

/** A stated size selects its variant. Without one, the entry of exactly that name is the standard card. */
function selectOwnedVariants({ name, entries }: Referent, sizeGb: number | undefined): readonly ChipEntry[] {
  const selected = sizeGb ? entries.filter((entry) => hasSize(entry, sizeGb)) : [];
  if (selected.length > 0) return selected;
  const standard = entries.find((entry) => entry.name === name);
  const base = standard ?? entries[0];
  if (sizeGb && sizeGb <= MAX_PARTNER_SIZE_GB && base?.type === 'gpu' && base.vramGb !== null)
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
  const sizeGb = tokens.find(({ kind }) => kind === 'sizeGb')?.value;
  return sortWeakestFirst([...new Set(models)].flatMap((model) => selectOwnedVariants(model, sizeGb)));
}

/** Returns the name of a single entry, or the names that several `variants` share without their sizes. */
export function getChipName(variants: readonly ChipEntry[]): string {
  const names = variants.length === 1 ? variants.map(({ name }) => name) : variants.map(getModelName);
  return [...new Set(names)].join(' / ');
}
