/** ASCII that a file system reserves or a Java URI rejects, such as the `/[]` of `AM4/AM5 [old].json`. */
const UNSAFE_CHARACTERS_PATTERN = /[^\w .()\u0080-\uffff-]/g;
/** The dots of `..` or `.rig.json`, which name a parent directory or a hidden file. */
const LEADING_DOTS_PATTERN = /^\.+/;

/** Returns `fileName` as one path segment that is valid on Android and iOS. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(UNSAFE_CHARACTERS_PATTERN, '_').replace(LEADING_DOTS_PATTERN, '_');
}
