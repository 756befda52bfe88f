import type { GpuEntry } from '../types';
import architectures from './architectures.json';
import { computeGpuScore } from './computeGpuScore';
import { getGpuGroups } from './getGpuGroups';
import type { GpuGroup } from './types';

let cachedEntries: readonly GpuEntry[] | undefined;

function createEntries({ architecture, segment, models }: GpuGroup): GpuEntry[] {
  const facts = architectures[architecture];
  return models.map((model) => ({
    type: 'gpu',
    name: model.name,
    manufacturer: facts.manufacturer,
    aliases: model.aliases ?? [],
    segment,
    releaseYear: model.releaseYear,
    perfScore: computeGpuScore(model, segment, facts.scoreFactor),
    vramGb: model.vramGb,
    directXFeatureLevel: facts.directXFeatureLevel,
    directXVersion: facts.directXVersion,
    openGlVersion: facts.openGlVersion,
    vulkanVersion: facts.vulkanVersion,
    shaderModel: facts.shaderModel,
    hasRayTracing: facts.hasRayTracing,
  }));
}

/** Returns every GPU of the catalog. The entries are built on the first call. */
export function getGpuEntries(): readonly GpuEntry[] {
  cachedEntries ??= getGpuGroups().flatMap(createEntries);
  return cachedEntries;
}
