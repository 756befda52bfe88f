import { z } from 'zod';

import { LIMITS } from '@/src/data/schemas/limits';

import { getGameFacts } from './getGameFacts';

const namesSchema = z.array(z.string().min(2).max(50)).min(1);
const tierSchema = z
  .strictObject({
    cpus: namesSchema,
    coreCount: z.int().min(1).max(16),
    threadCount: z.int().min(1).max(32),
    clockGhz: z.number().min(1).max(5),
    gpus: namesSchema,
    vramGb: z.number().positive().max(24),
    directX: z.number().min(9).max(12),
    requiresRayTracing: z.literal(true),
    ramGb: z.number().min(1).max(64),
    storageGb: z.number().positive().max(500),
  })
  .partial();
const gameSchema = z.strictObject({
  title: z
    .string()
    .max(LIMITS.profileTitleLength)
    .regex(/^[^™®©]+$/),
  aliases: namesSchema.optional(),
  requiresSsd: z.literal(true).optional(),
  minimum: tierSchema,
  recommended: tierSchema.optional(),
});

describe('getGameFacts', () => {
  const games = getGameFacts();

  it('has at least 120 games', () => {
    expect(games.length).toBeGreaterThanOrEqual(120);
  });

  it('has only games that fit the schema', () => {
    expect(z.array(gameSchema).safeParse(games).error).toBeUndefined();
  });

  it('has unique titles', () => {
    const titles = games.map(({ title }) => title.toLowerCase());

    expect(titles).toEqual([...new Set(titles)]);
  });
});
