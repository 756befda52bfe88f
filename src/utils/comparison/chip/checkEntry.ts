import type { ChipEntry, GpuEntry } from '@/src/data/catalog/types';

import { checkScore } from './checkScore';
import { checkAlternativeSizes, checkVram } from './checkVram';
import {
  createMet,
  createNotMet,
  createUnknown,
  getWorseOutcome,
  type Outcome,
  UNRECOGNIZED_REQUIREMENT,
} from './outcome';
import { supportsAvx } from '../requirement/avxSupport';
import { getFactValue } from '../requirement/factValues';
import type { Alternative, ChipRequirement, Exclusion, Fact, NumericFactKind } from '../requirement/types';
import type { NumericReasonCode } from '../types';

const REASON_CODES: Record<Exclude<NumericFactKind, 'vulkan'>, NumericReasonCode> = {
  cores: 'too_few_cores',
  performanceCores: 'too_few_cores',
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
  if (kind === 'vulkan') return createNotMet({ code: 'no_vulkan' });
  const reason = { code: REASON_CODES[kind], required, actual };
  // A newer core does more per clock, so a lower clock alone decides nothing.
  return kind === 'clockGhz' ? createUnknown(reason, ratio) : createNotMet(reason, ratio);
}

function checkDedicated(entry: GpuEntry, isCertain: boolean, { alternatives }: ChipRequirement): Outcome {
  const listsIntegrated = alternatives.some(({ entries }) => entries[0]?.segment === 'integrated');
  if (entry.vramGb !== null || listsIntegrated) return createMet();
  return isCertain ? createNotMet({ code: 'not_dedicated' }) : createUnknown({ code: 'not_dedicated' });
}

function checkFact(
  entry: ChipEntry,
  fact: Fact,
  requirement: ChipRequirement,
  ramGb: number | null,
): Outcome {
  if ('manufacturer' in fact && fact.manufacturer !== entry.manufacturer) return createMet();
  if (entry.type === 'cpu') return 'value' in fact ? checkNumber(entry, fact.kind, fact.value) : createMet();
  switch (fact.kind) {
    case 'vramGb':
      return checkVram(entry, fact.value, ramGb);
    case 'rayTracing':
      return entry.hasRayTracing ? createMet() : createNotMet({ code: 'no_ray_tracing' });
    case 'dedicated':
      return checkDedicated(entry, fact.isCertain, requirement);
    default:
      return checkNumber(entry, fact.kind, fact.value);
  }
}

/** An exclusion does not apply when the line lists a supported part of the same manufacturer or segment. */
function matchesExclusion(
  entry: ChipEntry,
  exclusion: Exclusion,
  alternatives: readonly Alternative[],
): boolean {
  const { manufacturer, perfScore, segment } = entry;
  if (exclusion.kind === 'laptop') {
    const mayBeLaptopPart = segment === 'laptop' || segment === 'integrated';
    return mayBeLaptopPart && !alternatives.some(({ entries }) => entries[0]?.segment === segment);
  }
  return (
    exclusion.manufacturer === manufacturer &&
    exclusion.perfScore >= perfScore &&
    !alternatives.some((alternative) => alternative.manufacturer === manufacturer)
  );
}

function isExcluded(entry: ChipEntry, { exclusions, alternatives }: ChipRequirement): boolean {
  return exclusions.some((exclusion) => matchesExclusion(entry, exclusion, alternatives));
}

/** Compares one catalog entry with a line. The first check with the worst status gives the reason and ratio. */
export function checkEntry(entry: ChipEntry, requirement: ChipRequirement, ramGb: number | null): Outcome {
  const { alternatives, facts, avxExtension, unrecognizedManufacturers, acceptsAnyPart } = requirement;
  if (acceptsAnyPart) return isExcluded(entry, requirement) ? UNRECOGNIZED_REQUIREMENT : createMet();
  const isReadable = alternatives.length > 0 || (facts.length > 0 && unrecognizedManufacturers.length === 0);
  if (!isReadable) return UNRECOGNIZED_REQUIREMENT;

  const outcomes = facts.map((fact) => checkFact(entry, fact, requirement, ramGb));
  if (alternatives.length > 0) outcomes.unshift(checkScore(entry, requirement));
  if (entry.type === 'gpu' && !facts.some(({ kind }) => kind === 'vramGb'))
    outcomes.push(checkAlternativeSizes(entry, ramGb, alternatives));
  if (requirement.hasUncheckableRequirement || isExcluded(entry, requirement))
    outcomes.push(UNRECOGNIZED_REQUIREMENT);
  if (entry.releaseYear < requirement.minReleaseYear) outcomes.push(UNRECOGNIZED_REQUIREMENT);
  if (avxExtension && !supportsAvx(entry, avxExtension)) outcomes.push(UNRECOGNIZED_REQUIREMENT);
  return outcomes.reduce(getWorseOutcome);
}
