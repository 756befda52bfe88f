import { getModelNumber } from './chipIndex';
import { findGenericEntry } from './findPhrase';
import { memoize } from './memoize';
import type { WordRun } from './readWordRun';
import { resolveFamily } from './resolveFamily';
import { FROM_MODEL_NUMBER, resolveSeries } from './resolveSeries';
import { getToken, type Token } from './text/token';
import type { Referent } from './types';
import { createModel, createUnrecognized } from './variants';

interface NumberRange {
  number: number;
  span: number;
}

/** The wildcard digits of "HD 5xxx" and "GTX 10xx". */
const WILDCARDS = /^x{2,3}$/;
/** Names that drivers report for many different integrated GPUs. In a requirement they mean a whole family. */
const SHARED_NAMES = /^(?:(?:U?HD|Arc|Radeon|Radeon R\d) )?Graphics$|^GeForce\d$/;

/** Reads a series that is written with fewer than three digits: "GeForce 8", "RTX 30 series", "i5-4xxx". */
function readShortSeries({ type, words, end }: WordRun, tokens: readonly Token[]): NumberRange | null {
  const { kind, value } = getToken(tokens, end);
  const next = getToken(tokens, end + 1).text;
  // The digit of "4xxx" is itself a name word, so the run has taken it.
  const ownWildcards = getToken(tokens, end).text;
  if (WILDCARDS.test(ownWildcards))
    return {
      number: getToken(tokens, end - 1).value * 10 ** ownWildcards.length,
      span: 10 ** ownWildcards.length,
    };
  if (kind !== 'number' || !Number.isInteger(value) || value >= 100) return null;
  if (WILDCARDS.test(next)) return { number: value * 10 ** next.length, span: 10 ** next.length };
  const line = words[words.length - 1] ?? '';
  if (type === 'cpu' || (next !== 'series' && !['geforce', 'gtx', 'rtx', 'rx', 'r7', 'r9'].includes(line)))
    return null;
  const span = value < 10 && ['geforce', 'nvidia', 'hd'].includes(line) ? 1000 : 100;
  return { number: value * span, span };
}

function resolveRange(
  { type, manufacturer, words }: WordRun,
  { number, span }: NumberRange,
): Referent | null {
  const lineWords = words.filter(
    (word, index) =>
      index < words.length - 1 || Number(word) * span !== number || words[index - 1] === 'ryzen',
  );
  return resolveSeries(
    {
      type,
      manufacturer,
      words: lineWords,
      letter: '',
      number,
      suffix: '',
      formFactor: 'unstated',
      qualifier: '',
      start: 0,
      end: 0,
    },
    span,
  );
}

/** Returns the members of a family from `generation` on. Without a tier ("Intel 8th gen") every Core counts. */
function resolveGeneration({ manufacturer, words }: WordRun, generation: number): Referent | null {
  const family =
    resolveFamily('cpu', words) ?? (manufacturer === 'Intel' ? resolveFamily('cpu', ['core', 'i']) : null);
  if (!family || generation === 1) return family;
  const firstNumber = generation * 1000;
  const entries = family.entries.filter(({ name }) => getModelNumber(name) >= firstNumber);
  const [weakest] = entries;
  return weakest
    ? { ...family, name: weakest.name.replace(FROM_MODEL_NUMBER, String(firstNumber)), entries }
    : createUnrecognized(manufacturer);
}

const resolveRun = memoize(
  ({ run, range }: { run: WordRun; range: NumberRange | null }): Referent | null => {
    const { type, manufacturer, words, generation } = run;
    if (range) return resolveRange(run, range) ?? createUnrecognized(manufacturer);
    if (generation !== null && manufacturer !== null) return resolveGeneration(run, generation);
    const family = resolveFamily(type, words);
    const entry = findGenericEntry(type, manufacturer ?? family?.manufacturer ?? null, words);
    if (!entry) return family;
    if (!SHARED_NAMES.test(entry.name)) return createModel([entry]);
    const name = entry.name === 'Graphics' ? `${entry.manufacturer} Graphics` : entry.name;
    return {
      kind: 'family',
      name,
      manufacturer: entry.manufacturer,
      entries: [],
      ...family,
      namesake: entry,
    };
  },
  ({ run, range }) =>
    `${run.type} ${run.manufacturer} ${run.words.join()} ${run.generation} ${range?.number} ${range?.span}`,
);

/** Returns the family, series or unnumbered model that `run` names, or `null` for a bare brand. */
export function resolveWordRun(run: WordRun, tokens: readonly Token[]): Referent | null {
  return resolveRun({ run, range: readShortSeries(run, tokens) });
}
