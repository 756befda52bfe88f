import { getCatalogEntries } from '@/src/data/catalog/getCatalogEntries';
import { COMPONENT_TYPES, type ComponentType } from '@/src/data/schemas/component';
import { createLazy } from '@/src/utils/cache/memoize';
import { foldText } from '@/src/utils/format/foldText';

import { removePatterns } from '../text/cleanName';
import type { ComponentFields, ReportedDevice } from '../types';

/** Other spellings, by lookup key. */
const ALIASES: Record<string, string> = {
  advancedmicrodevices: 'AMD',
  asustek: 'ASUS',
  asustekcomputer: 'ASUS',
  bluemicrophones: 'Blue',
  creativelabs: 'Creative',
  fractal: 'Fractal Design',
  hewlettpackard: 'HP',
  hynix: 'SK hynix',
  lggoldstar: 'LG',
  microstar: 'MSI',
  microstarmsi: 'MSI',
  qualcommatheros: 'Qualcomm',
  røde: 'Rode',
  spcc: 'Silicon Power',
  team: 'TeamGroup',
  wd: 'Western Digital',
  wdc: 'Western Digital',
};
/** Manufacturers that reports name and that have no catalog product. */
const OTHER_MANUFACTURERS =
  'Alienware Apacer ATI Broadcom Colorful Eizo Fenvi Fujitsu GeIL Goodram HGST Hitachi Huawei iiyama Inland Intenso LiteOn Maxtor Micron Mushkin Netac OCZ Plextor Rosewill Sceptre Sharkoon SilverStone Transcend XFX XPG';
/** "Technology Co., Ltd.", "Inc." */
const LEGAL_SUFFIX =
  /^(?:(?:technology|technologies|international|electronics|semiconductor|corporation|corp|group|co|ltd|inc|gmbh|aps)(?:[ .,]+|$))+/i;
const KEY_SEPARATOR = /[\s.,!()-]/g;
const MAX_WORD_COUNT = 3;

interface ManufacturerMatch {
  manufacturer: string;
  remainder: string;
}

const getManufacturersByKey = createLazy(createManufacturerIndex);

function getLookupKey(text: string): string {
  return foldText(text).replace(KEY_SEPARATOR, '');
}

function createManufacturerIndex(): Map<string, string> {
  const catalogNames = COMPONENT_TYPES.flatMap(getCatalogEntries).map(({ manufacturer }) => manufacturer);
  const names = [...OTHER_MANUFACTURERS.split(' '), ...new Set(catalogNames)];
  return new Map([...names.map((name) => [getLookupKey(name), name] as const), ...Object.entries(ALIASES)]);
}

function matchLeadingManufacturer(words: readonly string[]): ManufacturerMatch | undefined {
  const manufacturersByKey = getManufacturersByKey();
  for (let wordCount = Math.min(words.length, MAX_WORD_COUNT); wordCount > 0; wordCount -= 1) {
    const manufacturer = manufacturersByKey.get(getLookupKey(words.slice(0, wordCount).join('')));
    if (!manufacturer) continue;
    // Speccy prints "Western Digital WDC WD10EZEX".
    const repetition = matchLeadingManufacturer(words.slice(wordCount));
    if (repetition?.manufacturer === manufacturer) return repetition;
    return { manufacturer, remainder: words.slice(wordCount).join(' ').replace(LEGAL_SUFFIX, '') };
  }
  return undefined;
}

function isManufacturerOf(type: ComponentType, manufacturer: string): boolean {
  return getCatalogEntries(type).some((entry) => entry.manufacturer === manufacturer);
}

/** After the first word, only a manufacturer of `type` counts: "PM961 NVMe SAMSUNG", but not "Caviar Blue". */
function matchManufacturer(type: ComponentType, name: string): ManufacturerMatch | undefined {
  const words = name.split(' ');
  for (const index of words.keys()) {
    const match = matchLeadingManufacturer(words.slice(index));
    if (match && (index === 0 || isManufacturerOf(type, match.manufacturer))) {
      return { ...match, remainder: [...words.slice(0, index), match.remainder].join(' ') };
    }
  }
  return undefined;
}

function findProductManufacturer(type: ComponentType, name: string): string | undefined {
  const foldedName = foldText(name);
  return getCatalogEntries(type).find(
    (entry) => entry.name.length === name.length && foldText(entry.name) === foldedName,
  )?.manufacturer;
}

export function startsWithManufacturer(name: string): boolean {
  return matchLeadingManufacturer(name.split(' ', MAX_WORD_COUNT)) !== undefined;
}

/** Moves a known manufacturer out of `name`. Without one, `manufacturer` is kept under its usual spelling. */
export function splitManufacturer({ type, name, manufacturer = '' }: ReportedDevice): ComponentFields {
  const match = matchManufacturer(type, name);
  if (match) return { name: removePatterns(match.remainder, []), manufacturer: match.manufacturer };
  if (!manufacturer) return { name, manufacturer: findProductManufacturer(type, name) };
  return {
    name,
    manufacturer: matchLeadingManufacturer(manufacturer.split(' '))?.manufacturer ?? manufacturer,
  };
}
