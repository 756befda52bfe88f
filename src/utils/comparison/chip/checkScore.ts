import type { ChipEntry } from '@/src/data/catalog/types';

import { createMet, createUnknown, type Outcome, UNRECOGNIZED_REQUIREMENT } from './outcome';
import type { Alternative, ChipRequirement } from '../requirement/types';

const CLOSE_CALL_PERCENT = 10;
/** The alternatives of one line are assumed to lie within this factor of each other. */
const MAX_ALTERNATIVE_SPREAD = 2;

const hasLaterReading = ({ laterReading }: Alternative): boolean => laterReading !== null;
const getWeakest = (alternatives: readonly Alternative[]): Alternative =>
  alternatives.reduce((left, right) => (right.perfScore < left.perfScore ? right : left));
const getStrongest = (alternatives: readonly Alternative[]): Alternative =>
  alternatives.reduce((left, right) => (right.perfScore > left.perfScore ? right : left));

/** A family may be named for its threads, so a CPU must match some member in both score and threads. */
function checkFamilyThreads(entry: ChipEntry, members: readonly ChipEntry[]): Outcome | null {
  const weakest = members[0];
  if (entry.type !== 'cpu' || weakest?.type !== 'cpu') return null;
  const actual = entry.threadCount;
  const matchesMember = members.some(
    (member) => member.type === 'cpu' && member.threadCount <= actual && member.perfScore <= entry.perfScore,
  );
  const required = weakest.threadCount;
  return matchesMember
    ? null
    : createUnknown({ code: 'fewer_threads_than_family', required, actual }, actual / required);
}

function checkAlternative(entry: ChipEntry, { entries, perfScore, isFamily }: Alternative): Outcome {
  const weakest = entries[0];
  if (!weakest) return createMet();
  const ratio = entry.perfScore / perfScore;
  const isCloseCall =
    Math.abs(entry.perfScore - perfScore) * 100 <= perfScore * CLOSE_CALL_PERCENT &&
    !entries.some(({ name }) => name === entry.name);
  if (ratio < 1) return { status: 'not_met', reason: { code: 'lower_score' }, ratio, isCloseCall };
  const threadOutcome = isFamily ? checkFamilyThreads(entry, entries) : null;
  return threadOutcome ?? { status: 'met', reason: null, ratio, isCloseCall };
}

/** The weakest alternative decides, unless it is a family that leaves the part Unknown and another one is met. */
function checkOwnManufacturer(entry: ChipEntry, alternatives: readonly Alternative[]): Outcome {
  const outcome = checkAlternative(entry, getWeakest(alternatives));
  if (outcome.status !== 'unknown') return outcome;
  return (
    alternatives
      .map((alternative) => checkAlternative(entry, alternative))
      .find(({ status }) => status === 'met') ?? outcome
  );
}

function checkOtherManufacturers(entry: ChipEntry, alternatives: readonly Alternative[]): Outcome {
  const strongest = getStrongest(alternatives);
  if (entry.perfScore >= strongest.perfScore) return checkAlternative(entry, strongest);
  const weakest = getWeakest(alternatives);
  if (entry.perfScore < weakest.perfScore) return checkAlternative(entry, weakest);
  return createUnknown({ code: 'between_alternatives' }, entry.perfScore / strongest.perfScore);
}

function checkAlternatives(
  entry: ChipEntry,
  { alternatives, unrecognizedManufacturers }: ChipRequirement,
): Outcome {
  const own = alternatives.filter(({ manufacturer }) => manufacturer === entry.manufacturer);
  const outcome =
    own.length > 0 ? checkOwnManufacturer(entry, own) : checkOtherManufacturers(entry, alternatives);
  if (!unrecognizedManufacturers.includes(entry.manufacturer) || (own.length > 0 && outcome.status === 'met'))
    return outcome;

  // The unrecognized model may be the one that decides, so only a wide margin settles the row.
  const isFarAbove = entry.perfScore >= getStrongest(alternatives).perfScore * MAX_ALTERNATIVE_SPREAD;
  const isFarBelow = entry.perfScore * MAX_ALTERNATIVE_SPREAD <= getWeakest(alternatives).perfScore;
  return isFarAbove || isFarBelow ? outcome : UNRECOGNIZED_REQUIREMENT;
}

/**
 * Compares the score of `entry` with the alternatives of `requirement`, of which there is at least one.
 * A series number of two eras is Met only when both readings are.
 */
export function checkScore(entry: ChipEntry, requirement: ChipRequirement): Outcome {
  const outcome = checkAlternatives(entry, requirement);
  if (outcome.status !== 'met' || !requirement.alternatives.some(hasLaterReading)) return outcome;
  const alternatives = requirement.alternatives.map((alternative) => alternative.laterReading ?? alternative);
  const laterOutcome = checkAlternatives(entry, { ...requirement, alternatives });
  return laterOutcome.status === 'met' ? laterOutcome : UNRECOGNIZED_REQUIREMENT;
}
