import type { QuantityKind } from './token';

export interface Unit {
  kind: QuantityKind;
  /** Converts a value to the base unit of `kind`. */
  factor: number;
}

export const UNITS: ReadonlyMap<string, Unit> = new Map([
  ['gb', { kind: 'sizeGb', factor: 1 }],
  ['mb', { kind: 'sizeGb', factor: 1 / 1024 }],
  ['ghz', { kind: 'clockGhz', factor: 1 }],
  ['mhz', { kind: 'clockGhz', factor: 1 / 1000 }],
  ['bit', { kind: 'measure', factor: 1 }],
  ['hz', { kind: 'reference', factor: 1 }],
  ['resolution', { kind: 'measure', factor: 1 }],
  ['fps', { kind: 'reference', factor: 1 }],
]);

/** What follows a number with a unit or a second factor: "4 GB", "2.0+ GHz", "1920x1080". */
export const UNIT_START_WORDS: ReadonlySet<string> = new Set([...UNITS.keys(), '+', 'x', '*']);

/** Words that precede their number, with the highest value that exists. */
export const LABELS: ReadonlyMap<string, { kind: QuantityKind; maxValue: number }> = new Map([
  ['directx', { kind: 'directX', maxValue: 12.2 }],
  ['featurelevel', { kind: 'featureLevel', maxValue: 12.2 }],
  ['opengl', { kind: 'openGl', maxValue: 4.6 }],
  ['vulkan', { kind: 'vulkan', maxValue: 1.9 }],
  ['shader', { kind: 'shaderModel', maxValue: 6.9 }],
  ['ps', { kind: 'shaderModel', maxValue: 6.9 }],
  ['gen', { kind: 'generation', maxValue: 14 }],
  ['sse', { kind: 'measure', maxValue: 4.2 }],
  ['windows', { kind: 'reference', maxValue: 2003 }],
  ['driver', { kind: 'reference', maxValue: Infinity }],
  ['score', { kind: 'benchmark', maxValue: Infinity }],
]);

/** Words between a label and its number: "OpenGL version 3.3", "a score of 4100". */
export const LABEL_MODIFIERS: ReadonlySet<string> = new Set([
  'v',
  'version',
  'ver',
  'level',
  'of',
  'cpu',
  ':',
]);

export const COUNT_WORDS: ReadonlyMap<string, number> = new Map([
  ...Object.entries({ single: 1, dual: 2, multi: 2, triple: 3, quad: 4, hexa: 6, octa: 8 }),
  ...Object.entries({ ten: 10, twelve: 12, fourteen: 14, sixteen: 16, eighteen: 18 }),
  ...Object.entries({ twenty: 20, twentyfour: 24, thirtytwo: 32 }),
  ...Object.entries({ first: 1, second: 2, third: 3, fourth: 4, fifth: 5, sixth: 6, seventh: 7, eighth: 8 }),
  ...Object.entries({ ninth: 9, tenth: 10, eleventh: 11, twelfth: 12 }),
]);

/** Nouns that precede their count only with a colon: "Cores: 6", but not "Core 2". */
export const COUNT_LABELS: ReadonlyMap<string, QuantityKind> = new Map([
  ['core', 'cores'],
  ['thread', 'threads'],
]);

export const QUANTITY_START_WORDS: ReadonlySet<string> = new Set([
  ...LABELS.keys(),
  ...COUNT_WORDS.keys(),
  ...COUNT_LABELS.keys(),
]);

/** Words between a count and its noun: "4 physical cores", "8th gen", "4-х ядерный". */
export const COUNT_MODIFIERS: ReadonlySet<string> = new Set(
  'physical performance p hardware logical plus cpu x th st nd rd a e eme го . : +'.split(' '),
);

/** After these words "core" is Intel's brand: "Pentium 4 Core i3". */
export const CORE_BRAND_WORDS: ReadonlySet<string> = new Set(['i3', 'i5', 'i7', 'i9', 'duo', 'ultra']);

/** Words that are a unit after a small number only: "12G", "2 Go", "6C/12T", but not "2400G". */
export const SHORT_UNITS: ReadonlyMap<string, QuantityKind> = new Map([
  ['g', 'sizeGb'],
  ['go', 'sizeGb'],
  ['vram', 'sizeGb'],
  ['c', 'cores'],
  ['t', 'threads'],
]);

/** No graphics card has one of these numbers, so they are megabytes even without a unit. */
export const MEMORY_SIZES_MB: ReadonlySet<number> = new Set([128, 256, 512, 1024, 2048]);

export const SCREEN_HEIGHTS: ReadonlySet<number> = new Set([480, 720, 900, 1080, 1440, 2160]);
