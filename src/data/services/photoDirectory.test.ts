import '@/tests/support/nativeModules/installMocks';
import { Directory, File, Paths } from '@/tests/support/nativeModules/expoFileSystem';
import {
  addFile,
  CACHE_URI,
  DOCUMENT_URI,
  listFileUris,
} from '@/tests/support/nativeModules/memoryFileSystem';

import { deletePhoto, getPhotoUri, listPhotos, readPhotoBase64, storePhoto } from './photoDirectory';

function addEncodedFile() {
  return addFile(`${CACHE_URI}/encoded.jpg`, 'pixels');
}

it('stores a photo in the document directory', async () => {
  const fileName = await storePhoto(addEncodedFile());

  expect(listFileUris(DOCUMENT_URI)).toEqual([getPhotoUri(fileName)]);
});

it('does not reuse the name of a deleted photo', async () => {
  const deletedFileName = await storePhoto(addEncodedFile());
  await deletePhoto(deletedFileName);

  expect(await storePhoto(addEncodedFile())).not.toBe(deletedFileName);
});

it('leaves no file when a move fails partway', async () => {
  jest.spyOn(File.prototype, 'move').mockImplementationOnce(async (destination) => {
    destination.write('pix');
    throw new Error('Disk full');
  });

  await expect(storePhoto(addEncodedFile())).rejects.toThrow('Disk full');

  expect([...listFileUris(DOCUMENT_URI), ...listFileUris(CACHE_URI)]).toEqual([]);
});

it('resolves a file name against the current app container', async () => {
  const fileName = await storePhoto(addEncodedFile());
  jest.spyOn(Paths, 'document', 'get').mockReturnValueOnce(new Directory('file:///moved/documents'));

  expect(getPhotoUri(fileName)).toBe(`file:///moved/documents/photos/${fileName}`);
});

it('reads a photo as base64', async () => {
  const fileName = await storePhoto(addEncodedFile());

  expect(await readPhotoBase64(fileName)).toBe(btoa('pixels'));
});

it('reads a missing photo as null', async () => {
  expect(await readPhotoBase64('missing.jpg')).toBeNull();
});

it('rejects a failed read instead of reporting a missing photo', async () => {
  const fileName = await storePhoto(addEncodedFile());
  jest.spyOn(File.prototype, 'base64').mockRejectedValueOnce(new Error('I/O error'));

  await expect(readPhotoBase64(fileName)).rejects.toThrow('I/O error');
});

it('lists no photos before the directory exists', async () => {
  expect(await listPhotos()).toEqual([]);
});

it('lists only photo file names', async () => {
  const fileName = await storePhoto(addEncodedFile());
  addFile(`${DOCUMENT_URI}/photos/.DS_Store`, '');

  expect(await listPhotos()).toEqual([fileName]);
});

it('deletes only the named photo', async () => {
  const deletedFileName = await storePhoto(addEncodedFile());
  const keptFileName = await storePhoto(addEncodedFile());

  await deletePhoto(deletedFileName);

  expect(await listPhotos()).toEqual([keptFileName]);
});

it('ignores the deletion of a missing photo', async () => {
  await expect(deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

describe.each(['../private.jpg', `${DOCUMENT_URI}/private.jpg`, '..%2Fprivate.jpg', ''])(
  'with the file name "%s"',
  (fileName) => {
    const privateUri = `${DOCUMENT_URI}/private.jpg`;

    beforeEach(() => {
      addFile(privateUri, 'private');
    });

    it('builds no URI', () => {
      expect(() => getPhotoUri(fileName)).toThrow('invalid_format');
    });

    it('reads nothing', async () => {
      await expect(readPhotoBase64(fileName)).rejects.toThrow('invalid_format');
    });

    it('deletes nothing', async () => {
      await expect(deletePhoto(fileName)).rejects.toThrow('invalid_format');

      expect(listFileUris(DOCUMENT_URI)).toEqual([privateUri]);
    });
  },
);
