export const DOCUMENT_KEY = 'document';

/** Holds a copy of a document that failed to load, made before the user replaces it. */
export const UNREADABLE_DOCUMENT_KEY = 'unreadableDocument';

export function getDraftStorageKey(draftKey: string): string {
  return `rigDraft:${draftKey}`;
}
