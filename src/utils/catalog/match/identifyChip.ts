import type { ChipEntry, ChipType } from '@/src/data/catalog/types';

import { findMentions } from './findMentions';
import { tokenize } from './text/tokenize';
import type { Referent } from './types';
import { getModelName, hasSize, sortWeakestFirst } from './variants';

/** A stated size selects its variant. Without one, the entry of exactly that name is the standard card. */
function selectOwnedVariants({ name, entries }: Referent, sizesGb: readonly number[]): readonly ChipEntry[] {
  const [sizeGb] = sizesGb;
  const selected = entries.filter((entry) =>
    sizeGb === undefined ? entry.name === name : hasSize(entry, sizeGb),
  );
  return selected.length > 0 ? selected : entries;
}

/** Returns every entry that one rig part could be, weakest first; empty when `text` names no specific model. */
export function identifyChip(type: ChipType, text: string): ChipEntry[] {
  const tokens = tokenize(text);
  const referents = findMentions(type, tokens).map(({ referent }) => referent);
  const models = referents.filter(({ kind }) => kind === 'model');
  if (models.length === 0) return referents.flatMap(({ namesake }) => namesake ?? []).slice(0, 1);
  const sizesGb = tokens.filter(({ kind }) => kind === 'sizeGb').map(({ value }) => value);
  return sortWeakestFirst(models.flatMap((model) => selectOwnedVariants(model, sizesGb)));
}

/** Returns the name of a single entry, or the names that several `variants` share without their sizes. */
export function getChipName(variants: readonly ChipEntry[]): string {
  const names = variants.length === 1 ? variants.map(({ name }) => name) : variants.map(getModelName);
  return [...new Set(names)].join(' / ');
}
