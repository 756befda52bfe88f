import { getToken, isModelNumber } from '@/src/utils/catalog/match/text/token';
import type { Mention, Referent } from '@/src/utils/catalog/match/types';

import type { Line } from './readLine';

/** A family with a digit has a speed class of its own: "Ryzen 5", unlike "Ryzen". */
const TIER_DIGIT = /\d/;
const MODEL_PREFIXES = ['gt', 'gtx', 'rtx', 'r7', 'r9', 'rx'];

/** "Core i5 (i5-4460 or better)" and "RTX 3070 (RTX card required)" name one alternative, not two. */
function containsListedModel(family: Referent, models: readonly Referent[]): boolean {
  // "HD Graphics" is also a part of its own, so it stays beside "HD Graphics 4000".
  if (family.sameNameEntry) return false;
  return models.some(
    ({ name, entries }) =>
      name.startsWith(family.name) || entries.some((entry) => family.entries.includes(entry)),
  );
}

/** "Core i7-8700 or AMD Ryzen equivalent" asks for a Ryzen as fast as that Core, not for any Ryzen. */
function isEquivalentOfOther({ tokens, mentions }: Line, family: Mention): boolean {
  if (family === mentions[0] || TIER_DIGIT.test(family.referent.name)) return false;
  return (
    getToken(tokens, family.end).text === 'equivalent' ||
    getToken(tokens, family.start - 1).text.endsWith('equivalent')
  );
}

/** "Turing" in "RTX 20 series (Turing)" and "Radeon graphics" in "GTX 970 or Radeon graphics" set no speed of their own. */
function isBroaderThanOthers(family: Referent, referents: readonly Referent[]): boolean {
  const others = referents.filter(({ entries, isArchitecture }) => entries.length > 0 && !isArchitecture);
  if (family.isArchitecture) return others.some(({ manufacturer }) => manufacturer === family.manufacturer);
  return family.entries.length === 0 && !family.predatesCatalog && others.length > 0;
}

/** "GTX" in "GTX/RTX 2060" is a second prefix of that model. */
function isPrefixOfNextModel({ tokens }: Line, { end }: Mention): boolean {
  return (
    MODEL_PREFIXES.includes(getToken(tokens, end - 1).text) &&
    MODEL_PREFIXES.includes(getToken(tokens, end + 1).text) &&
    isModelNumber(getToken(tokens, end + 2))
  );
}

/** Returns the families of `line` that are alternatives in their own right. */
export function selectFamilies(line: Line): Mention[] {
  const referents = [...new Set(line.mentions.map(({ referent }) => referent))];
  const models = referents.filter(({ kind }) => kind === 'model');
  return line.mentions.filter(
    (mention) =>
      mention.referent.kind === 'family' &&
      !containsListedModel(mention.referent, models) &&
      !isEquivalentOfOther(line, mention) &&
      !isPrefixOfNextModel(line, mention) &&
      !isBroaderThanOthers(mention.referent, referents),
  );
}
