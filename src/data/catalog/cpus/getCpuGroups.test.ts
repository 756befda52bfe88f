import { z } from 'zod';

import architectureFactors from './architectureFactors.json';
import { getCpuGroups } from './getCpuGroups';
import type { CpuModel } from './types';

/** Words separated by single spaces or hyphens: "Ryzen AI Max+ 395", "Core i5-8400". */
const NAME_PATTERN = /^[A-Za-z\d+]+([ -][A-Za-z\d+]+)*$/;
/** "Intel Core i5-8400" */
const MANUFACTURER_PATTERN = /\b(Intel|AMD|Apple|Qualcomm)\b/;
/** "Ryzen 7 5800X3D", "Ryzen 9 7945HX3D" */
const V_CACHE_NAME_PATTERN = /X3D/;

const modelSchema = z.strictObject({
  name: z.string().regex(NAME_PATTERN),
  coreCount: z.int().min(1).max(128),
  efficiencyCoreCount: z.int().min(1).optional(),
  threadCount: z.int().min(1),
  boostGhz: z.number().min(1).max(7),
  tdpWatts: z.number().min(2).max(400),
  has3dVCache: z.literal(true).optional(),
  aliases: z.array(z.string().regex(NAME_PATTERN)).min(1).optional(),
});

const groupSchema = z.strictObject({
  manufacturer: z.enum(['Intel', 'AMD', 'Apple', 'Qualcomm']),
  architecture: z.enum(Object.keys(architectureFactors)),
  segment: z.enum(['desktop', 'laptop', 'handheld', 'workstation']),
  releaseYear: z.int().min(2001).max(2099),
  models: z.array(modelSchema).min(1),
});

describe('getCpuGroups', () => {
  it('returns groups that conform to the schema', () => {
    expect(z.array(groupSchema).min(1).safeParse(getCpuGroups()).error).toBeUndefined();
  });

  it('uses every architecture factor', () => {
    const usedArchitectures = new Set(getCpuGroups().map((group) => group.architecture));

    expect(usedArchitectures).toEqual(new Set(Object.keys(architectureFactors)));
  });

  it.each<[string, (model: CpuModel) => boolean]>([
    ['fewer threads than cores', (model) => model.threadCount < model.coreCount],
    ['more than two threads per core', (model) => model.threadCount > 2 * model.coreCount],
    ['efficiency cores only', (model) => (model.efficiencyCoreCount ?? 0) >= model.coreCount],
    ['a manufacturer in its name', (model) => MANUFACTURER_PATTERN.test(model.name)],
    [
      'a has3dVCache value that contradicts its name',
      (model) => V_CACHE_NAME_PATTERN.test(model.name) !== Boolean(model.has3dVCache),
    ],
  ])('has no model with %s', (_description, isInvalid) => {
    const models = getCpuGroups().flatMap((group) => group.models);

    expect(models.filter(isInvalid)).toEqual([]);
  });
});
