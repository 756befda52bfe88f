import type {
  Comparison,
  ComparisonKey,
  ComparisonStatus,
  ProfileComparison,
  ProfileVerdict,
} from '@/src/utils/comparison/types';

export function getVerdictStatus(verdict: ProfileVerdict): ComparisonStatus {
  return verdict === 'recommended' ? 'met' : verdict;
}

export function countGames(comparisons: readonly ProfileComparison[], status: ComparisonStatus): number {
  return comparisons.filter(({ verdict }) => getVerdictStatus(verdict) === status).length;
}

export function getUnmetKeys({ rows }: Comparison): ComparisonKey[] {
  return rows.filter((row) => row.status === 'not_met').map((row) => row.key);
}
