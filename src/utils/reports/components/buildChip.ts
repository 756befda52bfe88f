import { getGpuEntries } from '@/src/data/catalog/gpus/getGpuEntries';
import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { getChipName, identifyChip } from '@/src/utils/catalog/match/identifyChip';
import { getModelName, getVramGb, isPartnerSize } from '@/src/utils/catalog/match/variants';

import { parseMemoryGb } from '../text/measurements';
import type { ComponentFields, ReportedDevice } from '../types';
import { buildProduct } from './buildProduct';
import { cleanCpuName, cleanGpuName, isCandidateList } from './chipNames';
import type { CpuContext } from './cpuContext';
import { resolveGpuCodename } from './gpuCodenames';
import { isVirtualGpu } from './virtualDevices';

/** Drivers reserve part of the VRAM, so they report as little as this fraction of the marketed size. */
const MIN_REPORTED_VRAM_RATIO = 0.85;
const MAX_REPORTED_VRAM_RATIO = 1.05;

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

function isReportedSize(sizeGb: number | null, reportedGb: number): boolean {
  const ratio = sizeGb ? reportedGb / sizeGb : 0;
  return ratio >= MIN_REPORTED_VRAM_RATIO && ratio <= MAX_REPORTED_VRAM_RATIO;
}

/**
 * Returns the name of `entry` with a size that the catalog lacks ("GeForce GT 710 1GB"), or `null` when
 * `reportedGb` is implausible. Board partners keep the memory bus, so their sizes differ by a power of two.
 */
function getPartnerCardName(entry: ChipEntry, reportedGb: number): string | null {
  const standardGb = getVramGb(entry);
  if (standardGb === null) return null;
  const sizeGb = standardGb * 2 ** Math.round(Math.log2(reportedGb / standardGb));
  if (!isReportedSize(sizeGb, reportedGb) || !isPartnerSize(entry, sizeGb)) return null;
  return `${getModelName(entry)} ${sizeGb < 1 ? `${sizeGb * 1024}MB` : `${sizeGb}GB`}`;
}

/** Returns the name of the model of `entry` in the size `reportedGb`, or `null` when it was not sold in that size. */
function getSizedName(entry: ChipEntry, reportedGb: number): string | null {
  const modelName = getModelName(entry);
  const variant = getGpuEntries().find(
    (gpu) => isReportedSize(gpu.vramGb, reportedGb) && getModelName(gpu) === modelName,
  );
  return variant?.name ?? getPartnerCardName(entry, reportedGb);
}

export function buildGpu(device: ReportedDevice, cpu: CpuContext): ComponentFields | null {
  const name = resolveGpuCodename(device.name, cpu.name) ?? cleanGpuName(device.name);
  if (isVirtualGpu(name)) return null;
  const namedVariants = isCandidateList(name) ? [] : identifyChip('gpu', name);
  const variants = (cpu.isLaptop ?? device.hasLaptopHint) ? getLaptopVariants(namedVariants) : namedVariants;
  const [entry] = variants;
  const vramGb = device.vramGb ?? parseMemoryGb(device.name);
  const sizedName = entry && vramGb ? getSizedName(entry, vramGb) : null;
  const fields = buildChip('gpu', name, variants);
  return { ...fields, name: sizedName ?? fields.name };
}
