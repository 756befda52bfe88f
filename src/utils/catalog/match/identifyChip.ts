import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { memoize, memoizeByType } from '@/src/utils/cache/memoize';

import { findMentions } from './findMentions';
import { includesWord, type Token } from './text/token';
import { tokenize } from './text/tokenize';
import type { Referent } from './types';
import {
  getModelName,
  hasSize,
  isDesktopCard,
  isPartnerSize,
  selectVariants,
  sortWeakestFirst,
} from './variants';

/** Returns the laptop GPU that has the number of the desktop or workstation card `model`, or `model` when there is none. */
function findLaptopVersion(model: Referent): Referent {
  const entry = model.entries[0];
  if (!entry || !isDesktopCard(entry)) return model;
  const laptop = findMentions('gpu', tokenize(`${model.name} laptop`))[0]?.referent;
  return laptop?.kind === 'model' ? laptop : model;
}

/** A stated size selects its variant. Without one, the entry of exactly that name is the standard card. */
function selectRigVariants(model: Referent, sizesGb: readonly number[]): readonly ChipEntry[] {
  const { name, entries } = model;
  const variantSizeGb = sizesGb.find((size) => entries.some((entry) => hasSize(entry, size)));
  if (variantSizeGb) return selectVariants(entries, variantSizeGb);
  const standard = entries.find((entry) => entry.name === name);
  const variants = standard ? [standard] : entries;
  const sizeGb = sizesGb[0];
  if (!sizeGb) return variants;
  const [card] = variants;
  if (card?.type === 'gpu' && isPartnerSize(card, sizeGb)) return [{ ...card, vramGb: sizeGb }];
  // "RTX 4070 8GB" is the laptop GPU, unless the size is system RAM.
  return variants.concat(findLaptopVersion(model).entries.filter((entry) => hasSize(entry, sizeGb)));
}

/** A family identifies no part, unless a driver ("UHD Graphics") or a shop ("Snapdragon X Elite") names parts so. */
function listFamilyVariants(family: Referent, tokens: readonly Token[]): readonly ChipEntry[] {
  const { sameNameEntry, manufacturer, entries } = family;
  if (!sameNameEntry) return manufacturer === 'Qualcomm' ? entries : [];
  // "Intel Arc" could be a desktop card, but "Intel Arc Graphics" is the integrated GPU.
  const couldBeCard =
    entries.some(({ segment }) => segment !== sameNameEntry.segment) && !includesWord(tokens, 'graphics');
  return couldBeCard ? [] : [sameNameEntry];
}

function findVariants(type: ChipType, text: string): readonly ChipEntry[] {
  const tokens = tokenize(text);
  const referents = [...new Set(findMentions(type, tokens).map(({ referent }) => referent))];
  const models = referents.filter(({ kind }) => kind === 'model');
  if (models.length === 0)
    return (
      referents.map((family) => listFamilyVariants(family, tokens)).find(({ length }) => length > 0) ?? []
    );
  const sizesGb = [...new Set(tokens.filter(({ kind }) => kind === 'sizeGb').map(({ value }) => value))];
  const isLaptop = includesWord(tokens, 'laptop');
  return sortWeakestFirst(
    models.flatMap((model) => selectRigVariants(isLaptop ? findLaptopVersion(model) : model, sizesGb)),
  );
}

const getIdentifier = memoizeByType((type) => memoize((text: string) => findVariants(type, text)));

/**
 * Returns every entry that one rig part could be, weakest first; empty when `text` names no specific model.
 * Results are cached, so the same `text` gives the same array.
 */
export function identifyChip(type: ChipType, text: string): readonly ChipEntry[] {
  return getIdentifier(type)(text);
}

/** Returns the name of a single entry, or the names that several `variants` share without their sizes. */
export function getChipName(variants: readonly ChipEntry[]): string {
  const names = variants.length === 1 ? variants.map(({ name }) => name) : variants.map(getModelName);
  return [...new Set(names)].join(' / ');
}
