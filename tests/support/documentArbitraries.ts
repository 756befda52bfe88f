import * as fc from 'fast-check';

import { COMPONENT_TYPES, getSection } from '@/src/data/schemas/component';
import { LIMITS } from '@/src/data/schemas/limits';

import { createRig } from './factories';

/** Generates non-empty trimmed Unicode text of at most `maxLength` UTF-16 code units. */
function createTextArbitrary(maxLength) {
  return fc
    .oneof(fc.string({ maxLength }), fc.string({ unit: 'binary', maxLength: maxLength / 2 }))
    .map((text) => text.trim())
    .filter((text) => text !== '');
}

const createSizeArbitrary = (max) => fc.option(fc.double({ min: 0.001, max, noNaN: true }));

const timestampArbitrary = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const componentArbitrary = fc.constantFrom(...COMPONENT_TYPES).chain((type) =>
  fc.record({
    id: fc.uuid(),
    section: fc.constant(getSection(type)),
    type: fc.constant(type),
    name: createTextArbitrary(LIMITS.componentNameLength),
    manufacturer: fc.option(createTextArbitrary(LIMITS.manufacturerLength)),
    quantity: fc.integer({ min: 1, max: LIMITS.quantity }),
    capacityGb: createSizeArbitrary(type === 'ram' ? LIMITS.ramModuleGb : LIMITS.storageGb),
    watts: fc.option(fc.integer({ min: LIMITS.minWatts, max: LIMITS.maxWatts })),
    sizeInch: createSizeArbitrary(LIMITS.sizeInch),
    refreshHz: fc.option(fc.integer({ min: 1, max: LIMITS.refreshHz })),
    notes: fc.option(createTextArbitrary(LIMITS.componentNotesLength), { nil: '' }),
  }),
);

const createListArbitrary = (arbitrary, maxLength) =>
  fc.uniqueArray(arbitrary, { maxLength, selector: ({ id }) => id });

const rigArbitrary = fc
  .record({
    id: fc.uuid(),
    name: createTextArbitrary(LIMITS.rigNameLength),
    photoFileName: fc.option(fc.uuid().map((id) => `${id}.jpg`)),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    components: createListArbitrary(componentArbitrary, LIMITS.componentCount),
  })
  .map(createRig);

const chipTextArbitrary = fc.option(createTextArbitrary(LIMITS.profileChipTextLength));

const profileArbitrary = fc.record({
  id: fc.uuid(),
  title: createTextArbitrary(LIMITS.profileTitleLength),
  minCpu: chipTextArbitrary,
  minGpu: chipTextArbitrary,
  minRamGb: createSizeArbitrary(LIMITS.profileRamGb),
  minStorageGb: createSizeArbitrary(LIMITS.storageGb),
  recommendedCpu: chipTextArbitrary,
  recommendedGpu: chipTextArbitrary,
  recommendedRamGb: createSizeArbitrary(LIMITS.profileRamGb),
  recommendedStorageGb: createSizeArbitrary(LIMITS.storageGb),
  notes: fc.option(createTextArbitrary(LIMITS.profileNotesLength), { nil: '' }),
});

export const rigsArbitrary = createListArbitrary(rigArbitrary, LIMITS.rigCount);
export const profilesArbitrary = createListArbitrary(profileArbitrary, LIMITS.profileCount);
