/** Returns the `code` of an Expo module error, such as `ERR_PICKER_CANCELLED`, or '' without one. */
export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}
