import { FIRST_REUSED_NUMBER } from './nameWords';
import type { ModelName } from './readModelName';
import { resolveName } from './resolveNumberedName';
import { includesWord, type Token } from './text/token';
import type { Mention, Referent } from './types';
import { createUnrecognized } from './variants';

const BRAND_WORDS = ['amd', 'radeon', 'nvidia', 'geforce'];
/** The series number of both the GeForce FX and the GeForce RTX 50 cards. */
const REUSED_GEFORCE_NUMBER = 5000;
const MAX_SERIES_YEARS = 15;
/** The first Radeon cards have no line word to leave out: "Radeon 7000". */
const FIRST_RADEON_NAME = /^Radeon \d+$/;

const isFirstRadeon = ({ name }: Referent): boolean => FIRST_RADEON_NAME.test(name);
const getScore = ({ entries }: Referent): number => entries[0]?.perfScore ?? 0;

/** Tells whether `name` lacks the line word that tells two eras apart: "Radeon 7700", "GeForce 5000 series". */
export function hasReusedNumber({ type, number, manufacturer, words }: ModelName): boolean {
  const isReused =
    manufacturer === 'AMD'
      ? number >= FIRST_REUSED_NUMBER
      : manufacturer === 'NVIDIA' && number === REUSED_GEFORCE_NUMBER;
  return isReused && type === 'gpu' && words.every((word) => BRAND_WORDS.includes(word));
}

function getScoreDistance(referent: Referent, score: number): number {
  return Math.abs(Math.log(getScore(referent) / score));
}

function spansTwoEras({ entries }: Referent): boolean {
  const years = entries.map(({ releaseYear }) => releaseYear);
  return Math.max(...years) - Math.min(...years) > MAX_SERIES_YEARS;
}

/** Tells whether `token` dates its line to the earlier era: "128 MB", "DirectX 9". */
function isEarlyQuantity({ kind, value }: Token): boolean {
  return (kind === 'sizeGb' && value < 1) || (kind === 'directX' && value < 10);
}

function selectNearestReading(referent: Referent, name: ModelName, score: number): Referent {
  const lines =
    name.manufacturer === 'AMD'
      ? [
          ['radeon', 'hd'],
          ['radeon', 'rx'],
        ]
      : [['geforce', 'rtx']];
  return lines
    .flatMap((words) => resolveName({ ...name, words }) ?? [])
    .reduce(
      (left, right) => (getScoreDistance(right, score) < getScoreDistance(left, score) ? right : left),
      referent,
    );
}

/**
 * Gives each of `reusedNames` the reading that is nearest in score to the other `mentions`. Without another mention,
 * an undated series of two eras is unrecognized, and any other Radeon "series" means HD cards.
 */
export function resolveReusedNumbers(
  mentions: readonly Mention[],
  reusedNames: ReadonlyMap<Mention, ModelName>,
  tokens: readonly Token[],
): Mention[] {
  const otherScore = mentions
    .filter((mention) => !reusedNames.has(mention) || isFirstRadeon(mention.referent))
    .reduce((highest, { referent }) => Math.max(highest, getScore(referent)), 0);
  const isEraUnknown =
    mentions.some(({ referent }) => spansTwoEras(referent)) && !tokens.some(isEarlyQuantity);
  const selectReading = (referent: Referent, name: ModelName): Referent => {
    if (isFirstRadeon(referent)) return referent;
    if (otherScore > 0) return selectNearestReading(referent, name, otherScore);
    if (isEraUnknown && referent.kind === 'family') return createUnrecognized(name.manufacturer);
    if (name.manufacturer !== 'AMD' || !includesWord(tokens, 'series')) return referent;
    return resolveName({ ...name, words: ['radeon', 'hd'] }) ?? referent;
  };
  return mentions.map((mention) => {
    const name = reusedNames.get(mention);
    return name ? { ...mention, referent: selectReading(mention.referent, name) } : mention;
  });
}
