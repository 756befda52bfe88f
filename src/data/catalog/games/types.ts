/** What one tier of a game requires. An absent fact is not required. */
export interface GameTierFacts {
  /** Alternatives: catalog model names ("Core i5-8400") or families ("Core i5", "Core i5 2.5 GHz"). */
  cpus?: string[];
  /** The counts and the clock bind every alternative; they never describe one model. */
  coreCount?: number;
  threadCount?: number;
  clockGhz?: number;
  /** Alternatives: catalog model names, with a size where one is stated, or series ("GeForce GTX 900 series"). */
  gpus?: string[];
  vramGb?: number;
  directX?: number;
  requiresRayTracing?: boolean;
  ramGb?: number;
  storageGb?: number;
}

export interface GameFacts {
  title: string;
  /** Abbreviations and other names that players type: "bg3". */
  aliases?: string[];
  /** True when the minimum tier requires an SSD. */
  requiresSsd?: boolean;
  minimum: GameTierFacts;
  recommended?: GameTierFacts;
}
