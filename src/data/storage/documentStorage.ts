import { z } from 'zod';

import { countUtf8Bytes } from './countUtf8Bytes';
import { readRawText } from './readRawText';
import { DOCUMENT_KEY } from './storageKeys';
import {
  DOCUMENT_VERSION,
  EMPTY_DOCUMENT,
  type StoredDocument,
  storedDocumentSchema,
} from '../schemas/document';
import { LIMITS } from '../schemas/limits';
import { parseJson } from '../schemas/parseJson';
import type { StorageService } from '../services/types';

export type LoadFailure =
  { status: 'read_failed' } | { status: 'invalid' | 'newer_version'; rawText: string };
type LoadResult = { status: 'ok'; document: StoredDocument } | { status: 'empty' } | LoadFailure;

export type SaveStatus = 'ok' | 'rig_limit' | 'profile_limit' | 'too_large' | 'write_failed';

const newerDocumentSchema = z.object({ version: z.number().gt(DOCUMENT_VERSION) });

/** Reads and validates the stored document. It never writes and never rejects. */
export async function readDocument(storage: StorageService): Promise<LoadResult> {
  const rawText = await readRawText(storage, DOCUMENT_KEY);
  if (rawText === undefined) return { status: 'read_failed' };
  if (rawText === null) return { status: 'empty' };

  const value = parseJson(rawText);
  const { data: document } = storedDocumentSchema.safeParse(value);
  if (document) return { status: 'ok', document };
  return { status: newerDocumentSchema.safeParse(value).success ? 'newer_version' : 'invalid', rawText };
}

/** Validates only the rigs and profiles that `previous` lacks, since a full document takes several frames. */
function validateChanges(document: StoredDocument, previous: StoredDocument): void {
  const validItems = new Set([...previous.rigs, ...previous.profiles]);
  storedDocumentSchema.parse({
    ...document,
    rigs: document.rigs.filter((rig) => !validItems.has(rig)),
    profiles: document.profiles.filter((profile) => !validItems.has(profile)),
  });
}

/** Writes `document` over `previous` unless it exceeds a limit or `readDocument` would refuse it. It never rejects. */
export async function writeDocument(
  storage: StorageService,
  document: StoredDocument,
  previous = EMPTY_DOCUMENT,
): Promise<SaveStatus> {
  if (document.rigs.length > LIMITS.rigCount) return 'rig_limit';
  if (document.profiles.length > LIMITS.profileCount) return 'profile_limit';
  try {
    validateChanges(document, previous);
    const text = JSON.stringify(document);
    if (countUtf8Bytes(text) > LIMITS.storedDocumentBytes) return 'too_large';
    await storage.setItem(DOCUMENT_KEY, text);
    return 'ok';
  } catch {
    return 'write_failed';
  }
}
