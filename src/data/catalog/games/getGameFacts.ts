import games from './games.json';
import type { GameFacts } from './types';

/** Returns the bundled games, the most played and most recent first. */
export function getGameFacts(): readonly GameFacts[] {
  return games;
}
