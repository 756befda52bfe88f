import { getGpuEntries } from '@/src/data/catalog/gpus/getGpuEntries';
import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { getChipName, identifyChip } from '@/src/utils/catalog/match/identifyChip';
import { getModelName } from '@/src/utils/catalog/match/variants';

import { parseMemoryGb } from '../text/measurements';
import type { ComponentFields, ReportedDevice } from '../types';
import { buildProduct } from './buildProduct';
import { cleanCpuName, cleanGpuName, isCandidateList } from './chipNames';
import type { CpuContext } from './cpuContext';
import { resolveGpuCodename } from './gpuCodenames';
import { isVirtualGpu } from './virtualDevices';

/** An unrecognized chip keeps its reported name, even a bare vendor, so that a comparison shows it as unknown. */
function buildChip(type: ChipType, name: string, variants: readonly ChipEntry[]): ComponentFields {
  const [entry] = variants;
  return entry
    ? { name: getChipName(variants), manufacturer: entry.manufacturer }
    : buildProduct({ type, name });
}

export function buildCpu(device: ReportedDevice): ComponentFields {
  const name = cleanCpuName(device.name);
  return buildChip('cpu', name, identifyChip('cpu', name));
}

/** Older drivers give a laptop GPU the name of the faster desktop card. */
function getLaptopVariants(variants: readonly ChipEntry[]): readonly ChipEntry[] {
  const [entry] = variants;
  if (entry?.segment !== 'desktop' && entry?.segment !== 'workstation') return variants;
  const laptopVariants = identifyChip('gpu', `${getModelName(entry)} Laptop GPU`);
  return laptopVariants.length > 0 ? laptopVariants : variants;
}

function selectByVram(variants: readonly ChipEntry[], vramGb: number | undefined): readonly ChipEntry[] {
  const [entry] = variants;
  if (!entry || !vramGb) return variants;
  // Drivers reserve part of the VRAM, so they report less than the marketed size.
  const sizeGb = Math.round(vramGb);
  const modelName = getModelName(entry);
  const matches = getGpuEntries().filter((gpu) => gpu.vramGb === sizeGb && getModelName(gpu) === modelName);
  return matches.length > 0 ? matches : variants;
}

export function buildGpu(device: ReportedDevice, cpu: CpuContext): ComponentFields | null {
  const name = resolveGpuCodename(device.name, cpu.name) ?? cleanGpuName(device.name);
  if (isVirtualGpu(name)) return null;
  const namedVariants = isCandidateList(name) ? [] : identifyChip('gpu', name);
  const variants = (cpu.isLaptop ?? device.hasLaptopHint) ? getLaptopVariants(namedVariants) : namedVariants;
  return buildChip('gpu', name, selectByVram(variants, device.vramGb ?? parseMemoryGb(device.name)));
}
