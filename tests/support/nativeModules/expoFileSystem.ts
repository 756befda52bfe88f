import { Platform } from 'react-native';

import {
  addFile,
  CACHE_URI,
  deleteDirectory,
  directoryUris,
  DOCUMENT_URI,
  EXTERNAL_URI,
  fileContents,
  getParentUri,
  listFileUris,
  readBytes,
} from './memoryFileSystem';

// Path handling is plain JavaScript, so the library's own is used: it resolves `..` and percent-encodes.
const { Paths: ActualPaths } = jest.requireActual('expo-file-system');

/** Characters that `Paths.join` leaves unescaped and `java.net.URI` rejects, as in `rig[1].json`. */
const ILLEGAL_JAVA_URI_PATTERN = /[[\]|]/;

function isContentUri(uri: string) {
  return uri.startsWith('content://');
}

function assertDirectoryExists(uri: string) {
  if (!directoryUris.has(uri)) throw new Error(`Directory ${uri} does not exist`);
}

/** Defers an asynchronous call past all pending microtasks, which exposes a missing `await`. */
function waitForNextTask() {
  return new Promise((resolve) => setTimeout(resolve));
}

class FileSystemEntry {
  uri: string;

  constructor(...segments: (string | FileSystemEntry)[]) {
    this.uri = ActualPaths.join(...segments);
  }

  get name(): string {
    return ActualPaths.basename(this.uri);
  }
}

/** Omits `text()`, whose decoding differs between platforms. */
export class File extends FileSystemEntry {
  get exists() {
    return fileContents.has(this.uri);
  }

  get size() {
    return fileContents.get(this.uri)?.length ?? null;
  }

  create({ intermediates = false } = {}) {
    if (isContentUri(this.uri)) throw new Error(`create() does not support ${this.uri}`);
    if (Platform.OS === 'android' && ILLEGAL_JAVA_URI_PATTERN.test(this.uri)) {
      throw new Error(`Illegal character in ${this.uri}`);
    }
    if (this.exists) throw new Error(`File ${this.uri} already exists`);
    if (!intermediates) assertDirectoryExists(getParentUri(this.uri));
    addFile(this.uri, '');
  }

  write(content: string | Uint8Array, { encoding = 'utf8' }: { encoding?: 'utf8' | 'base64' } = {}) {
    if (!this.exists) this.create();
    const bytes = typeof content === 'string' ? Buffer.from(content, encoding) : content;
    // A content provider opened in mode "w" does not truncate.
    const remainingBytes = isContentUri(this.uri) ? readBytes(this.uri).subarray(bytes.length) : [];
    fileContents.set(this.uri, Uint8Array.from([...bytes, ...remainingBytes]));
  }

  delete() {
    if (!fileContents.delete(this.uri)) throw new Error(`File ${this.uri} does not exist`);
  }

  async bytes() {
    await waitForNextTask();
    return readBytes(this.uri);
  }

  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }

  /** Like the native method, changes `uri` to that of `destination`. */
  async move(destination: File) {
    await waitForNextTask();
    const bytes = readBytes(this.uri);
    destination.create();
    fileContents.set(destination.uri, bytes);
    fileContents.delete(this.uri);
    this.uri = destination.uri;
  }
}

export class Directory extends FileSystemEntry {
  static pickDirectoryAsync = jest.fn(async () => new Directory(EXTERNAL_URI));

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.uri} already exists`);
    assertDirectoryExists(getParentUri(this.uri));
    directoryUris.add(this.uri);
  }

  createFile(name: string, mimeType: string | null) {
    if (isContentUri(this.uri)) return this.createProviderDocument(name, mimeType ?? 'text/plain');
    const file = new File(this, name);
    file.create();
    return file;
  }

  /** A provider assigns the URI, appends the extension of `mimeType` and renames a duplicate. */
  private createProviderDocument(name: string, mimeType: string) {
    const { name: baseName, ext } = ActualPaths.parse(mimeType === 'text/plain' ? `${name}.txt` : name);
    let file = new File(this, 'document', `${baseName}${ext}`);
    for (let copyNumber = 1; file.exists; copyNumber += 1) {
      file = new File(this, 'document', `${baseName} (${copyNumber})${ext}`);
    }
    addFile(file.uri, '');
    return file;
  }

  list() {
    assertDirectoryExists(this.uri);
    return listFileUris(this.uri)
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new File(uri));
  }

  delete() {
    assertDirectoryExists(this.uri);
    deleteDirectory(this.uri);
  }
}

export const Paths = {
  parse: ActualPaths.parse,
  get document() {
    return new Directory(DOCUMENT_URI);
  },
  get cache() {
    return new Directory(CACHE_URI);
  },
};
