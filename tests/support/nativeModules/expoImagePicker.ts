import type { ImagePickerErrorResult, ImagePickerResult } from 'expo-image-picker';
import { randomUUID } from 'node:crypto';

import { addFile, CACHE_URI } from './memoryFileSystem';

// The permission requests are omitted, so calling one fails the test.

export const launchImageLibraryAsync = jest.fn(async (): Promise<ImagePickerResult> => ({
  canceled: true,
  assets: null,
}));

export const getPendingResultAsync = jest.fn(
  async (): Promise<ImagePickerResult | ImagePickerErrorResult | null> => null,
);

/** Copies `content` to the cache, metadata included. The size is 0, as when the system reports none. */
export function createPickerResult(content: string | Uint8Array): ImagePickerResult {
  const uri = addFile(`${CACHE_URI}/ImagePicker/${randomUUID()}`, content);
  return { canceled: false, assets: [{ type: 'image', uri, width: 0, height: 0 }] };
}

/** Sets the image that the user selects the next time the gallery opens. */
export function selectImage(content: string | Uint8Array) {
  launchImageLibraryAsync.mockImplementationOnce(async () => createPickerResult(content));
}
