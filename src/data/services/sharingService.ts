import * as Clipboard from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createId } from '@/src/data/createId';

import { sanitizeFileName } from './sanitizeFileName';
import type { SharingService } from './types';

function getSharedFilesDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** Each share gets its own directory, since a receiver may still be reading an earlier `fileName`. */
function createSharedFile(fileName: string): File {
  const file = new File(getSharedFilesDirectory(), createId(), sanitizeFileName(fileName));
  file.create({ intermediates: true });
  return file;
}

function capturePngBase64(viewRef: RefObject<View | null>): Promise<string> {
  // iOS's default capture method can return a blank image for a tall view.
  return captureRef(viewRef, { format: 'png', result: 'base64', useRenderInContext: true });
}

export const sharingService: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareJsonFile(fileName, text) {
    const file = createSharedFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async shareImage(viewRef, fileName) {
    const base64 = await capturePngBase64(viewRef);
    const file = createSharedFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async deleteSharedFiles() {
    const directory = getSharedFilesDirectory();
    if (directory.exists) directory.delete();
  },

  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },

  async copyImage(viewRef) {
    await Clipboard.setImageAsync(await capturePngBase64(viewRef));
  },

  readClipboardText: () => Clipboard.getStringAsync(),
};
