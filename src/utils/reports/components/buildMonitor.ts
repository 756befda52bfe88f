import { BRACKETED_TEXT, removePatterns } from '../text/cleanName';
import { DIAGONAL, parseNumber, REFRESH_RATE, RESOLUTION } from '../text/measurements';
import type { ComponentFields, ReportedDevice } from '../types';
import { splitManufacturer } from './manufacturers';

const GENERIC_NAMES = [
  /pnp|plug.and.play|即插即用/i, // "Generic PnP Monitor" and its translations
  /^(?:generic|default|standard|digital flat|integrated|built-in|wide viewing)/i,
  /^(?:e?DP|HDMI|DVI|VGA|LVDS|DSI|XWAYLAND|DisplayPort|Virtual|rdp)(?:-[A-Z])?[\d-]*$/i, // connectors: HDMI-A-1
  /\b0x[\da-f]{4}\b|^[A-Z]{3}[\dA-F]{4}$/, // panel ids: BOE Display 0x0792, BOE0792
];
const MONITOR_NOUN = /\b(?:(?:curved|gaming) )*(?:monitors?|displays?)$/i;
/** "1440p", "4K" */
const RESOLUTION_CLASS = /\b(?:\d{3,4}p|[2458]k)\b/i;
/** Tools truncate the measured rate, so 59.95 Hz appears as 59. */
const NOMINAL_REFRESH_RATES = [60, 75, 100, 120, 144, 165, 170, 175, 180, 240, 360];
/** A monitor that does not know its size reports its aspect ratio as 16 × 9 cm, which is 7.2 inches. */
const MIN_DIAGONAL_INCHES = 7.5;

function roundRefreshRate(measuredHz: number): number {
  return (
    NOMINAL_REFRESH_RATES.find((nominalHz) => Math.abs(nominalHz - measuredHz) <= 1) ?? Math.round(measuredHz)
  );
}

function getResolutionName(text: string): string | undefined {
  const [, width, height] = RESOLUTION.exec(text) ?? [];
  return width ? `${width} × ${height}` : RESOLUTION_CLASS.exec(text)?.[0];
}

export function buildMonitor(device: ReportedDevice): ComponentFields {
  const text = GENERIC_NAMES.some((pattern) => pattern.test(device.name)) ? '' : device.name;
  const model = removePatterns(removePatterns(text, [BRACKETED_TEXT]), [
    MONITOR_NOUN,
    DIAGONAL,
    RESOLUTION,
    RESOLUTION_CLASS,
    REFRESH_RATE,
  ]);
  const { name, manufacturer } = splitManufacturer({ ...device, name: model });
  const sizeInch = Math.round((device.sizeInch ?? parseNumber(device.name, DIAGONAL) ?? 0) * 10) / 10;
  const refreshHz = device.refreshHz ?? parseNumber(device.name, REFRESH_RATE);
  const fallbackName = sizeInch ? `${sizeInch}"` : removePatterns(text, [MONITOR_NOUN]);
  return {
    name: name || (getResolutionName(device.displayMode ?? device.name) ?? fallbackName),
    manufacturer,
    sizeInch: sizeInch >= MIN_DIAGONAL_INCHES ? sizeInch : undefined,
    refreshHz: refreshHz && roundRefreshRate(refreshHz),
  };
}
