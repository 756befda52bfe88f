import type { ComponentInput, ComponentType } from '@/src/data/schemas/component';
import { LIMITS } from '@/src/data/schemas/limits';
import { getModelName } from '@/src/utils/catalog/match/variants';
import { foldText } from '@/src/utils/format/foldText';

import { getFullName, identifyComponent } from './identifyComponent';
import { getTotalGb } from './totals';

export interface ChecklistItem {
  component: ComponentInput;
  isInRig: boolean;
  /** What the rig lists instead of `component`, when a PC cannot hold both. Checking the item replaces them. */
  conflicts: ComponentInput[];
  isChecked: boolean;
}

/** A PC has one of each, and a report states all of its memory. */
const EXCLUSIVE_TYPES: readonly ComponentType[] = ['cpu', 'ram', 'motherboard', 'psu', 'case'];

const NAME_TOKEN = /\d+|[^\d\s_()-]+/g; // "27", "gp" and "850" in "27gp-850"

export function hasUndecodableName({ name }: ComponentInput): boolean {
  return name.includes('\uFFFD');
}

/** Compares whole tokens, so "VG279QM" does not include "VG279Q". */
function includesName(component: ComponentInput, other: ComponentInput): boolean {
  const getKey = (name: string): string => ` ${(foldText(name).match(NAME_TOKEN) ?? []).join(' ')} `;
  return getKey(getFullName(component)).includes(getKey(other.name));
}

function isSamePart(first: ComponentInput, second: ComponentInput): boolean {
  if (first.capacityGb && second.capacityGb && first.capacityGb !== second.capacityGb) return false;

  const modelNames = identifyComponent(first).map(getModelName);
  if (modelNames.length > 0)
    return identifyComponent(second).some((entry) => modelNames.includes(getModelName(entry)));
  return includesName(first, second) || includesName(second, first);
}

/** Checks each reported component that the rig lacks, as far as the component limit allows. */
export function createChecklist(
  reported: readonly ComponentInput[],
  existing: readonly ComponentInput[],
): ChecklistItem[] {
  // Reported memory usually has no name, so only its total identifies it.
  const hasSameMemory =
    existing.some(({ type }) => type === 'ram') &&
    getTotalGb(reported, 'ram') === getTotalGb(existing, 'ram');
  const items = reported.map((component) => {
    const { type } = component;
    const sameType = existing.filter((other) => other.type === type);
    const isInRig = type === 'ram' ? hasSameMemory : sameType.some((other) => isSamePart(component, other));
    return { component, isInRig, conflicts: !isInRig && EXCLUSIVE_TYPES.includes(type) ? sameType : [] };
  });
  const checkedItems = items
    .filter(({ isInRig, conflicts }) => !isInRig && conflicts.length === 0)
    .slice(0, LIMITS.componentCount - existing.length);
  return items.map((item) => ({ ...item, isChecked: checkedItems.includes(item) }));
}
