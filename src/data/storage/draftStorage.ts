import { getDraftStorageKey } from './storageKeys';
import { parseJson } from '../schemas/parseJson';
import { getDraftKey, type RigDraft, rigDraftSchema } from '../schemas/rigDraft';
import type { StorageService } from '../services/types';

/** Resolves the valid drafts stored under `draftKeys`; rejects when a read fails. */
export async function readDrafts(storage: StorageService, draftKeys: readonly string[]): Promise<RigDraft[]> {
  const texts = await Promise.all(draftKeys.map((draftKey) => storage.getItem(getDraftStorageKey(draftKey))));
  return texts
    .filter((text) => text !== null)
    .flatMap((text) => rigDraftSchema.safeParse(parseJson(text)).data ?? []);
}

export function writeDraft(storage: StorageService, draft: RigDraft): Promise<void> {
  return storage.setItem(getDraftStorageKey(getDraftKey(draft)), JSON.stringify(draft));
}

export function removeDraft(storage: StorageService, draftKey: string): Promise<void> {
  return storage.removeItem(getDraftStorageKey(draftKey));
}
