import type { CpuEntry } from '../types';
import { computeCpuScore } from './computeCpuScore';
import { getCpuGroups } from './getCpuGroups';
import type { CpuGroup, CpuModel } from './types';

const NO_ALIASES: readonly string[] = [];

let cachedEntries: readonly CpuEntry[] | undefined;

function createCpuEntry(model: CpuModel, group: CpuGroup): CpuEntry {
  return {
    type: 'cpu',
    name: model.name,
    manufacturer: group.manufacturer,
    aliases: model.aliases ?? NO_ALIASES,
    segment: group.segment,
    architecture: group.architecture,
    releaseYear: group.releaseYear,
    coreCount: model.coreCount,
    threadCount: model.threadCount,
    boostGhz: model.boostGhz,
    perfScore: computeCpuScore(model, group),
  };
}

function createCpuEntries(): CpuEntry[] {
  const entries: CpuEntry[] = [];
  getCpuGroups().forEach((group) => {
    group.models.forEach((model) => entries.push(createCpuEntry(model, group)));
  });
  return entries;
}

/** Builds the entries on the first call, which keeps the work out of app startup. */
export function getCpuEntries(): readonly CpuEntry[] {
  cachedEntries ??= createCpuEntries();
  return cachedEntries;
}
