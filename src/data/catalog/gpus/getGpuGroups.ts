import adreno from './models/adreno.json';
import amdWorkstation from './models/amdWorkstation.json';
import apple from './models/apple.json';
import geforce from './models/geforce.json';
import geforceLaptop from './models/geforceLaptop.json';
import geforceLegacy from './models/geforceLegacy.json';
import intel from './models/intel.json';
import nvidiaWorkstation from './models/nvidiaWorkstation.json';
import radeon from './models/radeon.json';
import radeonIntegrated from './models/radeonIntegrated.json';
import radeonLaptop from './models/radeonLaptop.json';
import radeonLegacy from './models/radeonLegacy.json';
import type { GpuGroup } from './types';

/** Returns the groups of every file in models/. */
export function getGpuGroups(): readonly GpuGroup[] {
  // A JSON import widens `architecture` and `segment` to string; getGpuGroups.test.ts validates both.
  return [
    ...geforce,
    ...radeon,
    ...intel,
    ...geforceLaptop,
    ...radeonLaptop,
    ...radeonIntegrated,
    ...apple,
    ...adreno,
    ...geforceLegacy,
    ...radeonLegacy,
    ...nvidiaWorkstation,
    ...amdWorkstation,
  ] as GpuGroup[];
}
