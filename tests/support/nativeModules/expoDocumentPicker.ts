import type { DocumentPickerOptions } from 'expo-document-picker';
import { randomUUID } from 'node:crypto';

import { createCodedError } from './createCodedError';
import { addFile, CACHE_URI } from './memoryFileSystem';

let selectedDocument: { content: string | Uint8Array; mimeType: string } | null = null;
let isPickerOpen = false;

/** Sets the document that the user selects the next time the picker opens; without one, the user cancels. */
export function selectDocument(content: string | Uint8Array, mimeType = 'application/json') {
  selectedDocument = { content, mimeType };
}

/** The asset has no `size`, as on Android when the provider reports none. */
export async function getDocumentAsync({ type = '*/*' }: DocumentPickerOptions) {
  if (isPickerOpen) throw createCodedError('ERR_PICKING_IN_PROGRESS');
  isPickerOpen = true;
  const document = await Promise.resolve(selectedDocument);
  isPickerOpen = false;
  selectedDocument = null;

  if (!document || (type !== '*/*' && type !== document.mimeType)) return { canceled: true, assets: null };
  const uri = addFile(`${CACHE_URI}/DocumentPicker/${randomUUID()}`, document.content);
  return { canceled: false, assets: [{ uri, mimeType: document.mimeType }] };
}
