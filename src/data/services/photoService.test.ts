import { Linking, Platform } from 'react-native';

import '@/tests/support/nativeModules/installMocks';
import { createCodedError } from '@/tests/support/nativeModules/createCodedError';
import { File } from '@/tests/support/nativeModules/expoFileSystem';
import { decodedImageCache } from '@/tests/support/nativeModules/expoImage';
import {
  createPickerResult,
  getPendingResultAsync,
  launchImageLibraryAsync,
  selectImage,
} from '@/tests/support/nativeModules/expoImagePicker';
import {
  addFile,
  CACHE_URI,
  EXTERNAL_URI,
  fileContents,
  listFileUris,
  readBytes,
} from '@/tests/support/nativeModules/memoryFileSystem';
import { decodeMockImage, encodeMockImage } from '@/tests/support/nativeModules/mockImage';

import { photoService } from './photoService';

const JPEG_BASE64 = encodeMockImage().toString('base64');
const CAMERA_PHOTO = encodeMockImage({ width: 3024, height: 4032, content: 'rig', metadata: 'GPS' });
const NORMALIZED_PHOTO = { format: 'jpeg', width: 1280, height: 960, content: 'rig' };

async function readStoredImages() {
  const fileNames = await photoService.listPhotos();
  return fileNames.map((fileName) => decodeMockImage(readBytes(photoService.getPhotoUri(fileName))));
}

describe('pickPhoto', () => {
  it('stores a cropped and scaled JPEG without metadata', async () => {
    selectImage(CAMERA_PHOTO);

    await photoService.pickPhoto();

    expect(await readStoredImages()).toEqual([NORMALIZED_PHOTO]);
  });

  it('resolves with the name of the stored file', async () => {
    selectImage(CAMERA_PHOTO);

    const result = await photoService.pickPhoto();

    const [fileName] = await photoService.listPhotos();
    expect(result).toStrictEqual({ status: 'ok', fileName });
  });

  it('offers only images, with the 4:3 editor on Android only', async () => {
    await photoService.pickPhoto();

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsEditing: Platform.select({ android: true, ios: false }),
      aspect: [4, 3],
    });
  });

  it('leaves no copy in the cache', async () => {
    selectImage(CAMERA_PHOTO);

    await photoService.pickPhoto();

    expect(listFileUris(CACHE_URI)).toEqual([]);
  });

  it('leaves no copy in the image loader cache', async () => {
    selectImage(CAMERA_PHOTO);

    await photoService.pickPhoto();

    expect(decodedImageCache.size).toBe(0);
  });

  it('succeeds when the cache copy cannot be deleted', async () => {
    selectImage(CAMERA_PHOTO);
    jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('I/O error');
    });

    expect(await photoService.pickPhoto()).toMatchObject({ status: 'ok' });
  });

  it('reports a cancellation', async () => {
    expect(await photoService.pickPhoto()).toEqual({ status: 'cancelled' });
  });

  it.each(['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_PHOTO_LIBRARY_PERMISSION'])(
    'reports %s as a denied permission',
    async (code) => {
      launchImageLibraryAsync.mockRejectedValueOnce(createCodedError(code));

      expect(await photoService.pickPhoto()).toEqual({ status: 'permission_denied' });
    },
  );

  it.each(['ERR_FAILED_TO_PICK_MEDIA', 'ERR_PERMISSIONS_MODULE_NOT_FOUND'])('rejects on %s', async (code) => {
    launchImageLibraryAsync.mockRejectedValueOnce(createCodedError(code));

    await expect(photoService.pickPhoto()).rejects.toMatchObject({ code });
  });

  it('does not report a file system permission error as denied gallery access', async () => {
    selectImage(CAMERA_PHOTO);
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(createCodedError('ERR_INVALID_PERMISSION'));

    await expect(photoService.pickPhoto()).rejects.toMatchObject({ code: 'ERR_INVALID_PERMISSION' });
  });

  it('rejects an undecodable image and leaves no file', async () => {
    selectImage('not an image');

    await expect(photoService.pickPhoto()).rejects.toThrow('Failed to load');

    expect(fileContents.size).toBe(0);
  });

  it('rejects an animated image on Android and stores one frame on iOS', async () => {
    selectImage(encodeMockImage({ format: 'gif', isAnimated: true }));

    const [{ status }] = await Promise.allSettled([photoService.pickPhoto()]);

    expect(status).toBe(Platform.select({ android: 'rejected', ios: 'fulfilled' }));
  });

  it('does not delete the original of an unknown media type', async () => {
    const uri = addFile(`${EXTERNAL_URI}/original`, CAMERA_PHOTO);
    launchImageLibraryAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [{ type: null, uri, width: 0, height: 0 }],
    });

    await expect(photoService.pickPhoto()).rejects.toThrow('asset.type');

    expect(listFileUris(EXTERNAL_URI)).toEqual([uri]);
  });
});

describe('recoverPendingPhoto', () => {
  it('reports a cancellation when no result is pending', async () => {
    expect(await photoService.recoverPendingPhoto()).toEqual({ status: 'cancelled' });
  });

  it('crops and stores a photo that never reached the editor', async () => {
    getPendingResultAsync.mockResolvedValueOnce(createPickerResult(CAMERA_PHOTO));

    expect(await photoService.recoverPendingPhoto()).toMatchObject({ status: 'ok' });
    expect(await readStoredImages()).toEqual([NORMALIZED_PHOTO]);
  });

  it('reports a pending permission error', async () => {
    getPendingResultAsync.mockResolvedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS', message: '' });

    expect(await photoService.recoverPendingPhoto()).toEqual({ status: 'permission_denied' });
  });

  it('rejects on any other pending error', async () => {
    getPendingResultAsync.mockResolvedValueOnce({ code: 'ERR_FAILED_TO_READ_FILE', message: '' });

    await expect(photoService.recoverPendingPhoto()).rejects.toThrow('ERR_FAILED_TO_READ_FILE');
  });
});

describe('importPhoto', () => {
  it('stores a cropped and scaled JPEG without metadata', async () => {
    await photoService.importPhoto(CAMERA_PHOTO.toString('base64'));

    expect(await readStoredImages()).toEqual([NORMALIZED_PHOTO]);
  });

  it('stores concurrent imports separately', async () => {
    const photos = ['first', 'second'].map((content) => encodeMockImage({ content }).toString('base64'));

    const fileNames = await Promise.all(photos.map(photoService.importPhoto));

    expect(await Promise.all(fileNames.map(photoService.readPhotoBase64))).toEqual(photos);
  });

  it('rejects when the temporary file cannot be written', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('Disk full');
    });

    await expect(photoService.importPhoto(JPEG_BASE64)).rejects.toThrow('Disk full');
  });
});

describe('canDecodePhoto', () => {
  it.each([
    ['a JPEG', true, JPEG_BASE64],
    ['a truncated JPEG', false, JPEG_BASE64.slice(0, 8)],
    ['a GIF', false, encodeMockImage({ format: 'gif' }).toString('base64')],
    ['a path', false, '../private.jpg'],
    ['an empty string', false, ''],
  ])('for %s resolves %s', async (_description, expected, base64) => {
    expect(await photoService.canDecodePhoto(base64)).toBe(expected);
  });

  it('leaves no file', async () => {
    await photoService.canDecodePhoto(JPEG_BASE64);

    expect(fileContents.size).toBe(0);
  });
});

it('opens the system settings of the app', async () => {
  await photoService.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
