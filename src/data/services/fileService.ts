import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { getErrorCode } from './getErrorCode';
import { sanitizeFileName } from './sanitizeFileName';
import { tryDeleteFile } from './tryDeleteFile';
import type { FilePickResult, FileSaveResult, FileService } from './types';

const CANCELLATION_ERROR_CODES = [
  'ERR_PICKER_CANCELLED', // Android directory picker
  'ERR_FILE_PICKING_CANCELLED', // iOS directory picker
  'ERR_PICKING_IN_PROGRESS', // Second call of a double tap; the first call receives the result.
];

function isCancellation(error: unknown): boolean {
  return CANCELLATION_ERROR_CODES.includes(getErrorCode(error));
}

async function readPickerCopy(uri: string, maxByteCount: number): Promise<FilePickResult> {
  try {
    // The copy is measured because the picker's own `size` can be missing on Android.
    const file = new File(uri);
    if (file.size > maxByteCount) return { status: 'too_large' };
    return { status: 'ok', bytes: await file.bytes() };
  } finally {
    tryDeleteFile(uri);
  }
}

async function pickFile(maxByteCount: number): Promise<FilePickResult> {
  try {
    // No type filter: Android can report a .json file as application/octet-stream.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? await readPickerCopy(asset.uri, maxByteCount) : { status: 'cancelled' };
  } catch (error) {
    if (isCancellation(error)) return { status: 'cancelled' };
    throw error;
  }
}

/**
 * Returns `fileName`, or `name (2).json` and so on when it exists, since `createFile` would throw on iOS.
 * On Android a name joined to a content:// URI never exists, and the provider renames the file itself.
 */
function findUnusedFileName(directory: Directory, fileName: string): string {
  const { name: baseName, ext: extension } = Paths.parse(fileName);
  let candidateName = fileName;
  for (let copyNumber = 2; new File(directory, candidateName).exists; copyNumber += 1) {
    candidateName = `${baseName} (${copyNumber})${extension}`;
  }
  return candidateName;
}

/** Throws and deletes `file` unless `bytes` is read back from it unchanged. */
async function writeAndVerifyFile(file: File, bytes: Uint8Array): Promise<void> {
  try {
    file.write(bytes);
    const storedBytes = await file.bytes();
    if (storedBytes.length !== bytes.length || storedBytes.some((byte, index) => byte !== bytes[index])) {
      throw new Error(`Content of ${file.uri} differs from the ${bytes.length} bytes written`);
    }
  } catch (error) {
    tryDeleteFile(file.uri);
    throw error;
  }
}

async function saveToDirectory(fileName: string, text: string): Promise<FileSaveResult> {
  try {
    // Picked for each export, because iOS does not persist the grant.
    const directory = await Directory.pickDirectoryAsync();
    const unusedFileName = findUnusedFileName(directory, sanitizeFileName(fileName));
    const file = directory.createFile(unusedFileName, 'application/json');
    await writeAndVerifyFile(file, new TextEncoder().encode(text));
    return { status: 'ok' };
  } catch (error) {
    return { status: isCancellation(error) ? 'cancelled' : 'not_writable' };
  }
}

export const fileService: FileService = { pickFile, saveToDirectory };
