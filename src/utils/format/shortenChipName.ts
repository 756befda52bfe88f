const BRAND_PREFIX = /^GeForce (?=RTX|GT|\d+ GT)|^Radeon (?=RX|R\d|HD)/; // "GeForce " in "GeForce RTX 3070"

/** Drops the brand where the rest still identifies the model. */
export function shortenChipName(name: string): string {
  return name.replace(BRAND_PREFIX, '');
}
