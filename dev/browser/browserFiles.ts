import type { FileService } from '@/src/data/services/types';

import { chooseFile, downloadFile } from './fileDialogs';

export const browserFiles: FileService = {
  async pickFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'too_large' };
    return { status: 'ok', bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async saveToDirectory(fileName, text) {
    downloadFile(fileName, text);
    return { status: 'ok' };
  },
};
