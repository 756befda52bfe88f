import type { ChipType } from '@/src/data/catalog/types';
import { getNameWords } from '@/src/utils/catalog/match/nameWords';
import { getToken, type Token } from '@/src/utils/catalog/match/text/token';

import { getFactValue } from './factValues';
import { getLineValue } from './getLineValue';
import { readDedicatedFact, requiresRayTracing } from './readFeatures';
import type { Line } from './readLine';
import type { Fact, NumericFactKind } from './types';

/** The catalog does not tell DirectX 9.0 to 9.3 apart. */
const FIRST_EXACT_DIRECTX = 10;
/** Lines round the memory of a listed card up by at most this: 896 MB is "1 GB". */
const ROUNDED_SIZE_RATIO = 0.85;
const MAX_BARE_CLOCK_GHZ = 5;

/**
 * A listed part runs the game by definition, so "DirectX 11" beside a DirectX 10 card asks for 10.
 * Memory is the exception, because most cards were sold in more sizes than the catalog has.
 */
function limitToListedParts({ mentions }: Line, kind: NumericFactKind, value: number): number {
  return mentions.reduce((limit, { referent: { entries } }) => {
    if (entries.length === 0 || entries.some((entry) => (getFactValue(entry, kind) ?? limit) >= limit))
      return limit;
    const listedValue = Math.max(...entries.map((entry) => getFactValue(entry, kind) ?? 0));
    return kind === 'vramGb' && listedValue < value * ROUNDED_SIZE_RATIO ? limit : listedValue;
  }, value);
}

function addFact(facts: Fact[], line: Line, kind: NumericFactKind, value: number | undefined): void {
  if (value) facts.push({ kind, value: limitToListedParts(line, kind, value) });
}

/** "2.4" in "Dual core 2.4". */
function isBareClock({ kind, text, value }: Token): boolean {
  return kind === 'number' && text.length > 2 && value <= MAX_BARE_CLOCK_GHZ;
}

function getNamedManufacturer({ text }: Token): string | null {
  const nameWord = getNameWords('cpu').get(text);
  return nameWord?.role === 'manufacturer' ? nameWord.manufacturer : null;
}

/** "Core i3 or AMD quad-core" asks only AMD parts for four cores, unlike "Intel or AMD quad-core". */
function readManufacturerCores({ tokens, mentions, statements }: Line): Fact | null {
  const statement = statements.cores[0];
  if (!statement || statements.cores.length > 1 || mentions.length === 0) return null;
  const manufacturer = getNamedManufacturer(getToken(tokens, statement.index - 1));
  if (!manufacturer || getNamedManufacturer(getToken(tokens, statement.index - 3))) return null;
  const hasListedPart = mentions.some(({ referent }) => referent.manufacturer === manufacturer);
  const kind = statements.performanceCores.length > 0 ? 'performanceCores' : 'cores';
  return hasListedPart ? null : { kind, value: statement.value, manufacturer };
}

function readCpuFacts(line: Line): Fact[] {
  const facts: Fact[] = [];
  const manufacturerCores = readManufacturerCores(line);
  const performanceCoreCount = getLineValue(line, 'performanceCores');
  if (manufacturerCores) facts.push(manufacturerCores);
  else if (performanceCoreCount) addFact(facts, line, 'performanceCores', performanceCoreCount);
  else addFact(facts, line, 'cores', getLineValue(line, 'cores'));
  addFact(facts, line, 'threads', getLineValue(line, 'threads'));
  // Clocks of different architectures do not compare, so beside a name the clock only describes it.
  if (line.mentions.length === 0)
    addFact(facts, line, 'clockGhz', line.lowestValues.clockGhz ?? line.tokens.find(isBareClock)?.value);
  return facts;
}

const roundOldDirectX = (version: number | undefined): number | undefined =>
  version && version < FIRST_EXACT_DIRECTX ? Math.floor(version) : version;

/** In "DirectX 9 / OpenGL 4.1" either API will do, and Windows games default to DirectX. */
function offersEitherApi({ kind }: Token, index: number, tokens: readonly Token[]): boolean {
  if (kind !== 'or') return false;
  const nearbyKinds = tokens.slice(Math.max(0, index - 2), index + 2).map((token) => token.kind);
  return nearbyKinds.includes('directX') && nearbyKinds.includes('openGl');
}

function readGpuFacts(line: Line): Fact[] {
  const { tokens, words } = line;
  const { directX, featureLevel, openGl, vulkan, shaderModel } = line.lowestValues;
  const facts: Fact[] = [];
  addFact(facts, line, 'vramGb', getLineValue(line, 'vramGb'));
  // "DirectX 11 with feature level 10" runs on DirectX 10 hardware.
  addFact(facts, line, featureLevel ? 'featureLevel' : 'directX', roundOldDirectX(featureLevel ?? directX));
  if (openGl && !tokens.some(offersEitherApi)) addFact(facts, line, 'openGl', openGl);
  addFact(facts, line, 'shaderModel', shaderModel);
  // Beside another API, Vulkan is one renderer of several.
  const namesOtherApi = Boolean(directX ?? openGl) || words.includes('directx') || words.includes('opengl');
  if (!namesOtherApi) addFact(facts, line, 'vulkan', words.includes('vulkan') ? 1 : vulkan);
  if (words.includes('raytracing') && requiresRayTracing(line)) facts.push({ kind: 'rayTracing' });
  const dedicatedFact = readDedicatedFact(line);
  if (dedicatedFact) facts.push(dedicatedFact);
  return facts;
}

/** Returns the facts that bind the whole `line`. */
export function readFacts(type: ChipType, line: Line): Fact[] {
  return type === 'cpu' ? readCpuFacts(line) : readGpuFacts(line);
}
