import type { Token } from '@/src/utils/catalog/match/text/token';

/** Words of a line that asks for nothing a catalog part could lack: "Any", "x64 with SSE2". */
const UNDEMANDING_WORDS = new Set(
  'any all integrated x64 x86 sse mmx directx opengl webgl vga svga 3d accelerated basic standard'.split(' '),
);
/** Words that ask for something the catalog cannot check: "any modern GPU", "any 4K card", "x64 with AVX2". */
const DEMANDING_WORDS = new Set(
  'modern recent new newer current year years decent good fast powerful end mid range k vr avx avx2 avx512 dlss'.split(
    ' ',
  ),
);
/** A line of these words alone offers every manufacturer: "Intel or AMD processor". */
const NEUTRAL_WORDS = new Set(
  'intel amd ati nvidia geforce radeon cpu gpu graphics video card compatible supported equivalent orequivalent a the with latest driver +'.split(
    ' ',
  ),
);
/** Words that set a class of part even beside a fact: "mid-range card; DirectX 11". */
const UNCHECKABLE_WORDS = new Set('highend midrange gaming console tflops cuda mesh'.split(' '));
const FIRST_CATALOG_YEAR = 2006;

/** Tells whether `token` sets a class of part that no catalog fact decides: "PassMark 4100", "high-end", "mesh shaders". */
export function isUncheckableRequirement({ kind, text }: Token): boolean {
  return kind === 'benchmark' || UNCHECKABLE_WORDS.has(text);
}

function isDemanding(token: Token): boolean {
  const { kind, text, value } = token;
  if (kind === 'number') return value > FIRST_CATALOG_YEAR;
  return (
    kind === 'generation' ||
    kind === 'reference' ||
    DEMANDING_WORDS.has(text) ||
    isUncheckableRequirement(token)
  );
}

function offersEveryManufacturer(tokens: readonly Token[]): boolean {
  return (
    tokens.some(({ text }) => text === 'amd' || text === 'ati' || text === 'radeon') &&
    tokens.some(({ text }) => text === 'intel' || text === 'nvidia' || text === 'geforce') &&
    tokens.every(({ kind, text }) => kind !== 'number' && (kind !== 'word' || NEUTRAL_WORDS.has(text)))
  );
}

/** Tells whether a line with no model and no fact is met by every recognized part. */
export function acceptsAnyPart(tokens: readonly Token[]): boolean {
  if (tokens.some(isDemanding)) return false;
  return (
    tokens.some(({ kind, text }) => kind === 'measure' || UNDEMANDING_WORDS.has(text)) ||
    offersEveryManufacturer(tokens)
  );
}
