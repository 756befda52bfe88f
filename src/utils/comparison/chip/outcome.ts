import type { ComparisonReason, ComparisonStatus } from '../types';

/** The result of one check of one part. */
export interface Outcome {
  status: ComparisonStatus;
  reason: ComparisonReason | null;
  ratio: number | null;
  isCloseCall: boolean;
}

export const UNRECOGNIZED_REQUIREMENT: Outcome = {
  status: 'unknown',
  reason: { code: 'unrecognized_requirement' },
  ratio: null,
  isCloseCall: false,
};

const SEVERITY: Record<ComparisonStatus, number> = { met: 0, unknown: 1, not_met: 2 };

export function createMet(ratio: number | null = null): Outcome {
  return { status: 'met', reason: null, ratio, isCloseCall: false };
}

export function createNotMet(reason: ComparisonReason, ratio: number | null = null): Outcome {
  return { status: 'not_met', reason, ratio, isCloseCall: false };
}

export function createUnknown(reason: ComparisonReason, ratio: number | null = null): Outcome {
  return { status: 'unknown', reason, ratio, isCloseCall: false };
}

/** Returns the outcome with the worse status, or `first` when they are equal. */
export function getWorseOutcome(first: Outcome, second: Outcome): Outcome {
  return SEVERITY[second.status] > SEVERITY[first.status] ? second : first;
}
