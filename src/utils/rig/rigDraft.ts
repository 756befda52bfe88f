import type { ComponentType, Section } from '@/src/data/schemas/component';
import type { Rig } from '@/src/data/schemas/rig';
import type { DraftComponent, RigDraft } from '@/src/data/schemas/rigDraft';

import { filterBySection } from './filterBySection';

/** The parts that nearly every PC has, in the order that owners list them. */
const COMMON_TYPES: Record<Section, readonly ComponentType[]> = {
  hardware: ['cpu', 'gpu', 'ram', 'motherboard', 'storage', 'psu', 'case', 'cooler', 'os'],
  peripheral: ['monitor', 'keyboard', 'mouse', 'headset', 'speakers', 'microphone', 'controller'],
};

export function createEmptyDraft(rigId: string): RigDraft {
  return { rigId, baseUpdatedAt: null, name: '', photoFileName: null, components: [], isPickingPhoto: false };
}

export function createDraftFromRig({ id, updatedAt, name, photoFileName, components }: Rig): RigDraft {
  return {
    rigId: id,
    baseUpdatedAt: updatedAt,
    name,
    photoFileName,
    components: components.map(({ rigId: _rigId, sortIndex: _sortIndex, ...component }) => component),
    isPickingPhoto: false,
  };
}

/** `savedRig` is the stored version of the draft's rig, if there is one. */
export function createRigFromDraft(draft: RigDraft, savedRig: Rig | undefined, timestamp: string): Rig {
  return {
    id: draft.rigId,
    name: draft.name.trim(),
    photoFileName: draft.photoFileName,
    createdAt: savedRig?.createdAt ?? timestamp,
    updatedAt: timestamp,
    components: draft.components.map((component, sortIndex) => ({
      ...component,
      rigId: draft.rigId,
      sortIndex,
    })),
  };
}

function hasEqualFields(component: DraftComponent, savedComponent: Record<string, unknown> = {}): boolean {
  return Object.entries(component).every(([fieldName, value]) => savedComponent[fieldName] === value);
}

export function hasUnsavedChanges(draft: RigDraft, savedRig: Rig | undefined): boolean {
  const saved = savedRig ?? createEmptyDraft(draft.rigId);
  return (
    draft.name !== saved.name ||
    draft.photoFileName !== saved.photoFileName ||
    draft.components.length !== saved.components.length ||
    draft.components.some((component, index) => !hasEqualFields(component, saved.components[index]))
  );
}

/** Swaps `component` with its neighbour in the same section; `offset` -1 is up. */
export function moveComponent(
  components: DraftComponent[],
  component: DraftComponent,
  offset: -1 | 1,
): DraftComponent[] {
  const sectionComponents = filterBySection(components, component.section);
  const sectionIndex = sectionComponents.indexOf(component);
  const neighbour = sectionComponents[sectionIndex + offset];
  if (sectionIndex === -1 || !neighbour) return components;
  const reordered = [...components];
  reordered[components.indexOf(component)] = neighbour;
  reordered[components.indexOf(neighbour)] = component;
  return reordered;
}

export function getMissingTypes(components: readonly DraftComponent[], section: Section): ComponentType[] {
  return COMMON_TYPES[section].filter((type) => !components.some((component) => component.type === type));
}

/** Returns the type that a blank component form starts with. */
export function getNextType(components: readonly DraftComponent[], section: Section): ComponentType {
  return getMissingTypes(components, section)[0] ?? (section === 'hardware' ? 'other_hw' : 'other_periph');
}
