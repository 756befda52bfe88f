import amdLegacyDesktop from './amdLegacyDesktop.json';
import amdLegacyLaptop from './amdLegacyLaptop.json';
import amdRyzenDesktop from './amdRyzenDesktop.json';
import amdRyzenLaptop from './amdRyzenLaptop.json';
import armProcessors from './armProcessors.json';
import handhelds from './handhelds.json';
import intelCore2 from './intelCore2.json';
import intelCoreDesktop from './intelCoreDesktop.json';
import intelCoreLaptop from './intelCoreLaptop.json';
import intelEntryLevel from './intelEntryLevel.json';
import type { CpuGroup } from './types';
import workstations from './workstations.json';

/** The cast narrows `segment` and `architecture`, which JSON imports type as `string`. Tests validate both. */
export function getCpuGroups(): CpuGroup[] {
  return [
    intelCoreDesktop,
    amdRyzenDesktop,
    intelCoreLaptop,
    amdRyzenLaptop,
    handhelds,
    armProcessors,
    intelCore2,
    amdLegacyDesktop,
    intelEntryLevel,
    amdLegacyLaptop,
    workstations,
  ].flat() as CpuGroup[];
}
