import { createMet, createNotMet, createUnknown, type Outcome } from './chip/outcome';
import type { RigCapacity } from './summarizeRig';
import type { CapacityRow } from './types';

function checkCapacity({ totalGb, hasPart, isIncomplete }: RigCapacity, required: number): Outcome {
  if (!hasPart) return createUnknown({ code: 'missing_part' });
  if (totalGb === null) return createUnknown({ code: 'missing_capacity' });
  const ratio = totalGb / required;
  if (totalGb >= required) return createMet(ratio);
  if (isIncomplete) return createUnknown({ code: 'missing_capacity' }, ratio);
  return createNotMet({ code: 'too_little_capacity', required, actual: totalGb }, ratio);
}

export function compareCapacity(
  key: CapacityRow['key'],
  capacity: RigCapacity,
  requiredGb: number,
): CapacityRow {
  const { status, reason, ratio } = checkCapacity(capacity, requiredGb);
  const actualGb = capacity.totalGb;
  const actual = actualGb === null ? '' : `${actualGb} GB`;
  return { key, required: `${requiredGb} GB`, requiredGb, actual, actualGb, status, reason, ratio };
}
