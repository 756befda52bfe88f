import type { ChipType } from '@/src/data/catalog/types';

import { checkEntry } from './checkEntry';
import { createUnknown, type Outcome } from './outcome';
import { parseChipRequirement } from '../requirement/parseChipRequirement';
import type { ChipRequirement } from '../requirement/types';
import type { RigChip } from '../summarizeRig';
import type { ChipRow } from '../types';

/** When the variants agree, the outcome is that of the strongest for `not_met`, otherwise that of the weakest. */
function checkVariants({ variants }: RigChip, requirement: ChipRequirement, ramGb: number | null): Outcome {
  if (variants.length === 1 && variants[0]) return checkEntry(variants[0], requirement, ramGb);
  const outcomes = variants.map((variant) => checkEntry(variant, requirement, ramGb));
  const outcome = outcomes.reduce((weaker, stronger) => (weaker.status === 'not_met' ? stronger : weaker));
  if (outcomes.every(({ status }) => status === outcome.status)) return outcome;
  return createUnknown({ code: 'ambiguous_variant', variantNames: variants.map(({ name }) => name) });
}

function checkChip(chip: RigChip, requirement: ChipRequirement, ramGb: number | null): Outcome {
  const outcome = chip.variants.length > 0 ? checkVariants(chip, requirement, ramGb) : null;
  // The unrecognized part could be the faster one.
  if (chip.unrecognizedName !== null && (outcome === null || outcome.status === 'not_met')) {
    return createUnknown({ code: 'unrecognized_part', partName: chip.unrecognizedName });
  }
  return outcome ?? createUnknown({ code: 'missing_part' });
}

/** Compares the rig's CPU or GPU with the line `required`. `ramGb` bounds the shared memory of an integrated GPU. */
export function compareChip(key: ChipType, chip: RigChip, required: string, ramGb: number | null): ChipRow {
  const requirement = parseChipRequirement(key, required);
  const { status, reason, ratio, isCloseCall } = checkChip(chip, requirement, ramGb);
  return {
    key,
    required,
    requiredNames: requirement.names.slice(),
    actual: chip.name,
    status,
    reason,
    ratio,
    isCloseCall,
  };
}
