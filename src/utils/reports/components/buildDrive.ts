import { BRACKETED_TEXT, removePatterns } from '../text/cleanName';
import { SIZE } from '../text/measurements';
import type { ComponentFields, ReportedDevice } from '../types';
import { getModelCapacityGb, parseDriveSizeGb, roundToMarketedGb } from './driveCapacity';
import { splitManufacturer } from './manufacturers';

const EXCLUDED_DRIVES = [
  /virtu[ae]l|виртуал|vbox|qemu|vmware|\bxvd\b|storage space|google drive|ram ?disk/i,
  /dvd|cd-?rom|bd-re|blu-?ray/i,
  /flash (?:drive|disk)|usb (?:stick|disk|flash)|cruzer|datatraveler|jetflash|card ?reader|\bsd(?:[hx]c)? card|sd\/mmc/i,
];
const USB_DEVICE = /\bUSB\b/;
/** A larger removable drive is an external disk. */
const MAX_USB_STICK_GB = 256;

const SPECIFICATIONS = [
  BRACKETED_TEXT,
  /\b(?:S?ATA|SCSI|USB)(?: Disk)? Device$/i,
  /\b(?:(?:Hybrid )?(?:Internal |External )?Hard (?:Drive|Disk)|Solid State (?:Drive|Disk))s?\b/i,
  /\b(?:SSD|HDD|NVMe|SATA(?: ?(?:III|3))?|M\.2(?:[ -]22\d+)?|Series|Drive)s?(?![\w-])/gi,
  /\b(?:PCI-?e(?: ?\d\.0)?(?: X\d)?|Gen ?\d)\b/gi,
  /\b(?:[23]\.5(?:"|[ -]?inch)|\d{4,5} ?RPM)/gi,
];
/** Abbreviations that are the same in every language, for a drive without a model name. */
const DRIVE_KINDS: readonly (readonly [string, RegExp])[] = [
  ['NVMe SSD', /nvme/i],
  ['SSD', /ssd|solid state|m\.2/i],
  ['HDD', /hdd|hard d|rpm/i],
];
/** Manufacturers that leave their name out of the model string. */
const PART_NUMBER_PREFIXES: readonly (readonly [string, RegExp])[] = [
  ['Seagate', /^ST\d{3}/],
  ['Crucial', /^CT\d{3}/],
  ['Western Digital', /^WDS?\d{2}/],
];
const UNDERSCORE = /_/g;
/** A size that is a word of its own, unlike the one in "SD7SB3Q-128G-1006". */
const SIZE_WORD = new RegExp(`(?:^|\\s)${SIZE.source}`, 'gi');

function getDriveKind(text: string): string {
  return DRIVE_KINDS.find(([, pattern]) => pattern.test(text))?.[0] ?? '';
}

function createGenericName(text: string, capacityGb: number | undefined): string {
  const kind = getDriveKind(text);
  if (!capacityGb) return kind;
  const size = capacityGb % 1000 === 0 ? `${capacityGb / 1000} TB` : `${capacityGb} GB`;
  return `${size} ${kind}`.trim();
}

export function buildDrive(device: ReportedDevice): ComponentFields | null {
  const text = device.name.replace(UNDERSCORE, ' ');
  const sizeGb = device.capacityGb ?? parseDriveSizeGb(text) ?? getModelCapacityGb(text);
  const capacityGb = sizeGb && roundToMarketedGb(sizeGb);
  const isRemovable = device.isRemovable || USB_DEVICE.test(text);
  const isUsbStick = isRemovable && !getDriveKind(text) && (capacityGb ?? 0) <= MAX_USB_STICK_GB;
  if (isUsbStick || EXCLUDED_DRIVES.some((pattern) => pattern.test(text))) return null;

  const { name, manufacturer } = splitManufacturer({
    ...device,
    name: removePatterns(text, [...SPECIFICATIONS, SIZE_WORD]),
  });
  return {
    name: name || createGenericName(text, capacityGb),
    manufacturer: manufacturer || PART_NUMBER_PREFIXES.find(([, pattern]) => pattern.test(name))?.[0],
    capacityGb,
  };
}
