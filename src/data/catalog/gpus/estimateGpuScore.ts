import type { GpuSpecs } from './types';

/** Returns the `perfScore` of a GPU. */
export function estimateGpuScore(specs: GpuSpecs, architectureFactor: number): number {
  const shaderThroughput = (specs.shaderCount * specs.clockMhz) / 1000;
  return Math.round(architectureFactor * shaderThroughput ** 0.5 * specs.bandwidthGbPerSecond ** 0.3);
}
