import type { ChipType } from '@/src/data/catalog/types';
import { findMentions } from '@/src/utils/catalog/match/findMentions';
import { includesWord, isModelNumber, type Token } from '@/src/utils/catalog/match/text/token';

import type { Line } from './readLine';
import type { Exclusion } from './types';

const WORDS_BY_MANUFACTURER: Record<string, readonly string[]> = {
  AMD: ['amd', 'ati', 'radeon'],
  Apple: ['apple'],
  Intel: ['intel'],
  NVIDIA: ['nvidia', 'geforce'],
  Qualcomm: ['arm', 'qualcomm', 'snapdragon'],
};
/** Words that do not narrow a manufacturer to some of its parts, as "integrated" or "older" would. */
const GENERIC_WORD =
  /64|based|desktop|dedicated|cpus?|gpus?|graphics|video|cards?|an?|is|are|and|or|with|on|work|compatible|support(?:ed|s)?|[,:]/;
/** Whole manufacturers: "amd and intel gpus are " */
const SUBJECT = `(?:(?:${Object.values(WORDS_BY_MANUFACTURER).flat().join('|')}|${GENERIC_WORD.source}) )+`;
/** "amd cards are not", "not compatible with amd ." */
const NEGATED_SUBJECT = new RegExp(`(?:^|[.,)] )${SUBJECT}not |\\b(?:not|except) ${SUBJECT}(?=[.)])`, 'g');
/** "nvidia only", "required an nvidia card ." */
const REQUIRED_SUBJECT = new RegExp(`\\b(?:${SUBJECT})?(?:only|required) (?:${SUBJECT}(?=[.,)]))?`, 'g');

/** Returns the words of every match of `pattern` in `tokens`, which it reads as one sentence of canonical words. */
function listMatchedWords(tokens: readonly Token[], pattern: RegExp): string[] {
  const sentence = `${tokens.map(({ text }) => text).join(' ')} .`;
  return (sentence.match(pattern) ?? []).flatMap((phrase) => phrase.split(' '));
}

function listManufacturers(words: readonly string[]): string[] {
  return Object.entries(WORDS_BY_MANUFACTURER)
    .filter(([, names]) => names.some((name) => words.includes(name)))
    .map(([manufacturer]) => manufacturer);
}

const excludeManufacturer = (manufacturer: string): Exclusion => ({
  kind: 'manufacturer',
  manufacturer,
  perfScore: Infinity,
});

/** Reads "GT 710 not supported", "no AMD cards" and "laptop GPUs not supported". */
function listNegatedParts(type: ChipType, { excluded }: Line): Exclusion[] {
  const exclusions = findMentions(type, excluded)
    .flatMap(({ referent }) => referent.entries.slice(-1))
    .map(({ manufacturer, perfScore }): Exclusion => ({ kind: 'manufacturer', manufacturer, perfScore }))
    .concat(listManufacturers(listMatchedWords(excluded, NEGATED_SUBJECT)).map(excludeManufacturer));
  if (includesWord(excluded, 'laptop') && !excluded.some(isModelNumber)) exclusions.push({ kind: 'laptop' });
  return exclusions;
}

/** Reads what "NVIDIA only" and "desktop GPU required" leave out. */
function listOmittedParts({ tokens }: Line): Exclusion[] {
  const words = listMatchedWords(tokens, REQUIRED_SUBJECT);
  const required = listManufacturers(words);
  const exclusions = Object.keys(WORDS_BY_MANUFACTURER)
    .filter((manufacturer) => required.length > 0 && !required.includes(manufacturer))
    .map(excludeManufacturer);
  if (words.includes('desktop')) exclusions.push({ kind: 'laptop' });
  return exclusions;
}

/** Returns the models, families, manufacturers and form factor that `line` rules out. */
export function listExclusions(type: ChipType, line: Line): Exclusion[] {
  const exclusions = line.excluded.length > 0 ? listNegatedParts(type, line) : [];
  const hasRestriction = line.words.includes('only') || line.words.includes('required');
  return hasRestriction ? exclusions.concat(listOmittedParts(line)) : exclusions;
}
