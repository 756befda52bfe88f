import { Platform } from 'react-native';

import '@/tests/support/nativeModules/installMocks';
import { createCodedError } from '@/tests/support/nativeModules/createCodedError';
import { selectDocument } from '@/tests/support/nativeModules/expoDocumentPicker';
import { Directory, File } from '@/tests/support/nativeModules/expoFileSystem';
import {
  CACHE_URI,
  EXTERNAL_URI,
  listFileUris,
  readText,
} from '@/tests/support/nativeModules/memoryFileSystem';

import { fileService } from './fileService';

/** Returns the text of each file in the picked directory, by file name. */
function readSavedFiles() {
  return Object.fromEntries(listFileUris(EXTERNAL_URI).map((uri) => [new File(uri).name, readText(uri)]));
}

function throwIoError(): never {
  throw new Error('I/O error');
}

describe('pickFile', () => {
  const MAX_BYTE_COUNT = 8;

  it('resolves with the undecoded bytes', async () => {
    const utf16Bytes = Uint8Array.of(0xff, 0xfe, 0x7b, 0x00, 0x7d, 0x00);
    selectDocument(utf16Bytes);

    expect(await fileService.pickFile(MAX_BYTE_COUNT)).toEqual({ status: 'ok', bytes: utf16Bytes });
  });

  it('accepts a file reported as application/octet-stream', async () => {
    selectDocument('{}', 'application/octet-stream');

    expect(await fileService.pickFile(MAX_BYTE_COUNT)).toMatchObject({ status: 'ok' });
  });

  it('accepts a file of exactly maxByteCount', async () => {
    selectDocument(new Uint8Array(MAX_BYTE_COUNT));

    expect(await fileService.pickFile(MAX_BYTE_COUNT)).toMatchObject({ status: 'ok' });
  });

  it('reports a larger file without reading it', async () => {
    selectDocument(new Uint8Array(MAX_BYTE_COUNT + 1));
    const bytesSpy = jest.spyOn(File.prototype, 'bytes');

    expect(await fileService.pickFile(MAX_BYTE_COUNT)).toEqual({ status: 'too_large' });
    expect(bytesSpy).not.toHaveBeenCalled();
  });

  it.each([MAX_BYTE_COUNT, MAX_BYTE_COUNT + 1])('deletes the cache copy of %i bytes', async (byteCount) => {
    selectDocument(new Uint8Array(byteCount));

    await fileService.pickFile(MAX_BYTE_COUNT);

    expect(listFileUris(CACHE_URI)).toEqual([]);
  });

  it('rejects a failed read and deletes the cache copy', async () => {
    selectDocument('{}');
    jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('I/O error'));

    await expect(fileService.pickFile(MAX_BYTE_COUNT)).rejects.toThrow('I/O error');

    expect(listFileUris(CACHE_URI)).toEqual([]);
  });

  it('reports a cancellation', async () => {
    expect(await fileService.pickFile(MAX_BYTE_COUNT)).toEqual({ status: 'cancelled' });
  });

  it('reports the second call of a double tap as cancelled', async () => {
    selectDocument('{}');

    const results = await Promise.all([
      fileService.pickFile(MAX_BYTE_COUNT),
      fileService.pickFile(MAX_BYTE_COUNT),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['ok', 'cancelled']);
  });
});

describe('saveToDirectory', () => {
  it('writes UTF-8 text under the given name', async () => {
    const text = '{"name":"Ігровий ПК 🎮"}';

    expect(await fileService.saveToDirectory('rigs.json', text)).toEqual({ status: 'ok' });
    expect(readSavedFiles()).toEqual({ 'rigs.json': text });
  });

  it('asks for the directory on each export', async () => {
    await fileService.saveToDirectory('first.json', '{}');
    await fileService.saveToDirectory('second.json', '{}');

    expect(Directory.pickDirectoryAsync).toHaveBeenCalledTimes(2);
  });

  it('numbers the name instead of overwriting a file', async () => {
    for (const text of ['first', 'second', 'third']) await fileService.saveToDirectory('rigs.json', text);

    expect(readSavedFiles()).toEqual(
      Platform.OS === 'android'
        ? { 'rigs.json': 'first', 'rigs (1).json': 'second', 'rigs (2).json': 'third' }
        : { 'rigs.json': 'first', 'rigs (2).json': 'second', 'rigs (3).json': 'third' },
    );
  });

  it('keeps a path-like name inside the directory', async () => {
    await fileService.saveToDirectory('../rigs.json', '{}');

    expect(readSavedFiles()).toEqual({ '__rigs.json': '{}' });
  });

  it.each([
    ['ERR_PICKER_CANCELLED', 'cancelled'],
    ['ERR_FILE_PICKING_CANCELLED', 'cancelled'],
    ['ERR_PICKING_IN_PROGRESS', 'cancelled'],
    ['ERR_UNEXPECTED', 'not_writable'],
  ])('reports the picker error %s as %s', async (code, status) => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(createCodedError(code));

    expect(await fileService.saveToDirectory('rigs.json', '{}')).toEqual({ status });
  });

  it('reports a directory that refuses a new file', async () => {
    jest.spyOn(Directory.prototype, 'createFile').mockImplementationOnce(throwIoError);

    expect(await fileService.saveToDirectory('rigs.json', '{}')).toEqual({ status: 'not_writable' });
  });

  it('deletes only the new file when the write fails', async () => {
    await fileService.saveToDirectory('rigs.json', 'earlier backup');
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(throwIoError);

    expect(await fileService.saveToDirectory('rigs.json', '{}')).toEqual({ status: 'not_writable' });
    expect(readSavedFiles()).toEqual({ 'rigs.json': 'earlier backup' });
  });

  it.each([
    ['empty', ''],
    ['truncated', '[1,'],
    ['altered', '[1,3]'],
    ['with trailing bytes', '[1,2]]'],
  ])('deletes a file that reads back %s', async (_description, storedText) => {
    jest.spyOn(File.prototype, 'bytes').mockResolvedValueOnce(Buffer.from(storedText));

    expect(await fileService.saveToDirectory('rigs.json', '[1,2]')).toEqual({ status: 'not_writable' });
    expect(readSavedFiles()).toEqual({});
  });

  it('deletes a file that cannot be read back', async () => {
    jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('I/O error'));

    expect(await fileService.saveToDirectory('rigs.json', '{}')).toEqual({ status: 'not_writable' });
    expect(readSavedFiles()).toEqual({});
  });
});
