import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { createFileName } from '@/src/utils/format/createFileName';

import { playHaptic, runWithErrorToast, showToast } from './feedback';

interface Sharing {
  shareText: (text: string) => Promise<unknown>;
  shareImage: (viewRef: RefObject<View | null>, label: string) => Promise<unknown>;
  shareRawData: (text: string) => Promise<unknown>;
  copyText: (text: string, successMessage?: string) => Promise<void>;
  copyImage: (viewRef: RefObject<View | null>) => Promise<void>;
  /** Resolves `null`, after a toast, when there is no text to paste. */
  readClipboard: () => Promise<string | null>;
}

/** The sharing service with its feedback. Sharing has no success toast, since the sheet reports no outcome. */
export function useSharing(): Sharing {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const reportShare = (operation: Promise<void>): Promise<boolean> =>
    runWithErrorToast(operation, t('error.shareFailed'));

  async function reportCopy(
    operation: Promise<void>,
    successMessage: string = t('common.copied'),
  ): Promise<void> {
    if (!(await runWithErrorToast(operation, t('error.copyFailed')))) return;
    playHaptic();
    showToast('success', successMessage);
  }

  async function readClipboard(): Promise<string | null> {
    const text = await sharing.readClipboardText().catch(() => '');
    if (text.trim() !== '') return text;
    showToast('error', t('error.clipboardEmpty'));
    return null;
  }

  return {
    shareText: (text) => reportShare(sharing.shareText(text)),
    shareImage: (viewRef, label) =>
      reportShare(sharing.shareImage(viewRef, createFileName(label, new Date(), 'png'))),
    shareRawData: (text) =>
      reportShare(sharing.shareJsonFile(createFileName('raw', new Date(), 'json'), text)),
    copyText: (text, successMessage) => reportCopy(sharing.copyText(text), successMessage),
    copyImage: (viewRef) => reportCopy(sharing.copyImage(viewRef)),
    readClipboard,
  };
}
