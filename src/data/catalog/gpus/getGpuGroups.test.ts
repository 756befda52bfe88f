import { z } from 'zod';

import architectures from './architectures.json';
import { getGpuGroups } from './getGpuGroups';

const architectureSchema = z.strictObject({
  manufacturer: z.enum(['NVIDIA', 'AMD', 'Intel', 'Apple', 'Qualcomm']),
  scoreFactor: z.number().positive().max(1),
  directXFeatureLevel: z.literal([0, 7, 8, 8.1, 9, 10, 10.1, 11, 11.1, 12, 12.1, 12.2]),
  directXVersion: z.literal([0, 7, 8, 8.1, 9, 10, 10.1, 11, 11.1, 12]),
  openGlVersion: z.number().min(1).max(4.6),
  vulkanVersion: z.number().min(1).max(1.4).nullable(),
  shaderModel: z.number().min(0).max(7),
  hasRayTracing: z.boolean(),
});

/** Words separated by single spaces: "GeForce 9800 GTX+". */
const NAME_PATTERN = /^[\w+-]+( [\w+-]+)*$/;

const modelSchema = z.strictObject({
  name: z.string().regex(NAME_PATTERN),
  releaseYear: z.int().min(2000).max(2030),
  shaderCount: z.int().min(1).max(30000),
  ropCount: z.int().min(1).max(256),
  clockMhz: z.int().min(150).max(3500),
  bandwidthGbPerSecond: z.number().min(2).max(2000),
  vramGb: z.number().positive().max(96).nullable(),
  scoreAdjustment: z.number().min(0.7).max(1.5).optional(),
  aliases: z.array(z.string().regex(NAME_PATTERN)).min(1).optional(),
});

const groupSchema = z.strictObject({
  architecture: z.enum(Object.keys(architectures)),
  segment: z.enum(['desktop', 'laptop', 'integrated', 'handheld', 'workstation']),
  models: z.array(modelSchema).min(1),
});

describe('GPU data files', () => {
  it('holds architectures that satisfy the schema', () => {
    expect(z.record(z.string(), architectureSchema).safeParse(architectures).error).toBeUndefined();
  });

  it('holds groups that satisfy the schema', () => {
    expect(z.array(groupSchema).safeParse(getGpuGroups()).error).toBeUndefined();
  });

  it('uses every architecture', () => {
    const usedNames = getGpuGroups().map((group) => group.architecture);

    expect(new Set(usedNames)).toEqual(new Set(Object.keys(architectures)));
  });
});
