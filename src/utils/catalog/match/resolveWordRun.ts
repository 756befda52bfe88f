import { memoizeByKey } from '@/src/utils/cache/memoize';

import { getModelNumber } from './chipIndex';
import { findGenericEntry } from './findPhrase';
import type { WordRun } from './readWordRun';
import { resolveFamily } from './resolveFamily';
import { formatSeriesNumber, FROM_MODEL_NUMBER, resolveSeries } from './resolveSeries';
import { getToken, type Token } from './text/token';
import type { Referent } from './types';
import { createModel, createUnrecognized, sortWeakestFirst } from './variants';

interface NumberRange {
  number: number;
  span: number;
}

/** A short number after one of these words is a series or a mistyped model: "RTX 30", "R9 29". */
const NUMBERED_LINES = ['geforce', 'gtx', 'rtx', 'rx', 'r7', 'r9', 'vega'];
/** One digit after these words counts thousands: "GeForce 8" is the 8000 series, "GTX 9" the 900 series. */
const THOUSANDS_LINES = ['geforce', 'nvidia', 'hd'];
/** Most members of these lines are phone parts, which the catalog lacks. */
const PHONE_LINES = ['snapdragon', 'adreno'];
/** The family that a generation alone refers to: "Intel 8th gen", "Zen 2". */
const MAIN_FAMILY_WORDS = new Map<string | null, string[]>([
  ['Intel', ['core', 'i']],
  ['AMD', ['ryzen']],
]);
/** Names that drivers report for many different integrated GPUs. In a requirement they mean a whole family. */
const SHARED_NAMES = /^(?:(?:U?HD|Arc|Radeon) )?Graphics$|^GeForce\d$/;
/** The count of model numbers in one CPU generation. */
const GENERATION_SPAN = 1000;

const BARE_NAME = {
  letter: '',
  suffix: '',
  formFactor: 'unstated',
  qualifier: '',
  start: 0,
  end: 0,
} as const;

/** Reads a series that is written with fewer than three digits: "GeForce 8", "RTX 30 series". */
function readShortSeries({ type, words, end }: WordRun, tokens: readonly Token[]): NumberRange | null {
  const { kind, value } = getToken(tokens, end);
  if (type === 'cpu' || kind !== 'number' || !Number.isInteger(value) || value >= 100) return null;
  const line = words[words.length - 1] ?? '';
  if (!NUMBERED_LINES.includes(line) && getToken(tokens, end + 1).text !== 'series') return null;
  const span = value < 10 && THOUSANDS_LINES.includes(line) ? 1000 : 100;
  return { number: value * span, span };
}

function resolveRange(
  { type, manufacturer, words }: WordRun,
  { number, span }: NumberRange,
): Referent | null {
  return resolveSeries({ ...BARE_NAME, type, manufacturer, words, number }, span);
}

/** Returns the members of a family from `generation` on. */
function resolveGeneration({ manufacturer, words }: WordRun, generation: number): Referent | null {
  const family =
    resolveFamily('cpu', words) ?? resolveFamily('cpu', MAIN_FAMILY_WORDS.get(manufacturer) ?? []);
  if (!family || generation === 1) return family;
  const firstNumber = generation * GENERATION_SPAN;
  const entries = family.entries.filter(({ name }) => getModelNumber(name) >= firstNumber);
  const weakest = entries[0];
  return weakest
    ? {
        ...family,
        name: weakest.name.replace(FROM_MODEL_NUMBER, formatSeriesNumber(firstNumber, GENERATION_SPAN)),
        entries,
      }
    : createUnrecognized(manufacturer);
}

const resolveRun = memoizeByKey(
  ({ run, range }: { run: WordRun; range: NumberRange | null }): Referent | null => {
    const { type, manufacturer, words, generation } = run;
    if (range) return resolveRange(run, range) ?? createUnrecognized(manufacturer);
    if (generation !== null && manufacturer !== null) return resolveGeneration(run, generation);
    const family = resolveFamily(type, words);
    if (!family && words.some((word) => PHONE_LINES.includes(word))) return createUnrecognized(manufacturer);
    if (family?.isArchitecture) return family;
    const entry = findGenericEntry(type, manufacturer ?? family?.manufacturer ?? null, words);
    if (!entry) return family;
    if (!SHARED_NAMES.test(entry.name)) return createModel([entry]);
    const name = entry.name === 'Graphics' ? `${entry.manufacturer} Graphics` : entry.name;
    // "Radeon graphics" and "Intel graphics" have no family, so they ask for no particular speed.
    const entries = family ? sortWeakestFirst([entry, ...family.entries]) : [];
    return {
      kind: 'family',
      name,
      manufacturer: entry.manufacturer,
      ...family,
      entries,
      sameNameEntry: entry,
    };
  },
  ({ run, range }) =>
    `${run.type} ${run.manufacturer} ${run.words.join()} ${run.generation} ${range?.number} ${range?.span}`,
);

/** Returns the family, series or unnumbered model that `run` names, or `null` for a bare brand. */
export function resolveWordRun(run: WordRun, tokens: readonly Token[]): Referent | null {
  return resolveRun({ run, range: readShortSeries(run, tokens) });
}
