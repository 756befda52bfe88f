import type { ComparisonKey, ProfileComparison } from './types';

export interface UpgradeAdvice {
  key: ComparisonKey;
  /** Games whose minimum this part does not meet. */
  blockedCount: number;
  /** Those of them in which every other row is met, so the upgrade alone makes them run. */
  unlockedCount: number;
}

/** Ties go to the earlier key. */
const KEYS: readonly ComparisonKey[] = ['gpu', 'cpu', 'ram', 'storage'];

function createAdvice(comparisons: readonly ProfileComparison[], key: ComparisonKey): UpgradeAdvice {
  const blocked = comparisons.filter(({ minimum }) =>
    minimum.rows.some((row) => row.key === key && row.status === 'not_met'),
  );
  const unlocked = blocked.filter(({ minimum }) =>
    minimum.rows.every((row) => row.key === key || row.status === 'met'),
  );
  return { key, blockedCount: blocked.length, unlockedCount: unlocked.length };
}

/** Returns the part with the highest `blockedCount`, then `unlockedCount`, or `null` when no minimum row is `not_met`. */
export function getUpgradeAdvice(comparisons: readonly ProfileComparison[]): UpgradeAdvice | null {
  const [advice] = KEYS.map((key) => createAdvice(comparisons, key))
    .filter(({ blockedCount }) => blockedCount > 0)
    .sort(
      (left, right) => right.blockedCount - left.blockedCount || right.unlockedCount - left.unlockedCount,
    );
  return advice ?? null;
}
