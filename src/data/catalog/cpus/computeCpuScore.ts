import architectureFactors from './architectureFactors.json';
import type { CpuArchitecture, CpuModel } from './types';

/** Estimates gaming performance from specifications. */
export function computeCpuScore(model: CpuModel, architecture: CpuArchitecture): number {
  const { coreCount, efficiencyCoreCount = 0, threadCount, boostGhz } = model;
  const weightedCoreCount = coreCount - 0.5 * efficiencyCoreCount + 0.25 * (threadCount - coreCount);
  const coreFactor = (weightedCoreCount / (1 + weightedCoreCount / 32)) ** 0.2;
  return Math.round(
    architectureFactors[architecture] * boostGhz * coreFactor * (model.has3dVCache ? 1.28 : 1),
  );
}
