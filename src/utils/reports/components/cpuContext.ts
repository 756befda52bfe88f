import { identifyChip } from '@/src/utils/catalog/match/identifyChip';

import type { ReportedDevice } from '../types';
import { cleanCpuName } from './chipNames';

/** What the CPU tells about the rest of the computer. */
export interface CpuContext {
  name: string;
  /** `undefined` when the CPU does not settle it. */
  isLaptop: boolean | undefined;
}

/** "8750H", "7840HS", "1255U", "1165G7" */
const LAPTOP_MODEL = /\d{3}(?:H[XSKQ]?|U|MQ|G\d)\b/i;

export function getCpuContext(devices: readonly ReportedDevice[]): CpuContext {
  const name = cleanCpuName(devices.find(({ type }) => type === 'cpu')?.name ?? '');
  const [entry] = identifyChip('cpu', name);
  if (!entry) return { name, isLaptop: LAPTOP_MODEL.test(name) || undefined };
  return { name: entry.name, isLaptop: entry.segment === 'laptop' || entry.segment === 'handheld' };
}
