import { FIRST_REUSED_NUMBER } from './nameWords';
import type { ModelName } from './readModelName';
import { resolveName } from './resolveNumberedName';
import { includesWord, type Token } from './text/token';
import type { Mention, Referent } from './types';

const BRAND_WORDS = ['amd', 'radeon', 'nvidia', 'geforce'];
/** The series number of both the GeForce FX and the GeForce RTX 50 cards. */
const REUSED_GEFORCE_NUMBER = 5000;
/** Every card of the later era has more memory than this. */
const MAX_EARLY_SIZE_GB = 2;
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

/** Tells whether `token` dates its line to the earlier era: "128 MB", "DirectX 9". */
function isEarlyQuantity({ kind, value }: Token): boolean {
  return (kind === 'sizeGb' && value <= MAX_EARLY_SIZE_GB) || (kind === 'directX' && value < 10);
}

function resolveHdReading(name: ModelName): Referent | null {
  return name.manufacturer === 'AMD' ? resolveName({ ...name, words: ['radeon', 'hd'] }) : null;
}

function resolveLaterReading(name: ModelName): Referent | null {
  return resolveName({ ...name, words: name.manufacturer === 'AMD' ? ['radeon', 'rx'] : ['geforce', 'rtx'] });
}

function selectNearestReading(referent: Referent, name: ModelName, score: number): Referent {
  return [resolveHdReading(name), resolveLaterReading(name)]
    .filter((reading) => reading !== null)
    .reduce(
      (left, right) => (getScoreDistance(right, score) < getScoreDistance(left, score) ? right : left),
      referent,
    );
}

/**
 * Gives each of `reusedNames` the reading that is nearest in score to the other `mentions`. Without another mention,
 * a series means its earlier cards, and has a `laterReading` unless `tokens` date it.
 */
export function resolveReusedNumbers(
  mentions: readonly Mention[],
  reusedNames: ReadonlyMap<Mention, ModelName>,
  tokens: readonly Token[],
): Mention[] {
  const otherScore = mentions
    .filter((mention) => !reusedNames.has(mention) || isFirstRadeon(mention.referent))
    .reduce((highest, { referent }) => Math.max(highest, getScore(referent)), 0);
  const selectReading = (referent: Referent, name: ModelName): Referent => {
    if (isFirstRadeon(referent)) return referent;
    if (otherScore > 0) return selectNearestReading(referent, name, otherScore);
    const reading = (includesWord(tokens, 'series') ? resolveHdReading(name) : null) ?? referent;
    if (reading.kind !== 'family' || tokens.some(isEarlyQuantity)) return reading;
    const laterReading = resolveLaterReading(name);
    return laterReading ? { ...reading, laterReading } : reading;
  };
  return mentions.map((mention) => {
    const name = reusedNames.get(mention);
    return name ? { ...mention, referent: selectReading(mention.referent, name) } : mention;
  });
}
