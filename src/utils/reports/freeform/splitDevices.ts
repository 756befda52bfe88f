import { isChipType } from '@/src/data/catalog/types';
import type { ComponentType } from '@/src/data/schemas/component';

import { splitManufacturer, startsWithManufacturer } from '../components/manufacturers';
import { DIAGONAL, REFRESH_RATE, RESOLUTION } from '../text/measurements';
import { normalizeMemorySum } from '../text/memoryText';
import { splitQuantity } from '../text/splitQuantity';
import type { ReportedDevice } from '../types';
import { classifyText } from './classifyText';
import { splitFragments } from './splitFragments';

/** "16GB", also in "2x16GB" */
const CAPACITY = /\d ?[gtгт][boб]/i;
/** A device states each of these once, so a repetition starts another device. */
const UNIQUE_MEASUREMENTS: Partial<Record<ComponentType, readonly RegExp[]>> = {
  storage: [CAPACITY],
  monitor: [DIAGONAL, REFRESH_RATE, RESOLUTION],
};
/** The types whose numeric fields can follow a comma: "Dell S2721DGF, 27 inch, 165 Hz". */
const TYPES_WITH_DETAILS: readonly ComponentType[] = ['gpu', 'ram', 'storage', 'psu', 'monitor'];
/** Details that resemble another device: "Ryzen 7 5800H with Radeon Graphics", "RTX 3060 with 12 GB memory". */
const AMBIGUOUS_DETAILS: Partial<Record<ComponentType, RegExp>> = {
  cpu: /^radeon.*(?:graphics|gfx)/i,
  gpu: /^\d+ ?[gm]b(?!.*\b(?:ram|ddr|ssd|hdd|nvme))/i,
};
/** The last part of "5600X, 3070, 32gb". A smaller size could be VRAM and a larger one a drive. */
const BARE_MEMORY_SIZE = /^(?:16|32|48|64|96) ?gb?$/i;
/** A chip whose model number is in parentheses: "Intel Core i7 (9700K)" */
const PARENTHESIZED_MODEL = /^((?:\D|\d(?!\d\d))*?)\(([a-z\d -]*\d{3}[a-z\d ]{0,9})\)/i;
/** Longer text without a key is a sentence, which would make a poor name. */
const MAX_NAME_WORD_COUNT = 14;

/** The first column of "AMD | Ryzen 5 3600" */
function isBareManufacturer(device: ReportedDevice): boolean {
  return splitManufacturer(device).name === '';
}

function followsPlusSign(fragment: string, fullText: string): boolean {
  const [, ...addends] = fullText.split('+');
  return addends.some((addend) => splitFragments(addend)[0] === fragment);
}

function isFurtherDevice(previous: ReportedDevice, fragment: string, fullText: string): boolean {
  if (previous.type === 'cpu' || previous.type === 'motherboard') return false;
  if (previous.type === 'gpu' || previous.type === 'os') return classifyText(fragment) === previous.type;
  // "8GB + 8GB" is two modules, while "16GB, 2x8GB" describes one kit.
  if (previous.type === 'ram')
    return CAPACITY.test(previous.name) && CAPACITY.test(fragment) && followsPlusSign(fragment, fullText);
  const measurements = UNIQUE_MEASUREMENTS[previous.type] ?? [];
  return (
    (splitManufacturer(previous).manufacturer !== undefined &&
      startsWithManufacturer(splitQuantity(previous.type, fragment).name)) ||
    measurements.some((pattern) => pattern.test(previous.name) && pattern.test(fragment))
  );
}

function normalizeDevice({ type, name }: ReportedDevice): ReportedDevice {
  // A memory kit has its own notation for the quantity.
  if (type === 'ram') return { type, name };
  return {
    type,
    ...splitQuantity(type, isChipType(type) ? name.replace(PARENTHESIZED_MODEL, '$1 $2') : name),
  };
}

/** Returns the devices in the value of a key. The first is of `keyType`; others may be of any type. */
export function splitKeyedDevices(text: string, keyType: ComponentType): ReportedDevice[] {
  const devices: ReportedDevice[] = [];
  const fullText = keyType === 'ram' ? normalizeMemorySum(text) : text;
  for (const fragment of splitFragments(fullText)) {
    const previous = devices.at(-1);
    const type = AMBIGUOUS_DETAILS[keyType]?.test(fragment) ? keyType : classifyText(fragment);
    if (!previous) devices.push({ type: keyType, name: fragment });
    else if (type && type !== previous.type) devices.push({ type, name: fragment });
    else if (type && isBareManufacturer(previous)) previous.name += ` ${fragment}`;
    else if (isFurtherDevice(previous, fragment, fullText))
      devices.push({ type: previous.type, name: fragment });
    else if (TYPES_WITH_DETAILS.includes(previous.type)) {
      // A detail in parentheses gives its numbers and stays out of the name.
      previous.name += startsWithManufacturer(fragment) ? ` ${fragment}` : ` (${fragment})`;
    }
  }
  return devices.map(normalizeDevice);
}

/** Returns the devices in `text` that their own words identify. */
export function splitUnkeyedDevices(text: string): ReportedDevice[] {
  const fragments = splitFragments(text).filter(
    (fragment) => fragment.split(' ').length <= MAX_NAME_WORD_COUNT,
  );
  const types = fragments.map(classifyText);
  const isMemoryImplied = types.includes('cpu') && !types.includes('ram');
  return fragments.flatMap((name, index) => {
    const type = isMemoryImplied && BARE_MEMORY_SIZE.test(name) ? 'ram' : types[index];
    return type ? [normalizeDevice({ type, name })] : [];
  });
}
