import { type ChipEntry, isChipType } from '@/src/data/catalog/types';
import type { ComponentInput } from '@/src/data/schemas/component';
import { identifyChip } from '@/src/utils/catalog/match/identifyChip';
import { foldText } from '@/src/utils/format/foldText';

type NamedComponent = Pick<ComponentInput, 'type' | 'name' | 'manufacturer'>;

/** Returns the name with the manufacturer in front, unless the name already starts with it. */
export function getFullName({ name, manufacturer }: NamedComponent): string {
  return !manufacturer || foldText(name).startsWith(foldText(manufacturer))
    ? name
    : `${manufacturer} ${name}`;
}

/** Returns every catalog variant that a CPU or GPU could be, weakest first; empty for any other component. */
export function identifyComponent(component: NamedComponent): readonly ChipEntry[] {
  const { type } = component;
  return isChipType(type) ? identifyChip(type, getFullName(component)) : [];
}
