import { LIMITS } from '@/src/data/schemas/limits';
import type { TierName } from '@/src/data/schemas/profile';

import type { GraphicsFacts } from '../formatGraphicsFacts';
import { findTierName } from '../layout/headingWords';
import { foldPreservingIndexes } from '../normalizeText';
import type { FieldValue } from '../types';
import { DIRECTX_VERSION, RAY_TRACING, VRAM_WORD } from './keywords';
import { type QualifiedSize, readSizes } from './readSizes';
import { roundSize } from './resolveSizes';
import { selectValues } from './selectValues';
import { splitSentences } from './splitSentences';

/** "required", "erforderlich", "必須" */
const REQUIRED_WORD =
  /requi[rse]|requer|must|mandatory|need|necess|necesa|obligat|obrigat|erforder|benotig|vereist|wymag|vyzad|kr(?:a|æ)v|gerek|zorunlu|изисква|необ[хx]|потр[іе]б|требу|обов'язк|必[要須]|: yes|\bnot \w+ without/;
/** "not required", "optional", "may not work" */
const NEGATION =
  /\b(?:not?(?! \w+ without)|nicht|kein[a-z]*|pas|nao|nie|niet|ikke|inte|neni|degil[a-z]*|op[ct]ion[a-z]+|if|when|may|off|disabled)\b|n't|(?:^| )не |不要|場合/;
/** The fact serves one feature or setting: "required to enable …", "for ultra", "ray tracing requires …" */
const PURPOSE =
  /\b(?:to (?:support|enable|use|turn)|for|fur|pour|para|voor|dla|icin|ultra|mode|4k)\b|tracing (?:require|need)s|для|には/;
/** These contain a `PURPOSE` word but set no condition: "support for", "for this game" */
const UNCONDITIONAL_PHRASE =
  /(?:support|unterstutzung|soporte|suporte|ondersteuning) (?:for|fur|para|voor)|for (?:th(?:e|is) game|all)/g;
/** A sentence about particular cards states no requirement of the game: "radeon hd 5770 (1 gb vram)" */
const GPU_BRAND = /geforce|radeon|\b[gr]tx ?\d/;
/** The value of a DirectX line: "version 9.0c", "12 ultimate". Groups: version, "ultimate". */
const BARE_VERSION = /(?:^|[^\d.])((?:[5-9]|1[0-2])(?:[.,]\d(?!\d))?)(?!\d)( ultimate)?/;
/** Asks for more than the DirectX 12 API does: "hardware feature level 12_1". Group: minor version. */
const FEATURE_LEVEL_12 = /(?:level 12|12(?=_))(?:[._]([0-2]))?/;
/** "feature level 11", "10_1" */
const LOWER_FEATURE_LEVEL = /level (?:9|1[01])|\b(?:9|1[01])_/;
const CLAUSE_SEPARATOR = /, | [/|-] /;

function isRequirement(sentence: string, tierName: TierName): boolean {
  if (tierName === 'minimum' && findTierName(sentence) === 'recommended') return false;
  return !NEGATION.test(sentence) && !PURPOSE.test(sentence.replace(UNCONDITIONAL_PHRASE, ''));
}

function mentionsGraphicsFact(folded: string): boolean {
  return VRAM_WORD.test(folded) || RAY_TRACING.test(folded) || DIRECTX_VERSION.test(folded);
}

/** Lists the folded sentences of the notes that state a graphics fact without a condition. */
function listRequiredSentences(values: readonly FieldValue[], tierName: TierName): string[] {
  return values
    .filter(({ field }) => field === 'notes' || field === 'rayTracing')
    .flatMap(({ field, label, text }) => (field === 'notes' ? splitSentences(text) : `${label}: ${text}`))
    .map(foldPreservingIndexes)
    .filter((sentence) => mentionsGraphicsFact(sentence) && isRequirement(sentence, tierName));
}

function getLargestVramGb(sizes: readonly QualifiedSize[]): number {
  return Math.max(0, ...sizes.filter(({ field }) => field === 'vram').map(({ gb }) => gb));
}

function readVramGb(
  sizes: readonly QualifiedSize[],
  sentences: readonly string[],
  gpuText: string,
): number | undefined {
  const vramGb =
    getLargestVramGb(sizes) ||
    getLargestVramGb(sentences.flatMap((text) => readSizes({ field: 'notes', text })));
  const isMissing = vramGb > 0 && vramGb > getLargestVramGb(readSizes({ field: 'gpu', text: gpuText }));
  return isMissing ? roundSize(vramGb, LIMITS.profileRamGb) : undefined;
}

function readDirectX(
  tierName: TierName,
  values: readonly FieldValue[],
  sentences: readonly string[],
  gpuText: string,
): GraphicsFacts['directX'] {
  const line = foldPreservingIndexes(selectValues(values, 'directX')[0]?.text ?? '');
  const featureLevel = FEATURE_LEVEL_12.exec(line);
  if (featureLevel && !LOWER_FEATURE_LEVEL.test(line) && isRequirement(line, tierName))
    return `12_${featureLevel[1] ?? 0}`;
  const match =
    DIRECTX_VERSION.exec(line) ?? BARE_VERSION.exec(line) ?? DIRECTX_VERSION.exec(sentences.join('\n'));
  if (!match) return undefined;
  const [, digits = '', ultimate] = match;
  const version = Number(digits.replace(',', '.'));
  const [, statedVersion = '0', statedUltimate] = DIRECTX_VERSION.exec(gpuText) ?? [];
  if (ultimate) return statedUltimate ? undefined : `${version} Ultimate`;
  return version > Number(statedVersion) ? version : undefined;
}

/** Reads the graphics facts that the other `values` of a tier require and `gpuText` does not state. */
export function readGraphicsFacts(
  tierName: TierName,
  values: readonly FieldValue[],
  sizes: readonly QualifiedSize[],
  gpuText: string,
): GraphicsFacts {
  const foldedGpuText = foldPreservingIndexes(gpuText);
  const sentences = listRequiredSentences(values, tierName);
  const generalSentences = sentences.filter((sentence) => !GPU_BRAND.test(sentence));
  const requiresRayTracing = sentences
    .flatMap((sentence) => sentence.split(CLAUSE_SEPARATOR))
    .some((clause) => RAY_TRACING.test(clause) && REQUIRED_WORD.test(clause));
  return {
    vramGb: readVramGb(sizes, generalSentences, foldedGpuText),
    directX: readDirectX(tierName, values, generalSentences, foldedGpuText),
    requiresRayTracing: requiresRayTracing && !RAY_TRACING.test(foldedGpuText),
  };
}
