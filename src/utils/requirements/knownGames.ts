import { getGameFacts } from '@/src/data/catalog/games/getGameFacts';
import type { GameFacts, GameTierFacts } from '@/src/data/catalog/games/types';
import type { RequirementTier } from '@/src/data/schemas/profile';
import { getSuggestions } from '@/src/utils/catalog/search/getSuggestions';
import { createSearchIndex, type SearchIndex } from '@/src/utils/catalog/search/searchIndex';

import { FACT_SEPARATOR, formatGraphicsFacts } from './formatGraphicsFacts';

/** The year in which the bundled requirements were looked up. */
export const KNOWN_GAMES_YEAR = 2026;

export interface KnownGame {
  title: string;
  minimum: RequirementTier;
  recommended: RequirementTier | null;
  requiresSsd: boolean;
}

let searchIndex: SearchIndex<GameFacts> | undefined;

function getSearchIndex(): SearchIndex<GameFacts> {
  searchIndex ??= createSearchIndex(getGameFacts(), ({ title, aliases = [] }) =>
    [title, ...aliases].join('\n'),
  );
  return searchIndex;
}

function formatChipText(alternatives: readonly string[] = [], facts: readonly string[]): string | null {
  return [alternatives.join(' / '), ...facts].filter(Boolean).join(FACT_SEPARATOR) || null;
}

function formatCpuFacts({ coreCount, threadCount, clockGhz }: GameTierFacts): string[] {
  const facts: string[] = [];
  if (coreCount) facts.push(`${coreCount} cores`);
  if (threadCount) facts.push(`${threadCount} threads`);
  if (clockGhz) facts.push(`${clockGhz} GHz`);
  return facts;
}

function createTier(facts: GameTierFacts): RequirementTier {
  return {
    cpu: formatChipText(facts.cpus, formatCpuFacts(facts)),
    gpu: formatChipText(facts.gpus, formatGraphicsFacts(facts)),
    ramGb: facts.ramGb ?? null,
    storageGb: facts.storageGb ?? null,
  };
}

/** Returns the bundled games whose title or abbreviation matches `query`, best first. */
export function searchKnownGames(query: string): KnownGame[] {
  return getSuggestions(getSearchIndex, query).map(
    ({ title, minimum, recommended, requiresSsd = false }) => ({
      title,
      minimum: createTier(minimum),
      recommended: recommended ? createTier(recommended) : null,
      requiresSsd,
    }),
  );
}
