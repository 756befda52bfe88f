export type ComparisonStatus = 'met' | 'not_met' | 'unknown';
export type ComparisonKey = 'cpu' | 'gpu' | 'ram' | 'storage';

/** Reasons that compare two numbers; `required` and `actual` are counts, versions, GB or GHz. */
export type NumericReasonCode =
  | 'too_little_capacity'
  | 'too_few_cores'
  | 'too_few_threads'
  | 'too_little_vram'
  | 'directx_too_low'
  | 'opengl_too_low'
  | 'shader_model_too_low'
  | 'lower_clock'
  | 'fewer_threads_than_family'
  | 'less_vram_than_alternatives';

type PlainReasonCode =
  | 'lower_score'
  | 'no_ray_tracing'
  | 'no_vulkan'
  | 'not_dedicated'
  | 'missing_part'
  | 'missing_capacity'
  | 'unrecognized_requirement'
  | 'between_alternatives'
  | 'shared_memory';

/** Why a row is not met or unknown. */
export type ComparisonReason =
  | { code: PlainReasonCode }
  | { code: NumericReasonCode; required: number; actual: number }
  | { code: 'unrecognized_part'; partName: string }
  | { code: 'ambiguous_variant'; variantNames: string[] };

interface BaseRow {
  /** The requirement as stated. */
  required: string;
  /** The rig's part (its catalog name where recognized) or total; empty when the rig has none. */
  actual: string;
  status: ComparisonStatus;
  /** `null` exactly when `status` is `met`. */
  reason: ComparisonReason | null;
  /** Rig value ÷ required value of the deciding fact; `null` when no two numbers were compared. */
  ratio: number | null;
}

export interface ChipRow extends BaseRow {
  key: 'cpu' | 'gpu';
  /** Names of the models and families recognized in `required`. */
  requiredNames: string[];
  /** The part differs from the required one and scores within 10% of it. */
  isCloseCall: boolean;
}

export interface CapacityRow extends BaseRow {
  key: 'ram' | 'storage';
  requiredGb: number;
  /** `null` when the rig states no capacity. */
  actualGb: number | null;
}

export type ComparisonRow = ChipRow | CapacityRow;

export interface Comparison {
  rows: ComparisonRow[];
  verdict: ComparisonStatus;
}

/** `recommended` implies that the minimum is met too. */
export type ProfileVerdict = 'recommended' | ComparisonStatus;

export interface ProfileComparison {
  minimum: Comparison;
  /** `null` when the profile states no recommended requirement. Computed on first access. */
  recommended: Comparison | null;
  verdict: ProfileVerdict;
}
