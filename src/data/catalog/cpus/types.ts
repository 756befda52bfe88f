import type { CpuEntry } from '../types';
import type architectureFactors from './architectureFactors.json';

export type CpuArchitecture = keyof typeof architectureFactors;

/** One line of a data file. */
export interface CpuModel extends Pick<CpuEntry, 'name' | 'coreCount' | 'threadCount' | 'boostGhz'> {
  /** Included in `coreCount`. */
  efficiencyCoreCount?: number;
  /** Default sustained power limit. */
  tdpWatts: number;
  has3dVCache?: boolean;
  aliases?: string[];
}

/** Models that share a manufacturer, architecture, segment and release year. */
export interface CpuGroup extends Pick<CpuEntry, 'manufacturer' | 'segment' | 'releaseYear'> {
  architecture: CpuArchitecture;
  models: CpuModel[];
}
