import type { SharingOptions } from 'expo-sharing';

import { createCodedError } from './createCodedError';
import { fileContents } from './memoryFileSystem';

/** Resolves identically on success and cancellation, before the receiver has read `uri`. */
export const shareAsync = jest.fn(async (uri: string, _options: SharingOptions) => {
  if (!uri.startsWith('file://') || !fileContents.has(uri))
    throw createCodedError('ERR_SHARING_INVALID_ARGS');
});

export function getSharedUris() {
  return shareAsync.mock.calls.map(([uri]) => uri);
}
