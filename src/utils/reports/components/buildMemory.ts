import { BRACKETED_TEXT, removePatterns } from '../text/cleanName';
import { SIZE } from '../text/measurements';
import { MEMORY_TYPE, removeUninstalledMemory } from '../text/memoryText';
import type { ComponentFields, ReportedDevice } from '../types';
import type { CpuContext } from './cpuContext';
import { splitManufacturer } from './manufacturers';
import {
  divideIntoModules,
  getInstalledGb,
  MEMORY_KIT,
  MULTIPLIER,
  STICK_COUNT,
  parseMemoryModules,
  UNITLESS_SIZE,
} from './memoryModules';

/** "3200MHz", "6000 MT/s", the number in "DDR4-3600" */
const TRANSFER_RATE = /(?:@ ?|-|\b)([1-9]\d(?:00|33|66|67))(?: ?(?:mhz|mt\/s|мгц)|\b)/i;
const SPECIFICATIONS = [
  BRACKETED_TEXT,
  MEMORY_KIT,
  MULTIPLIER,
  STICK_COUNT,
  new RegExp(SIZE, 'gi'),
  UNITLESS_SIZE,
  MEMORY_TYPE,
  TRANSFER_RATE,
  /\b\d{3,4} ?mhz/i, // a measured clock: 1596MHz
  /\bCL? ?\d\d\b/i, // CL16
  /\b(?:ram|memory|kit|of|at|total|running|unknown|(?:so-?|u)?dimm|(?:single|dual|quad)[ -]channel)\b/gi,
];
/** Values that a "Memory" key can hold instead of RAM. */
const OTHER_MEMORY = /gddr|vram|ssd|hdd|nvme/i;

export function buildMemory(device: ReportedDevice, cpu: CpuContext): ComponentFields | null {
  if (OTHER_MEMORY.test(device.name)) return null;
  const text = removeUninstalledMemory(device.name);
  const reportedGb = device.visibleGb ? getInstalledGb(device.visibleGb, cpu) : device.capacityGb;
  const modules = reportedGb ? divideIntoModules(reportedGb) : parseMemoryModules(text, cpu);
  const quantity = (modules?.quantity ?? 1) * (device.quantity ?? 1);
  const { name, manufacturer } = splitManufacturer({
    ...device,
    name: removePatterns(text, SPECIFICATIONS),
  });

  const productName = name || (modules ? `${modules.capacityGb * quantity} GB` : '');
  const memoryType = MEMORY_TYPE.exec(text)?.[0].toUpperCase();
  const standard = memoryType ? [memoryType, TRANSFER_RATE.exec(text)?.[1]].filter(Boolean).join('-') : '';
  return {
    name: `${productName} ${standard}`.trim(),
    manufacturer,
    capacityGb: modules?.capacityGb,
    quantity,
  };
}
