import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import type { Component } from '@/src/data/schemas/component';
import { getChipName, identifyChip } from '@/src/utils/catalog/match/identifyChip';
import { listPossibleModels } from '@/src/utils/catalog/match/listPossibleModels';
import { getModelName, isDesktopCard, sortWeakestFirst } from '@/src/utils/catalog/match/variants';
import { getFullName, identifyComponent } from '@/src/utils/rig/identifyComponent';
import { getTotalGb } from '@/src/utils/rig/totals';

/** The CPU or GPU that a rig is compared by. */
export interface RigChip {
  /** The catalog name where recognized, otherwise the user's text; empty when the rig has no such part. */
  name: string;
  /** What the highest-scoring recognized part could be, weakest first. */
  variants: readonly ChipEntry[];
  /** The first part of this type that is not recognized. */
  unrecognizedName: string | null;
}

export interface RigCapacity {
  totalGb: number | null;
  hasPart: boolean;
  /** A part has no capacity, so the real total is higher. */
  isIncomplete: boolean;
}

interface RigSummary {
  cpu: RigChip;
  gpu: RigChip;
  ram: RigCapacity;
  storage: RigCapacity;
}

/** Stored components are immutable, so a rig is summarized once for all profiles. */
const summaries = new WeakMap<readonly Component[], RigSummary>();

/** In a laptop, a typed "RTX 4070" may be the laptop GPU. The exact catalog name still selects the desktop card. */
function listLaptopGpuVariants(component: Component): readonly ChipEntry[] {
  const { name } = component;
  const variants = identifyComponent(component);
  const isUnambiguous = variants.some(
    (entry) => !isDesktopCard(entry) || entry.name === name || getModelName(entry) === name,
  );
  if (isUnambiguous || !variants[0]) return variants;
  const laptopVariants = identifyChip('gpu', `${name} laptop`).filter(({ segment }) => segment === 'laptop');
  return sortWeakestFirst([...laptopVariants, ...variants]);
}

/** Drivers give many mobile workstation GPUs the desktop card's exact name ("Quadro P600"), so the CPU sets the segment. */
function identifyLaptopGpu(component: Component): readonly ChipEntry[] {
  return listLaptopGpuVariants(component).map((entry) =>
    entry.segment === 'workstation' ? { ...entry, segment: 'laptop' } : entry,
  );
}

function summarizeChip(
  components: readonly Component[],
  type: ChipType,
  identify: (component: Component) => readonly ChipEntry[],
): RigChip {
  let variants: readonly ChipEntry[] = [];
  let unrecognizedName: string | null = null;
  for (const component of components.filter((part) => part.type === type)) {
    const partVariants = identify(component);
    if (partVariants.length === 0) unrecognizedName ??= getFullName(component);
    if ((partVariants[0]?.perfScore ?? 0) > (variants[0]?.perfScore ?? 0)) variants = partVariants;
  }
  const entry = variants[0];
  if (!entry) return { name: unrecognizedName ?? '', variants, unrecognizedName };
  const possibleModels = listPossibleModels(variants);
  const name = possibleModels.includes(entry) ? getChipName(variants) : getFullName(entry);
  return { name, variants: possibleModels, unrecognizedName };
}

function summarizeCapacity(components: readonly Component[], type: 'ram' | 'storage'): RigCapacity {
  const parts = components.filter((component) => component.type === type);
  return {
    totalGb: getTotalGb(parts, type),
    hasPart: parts.length > 0,
    isIncomplete: parts.some(({ capacityGb }) => capacityGb === null),
  };
}

function createSummary(components: readonly Component[]): RigSummary {
  const cpu = summarizeChip(components, 'cpu', identifyComponent);
  const isLaptop = cpu.variants[0]?.segment === 'laptop';
  return {
    cpu,
    gpu: summarizeChip(components, 'gpu', isLaptop ? identifyLaptopGpu : identifyComponent),
    ram: summarizeCapacity(components, 'ram'),
    storage: summarizeCapacity(components, 'storage'),
  };
}

export function summarizeRig(components: readonly Component[]): RigSummary {
  const summary = summaries.get(components) ?? createSummary(components);
  summaries.set(components, summary);
  return summary;
}
