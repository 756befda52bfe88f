/** Creates the error that an Expo module rejects with; `code` derives from the native exception's name. */
export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}
