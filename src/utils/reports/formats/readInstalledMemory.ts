import { parseMemoryGb } from '../text/measurements';
import type { ReportedDevice } from '../types';

/** Reads the installed RAM that Windows reports. An even size in GB is exact; another lacks reserved memory: "4094MB". */
export function readInstalledMemory(text: string): ReportedDevice {
  const sizeGb = parseMemoryGb(text);
  return sizeGb && sizeGb % 2 === 0
    ? { type: 'ram', name: '', capacityGb: sizeGb }
    : { type: 'ram', name: '', visibleGb: sizeGb };
}
