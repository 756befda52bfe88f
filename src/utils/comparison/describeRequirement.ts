import type { ChipType } from '@/src/data/catalog/types';

import { parseChipRequirement } from './requirement/parseChipRequirement';
import type { Fact } from './requirement/types';

export type RequirementFact =
  | {
      kind: 'cores' | 'threads' | 'clockGhz' | 'vramGb' | 'directX' | 'openGl' | 'shaderModel';
      value: number;
    }
  | { kind: 'rayTracing' | 'vulkan' | 'dedicated' };

export interface RequirementDescription {
  /** Display names of the recognized models and families. */
  names: string[];
  /** What the whole line asks of a part. */
  facts: RequirementFact[];
  acceptsAnyPart: boolean;
  /** One of `names` is a family or series, which omits the clock or core count stated beside it. */
  hasFamily: boolean;
  hasUnrecognizedModel: boolean;
}

/** A feature level is shown as the DirectX version of the same number, and performance cores as cores. */
function describeFact(fact: Fact): RequirementFact {
  if (!('value' in fact)) return { kind: fact.kind };
  if (fact.kind === 'vulkan') return { kind: 'vulkan' };
  if (fact.kind === 'performanceCores') return { kind: 'cores', value: fact.value };
  return { kind: fact.kind === 'featureLevel' ? 'directX' : fact.kind, value: fact.value };
}

/** Returns what a comparison reads in the CPU or GPU line `text`. */
export function describeRequirement(type: ChipType, text: string): RequirementDescription {
  const { alternatives, names, facts, acceptsAnyPart, unrecognizedManufacturers } = parseChipRequirement(
    type,
    text,
  );
  return {
    names: [...names],
    facts: facts.map(describeFact),
    acceptsAnyPart,
    hasFamily: alternatives.some(({ isFamily }) => isFamily),
    hasUnrecognizedModel: unrecognizedManufacturers.length > 0,
  };
}
