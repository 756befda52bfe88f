import type { ChipEntry, GpuEntry } from '@/src/data/catalog/types';

import { checkScore } from './checkScore';
import { checkAlternativeSizes, checkVram } from './checkVram';
import { createMet, createNotMet, createUnknown, getWorseOutcome, type Outcome } from './outcome';
import { getFactValue } from '../requirement/factValues';
import type { ChipRequirement, Fact, FeatureKind, NumericFactKind } from '../requirement/types';
import type { NumericReasonCode } from '../types';

const REASON_CODES: Record<NumericFactKind, NumericReasonCode> = {
  cores: 'too_few_cores',
  threads: 'too_few_threads',
  clockGhz: 'lower_clock',
  vramGb: 'too_little_vram',
  directX: 'directx_too_low',
  featureLevel: 'directx_too_low',
  openGl: 'opengl_too_low',
  shaderModel: 'shader_model_too_low',
};

function checkNumber(entry: ChipEntry, kind: NumericFactKind, required: number): Outcome {
  const actual = getFactValue(entry, kind) ?? 0;
  const ratio = required > 0 ? actual / required : null;
  if (actual >= required) return createMet(ratio);
  const reason = { code: REASON_CODES[kind], required, actual };
  // A newer core does more per clock, so a lower clock alone decides nothing.
  return kind === 'clockGhz' ? createUnknown(reason, ratio) : createNotMet(reason, ratio);
}

function checkFeature(entry: GpuEntry, kind: FeatureKind, { alternatives }: ChipRequirement): Outcome {
  if (kind === 'rayTracing')
    return entry.hasRayTracing ? createMet() : createNotMet({ code: 'no_ray_tracing' });
  if (kind === 'vulkan')
    return entry.vulkanVersion === null ? createNotMet({ code: 'no_vulkan' }) : createMet();
  const listsIntegrated = alternatives.some(({ entries }) => entries[0]?.segment === 'integrated');
  if (entry.vramGb !== null || listsIntegrated) return createMet();
  // An integrated GPU that outscores the listed cards may be newer than the warning against its kind.
  return alternatives.length > 0
    ? createUnknown({ code: 'not_dedicated' })
    : createNotMet({ code: 'not_dedicated' });
}

function checkFact(
  entry: ChipEntry,
  fact: Fact,
  requirement: ChipRequirement,
  ramGb: number | null,
): Outcome {
  if (entry.type === 'gpu' && fact.kind === 'vramGb')
    return checkVram(entry, fact.value, ramGb, requirement.alternatives);
  if ('value' in fact) return checkNumber(entry, fact.kind, fact.value);
  return entry.type === 'gpu' ? checkFeature(entry, fact.kind, requirement) : createMet();
}

/** Compares one catalog entry with a line. The first check with the worst status gives the reason and ratio. */
export function checkEntry(entry: ChipEntry, requirement: ChipRequirement, ramGb: number | null): Outcome {
  const { alternatives, facts, unrecognizedManufacturers, acceptsAnyPart } = requirement;
  if (acceptsAnyPart) return createMet();
  const isReadable = alternatives.length > 0 || (facts.length > 0 && unrecognizedManufacturers.length === 0);
  if (!isReadable) return createUnknown({ code: 'unrecognized_requirement' });

  const outcomes = facts.map((fact) => checkFact(entry, fact, requirement, ramGb));
  if (alternatives.length > 0) outcomes.unshift(checkScore(entry, requirement));
  const hasLineSize = facts.some(({ kind }) => kind === 'vramGb');
  if (entry.type === 'gpu' && !hasLineSize) outcomes.push(checkAlternativeSizes(entry, ramGb, alternatives));
  return outcomes.reduce(getWorseOutcome);
}
