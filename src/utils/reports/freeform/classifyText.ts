import type { ComponentType } from '@/src/data/schemas/component';

import { isRetailBoard } from '../components/buildMotherboard';
import { WINDOWS_VERSION } from '../components/buildOperatingSystem';
import { startsWithManufacturer } from '../components/manufacturers';
import { MEMORY_KIT } from '../components/memoryModules';
import { getPeripheralType } from '../formats/findPeripherals';
import { DIAGONAL, parseDecimalGb, REFRESH_RATE, WATTAGE } from '../text/measurements';

const CPU_MODELS = [
  /\b(?:ryzen|threadripper|xeon|athlon|phenom|pentium|celeron|epyc|core ?(?:2|ultra)|ultra [579])\b.*\d/i,
  /\b(?:(?:core|intel) i[3579]\b|i[3579][ -]?\d{3,5}|r[3579][ -]\d{4}|fx[ -]?[4689]\d{3}|apple m\d)/i, // i5-8400, R5 3600
  /\b(?:\d{4}(?:x3d|x(?! ?\d{3}))|\d{2,3}[05]0(?:k[fs]?|f|h[sxq]?)|[2-8]\d00g|[qe][689]\d[05]0)\b/i, // 5800X3D, 12700K, 5600G, Q6600
];
const GPU_MODELS = [
  /\b(?:[gr]tx|gt|rx|mx|arc [ab])[ -]?[a-z]?\d{3,4}(?!\d)/i, // RTX 3080, Arc A770
  /\b(?:nvidia|geforce|radeon|quadro|vega)\b.*\d|\b(?:(?:u?hd|radeon|arc) graphics|iris xe|intel u?hd|titan)\b/i,
  /\b\d{3,4} ?(?:ti|super|xtx?|gre)\b/i, // 3060 Ti, 7900XTX
  /^(?:(?:asus|evga|gigabyte|msi|palit|pny|zotac)\b.* )?(?:[1-5]0[5-9]0|16[56]0)(?: fe| \d+ ?gb?)?$/i, // 3080, EVGA 3080
];
const MEMORY_WORD =
  /\b(?:ram|(?:lp)?ddr\d*|memory|vengeance|ripjaws|trident|fury|ballistix|g\.?skill)\b|[2-8]\d{3} ?(?:mhz|mt\/s)|озу/i;
const DRIVE_WORD =
  /(?:\b|b)(?:ssd|hdd|nvme|m\.2|sata|hard ?(?:drive|disk)|storage|[eq]vo|barracuda|wd|seagate)s?\b/i;
const POWER_SUPPLY_WORD = /\b(?:psu|power supply|80 ?(?:\+|plus)|bronze|gold|platinum|modular)/i;
const DISTRIBUTION =
  /^(?:[kxl]?ubuntu|debian|fedora|arch linux|manjaro|linux mint|pop!?_os|steamos|bazzite|cachyos|nixos|macos)(?: \d\S*(?: \S+){0,2})?$/i;
/** Product nouns, which count only beside a manufacturer or a number. */
const PRODUCT_NOUNS: readonly (readonly [ComponentType, RegExp])[] = [
  ['motherboard', /\b(?:motherboard|mainboard|mobo)\b/i],
  ['psu', /\b(?:psu|power supply)\b|\b[RHCS][MXF]\d{3,4}[xeim]?\b/i],
  ['case', /\b(?:case|tower)$/i],
  [
    'cooler',
    /\b(?:cooler(?! ?master)|aio|nh-[dul]\d+|hyper 212|liquid freezer|nzxt kraken|peerless assassin)/i,
  ],
  ['monitor', /\b(?:monitors?|ultragear|ultrasharp|odyssey)\b/i],
];
/** "2TB 990 Pro", "SN850X 1TB" */
const SIZE_AND_MODEL = /^\d+ ?[gt]b (?:\w+ )?\w*\d{3}|\d{3}\w*(?: \w+)? \d+ ?[gt]b$/i;
const DIGIT = /\d/;
const MULTIPLICATION_SIGN = /[x×]/gi;
const MIN_UNLABELLED_DRIVE_GB = 500;
const MAX_MODULE_GB = 64;

function getTypeBySize(text: string): ComponentType | undefined {
  const sizeGb = parseDecimalGb(text.replace(MULTIPLICATION_SIGN, ' '));
  if (!sizeGb) return MEMORY_KIT.test(text) && MEMORY_WORD.test(text) ? 'ram' : undefined;
  if (DRIVE_WORD.test(text)) return 'storage';
  if (MEMORY_WORD.test(text) || (MEMORY_KIT.test(text) && sizeGb <= MAX_MODULE_GB)) return 'ram';
  return sizeGb >= MIN_UNLABELLED_DRIVE_GB && (startsWithManufacturer(text) || SIZE_AND_MODEL.test(text))
    ? 'storage'
    : undefined;
}

/** Returns the type of the part that `text` names without a key, or `undefined` when nothing in it tells. */
export function classifyText(text: string): ComponentType | undefined {
  const typeBySize = getTypeBySize(text);
  // Drive models resemble GPU models: "Crucial MX500 1TB SSD".
  if (typeBySize === 'storage') return typeBySize;
  if (CPU_MODELS.some((pattern) => pattern.test(text))) return 'cpu';
  if (GPU_MODELS.some((pattern) => pattern.test(text))) return 'gpu';
  if (typeBySize) return typeBySize;
  if (WINDOWS_VERSION.test(text) || DISTRIBUTION.test(text)) return 'os';

  const hasManufacturer = startsWithManufacturer(text);
  if (!hasManufacturer && !DIGIT.test(text)) return undefined;
  if (WATTAGE.test(text) && (hasManufacturer || POWER_SUPPLY_WORD.test(text))) return 'psu';
  if (REFRESH_RATE.test(text) || (hasManufacturer && DIAGONAL.test(text))) return 'monitor';
  const typeByNoun = PRODUCT_NOUNS.find(([, pattern]) => pattern.test(text))?.[0] ?? getPeripheralType(text);
  return typeByNoun ?? (isRetailBoard(text) ? 'motherboard' : undefined);
}
