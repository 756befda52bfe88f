import { LIMITS } from '@/src/data/schemas/limits';

import type { CpuContext } from './cpuContext';
import { parseMemoryGb, parseNumber } from '../text/measurements';

interface MemoryModules {
  capacityGb: number;
  quantity: number;
}

/** "2x16", "2 x 16 GB", "16GB x 4", "8G*2" */
export const MEMORY_KIT = /\b(\d{1,3}) ?(gi?[bo]?|гб)? ?[x×*х] ?(\d{1,3})(?!\d) ?(gi?[bo]?\b|гб|mb)?/i;
/** Multiplies the stated size: "2x Kingston Fury 16GB", "16GB DDR4 x2", "2 sticks of 8GB" */
export const MULTIPLIER = /^([1-8]) ?[xX×] |\s(?:[x×] ?|X )([1-8])$|\b([1-8]) (?:sticks|modules) of/;
/** Divides the stated size: "16 GB, 2 sticks" */
export const STICK_COUNT = /\b([1-8]) (?:sticks|modules)(?! of)/;
/** The whole value of "RAM: 16" or "RAM: 16 DDR4" */
export const UNITLESS_SIZE = /^(\d{1,3})(?: |$)/;
/** Marks a size after a kit as the total: "64GB total", "= 64 GB" */
const LABELLED_TOTAL = /(?:=|total:?) ?\d{1,4} ?gb?|\b\d{1,4} ?gb? (?:in )?total/i;

const INSTALLED_SIZES_GB = [
  0.25, 0.5, 1, 2, 3, 4, 6, 8, 10, 12, 16, 20, 24, 32, 40, 48, 64, 80, 96, 128, 192, 256, 384, 512, 768, 1024,
];
/** Totals that need modules under 4 GB. On a Ryzen they are a larger total less the integrated GPU's share. */
const LEGACY_SIZES_GB = [3, 6, 10];

/** The firmware and an integrated GPU reserve memory, so `visibleGb` is rounded up to a size that is sold. */
export function getInstalledGb(visibleGb: number, cpu: CpuContext): number {
  const isRyzen = cpu.name.includes('Ryzen');
  // Windows and macOS report the installed size, which can be an unusual total such as 18 GB.
  if (visibleGb % 2 === 0 && !isRyzen) return visibleGb;
  const excludedSizesGb = isRyzen ? LEGACY_SIZES_GB : [];
  const installedGb = INSTALLED_SIZES_GB.find(
    (sizeGb) => sizeGb >= visibleGb && !excludedSizesGb.includes(sizeGb),
  );
  return installedGb ?? Math.round(visibleGb);
}

/** A total is one module, unless it exceeds the limit per module. */
export function divideIntoModules(totalGb: number): MemoryModules {
  const quantity = Math.ceil(totalGb / LIMITS.ramModuleGb);
  return { capacityGb: totalGb / quantity, quantity };
}

/** RAM is sold in multiples of 512 MB. */
function isNominalSize(sizeGb: number): boolean {
  return Number.isInteger(sizeGb * 2);
}

function parseKit(text: string): MemoryModules | undefined {
  const [, firstDigits, firstUnit, secondDigits, secondUnit] = MEMORY_KIT.exec(text) ?? [];
  const [first, second] = [Number(firstDigits), Number(secondDigits)];
  // Without a unit, the larger number is the module size.
  const isSizeFirst = firstUnit !== undefined || (secondUnit === undefined && first > second);
  const capacityGb = isSizeFirst ? first : (parseMemoryGb(`${second}${secondUnit}`) ?? second);
  const quantity = isSizeFirst ? second : first;
  return quantity > 0 && capacityGb > 0 && capacityGb <= LIMITS.ramModuleGb
    ? { capacityGb, quantity }
    : undefined;
}

function parseCount(text: string): number {
  return Number(MULTIPLIER.exec(text)?.slice(1).find(Boolean) ?? 1);
}

/** Returns the stick count in `text`, or 1 when equal sticks cannot add up to `totalGb`: "16GB, 3 sticks". */
function parseEqualStickCount(text: string, totalGb: number): number {
  const stickCount = parseNumber(text, STICK_COUNT) ?? 1;
  return isNominalSize(totalGb / stickCount) ? stickCount : 1;
}

/** Returns the total that `text` states for its kit, or 0. An unlabelled size after the kit is not a total. */
function parseKitTotalGb(text: string): number {
  const textBeforeKit = text.slice(0, text.search(MEMORY_KIT));
  return parseMemoryGb(LABELLED_TOTAL.exec(text)?.[0] ?? textBeforeKit) ?? 0;
}

export function parseMemoryModules(text: string, cpu: CpuContext): MemoryModules | undefined {
  const kit = parseKit(text);
  if (kit) {
    // "64 GB (2x16GB, two kits)": the stated total decides the module count.
    const moduleCount = parseKitTotalGb(text) / kit.capacityGb;
    if (Number.isInteger(moduleCount) && moduleCount > kit.quantity) return { ...kit, quantity: moduleCount };
    return { ...kit, quantity: kit.quantity * parseCount(text.replace(MEMORY_KIT, ' ')) };
  }
  const sizeGb = parseMemoryGb(text) ?? parseNumber(text, UNITLESS_SIZE);
  if (!sizeGb) return undefined;
  const modules = divideIntoModules(isNominalSize(sizeGb) ? sizeGb : getInstalledGb(sizeGb, cpu));
  const stickCount = parseEqualStickCount(text, modules.capacityGb);
  return {
    capacityGb: modules.capacityGb / stickCount,
    quantity: modules.quantity * stickCount * parseCount(text),
  };
}
