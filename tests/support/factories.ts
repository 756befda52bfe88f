import { createComponentInput } from '@/src/data/schemas/component';
import { EMPTY_DOCUMENT } from '@/src/data/schemas/document';
import { EMPTY_PROFILE_FIELDS } from '@/src/data/schemas/profile';

let idCount = 0;

/** Returns sequential ids in UUID form. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createComponent(type, name, fields = {}) {
  return {
    ...createComponentInput(type, { name }),
    id: createTestId(),
    rigId: 'unassigned',
    sortIndex: 0,
    ...fields,
  };
}

export const createCpu = (name, fields = {}) => createComponent('cpu', name, fields);
export const createGpu = (name, fields = {}) => createComponent('gpu', name, fields);
export const createRam = (capacityGb, quantity = 1) =>
  createComponent('ram', 'Vengeance LPX', { capacityGb, quantity });
export const createDrive = (capacityGb, quantity = 1) =>
  createComponent('storage', '980 Pro', { capacityGb, quantity });

export function createRig({ id = createTestId(), components = [], ...fields } = {}) {
  return {
    id,
    name: 'Desk PC',
    photoFileName: null,
    createdAt: '2026-01-01T10:00:00.000Z',
    updatedAt: '2026-01-02T10:00:00.000Z',
    components: components.map((component, sortIndex) => ({ ...component, rigId: id, sortIndex })),
    ...fields,
  };
}

export function createTier(fields = {}) {
  return { cpu: null, gpu: null, ramGb: null, storageGb: null, ...fields };
}

export function createProfile(fields = {}) {
  return {
    id: createTestId(),
    ...EMPTY_PROFILE_FIELDS,
    title: 'Iron Meridian',
    ...fields,
  };
}

export function createDocument({ settings = {}, ...fields } = {}) {
  return { ...EMPTY_DOCUMENT, ...fields, settings: { ...EMPTY_DOCUMENT.settings, ...settings } };
}
