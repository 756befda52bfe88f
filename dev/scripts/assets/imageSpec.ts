export interface ImageSpec {
  /** Output path, relative to assets/. */
  path: string;
  /** Body of the page. A top-level `<svg>` fills it. */
  html: string;
  width: number;
  height: number;
  /** CSS colour; transparent by default. */
  background?: string;
}
