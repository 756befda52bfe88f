import type { ComponentType } from '../schemas/component';
import type architectureFactors from './cpus/architectureFactors.json';

/** The component types that have a performance score. */
export type ChipType = 'cpu' | 'gpu';
export type ProductType = Exclude<ComponentType, ChipType>;

export function isChipType(type: ComponentType): type is ChipType {
  return type === 'cpu' || type === 'gpu';
}

interface BaseEntry {
  /** Official model name without the manufacturer: "GeForce RTX 3070", "Core i5-8400". */
  name: string;
  manufacturer: string;
}

interface BaseChipEntry extends BaseEntry {
  /** Integer from 1 to 1000, proportional to estimated gaming performance. */
  perfScore: number;
  releaseYear: number;
  /** Other names of the same part that no spelling rule derives: "Custom APU 0405". */
  aliases: readonly string[];
}

export interface CpuEntry extends BaseChipEntry {
  type: 'cpu';
  segment: 'desktop' | 'laptop' | 'handheld' | 'workstation';
  architecture: keyof typeof architectureFactors;
  coreCount: number;
  threadCount: number;
  /** The base clock for a part without boost. */
  boostGhz: number;
}

export interface GpuEntry extends BaseChipEntry {
  type: 'gpu';
  segment: 'desktop' | 'laptop' | 'integrated' | 'handheld' | 'workstation';
  /** `null` for a GPU that shares system memory. */
  vramGb: number | null;
  /** Direct3D feature level as a number: 9, 10, 10.1, 11, 11.1, 12, 12.1 or 12.2 (DirectX 12 Ultimate). */
  directXFeatureLevel: number;
  /** Newest DirectX API the driver runs. A GeForce GTX 760 runs 12 at feature level 11. */
  directXVersion: number;
  openGlVersion: number;
  /** `null` without Vulkan support. */
  vulkanVersion: number | null;
  shaderModel: number;
  hasRayTracing: boolean;
}

export type ChipEntry = CpuEntry | GpuEntry;

/** A product of any other type, with the numeric fields that the product fixes. */
export interface ProductEntry extends BaseEntry {
  type: ProductType;
  perfScore: null;
  /** Module count of a memory kit. */
  quantity?: number;
  /** Per module or drive. */
  capacityGb?: number;
  watts?: number;
  sizeInch?: number;
  refreshHz?: number;
}

export type CatalogEntry = ChipEntry | ProductEntry;
