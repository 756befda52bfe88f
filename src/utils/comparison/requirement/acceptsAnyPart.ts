import type { Token } from '@/src/utils/catalog/match/text/token';

/** Words of a line that asks for nothing a catalog part could lack: "Any", "x64 with SSE2". */
const UNDEMANDING_WORDS = new Set([
  'any',
  'integrated',
  'x64',
  'x86',
  'sse',
  'mmx',
  'directx',
  'opengl',
  'webgl',
  'vga',
  'svga',
  '3d',
  'potato',
  'toaster',
  'basic',
  'standard',
]);
/** Words that ask for something the catalog cannot check: "any modern GPU", "x64 with AVX2". */
const DEMANDING_WORDS = new Set([
  'modern',
  'recent',
  'new',
  'newer',
  'latest',
  'current',
  'year',
  'years',
  'gaming',
  'decent',
  'good',
  'fast',
  'powerful',
  'end',
  'mid',
  'midrange',
  'range',
  'vr',
  'avx',
  'cuda',
  'mesh',
  'dlss',
]);
/** A line of these words alone offers every maker: "Intel or AMD processor". */
const NEUTRAL_WORDS = new Set([
  'intel',
  'amd',
  'ati',
  'nvidia',
  'geforce',
  'radeon',
  'cpu',
  'gpu',
  'graphics',
  'video',
  'card',
  'compatible',
  'equivalent',
  '+',
]);
const FIRST_CATALOG_YEAR = 2006;

function isDemanding({ kind, text, value }: Token): boolean {
  return (
    kind === 'generation' || DEMANDING_WORDS.has(text) || (kind === 'number' && value > FIRST_CATALOG_YEAR)
  );
}

/** Tells whether a line with no model and no fact is met by every recognized part. */
export function acceptsAnyPart(tokens: readonly Token[]): boolean {
  if (tokens.some(isDemanding)) return false;
  if (tokens.some(({ kind, text }) => kind === 'measure' || UNDEMANDING_WORDS.has(text))) return true;
  const offersAmd = tokens.some(({ text }) => text === 'amd' || text === 'ati' || text === 'radeon');
  const offersOther = tokens.some(({ text }) => text === 'intel' || text === 'nvidia' || text === 'geforce');
  return (
    offersAmd &&
    offersOther &&
    tokens.every(({ kind, text }) => kind !== 'number' && (kind !== 'word' || NEUTRAL_WORDS.has(text)))
  );
}
