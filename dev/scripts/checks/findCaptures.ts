/** Returns the sorted, distinct values of the first capture group of the global `pattern` in `text`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), ([, capture = '']) => capture))].sort();
}
