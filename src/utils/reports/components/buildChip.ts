import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { getChipName, identifyChip } from '@/src/utils/catalog/match/identifyChip';

import { removePatterns } from '../text/cleanName';
import type { ComponentFields, ReportedDevice } from '../types';
import { cleanCpuName, cleanGpuName, isCandidateList } from './chipNames';
import type { CpuContext } from './cpuContext';
import { resolveGpuCodename } from './gpuCodenames';
import { splitManufacturer } from './manufacturers';
import { isVirtualGpu } from './virtualDevices';

/** Drivers reserve part of the VRAM, so they report less than the marketed size. */
const VRAM_TOLERANCE = 0.1;
/** "6GB" */
const VRAM_SUFFIX = / \d+ ?[GM]B$/;
const CARD_NOUN = /\b(?:video|graphics) card\b/i;

function buildChip(type: ChipType, name: string, variants: readonly ChipEntry[]): ComponentFields {
  const [entry] = variants;
  return entry
    ? { name: getChipName(variants), manufacturer: entry.manufacturer }
    : splitManufacturer({ type, name });
}

export function buildCpu(device: ReportedDevice): ComponentFields {
  const name = cleanCpuName(device.name);
  return buildChip('cpu', name, identifyChip('cpu', name));
}

/** Older drivers give a laptop GPU the name of the faster desktop card. */
function getLaptopVariants(variants: readonly ChipEntry[]): readonly ChipEntry[] {
  const [entry] = variants;
  if (entry?.segment !== 'desktop' && entry?.segment !== 'workstation') return variants;
  const laptopVariants = identifyChip('gpu', `${entry.name.replace(VRAM_SUFFIX, '')} Laptop GPU`);
  return laptopVariants.length > 0 ? laptopVariants : variants;
}

function selectByVram(variants: readonly ChipEntry[], vramGb = 0): readonly ChipEntry[] {
  const matches = variants.filter(
    (entry) => entry.type === 'gpu' && entry.vramGb && Math.abs(vramGb / entry.vramGb - 1) <= VRAM_TOLERANCE,
  );
  return matches.length > 0 ? matches : variants;
}

export function buildGpu(device: ReportedDevice, cpu: CpuContext): ComponentFields | null {
  const name =
    resolveGpuCodename(device.name, cpu.name) ?? removePatterns(cleanGpuName(device.name), [CARD_NOUN]);
  if (isVirtualGpu(name)) return null;
  const variants = isCandidateList(name) ? [] : identifyChip('gpu', name);
  const isLaptop = cpu.isLaptop ?? device.hasLaptopHint;
  return buildChip(
    'gpu',
    name,
    selectByVram(isLaptop ? getLaptopVariants(variants) : variants, device.vramGb),
  );
}
