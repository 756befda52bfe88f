import type { ComponentInput } from '@/src/data/schemas/component';
import { LIMITS } from '@/src/data/schemas/limits';
import { getModelName } from '@/src/utils/catalog/match/variants';
import { foldText } from '@/src/utils/format/foldText';

import { getFullName, identifyComponent } from './identifyComponent';

export interface ChecklistItem {
  component: ComponentInput;
  isInRig: boolean;
  isChecked: boolean;
}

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
  if (first.type !== second.type) return false;
  // A report states all installed memory, usually without a name; adding it again would inflate the total.
  if (first.type === 'ram') return true;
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
  const additions = reported.filter((component) => !existing.some((other) => isSamePart(component, other)));
  const checked = additions.slice(0, LIMITS.componentCount - existing.length);
  return reported.map((component) => ({
    component,
    isInRig: !additions.includes(component),
    isChecked: checked.includes(component),
  }));
}
