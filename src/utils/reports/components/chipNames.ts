import { BRACKETED_TEXT, removePatterns } from '../text/cleanName';

const CPU_DETAILS = [
  BRACKETED_TEXT,
  /[@~].*/, // @ 3.60GHz
  / (?:with|w\/|Radeon) .*/i, // with Radeon Graphics
  /\b\d+(?:st|nd|rd|th) Gen\b/i,
  /\b\d(?:[.,]\d+)? ?GHz\b/gi,
  /\b(?:\d{1,3}|dual|triple|quad|six|eight)[- ]cores?\b/i,
  / \d+-(?= |$)/, // "6-": neofetch's remainder of "6-Core"
  /\b(?:CPU|Processor|OEM\/Tray)\b/gi,
];

const GPU_DETAILS = [
  BRACKETED_TEXT,
  /@.*/, // @ 2.12 GHz
  /(?:\/(?:PCIe?|AGP|integrated)| x86)\/.*/, // /PCIe/SSE2
  /\b[\da-f]{2}:[\da-f]{2}\.\d\b/, // bus id c1:00.0
  /\b(?:Corporation|Technologies Inc\.|Inc\.|Open Source Technology Center|nee ATI)/g,
  /\b(?:X\.Org|Mesa(?: DRI)?|Gallium [\d.]+ on|nouveau)\b/g,
  /\b(?:video|graphics) card\b/i,
];
/** "[Discrete]" from fastfetch, "[AMD/ATI]" from the PCI database */
const NON_MODEL_BRACKETS = /\[(?:Discrete|Integrated|AMD(?:\/ATI)?)\]/g;
/** "NVIDIA GA106 [GeForce RTX 3060]": vendor, codename and model */
const CODENAME_WITH_MODEL =
  /^(\S+) [^[]*\[((?=[^\]]*(?:geforce|quadro|rtx|nvs|titan|radeon|firepro|graphics|iris|arc|t\d{3}))[^\]]+).*/i;
/** "AMD ATI", "NVIDIA NVIDIA", "ATI AMD" */
const REPEATED_VENDOR = /^(?:(NVIDIA|Intel) \1|(AMD)(?: AMD| ATI)+|ATI(?: ATI)? (AMD)|(ATI) ATI)\b/i;
/** "RX 470/480/570", "Radeon 880M / 890M", "RX 6800 XT / 6900 XT" */
const MODEL_ALTERNATIVES =
  /\b[a-z]?\d{2,4}(?!\d| ?[gm]b)\w*(?: \w{1,6}){0,2} ?\/ ?(?:\w+ ){0,2}[a-z]?\d{2,4}(?!\d| ?[gm]b)/i;
/** "Radeon R5/R6/R7 Graphics" */
const TIER_ALTERNATIVES = /\bR\d\/R\d/;

export function cleanCpuName(text: string): string {
  return removePatterns(text, CPU_DETAILS);
}

/** Returns the vendor and the model of a driver, OpenGL or PCI database string. */
export function cleanGpuName(text: string): string {
  const name = text
    .replace('Advanced Micro Devices', 'AMD')
    .replace(NON_MODEL_BRACKETS, '')
    .replace(CODENAME_WITH_MODEL, '$1 $2');
  return removePatterns(name, GPU_DETAILS).replace(REPEATED_VENDOR, '$1$2$3$4');
}

/** Linux names a GPU by listing every model that shares its device id. */
export function isCandidateList(name: string): boolean {
  return MODEL_ALTERNATIVES.test(name) || TIER_ALTERNATIVES.test(name);
}
