import type { GpuEntry } from '../types';
import architectures from './architectures.json';
import { estimateGpuScore } from './estimateGpuScore';
import geforce from './models/geforce.json';
import intel from './models/intel.json';
import radeon from './models/radeon.json';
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
    perfScore: estimateGpuScore(model, facts.scoreFactor),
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
  // A JSON import widens `architecture` and `segment` to string; the tests validate both.
  cachedEntries ??= ([geforce, radeon, intel].flat() as GpuGroup[]).flatMap(createEntries);
  return cachedEntries;
}
