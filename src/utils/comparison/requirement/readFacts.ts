import type { ChipType } from '@/src/data/catalog/types';
import { findStatements } from '@/src/utils/catalog/match/findStatements';
import {
  getToken,
  type QuantityKind,
  type Token,
  type TokenKind,
} from '@/src/utils/catalog/match/text/token';

import { getFactValue } from './factValues';
import { getLineValue, type Line } from './getLineValue';
import type { Fact, NumericFactKind } from './types';

const VERSION_KINDS = ['directX', 'featureLevel', 'openGl', 'shaderModel'] as const;
/** The catalog does not tell DirectX 9.0 to 9.3 apart. */
const FIRST_EXACT_DIRECTX = 10;

/** Several values of one kind are alternatives ("DX11, DX12 capable"), so the lowest is required. */
function getLowestValues(tokens: readonly Token[]): Map<TokenKind, number> {
  const lowestValues = new Map<TokenKind, number>();
  tokens.forEach(({ kind, value }) => {
    if (value > 0 && kind !== 'number')
      lowestValues.set(kind, Math.min(value, lowestValues.get(kind) ?? value));
  });
  return lowestValues;
}

/** A listed model runs the game by definition, so "DirectX 11" beside a DirectX 10 card asks for 10. */
function limitToListedModels({ mentions }: Line, kind: NumericFactKind, value: number): number {
  return mentions.reduce((limit, { referent }) => {
    const [entry] = referent.kind === 'model' ? referent.entries : [];
    return Math.min(limit, (entry && getFactValue(entry, kind)) ?? limit);
  }, value);
}

function readCount(line: Line, tokenKind: QuantityKind, kind: 'vramGb' | 'cores' | 'threads'): Fact[] {
  const value = getLineValue(line, findStatements(line.tokens, line.mentions, tokenKind), kind);
  if (!value) return [];
  return [{ kind, value: kind === 'vramGb' ? value : limitToListedModels(line, kind, value) }];
}

function readCpuFacts(line: Line): Fact[] {
  const lowestValues = getLowestValues(line.tokens);
  const facts: Fact[] = [];
  if (lowestValues.has('cores')) facts.push(...readCount(line, 'cores', 'cores'));
  if (lowestValues.has('threads')) facts.push(...readCount(line, 'threads', 'threads'));
  // Clocks of different architectures do not compare, so beside a name the clock only describes it.
  const clockGhz = line.mentions.length === 0 && lowestValues.get('clockGhz');
  if (clockGhz) facts.push({ kind: 'clockGhz', value: clockGhz });
  return facts;
}

/** "Dedicated" asks for a card, except where it describes memory: "512 MB dedicated video memory". */
function isDedicatedCard({ text }: Token, index: number, tokens: readonly Token[]): boolean {
  if (text !== 'dedicated') return false;
  return (
    getToken(tokens, index - 1).kind !== 'sizeGb' &&
    !tokens.slice(index + 1, index + 3).some((token) => token.text === 'vram')
  );
}

function readGpuFacts(line: Line, excluded: readonly Token[]): Fact[] {
  const { tokens } = line;
  const lowestValues = getLowestValues(tokens);
  const facts = lowestValues.has('sizeGb') ? readCount(line, 'sizeGb', 'vramGb') : [];
  // "DirectX 11 with feature level 10" runs on DirectX 10 hardware.
  if (lowestValues.has('featureLevel')) lowestValues.delete('directX');
  for (const kind of lowestValues.size > 0 ? VERSION_KINDS : []) {
    const stated = lowestValues.get(kind);
    if (stated === undefined) continue;
    const isOldDirectX = (kind === 'directX' || kind === 'featureLevel') && stated < FIRST_EXACT_DIRECTX;
    facts.push({ kind, value: limitToListedModels(line, kind, isOldDirectX ? Math.floor(stated) : stated) });
  }

  const words = tokens.map(({ text }) => text);
  if (words.includes('raytracing')) facts.push({ kind: 'rayTracing' });
  // Beside another API, Vulkan is one renderer of several.
  if (words.includes('vulkan') && !lowestValues.has('directX') && !lowestValues.has('openGl'))
    facts.push({ kind: 'vulkan' });
  const isDedicated =
    words.includes('dedicated') && !words.includes('integrated') && tokens.some(isDedicatedCard);
  if (isDedicated || excluded.some(({ text }) => text === 'integrated')) facts.push({ kind: 'dedicated' });
  return facts;
}

/** Returns the facts that bind the whole `line`. `excluded` holds the tokens of its negated clauses. */
export function readFacts(type: ChipType, line: Line, excluded: readonly Token[]): Fact[] {
  return type === 'cpu' ? readCpuFacts(line) : readGpuFacts(line, excluded);
}
