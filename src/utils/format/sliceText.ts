/** The first code unit of an emoji, left at the end by `slice`. */
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns at most the first `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function sliceText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}
