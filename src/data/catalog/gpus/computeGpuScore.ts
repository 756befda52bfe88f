import type { GpuEntry } from '../types';
import type { GpuSpecs } from './types';

const SHADER_RATE_EXPONENT = 0.52;
const PIXEL_RATE_EXPONENT = 0.13;
const BANDWIDTH_EXPONENT = 0.28;

/** A laptop GPU shares cooling with the CPU; an integrated GPU also shares power and memory bandwidth. */
const SEGMENT_FACTORS: Record<GpuEntry['segment'], number> = {
  desktop: 1,
  workstation: 0.95,
  laptop: 0.95,
  integrated: 0.74,
  handheld: 0.74,
};

/** The limit of performance at infinite throughput: part of the frame time does not depend on the GPU. */
const PERFORMANCE_LIMIT = 2500;

const LOW_END_THRESHOLD = 50;
const LOW_END_EXPONENT = 0.6;

function computeThroughput({ shaderCount, ropCount, clockMhz, bandwidthGbPerSecond }: GpuSpecs): number {
  const clockGhz = clockMhz / 1000;
  return (
    (shaderCount * clockGhz) ** SHADER_RATE_EXPONENT *
    (ropCount * clockGhz) ** PIXEL_RATE_EXPONENT *
    bandwidthGbPerSecond ** BANDWIDTH_EXPONENT
  );
}

/** Raises `performance` below `LOW_END_THRESHOLD`, so that old parts do not all round to 1 or 2. */
function compressLowEnd(performance: number): number {
  if (performance >= LOW_END_THRESHOLD) return performance;
  return LOW_END_THRESHOLD * (performance / LOW_END_THRESHOLD) ** LOW_END_EXPONENT;
}

/** Returns `perfScore`, on a scale where a GeForce GTX 1060 6GB is 100. See docs/catalog-gpus.md. */
export function computeGpuScore(
  specs: GpuSpecs,
  segment: GpuEntry['segment'],
  architectureFactor: number,
): number {
  const factor = architectureFactor * SEGMENT_FACTORS[segment] * (specs.scoreAdjustment ?? 1);
  const throughput = factor * computeThroughput(specs);
  const performance = throughput / (1 + throughput / PERFORMANCE_LIMIT);
  return Math.max(1, Math.round(compressLowEnd(performance)));
}
