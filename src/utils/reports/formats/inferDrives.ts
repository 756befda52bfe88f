import { getModelCapacityGb, roundUpToMarketedGb } from '../components/driveCapacity';
import type { ReportedDevice } from '../types';

interface Volume {
  model: string;
  sizeGb: number;
}

/** A "1 TB" drive can hold 1,024 GB. */
const MAX_FILL_RATIO = 1.03;
/** Hidden recovery partitions take the rest of a fully partitioned drive. */
const MIN_FILL_RATIO = 0.96;

function inferDrive(model: string, volumeSizesGb: readonly number[]): ReportedDevice {
  const totalGb = volumeSizesGb.reduce((sum, sizeGb) => sum + sizeGb, 0);
  const largestGb = volumeSizesGb.reduce((maximum, sizeGb) => Math.max(maximum, sizeGb), 0);
  const modelCapacityGb = getModelCapacityGb(model) ?? 0;
  const isCapacityKnown = modelCapacityGb * MAX_FILL_RATIO >= largestGb;
  const capacityGb = isCapacityKnown ? modelCapacityGb : roundUpToMarketedGb(largestGb);
  const quantity = Math.ceil(totalGb / (capacityGb * MAX_FILL_RATIO));

  const areDrivesFull = Math.min(largestGb, totalGb / quantity) >= capacityGb * MIN_FILL_RATIO;
  if (isCapacityKnown || areDrivesFull) {
    return { type: 'storage', name: model, capacityGb, quantity };
  }
  return { type: 'storage', name: model, capacityGb: roundUpToMarketedGb(totalGb) };
}

/**
 * Returns the physical drives behind `volumes`. Volumes of one model are partitions of one drive, unless
 * they exceed the capacity in the model name or fill a whole number of drives of the largest volume's size.
 */
export function inferDrives(volumes: readonly Volume[]): ReportedDevice[] {
  const sizesByModel = new Map<string, number[]>();
  for (const { model, sizeGb } of volumes) {
    const sizesGb = sizesByModel.get(model) ?? [];
    sizesGb.push(sizeGb);
    sizesByModel.set(model, sizesGb);
  }
  return [...sizesByModel].map(([model, sizesGb]) => inferDrive(model, sizesGb));
}
