import { cleanGpuName, isCandidateList } from '../components/chipNames';
import { DIAGONAL, parseNumber } from '../text/measurements';
import type { ReportedDevice } from '../types';
import { DEVICE_KEYS, getField, getItems, getLeadingValue, getTextAfterKey } from './inxiSections';

const USB_DEVICE = /type: USB|uvcvideo/;
/** "1920x1080~60Hz" or "1920x1080@60.00hz" */
const DISPLAY_MODE = /\b\d{3,5}x\d{3,4}(?:[~@]([\d.]+)hz)?(?![\dm])/gi;
const RESOLUTION_KEY = / resolution: /i;
const LEADING_NUMBER = /^(\d+)/;
/** "580" in "Radeon RX 580 Series (POLARIS10, DRM 3.33.0)" */
const RENDERER_MODEL_NUMBER = /^[^(]*?\b(\d{3,4})/;
/** "NVIDIA" or "NVIDIA Device 2d30" */
const UNNAMED_DEVICE = /^\S+(?: Device \w{4})?$/;
const NVIDIA_FAMILY = /^(?:GeForce|Quadro)/;
const AMD_FAMILY = /^Radeon/;

function getVendor(name: string): string {
  return cleanGpuName(name).replace(NVIDIA_FAMILY, 'NVIDIA').replace(AMD_FAMILY, 'AMD').split(' ')[0] ?? '';
}

/** The PCI database can list several models for a device, or none. The OpenGL renderer names the active GPU. */
function isRenderer(name: string, allNames: readonly string[], renderer: string): boolean {
  const modelNumber = RENDERER_MODEL_NUMBER.exec(renderer)?.[1];
  if (!modelNumber) return false;
  if (isCandidateList(name)) return name.includes(modelNumber);
  if (!UNNAMED_DEVICE.test(cleanGpuName(name))) return false;
  const vendorNames = allNames.filter((otherName) => getVendor(otherName) === getVendor(renderer));
  return vendorNames.length === 1 && vendorNames[0] === name;
}

export function readGpus(graphics: string, hasLaptopHint: boolean): ReportedDevice[] {
  const renderer = getField(graphics, 'renderer');
  const names = getItems(graphics, DEVICE_KEYS)
    .filter((item) => !USB_DEVICE.test(item))
    .map(getLeadingValue);
  return names.map((name) => ({
    type: 'gpu',
    name: isRenderer(name, names, renderer) ? renderer : name,
    hasLaptopHint,
  }));
}

/** Detailed output has one item per monitor; brief output lists only their resolutions. */
export function readMonitors(graphics: string): ReportedDevice[] {
  const items = getItems(graphics, ['Monitor']);
  if (items.length > 0) {
    return items.map((item) => ({
      type: 'monitor',
      name: getField(item, 'model'),
      displayMode: getTextAfterKey(item, 'res') || getTextAfterKey(item, 'modes'),
      refreshHz: parseNumber(getField(item, 'hz'), LEADING_NUMBER),
      sizeInch: parseNumber(getField(item, 'diag'), DIAGONAL),
    }));
  }
  const resolutions = getItems(graphics, ['Display']).join(' ').split(RESOLUTION_KEY)[1] ?? '';
  return [...resolutions.matchAll(DISPLAY_MODE)].map(([displayMode, refreshRate]) => ({
    type: 'monitor',
    name: '',
    displayMode,
    refreshHz: refreshRate ? Number(refreshRate) : undefined,
  }));
}
