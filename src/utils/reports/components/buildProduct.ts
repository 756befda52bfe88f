import type { ComponentType } from '@/src/data/schemas/component';

import { BRACKETED_TEXT, removePatterns } from '../text/cleanName';
import { parseNumber, WATTAGE } from '../text/measurements';
import type { ComponentFields, ReportedDevice } from '../types';
import { splitManufacturer } from './manufacturers';

/** The specifications and the product noun that shops and drivers append to a model name. */
const SPECIFICATIONS: Partial<Record<ComponentType, readonly RegExp[]>> = {
  motherboard: [
    / (?:(?:Micro|Mini|Thin Mini|XL|E)[ -]?|m)?(?:ATX|ITX|DTX|SSI [CE]EB) (?:AM|LGA|FM|s?TR|sWRX|Socket).*/i, // ATX AM4 Motherboard
    /\b(?:motherboard|mainboard|mobo)\b/i,
  ],
  psu: [
    /\((?!20\d\d\)).*/,
    /\b80 ?(?:\+|plus).*/i,
    /\b(?:(?:fully |semi-|non-)modular )?(?:ATX )?(?:power supply|psu)\b/i,
  ],
  case: [/ (?:(?:Micro|E-?)?ATX|Mini ITX|HTPC) .*Case$/i, /\b(?:mid[ -]tower )?case$/i],
  cooler: [/ [\d.]+ CFM.*/, /(?: Liquid)? CPU Cooler$/i, / cooler$/i],
  soundcard: [/ \d+-bit \d+ kHz.*/, / Sound Card$/i],
  network: [
    BRACKETED_TEXT,
    / (?:802\.11|PCI[- ]?E|\d+\/\d+\/1000 Mb).*/i,
    / (?:Network )?(?:Adapter|Controller)$/i,
  ],
  other_hw: [/ [\d.]+ CFM/, / [\d.]+ g(?= Thermal)/],
  keyboard: [/ (?:Wired|Wireless|Bluetooth)\S* (?:Gaming|Standard|Slim|Mini|Ergonomic)\b.*/, / Keyboard$/i],
  mouse: [/ (?:Wired|Wireless|Bluetooth)\S* (?:Optical|Laser|Trackball) Mouse$/, / (?:Gaming )?Mouse$/i],
  headset: [/ \d\.\d Channel/, / (?:Gaming )?(?:Headset|Headphones)$/i],
  speakers: [/ [\d.]+ W\b.*/, / Speakers$/i],
  webcam: [/ Webcam$/i],
};

/** Returns the model name and the manufacturer. A product that has only a manufacturer is named after it. */
export function buildProduct(device: ReportedDevice): ComponentFields {
  const name = removePatterns(device.name, SPECIFICATIONS[device.type] ?? []);
  const fields = splitManufacturer({ ...device, name });
  return fields.name ? fields : { name };
}

/** "RM850x", "GX-750" */
const MODEL_WATTAGE = /(?:^|\D)((?:[3-9]|1[0-6])[05]0)(?!\d)/;

export function buildPowerSupply(device: ReportedDevice): ComponentFields {
  const fields = buildProduct(device);
  const watts = parseNumber(device.name, WATTAGE) ?? parseNumber(fields.name, MODEL_WATTAGE);
  const model = removePatterns(fields.name, [WATTAGE]);
  // "RM850x 850 W" states the wattage twice.
  return { ...fields, name: model.includes(String(watts)) ? model : fields.name, watts };
}
