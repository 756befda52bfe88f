import { getGameFacts } from '@/src/data/catalog/games/getGameFacts';
import type { GameTierFacts } from '@/src/data/catalog/games/types';
import type { RequirementTier } from '@/src/data/schemas/profile';
import { createLazy } from '@/src/utils/cache/memoize';
import { getSuggestions } from '@/src/utils/catalog/search/getSuggestions';
import { createSearchIndex } from '@/src/utils/catalog/search/searchIndex';

import { FACT_SEPARATOR, formatGraphicsFacts } from './formatGraphicsFacts';

/** The year in which the bundled requirements were looked up. */
export const KNOWN_GAMES_YEAR = 2026;

export interface KnownGame {
  title: string;
  minimum: RequirementTier;
  recommended: RequirementTier | null;
  requiresSsd: boolean;
}

const getSearchIndex = createLazy(() =>
  createSearchIndex(getGameFacts(), ({ title, aliases = [] }) => [title, ...aliases].join('\n')),
);

function formatChipText(alternatives: readonly string[] = [], facts: readonly string[]): string | null {
  return [alternatives.join(' / '), ...facts].filter(Boolean).join(FACT_SEPARATOR) || null;
}

/** Uses the notation of spec sheets, which needs no translation: ["4C/8T", "3 GHz"]. */
function formatCpuFacts({ coreCount, threadCount, clockGhz }: GameTierFacts): string[] {
  const counts = [coreCount && `${coreCount}C`, threadCount && `${threadCount}T`].filter(Boolean);
  return [counts.join('/'), clockGhz ? `${clockGhz} GHz` : ''];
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
