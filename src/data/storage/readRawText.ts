import type { StorageService } from '../services/types';

/** Resolves `null` when `key` is absent and `undefined` when the read fails. */
export function readRawText(storage: StorageService, key: string): Promise<string | null | undefined> {
  return storage.getItem(key).catch(() => undefined);
}
