import architectureFactors from './architectureFactors.json';
import type { CpuGroup, CpuModel } from './types';

const EFFICIENCY_CORE_WEIGHT = 0.5;
const EXTRA_THREAD_WEIGHT = 0.25;
/** Games gain almost nothing from further cores. */
const MAX_WEIGHTED_CORE_COUNT = 12;
const CORE_EXPONENT = 0.25;

/** With less power per weighted core, a CPU cannot sustain its boost clock. */
const FULL_BOOST_WATTS_PER_CORE = 8;
const POWER_EXPONENT = 0.15;

/** Portable systems have slower memory and share their cooling with the GPU. */
const SEGMENT_FACTORS = { desktop: 1, workstation: 1, laptop: 0.93, handheld: 0.93 };

const V_CACHE_DIE_CORE_COUNT = 8;
const SINGLE_DIE_V_CACHE_FACTOR = 1.26;
/** A dual-die part runs games on one cache die, which has half its cores and usually a lower clock. */
const DUAL_DIE_V_CACHE_FACTOR = 1.09;

function getWeightedCoreCount({ coreCount, efficiencyCoreCount = 0, threadCount }: CpuModel): number {
  const performanceCoreCount = coreCount - efficiencyCoreCount;
  const extraThreadCount = threadCount - coreCount;
  return Math.min(
    MAX_WEIGHTED_CORE_COUNT,
    performanceCoreCount +
      EFFICIENCY_CORE_WEIGHT * efficiencyCoreCount +
      EXTRA_THREAD_WEIGHT * extraThreadCount,
  );
}

function getCacheFactor({ has3dVCache, coreCount }: CpuModel): number {
  if (!has3dVCache) return 1;
  return coreCount > V_CACHE_DIE_CORE_COUNT ? DUAL_DIE_V_CACHE_FACTOR : SINGLE_DIE_V_CACHE_FACTOR;
}

/** Estimates gaming performance from specifications. docs/catalog-cpus.md describes the method. */
export function computeCpuScore(
  model: CpuModel,
  { architecture, segment }: Pick<CpuGroup, 'architecture' | 'segment'>,
): number {
  const weightedCoreCount = getWeightedCoreCount(model);
  const singleCoreScore = architectureFactors[architecture] * model.boostGhz * getCacheFactor(model);
  const coreFactor = weightedCoreCount ** CORE_EXPONENT;
  const fullBoostWatts = weightedCoreCount * FULL_BOOST_WATTS_PER_CORE;
  const powerFactor = Math.min(1, model.tdpWatts / fullBoostWatts) ** POWER_EXPONENT;
  return Math.round(singleCoreScore * coreFactor * powerFactor * SEGMENT_FACTORS[segment]);
}
