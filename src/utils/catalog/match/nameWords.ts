import type { ChipType } from '@/src/data/catalog/types';
import { memoizeByType } from '@/src/utils/cache/memoize';

import { CORE_GENERATIONS, RYZEN_GENERATIONS } from './generations';

interface NameWord {
  /**
   * `manufacturer` names only the company. A `line` word must agree with the entry ("i5", "rx").
   * A `hint` only ranks entries ("duo", "x4"). A `filler` says nothing ("cpu").
   */
  role: 'manufacturer' | 'line' | 'hint' | 'filler';
  manufacturer: string | null;
}

type NameWordRow = [role: NameWord['role'], manufacturer: string | null, words: string];

/** The words that may precede a model number. */
const NAME_WORDS: Record<ChipType, NameWordRow[]> = {
  cpu: [
    ['manufacturer', 'Intel', 'intel'],
    ['manufacturer', 'AMD', 'amd'],
    ['manufacturer', 'Apple', 'apple'],
    ['manufacturer', 'Qualcomm', 'qualcomm'],
    ['line', 'Intel', 'i3 i5 i7 i9 pentium celeron xeon atom'],
    [
      'line',
      'AMD',
      'ryzen threadripper epyc athlon phenom sempron turion opteron duron custom fx xp a4 a6 a8 a9 a10 a12',
    ],
    ['line', 'Qualcomm', 'snapdragon'],
    ['line', null, '2 3 4 5 7 9 iii iv r3 r5 r7 r9'],
    ['hint', 'Intel', 'core duo ultra p3 p4 piii e3 e5 e7 m3 m5 m7 w3 w5 w7 w9 x5 x7'],
    ['hint', null, 'quad dual extreme gold silver elite pro ai max hx ii 64 x1 x2 x3 x4 x6 x8 e1 e2'],
    ['filler', null, 'cpu series laptop bridge lake'],
    ['filler', 'Intel', Object.keys(CORE_GENERATIONS).join(' ')],
    ['filler', 'AMD', Object.keys(RYZEN_GENERATIONS).join(' ')],
  ],
  gpu: [
    ['manufacturer', 'NVIDIA', 'nvidia'],
    ['manufacturer', 'AMD', 'amd ati'],
    ['manufacturer', 'Intel', 'intel'],
    ['manufacturer', 'Apple', 'apple'],
    ['manufacturer', 'Qualcomm', 'qualcomm'],
    ['line', 'NVIDIA', 'geforce gt gts gtx rtx mx fx go quadro nvs tesla nforce'],
    ['line', 'AMD', 'radeon rx r5 r7 r9 firepro firegl wx xpress custom'],
    ['line', 'Intel', 'uhd iris arc gma'],
    ['line', 'Qualcomm', 'adreno'],
    ['line', null, 'hd'],
    ['hint', null, 'pro plus xe ti ai 2 3 4'],
    ['filler', null, 'graphics gpu card integrated series laptop 3d'],
  ],
};

export const getNameWords = memoizeByType((type): ReadonlyMap<string, NameWord> => {
  const nameWords = new Map<string, NameWord>();
  for (const [role, manufacturer, words] of NAME_WORDS[type]) {
    for (const word of words.split(' ')) nameWords.set(word, { role, manufacturer });
  }
  return nameWords;
});

/** Words that are a model suffix even after a space: "1050 Ti", "4770 K". */
const SUFFIX_WORDS: Record<ChipType, string> = {
  cpu: 'k kf ks f s t x xt xe x3d 3d g ge gt p u h hq hk hs hx m mq qm wx af plus v2 v3 v4 v5 v6 g1 g4 g7',
  gpu: 'ti tis super boost xt xtx gre gme x m mx gt gts gtx gto gs gso ge le se pro ultra xl x2 v2 ada',
};

export const getSuffixWords = memoizeByType(
  (type): ReadonlySet<string> => new Set(SUFFIX_WORDS[type].split(' ')),
);

/** Words that are not a suffix even when joined to the number: "970OC", "965BE", "4000series". */
export const NON_SUFFIX_WORDS: ReadonlySet<string> = new Set([
  '+',
  '*',
  'oc',
  'fe',
  'be',
  'sc',
  'ssc',
  'ftw',
  'lhr',
  'with',
  'equivalent',
  'orequivalent',
  'minimum',
  'required',
  'vram',
  'maxq',
]);

/** Stated line word → the words of an entry that people write it for: "GTX 2070" for "RTX 2070". */
export const LINE_SUBSTITUTES: Readonly<Record<string, readonly string[]>> = {
  gtx: ['rtx', 'gt', 'gts', 'geforce'],
  gt: ['gtx', 'gts', 'geforce'],
  gts: ['gtx', 'gt'],
  rtx: ['gtx'],
  rx: ['r7', 'r9'],
  r3: ['3'],
  r5: ['r7', '5'],
  r7: ['r5', 'r9', '7'],
  r9: ['r7', 'rx', '9'],
  hd: ['uhd', 'iris', 'r5', 'r7', 'r9'],
  uhd: ['hd'],
  iris: ['hd'],
  '2': ['ii', 'x2'],
  '3': ['i3'],
  '5': ['i5'],
  '7': ['i7'],
};

/** A GPU with one of these words is meant only when one is stated: "GeForce 400" is no GeForce2 MX 400. */
export const MARKED_LINE_WORDS: ReadonlySet<string> = new Set('2 3 4 mx ti go xpress custom'.split(' '));

/** AMD used the numbers from this one up twice: for Radeon HD cards, and ten years later for Radeon RX cards. */
export const FIRST_REUSED_NUMBER = 5000;
