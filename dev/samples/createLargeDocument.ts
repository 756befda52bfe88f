import { getCatalogEntries } from '@/src/data/catalog/getCatalogEntries';
import {
  COMPONENT_TYPES,
  type ComponentInput,
  type ComponentType,
  createComponentInput,
} from '@/src/data/schemas/component';
import { EMPTY_DOCUMENT, type StoredDocument } from '@/src/data/schemas/document';
import { LIMITS } from '@/src/data/schemas/limits';
import type { RequirementProfile } from '@/src/data/schemas/profile';

import { createSampleRig } from './createSampleRig';

/** A prime step spreads consecutive indexes over the whole catalog. */
const CATALOG_STEP = 37;

function getCatalogName(type: ComponentType, index: number): string {
  const entries = getCatalogEntries(type);
  return entries[(index * CATALOG_STEP) % entries.length]?.name ?? '';
}

function padName(name: string, length: number): string {
  return name.padEnd(length, ' with a very long name').trim();
}

function createComponent(index: number): ComponentInput {
  const type = COMPONENT_TYPES[index % COMPONENT_TYPES.length] ?? 'other_hw';
  return createComponentInput(type, {
    name: padName(getCatalogName(type, index), LIMITS.componentNameLength),
    ...(type === 'ram' && { capacityGb: 4, quantity: 2 }),
    ...(type === 'storage' && { capacityGb: 12_000, quantity: LIMITS.quantity }),
    ...(type === 'monitor' && { sizeInch: 31.5, refreshHz: 240, quantity: 2 }),
  });
}

function createProfile(index: number): RequirementProfile {
  const createLine = (type: ComponentType, offset: number): string =>
    `${getCatalogName(type, 4 * index + offset)} or ${getCatalogName(type, 4 * index + offset + 1)} or better`;
  return {
    id: `game-${index + 1}`,
    title: padName(`Game ${index + 1}`, LIMITS.profileTitleLength),
    minCpu: createLine('cpu', 0),
    minGpu: `${createLine('gpu', 0)}; DirectX 11`,
    minRamGb: 4 * (1 + (index % 8)),
    minStorageGb: 10 + index,
    recommendedCpu: createLine('cpu', 2),
    recommendedGpu: `${createLine('gpu', 2)}; 4 GB VRAM`,
    recommendedRamGb: 16,
    recommendedStorageGb: 10 + index,
    notes: 'Windows 11\nSSD',
  };
}

/** Returns a document at every limit: 3 rigs of 60 components, 300 profiles, and names of full length. */
export function createLargeDocument(): StoredDocument {
  const rigs = Array.from({ length: LIMITS.rigCount }, (_, rigIndex) =>
    createSampleRig(
      `rig-${rigIndex + 1}`,
      padName(`Rig ${rigIndex + 1}`, LIMITS.rigNameLength),
      Array.from({ length: LIMITS.componentCount }, (_, index) =>
        createComponent(rigIndex * LIMITS.componentCount + index),
      ),
    ),
  );
  return {
    ...EMPTY_DOCUMENT,
    rigs,
    profiles: Array.from({ length: LIMITS.profileCount }, (_, index) => createProfile(index)),
  };
}
