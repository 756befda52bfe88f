import type { ComponentInput } from '@/src/data/schemas/component';

export const TOTAL_TYPES = ['ram', 'storage'] as const;

/** Returns Σ(capacityGb × quantity) over the components of `type`, or `null` when none states a capacity. */
export function getTotalGb(
  components: readonly ComponentInput[],
  type: (typeof TOTAL_TYPES)[number],
): number | null {
  const totalGb = components
    .filter((component) => component.type === type)
    .reduce((sum, { capacityGb, quantity }) => sum + (capacityGb ?? 0) * quantity, 0);
  // 12 significant digits drop the binary rounding error of sums such as 0.1 + 0.7.
  return totalGb === 0 ? null : Number(totalGb.toPrecision(12));
}
