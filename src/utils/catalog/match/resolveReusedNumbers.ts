import { FIRST_REUSED_NUMBER } from './nameWords';
import type { ModelName } from './readModelName';
import { resolveName } from './resolveNumberedName';
import { includesWord, type Token } from './text/token';
import type { Mention, Referent } from './types';

const BRAND_WORDS = ['amd', 'radeon'];

const getScore = ({ entries }: Referent): number => entries[0]?.perfScore ?? 0;

/** Tells whether `name` could be a Radeon HD or a Radeon RX: "Radeon 7700", "AMD 6000 series". */
export function hasReusedNumber({ type, number, manufacturer, words }: ModelName): boolean {
  return (
    type === 'gpu' &&
    manufacturer === 'AMD' &&
    number >= FIRST_REUSED_NUMBER &&
    words.every((word) => BRAND_WORDS.includes(word))
  );
}

function getScoreDistance(referent: Referent, score: number): number {
  return Math.abs(Math.log(getScore(referent) / score));
}

/**
 * Gives each of `reusedNames` the reading that is nearest in score to the other `mentions`.
 * Without another mention, a text that says "series" means HD cards.
 */
export function resolveReusedNumbers(
  mentions: readonly Mention[],
  reusedNames: ReadonlyMap<Mention, ModelName>,
  tokens: readonly Token[],
): Mention[] {
  const otherScore = mentions
    .filter((mention) => !reusedNames.has(mention))
    .reduce((highest, { referent }) => Math.max(highest, getScore(referent)), 0);
  const isSeries = includesWord(tokens, 'series');
  return mentions.map((mention) => {
    const name = reusedNames.get(mention);
    // The first Radeon cards have no line word to leave out: "Radeon 7000".
    if (!name || (mention.referent.kind === 'model' && mention.referent.name === `Radeon ${name.number}`))
      return mention;
    const hdCard = resolveName({ ...name, words: ['radeon', 'hd'] });
    if (otherScore === 0) return isSeries && hdCard ? { ...mention, referent: hdCard } : mention;
    const referent = [mention.referent, hdCard, resolveName({ ...name, words: ['radeon', 'rx'] })]
      .filter((reading) => reading !== null)
      .reduce((left, right) =>
        getScoreDistance(right, otherScore) < getScoreDistance(left, otherScore) ? right : left,
      );
    return { ...mention, referent };
  });
}
