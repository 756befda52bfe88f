import type { GpuEntry } from '../types';
import type architectures from './architectures.json';

/** The specifications that the score is estimated from. */
export interface GpuSpecs {
  /** Pixel shader units or pipelines for a GPU without unified shaders. */
  shaderCount: number;
  ropCount: number;
  /** Shader boost clock. For a power-limited part, the clock it sustains at its typical power limit. */
  clockMhz: number;
  /** For a GPU that shares system memory, the bandwidth of its typical memory configuration. */
  bandwidthGbPerSecond: number;
  /** Multiplier for a limit or gain that the other fields miss, such as a four-lane PCIe link. Default 1. */
  scoreAdjustment?: number;
}

interface GpuModel extends GpuSpecs, Pick<GpuEntry, 'name' | 'releaseYear' | 'vramGb'> {
  aliases?: readonly string[];
}

/** One element of a file in models/. */
export interface GpuGroup {
  architecture: keyof typeof architectures;
  segment: GpuEntry['segment'];
  models: readonly GpuModel[];
}
