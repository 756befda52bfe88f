import type { ChipType } from '@/src/data/catalog/types';
import { findMentions } from '@/src/utils/catalog/match/findMentions';

import type { Line } from './readLine';
import type { Exclusion } from './types';

/** A clause whose whole subject is one word: "amd not supported", "arm based cpu are not supported". */
const NEGATED_SUBJECT = /(?:^|[.,)] )(\w+)(?: (?:64|based|cpus?|gpus?|cards?|is|are))* not\b/;
const MANUFACTURERS_BY_SUBJECT = new Map([
  ['amd', 'AMD'],
  ['intel', 'Intel'],
  ['nvidia', 'NVIDIA'],
  ['arm', 'Qualcomm'],
  ['snapdragon', 'Qualcomm'],
]);

/** Returns the models, families and manufacturer that `line` rules out. */
export function listExclusions(type: ChipType, { excluded }: Line): Exclusion[] {
  if (excluded.length === 0) return [];
  const entries = findMentions(type, excluded).flatMap(({ referent }) => referent.entries.slice(-1));
  const [, subject = ''] = NEGATED_SUBJECT.exec(excluded.map(({ text }) => text).join(' ')) ?? [];
  const manufacturer = MANUFACTURERS_BY_SUBJECT.get(subject);
  return manufacturer ? [...entries, { manufacturer, perfScore: Infinity }] : entries;
}
