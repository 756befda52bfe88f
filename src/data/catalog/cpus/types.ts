import type { CpuEntry } from '../types';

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
export interface CpuGroup extends Pick<
  CpuEntry,
  'manufacturer' | 'architecture' | 'segment' | 'releaseYear'
> {
  models: CpuModel[];
}
