import type { ComponentInput } from '@/src/data/schemas/component';
import type { Rig } from '@/src/data/schemas/rig';

export function createSampleRig(id: string, name: string, components: readonly ComponentInput[]): Rig {
  return {
    id,
    name,
    photoFileName: null,
    createdAt: '2026-11-02T09:00:00.000Z',
    updatedAt: '2027-01-08T12:00:00.000Z',
    components: components.map((component, sortIndex) => ({
      ...component,
      id: `${id}-${sortIndex}`,
      rigId: id,
      sortIndex,
    })),
  };
}
