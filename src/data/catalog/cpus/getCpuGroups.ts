import amdLegacy from './amdLegacy.json';
import amdRyzenDesktop from './amdRyzenDesktop.json';
import intelCoreDesktop from './intelCoreDesktop.json';
import intelCoreLaptop from './intelCoreLaptop.json';
import intelLegacy from './intelLegacy.json';
import type { CpuGroup } from './types';

/** TypeScript widens JSON string literals, so the cast is required. The tests validate the schema. */
export function getCpuGroups(): CpuGroup[] {
  return [
    ...intelCoreDesktop,
    ...amdRyzenDesktop,
    ...intelCoreLaptop,
    ...intelLegacy,
    ...amdLegacy,
  ] as CpuGroup[];
}
