import type { SharingService } from '@/src/data/services/types';
import { toBlob } from 'html-to-image';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { downloadFile } from './fileDialogs';

async function capturePng({ current: view }: RefObject<View | null>): Promise<Blob> {
  const blob = view instanceof HTMLElement ? await toBlob(view, { pixelRatio: 3 }) : null;
  if (!blob) throw new Error('viewRef does not refer to a mounted element');
  return blob;
}

/** A browser has no share sheet, so each share becomes a download. */
export const browserSharing: SharingService = {
  shareText: async (text) => downloadFile('shared.txt', text),
  shareJsonFile: async (fileName, text) => downloadFile(fileName, text),
  shareImage: async (viewRef, fileName) => downloadFile(fileName, await capturePng(viewRef)),
  deleteSharedFiles: async () => {},
  copyText: (text) => navigator.clipboard.writeText(text),
  copyImage: (viewRef) =>
    navigator.clipboard.write([new ClipboardItem({ 'image/png': capturePng(viewRef) })]),
  readClipboardText: () => navigator.clipboard.readText(),
};
