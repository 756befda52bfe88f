import { foldPreservingIndexes } from '../normalizeText';
import type { FieldName } from '../types';
import { findPlatformName } from './headingWords';
import { hasSize } from '../values/findSizes';
import {
  DIRECTX_VERSION,
  RAM_WORD,
  RAY_TRACING,
  SSD_WORD,
  STORAGE_WORD,
  VRAM_WORD,
} from '../values/keywords';

/** "geforce gtx 1060", "rx 580", "intel hd 4000" */
const GPU_NAME =
  /geforce|radeon|nvidia|quadro|\b(?:[gr]tx|ati\b|iris\b|(?:rx|u?hd|gt|r[579]) ?\d{3}|arc +[ab]\d|intel +u?hd)/;
/** "16 mb video card", "opengl 3.3" */
const GPU_NOUN =
  /(?:video|graphics?|3d) (?:card|adapter|accelerator)|(?:integrated|dedicated) graphics|\bgpu\b|opengl|vulkan|shader model/;
/** "core i5", "1.8 ghz", "quad-core" */
const CPU_NAME =
  /ryzen|pentium|athlon|phenom|celeron|xeon|snapdragon|\bi[3579]\b|\bfx[ -]?\d{4}|intel +core|core +(?:2|ultra)|\d ?[gm]hz|(?:dual|quad|hexa|octa|multi|\d)[ -]?cores?\b/;
/** "directx compatible sound card" */
const SOUND_DEVICE = /\bsound|\baudio (?:card|device)/;
/** "broadband internet", "64-bit", "64 ビット" */
const UNCHECKED_REQUIREMENT = /internet|broadband|keyboard|\bmouse\b|64.?(?:bit|ヒット|б[иі]т|р[ао]зряд)/;
/** "tpm 2.0", "avx2", "controller recommended" */
const SYSTEM_FEATURE =
  /\b(?:x64|tpm|uefi|secure boot|avx|sse ?\d|(?:controller|gamepad|headset|microphone) (?:is )?(?:required|recommended))/;

function inferSizeField(folded: string): FieldName | undefined {
  if (!hasSize(folded)) return undefined;
  if (VRAM_WORD.test(folded)) return 'vram';
  if (STORAGE_WORD.test(folded) && !folded.includes(' ram')) return 'storage';
  return RAM_WORD.test(folded) ? 'ram' : undefined;
}

/** Returns the field that unlabelled `text` describes, or undefined for any other page text. */
export function inferField(text: string): FieldName | undefined {
  const folded = foldPreservingIndexes(text);
  if (GPU_NAME.test(folded)) return 'gpu';
  if (RAY_TRACING.test(folded)) return 'notes';
  if (GPU_NOUN.test(folded)) return 'gpu';
  const sizeField = inferSizeField(folded);
  if (sizeField) return sizeField;
  if (CPU_NAME.test(folded)) return 'cpu';
  if (SOUND_DEVICE.test(folded)) return 'equipment';
  if (findPlatformName(folded)) return 'os';
  if (DIRECTX_VERSION.test(folded)) return 'directX';
  const isUnchecked =
    SSD_WORD.test(folded) || UNCHECKED_REQUIREMENT.test(folded) || SYSTEM_FEATURE.test(folded);
  return isUnchecked ? 'equipment' : undefined;
}
