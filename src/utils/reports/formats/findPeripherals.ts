import type { ComponentType } from '@/src/data/schemas/component';

import { startsWithManufacturer } from '../components/manufacturers';
import type { ReportedDevice } from '../types';

/** Device words and product lines. The first match wins. */
const PERIPHERAL_PATTERNS: readonly (readonly [ComponentType, RegExp])[] = [
  ['vr_headset', /\b(?:quest|rift|vive|valve index|reverb)\b/i],
  ['headset', /\b(?:headset|headphones|arctis|razer kraken|blackshark|hyperx cloud|virtuoso)\b/i],
  ['webcam', /\b(?:webcam|brio|kiyo|lifecam|facecam|streamcam)\b/i],
  ['microphone', /\b(?:microphone|yeti|snowball|quadcast|solocast|seiren|nt-usb)\b/i],
  ['controller', /\b(?:xbox|dualsense|dualshock|gamepad|joystick|racing wheel)\b/i],
  ['drawing_tablet', /\b(?:intuos|cintiq|kamvas|pen tablet)\b/i],
  ['keyboard', /\b(?:keyboard|blackwidow|huntsman|ornata|steelseries apex)\b/i],
  ['mouse', /\b(?:mouse|deathadder|razer viper|basilisk|naga|aerox)\b/i],
  ['speakers', /\b(?:speakers?|soundbar)\b/i],
  ['soundcard', /\b(?:sound ?blaster|xonar|scarlett)\b/i],
];
const ACCESSORY_OR_DRIVER = /\b(?:virtual|dock|pad|receiver|dongle|adapter|driver|hid|smart sound|array)\b/i;
/** Controllers that report no manufacturer: "Xbox One For Windows" */
const CONSOLE_CONTROLLER = /^(?:xbox|dualsense|dualshock)\b/i;

export function getPeripheralType(name: string): ComponentType | undefined {
  if (ACCESSORY_OR_DRIVER.test(name)) return undefined;
  // Generic devices ("USB Keyboard") and devices named after their owner start with no manufacturer.
  if (!CONSOLE_CONTROLLER.test(name) && !startsWithManufacturer(name)) return undefined;
  return PERIPHERAL_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}

const MAX_DEVICE_NAME_COUNT = 200;

/** Returns the products among `deviceNames`, once each: a device is listed once per interface. */
export function findPeripherals(deviceNames: readonly string[]): ReportedDevice[] {
  const names = [...new Set(deviceNames.map((name) => name.trim()))].slice(0, MAX_DEVICE_NAME_COUNT);
  return names.flatMap((name) => {
    const type = getPeripheralType(name);
    return type ? [{ type, name }] : [];
  });
}
