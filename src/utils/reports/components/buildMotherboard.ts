import { removePatterns } from '../text/cleanName';
import type { ComponentFields, ReportedDevice } from '../types';
import { buildProduct } from './buildProduct';
import type { CpuContext } from './cpuContext';
import { startsWithManufacturer } from './manufacturers';

const RETAIL_BOARD_NAMES = [
  /\b(?:A[356]20|B[1-8][456]0|B365|H[1-8][17]0|[QZ][1-8][79]0|X[3-8]70|X[23]99|[TW]RX[4589]0)(?!\d)/i, // B550M DS3H
  /(?:\b|P[5-9])(?:[BHZ][678][1578]|[HZ]97|X[579][89]|P[456][57]|G41|A[5678][58])(?![\da-z]*\d{2}|\d)/i, // P8Z77-V, H81M-K
  /\b(?:GA-\w|M[45]A\d\d|9[79]0(?:FX|A|X))/i, // GA-78LMT, M5A97, 990FX
  /\b(?:maximus|crosshair|rampage|zenith|sabertooth|tomahawk)\b/i,
];
/** Prebuilt computers whose model numbers resemble chipsets: "ThinkPad X370", "HP Z270 Workstation" */
const PREBUILT_LINE =
  /think|idea|book|laptop|workstation|desktop|lenovo|dell|\bhp\b|hewlett|acer|toshiba|fujitsu/i;
/** "(MS-7D15)" after the name of an MSI board */
const BOARD_CODE = /\(MS-\w+\)/;

export function isRetailBoard(name: string): boolean {
  return !PREBUILT_LINE.test(name) && RETAIL_BOARD_NAMES.some((pattern) => pattern.test(name));
}

export function buildMotherboard(device: ReportedDevice, cpu: CpuContext): ComponentFields | null {
  const { manufacturer = '' } = device;
  const name = removePatterns(device.name, [BOARD_CODE]);
  if (!device.isSystemModel) return buildProduct({ ...device, name });
  if (cpu.isLaptop || !isRetailBoard(`${manufacturer} ${name}`)) return null;
  // Translated reports give these fields by position, so an unknown value could be the machine name.
  return buildProduct({
    ...device,
    name,
    manufacturer: startsWithManufacturer(manufacturer) ? manufacturer : '',
  });
}
