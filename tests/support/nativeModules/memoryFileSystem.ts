import { Platform } from 'react-native';

export const DOCUMENT_URI = 'file:///app/documents';
export const CACHE_URI = 'file:///app/cache';
/** The directory that the user selects in the directory picker. */
export const EXTERNAL_URI =
  Platform.OS === 'android' ? 'content://documents/tree/backups' : 'file:///provider/backups';

/** Keyed by percent-encoded URI. Directory URIs have no trailing slash. */
export const fileContents = new Map<string, Uint8Array>();
export const directoryUris = new Set<string>();

export function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** Stores `content` at `uri`, creates its parent directories and returns `uri`. */
export function addFile(uri: string, content: string | Uint8Array) {
  for (let parentUri = getParentUri(uri); !parentUri.endsWith('/'); parentUri = getParentUri(parentUri)) {
    directoryUris.add(parentUri);
  }
  fileContents.set(uri, Uint8Array.from(Buffer.from(content)));
  return uri;
}

export function readBytes(uri: string) {
  const bytes = fileContents.get(uri);
  if (!bytes) throw new Error(`File ${uri} does not exist`);
  return bytes;
}

export function readText(uri: string) {
  return Buffer.from(readBytes(uri)).toString();
}

/** Lists the files under `directoryUri`, recursively. */
export function listFileUris(directoryUri: string) {
  return [...fileContents.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
}

export function deleteDirectory(directoryUri: string) {
  listFileUris(directoryUri).forEach((uri) => fileContents.delete(uri));
  for (const uri of directoryUris) {
    if (`${uri}/`.startsWith(`${directoryUri}/`)) directoryUris.delete(uri);
  }
}

export function resetFileSystem() {
  fileContents.clear();
  directoryUris.clear();
  [DOCUMENT_URI, CACHE_URI, EXTERNAL_URI].forEach((uri) => directoryUris.add(uri));
}
