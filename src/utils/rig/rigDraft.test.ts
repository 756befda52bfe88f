import { COMPONENT_TYPES } from '@/src/data/schemas/component';
import { createComponent, createCpu, createGpu, createRig } from '@/tests/support/factories';

import {
  createDraftFromRig,
  createEmptyDraft,
  createRigFromDraft,
  getMissingTypes,
  getNextType,
  hasUnsavedChanges,
  moveComponent,
} from './rigDraft';

const TIMESTAMP = '2026-06-01T12:00:00.000Z';
const rig = createRig({
  id: 'desk',
  photoFileName: 'desk.jpg',
  components: [createCpu('Core i5-8400'), createComponent('mouse', 'G305'), createGpu('Arc A750')],
});
const draft = createDraftFromRig(rig);
const [cpu, mouse, gpu] = draft.components;

describe('createRigFromDraft', () => {
  it('changes only updatedAt for an unchanged draft', () => {
    expect(createRigFromDraft(draft, rig, TIMESTAMP)).toEqual({ ...rig, updatedAt: TIMESTAMP });
  });

  it('sets createdAt for a new rig', () => {
    expect(createRigFromDraft(draft, undefined, TIMESTAMP).createdAt).toBe(TIMESTAMP);
  });

  it('trims the name', () => {
    expect(createRigFromDraft({ ...draft, name: ' Laptop ' }, rig, TIMESTAMP).name).toBe('Laptop');
  });

  it('assigns sortIndex in draft order', () => {
    expect(createRigFromDraft({ ...draft, components: [gpu, cpu] }, rig, TIMESTAMP).components).toEqual([
      { ...gpu, rigId: 'desk', sortIndex: 0 },
      { ...cpu, rigId: 'desk', sortIndex: 1 },
    ]);
  });
});

describe('hasUnsavedChanges', () => {
  it('is false for an empty draft of a new rig', () => {
    expect(hasUnsavedChanges(createEmptyDraft('desk'), undefined)).toBe(false);
  });

  it('is false for a draft that equals its rig', () => {
    expect(hasUnsavedChanges(draft, rig)).toBe(false);
  });

  it.each([
    ['a new name', { name: 'Laptop' }],
    ['a removed photo', { photoFileName: null }],
    ['a removed component', { components: [cpu, mouse] }],
    ['a new order', { components: [gpu, mouse, cpu] }],
    ['an edited field', { components: [cpu, mouse, { ...gpu, notes: 'Undervolted' }] }],
  ])('is true for %s', (_description, changes) => {
    expect(hasUnsavedChanges({ ...draft, ...changes }, rig)).toBe(true);
  });
});

describe('moveComponent', () => {
  it.each([
    ['down', cpu, 1],
    ['up', gpu, -1],
  ])('skips components of the other section when moving %s', (_direction, component, offset) => {
    expect(moveComponent([cpu, mouse, gpu], component, offset)).toEqual([gpu, mouse, cpu]);
  });

  it.each([
    ['the first component up', cpu, -1],
    ['the last component down', gpu, 1],
    ['a component that is not in the list', createGpu('Arc B580'), 1],
  ])('changes nothing when moving %s', (_description, component, offset) => {
    expect(moveComponent([cpu, mouse, gpu], component, offset)).toEqual([cpu, mouse, gpu]);
  });
});

describe('getMissingTypes', () => {
  it('lists the common types of the section that no component has', () => {
    const expectedTypes = ['ram', 'motherboard', 'storage', 'psu', 'case', 'cooler', 'os'];

    expect(getMissingTypes([cpu, gpu], 'hardware')).toEqual(expectedTypes);
  });
});

describe('getNextType', () => {
  it('returns the first missing type', () => {
    expect(getNextType([cpu], 'hardware')).toBe('gpu');
  });

  it.each([
    ['hardware', 'other_hw'],
    ['peripheral', 'other_periph'],
  ])('falls back in a complete %s section to %s', (section, expectedType) => {
    const components = COMPONENT_TYPES.map((type) => createComponent(type, 'Part'));

    expect(getNextType(components, section)).toBe(expectedType);
  });
});
