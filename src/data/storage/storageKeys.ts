export const DOCUMENT_KEY = 'document';

/** Holds a copy of a document that failed to load, made before the user replaces it. */
export const UNREADABLE_DOCUMENT_KEY = 'unreadableDocument';

/** In order of use. A later key takes the copy when each earlier one is full or cannot be read. */
export const UNREADABLE_COPY_KEYS = [UNREADABLE_DOCUMENT_KEY, 'unreadableDocument:2', 'unreadableDocument:3'];

export function getDraftStorageKey(draftKey: string): string {
  return `rigDraft:${draftKey}`;
}
