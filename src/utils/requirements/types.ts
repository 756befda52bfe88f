import type { TierName } from '@/src/data/schemas/profile';

/** `cores` counts cores or threads; `equipment` is a labelled line that cannot be checked (network, sound); `notes` is free text. */
export type FieldName =
  | 'cpu'
  | 'cores'
  | 'gpu'
  | 'ram'
  | 'storage'
  | 'vram'
  | 'directX'
  | 'rayTracing'
  | 'os'
  | 'equipment'
  | 'notes';

export function isChipField(field: FieldName): boolean {
  return field === 'cpu' || field === 'gpu';
}

export const COMPARED_FIELDS: readonly FieldName[] = [
  'cpu',
  'cores',
  'gpu',
  'ram',
  'storage',
  'vram',
  'directX',
];

/** `higher` is any other tier, usually above recommended ("Ultra"). Its values are discarded. */
export type PageTierName = TierName | 'higher';
export type PlatformName = 'windows' | 'other';

/** What a label names. "Minimum CPU" has a tier and a field; a heading has no field. */
export interface LabelMeaning {
  field?: FieldName;
  tier?: PageTierName;
  platform?: PlatformName;
}

/** A label at the range [`start`, `end`) of the text that was searched. */
export interface LabelMatch extends LabelMeaning {
  start: number;
  end: number;
}

/** A label and the text up to the next label. */
export interface Entry extends LabelMeaning {
  /** As written, with its colon. */
  label: string;
  /** Untrimmed, with its tabs and line breaks. */
  value: string;
  startsLine: boolean;
}

/** One value of one tier. `label` is empty when `field` was inferred from `text`. */
export interface FieldValue {
  field: FieldName;
  label: string;
  text: string;
}

/** The tiers of one platform. */
export interface Section extends Record<TierName, FieldValue[]> {
  platform?: PlatformName;
  /** True when the page titles the minimum tier. */
  hasHeading?: boolean;
  hasRecommendedBlock?: boolean;
  /** The page's own word for the recommended tier. */
  recommendedWord?: string;
}
