import type { ChipType } from '@/src/data/catalog/types';

import { memoize } from './memoize';
import { getNameWords } from './nameWords';
import type { ModelName } from './readModelName';
import { resolveFamily } from './resolveFamily';
import { resolveModel } from './resolveModel';
import { getSeriesSpan, resolveSeries } from './resolveSeries';
import { getToken, type Token } from './text/token';
import type { Referent } from './types';
import { createModel, createUnrecognized } from './variants';

interface NameQuery {
  name: ModelName;
  /** The word after the name. */
  qualifier: string;
}

/** These families also have recent members, so only a clock-like number or rating ("2800+") marks an old one. */
const LONG_LIVED_FAMILIES = ['Pentium', 'Celeron', 'Atom', 'Athlon'];

/** "Athlon XP 2000+" and "GeForce4 Ti 4200" are not in the catalog, but their whole family predates it. */
function resolveObsoleteFamily({ type, words, letter, suffix }: ModelName): Referent | null {
  const family = resolveFamily(type, words);
  if (!family || family.entries.length > 0) return null;
  return LONG_LIVED_FAMILIES.includes(family.name) && (letter || suffix) ? null : family;
}

/** A round number is a series ("HD 4800"), and so is one whose models all have a suffix ("GeForce 8800"). */
function resolveImpliedSeries(name: ModelName): Referent | null {
  if (name.words.length === 0 || (name.suffix !== '' && name.suffix !== 'm')) return null;
  const span = getSeriesSpan(name.number);
  return resolveSeries(name, name.type === 'cpu' && span < 1000 ? 1 : span);
}

const resolveName = memoize(
  ({ name, qualifier }: NameQuery): Referent | null => {
    const span = getSeriesSpan(name.number);
    // Drivers append "Series" to single models too: "Radeon RX 580 Series".
    const statedSeries =
      qualifier === 'series' && span > 1 && name.suffix.length < 2 ? resolveSeries(name, span) : null;
    return (
      statedSeries ??
      createModel(resolveModel(name, qualifier)) ??
      resolveObsoleteFamily(name) ??
      resolveImpliedSeries(name)
    );
  },
  ({ name, qualifier }) =>
    `${name.type} ${name.words.join()} ${name.letter}${name.number}${name.suffix} ${name.formFactor} ${qualifier}`,
);

/** A GPU name in a CPU text, or the reverse: "Ryzen 7 8845HS w/ Radeon 780M". */
function isOtherType({ type, manufacturer, start }: ModelName, tokens: readonly Token[]): boolean {
  const otherType: ChipType = type === 'cpu' ? 'gpu' : 'cpu';
  return (
    manufacturer === null && getNameWords(otherType).get(getToken(tokens, start - 1).text)?.role === 'line'
  );
}

/**
 * Returns what `name` refers to, or `null` when its number is not a model at all.
 * A number without name words takes those of `previous`: "GTX 970/1650".
 */
export function resolveNumberedName(
  name: ModelName,
  previous: ModelName | null,
  tokens: readonly Token[],
): Referent | null {
  if (isOtherType(name, tokens)) return null;
  const next = getToken(tokens, getToken(tokens, name.end).kind === 'open' ? name.end + 1 : name.end);
  const qualifier = next.kind === 'word' ? next.text : '';
  const inherits = previous !== null && name.words.length === 0;
  const referent =
    (inherits
      ? resolveName({
          name: { ...name, words: previous.words, manufacturer: previous.manufacturer },
          qualifier,
        })
      : null) ?? resolveName({ name, qualifier });
  if (referent) return referent;
  if (name.manufacturer === null && !name.letter && !name.words.includes('hd')) return null;
  return createUnrecognized(name.manufacturer);
}
