import { countUtf8Bytes } from './countUtf8Bytes';
import type { LoadFailure } from './documentStorage';
import { readRawText } from './readRawText';
import { DOCUMENT_KEY, UNREADABLE_COPY_KEYS } from './storageKeys';
import type { StorageService } from '../services/types';

/** Android writes a value over about 2 MB but cannot read it back. */
const MAX_READABLE_BYTES = 2_000_000;

function joinTexts(texts: readonly (string | null | undefined)[]): string {
  return texts.filter(Boolean).join('\n');
}

/** Resolves false, without writing, when the value of `key` cannot be read or would become too large to read. */
async function appendText(storage: StorageService, key: string, rawText: string): Promise<boolean> {
  const storedText = await readRawText(storage, key);
  if (storedText === undefined) return false;
  if (storedText?.endsWith(rawText)) return true;

  const text = joinTexts([storedText, rawText]);
  if (storedText && countUtf8Bytes(text) > MAX_READABLE_BYTES) return false;
  await storage.setItem(key, text);
  return true;
}

/**
 * Preserves a value that failed to load, after any copy from an earlier failure, and resolves whether that worked.
 * A failed read is repeated first. Without any text a key is still written: its presence suspends photo cleanup.
 */
export async function writeUnreadableCopy(storage: StorageService, failure: LoadFailure): Promise<boolean> {
  const rawText =
    failure.status === 'read_failed' ? await readRawText(storage, DOCUMENT_KEY) : failure.rawText;
  try {
    for (const key of UNREADABLE_COPY_KEYS) {
      if (await appendText(storage, key, rawText ?? '')) return true;
    }
    return false;
  } catch {
    return false;
  }
}

/** Resolves the preserved text, or `null` when there is no copy. A key that cannot be read counts as an empty copy. */
export async function readUnreadableCopy(storage: StorageService): Promise<string | null> {
  const texts = await Promise.all(UNREADABLE_COPY_KEYS.map((key) => readRawText(storage, key)));
  return texts.every((text) => text === null) ? null : joinTexts(texts);
}

export async function removeUnreadableCopy(storage: StorageService): Promise<void> {
  await Promise.all(UNREADABLE_COPY_KEYS.map((key) => storage.removeItem(key)));
}
