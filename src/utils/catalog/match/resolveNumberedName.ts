import { memoizeByKey } from '@/src/utils/cache/memoize';

import type { NameContext } from './findNameContext';
import { getNameWords } from './nameWords';
import type { ModelName } from './readModelName';
import { resolveFamily } from './resolveFamily';
import { resolveModel } from './resolveModel';
import { getSeriesSpan, resolveSeries } from './resolveSeries';
import { getToken, type Token } from './text/token';
import type { Referent } from './types';
import { createModel, createUnrecognized } from './variants';

/** "Pentium III 800" and "Athlon XP 2700+" are not in the catalog, but their family predates it. */
function resolveEarlyFamily({ type, words, letter, suffix }: ModelName): Referent | null {
  const family = resolveFamily(type, words);
  if (!family?.predatesCatalog) return null;
  // A letter or suffix marks a later member of a long-lived family: "Pentium G9999".
  return family.entries.length > 0 && (letter || suffix) ? null : family;
}

/** A round number is a series ("HD 4800"), and so is one whose models all have a suffix ("GeForce 8800"). */
function resolveImpliedSeries(name: ModelName): Referent | null {
  if (name.words.length === 0 || (name.suffix !== '' && name.suffix !== 'm')) return null;
  const span = getSeriesSpan(name.number);
  return resolveSeries(name, name.type === 'cpu' && span < 1000 ? 1 : span);
}

/** Only a round number makes a series, because drivers append the word to models too: "Radeon RX 580 Series". */
function resolveStatedSeries(name: ModelName): Referent | null {
  const span = getSeriesSpan(name.number);
  return name.qualifier === 'series' && span > 1 && (name.suffix === '' || name.suffix === 'm')
    ? resolveSeries(name, span)
    : null;
}

/** Resolves a name that may be a series or family. Cached, because those scan many entries. */
const resolveSeriesName = memoizeByKey(
  (name: ModelName): Referent | null =>
    resolveStatedSeries(name) ??
    createModel(resolveModel(name)) ??
    resolveEarlyFamily(name) ??
    resolveImpliedSeries(name),
  ({ type, words, letter, number, suffix, formFactor, qualifier }) =>
    `${type} ${words.join()} ${letter}${number}${suffix} ${formFactor} ${qualifier}`,
);

/** Returns the model or series that `name` states by itself, or `null`. */
export function resolveName(name: ModelName): Referent | null {
  // A model is found faster than a cache key is built.
  const model = name.qualifier === 'series' ? null : createModel(resolveModel(name));
  return model ?? resolveSeriesName(name);
}

/** A GPU name in a CPU text, or the reverse: "Ryzen 7 8845HS w/ Radeon 780M". */
function isOtherType({ type, manufacturer, start }: ModelName, tokens: readonly Token[]): boolean {
  if (manufacturer !== null) return false;
  const nameWord = getNameWords(type === 'cpu' ? 'gpu' : 'cpu').get(getToken(tokens, start - 1).text);
  return nameWord?.role === 'line';
}

/** A letter or suffix makes a number recognizable even when the context is another manufacturer's: "GTX 1660 / 5600 XT". */
function resolveInContext(name: ModelName, { manufacturer, words }: NameContext): Referent | null {
  return (
    resolveName({ ...name, manufacturer, words }) ?? (name.letter || name.suffix ? resolveName(name) : null)
  );
}

/** Returns what `name` refers to, or `null` when nothing suggests that its number is a model. */
export function resolveNumberedName(
  name: ModelName,
  context: NameContext | null,
  tokens: readonly Token[],
): Referent | null {
  if (isOtherType(name, tokens)) return null;
  const referent = context ? resolveInContext(name, context) : resolveName(name);
  if (referent) return referent;
  const looksLikeModel =
    name.manufacturer !== null || name.letter !== '' || name.suffix !== '' || name.words.includes('hd');
  return looksLikeModel ? createUnrecognized(name.manufacturer ?? context?.manufacturer ?? null) : null;
}
