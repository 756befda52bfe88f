import '@/tests/support/nativeModules/installMocks';
import { decodedImageCache } from '@/tests/support/nativeModules/expoImage';
import { ImageManipulator } from '@/tests/support/nativeModules/expoImageManipulator';
import { addFile, CACHE_URI, listFileUris, readBytes } from '@/tests/support/nativeModules/memoryFileSystem';
import { decodeMockImage, encodeMockImage, type MockImage } from '@/tests/support/nativeModules/mockImage';
import { unreleasedObjects } from '@/tests/support/nativeModules/sharedObject';

import { encodeBase64Photo, encodePhoto } from './photoEncoder';

function addSourceImage(image: Partial<MockImage> = {}) {
  return addFile(`${CACHE_URI}/source`, encodeMockImage(image));
}

function readImage(uri: string) {
  return decodeMockImage(readBytes(uri));
}

describe('encodePhoto', () => {
  it.each([
    ['a 50-megapixel photo', 8160, 6120],
    ['a 3:4 portrait', 3024, 4032],
    ['a 9:16 portrait', 2268, 4032],
    ['a 16:9 landscape', 3840, 2160],
    ['a photo one pixel over the limit', 1281, 961],
  ])('reduces %s to 1280 × 960', async (_description, width, height) => {
    const uri = await encodePhoto(addSourceImage({ width, height }));

    expect(readImage(uri)).toMatchObject({ width: 1280, height: 960 });
  });

  it('crops a small photo without enlarging it', async () => {
    const uri = await encodePhoto(addSourceImage({ width: 600, height: 1400 }));

    expect(readImage(uri)).toMatchObject({ width: 600, height: 450 });
  });

  it.each([
    [1280, 960],
    [1001, 750],
    [1001, 751],
    [1, 1],
  ])('keeps the size of %i × %i, which is 4:3 within rounding', async (width, height) => {
    const uri = await encodePhoto(addSourceImage({ width, height }));

    expect(readImage(uri)).toMatchObject({ width, height });
  });

  it('converts another format to JPEG', async () => {
    const uri = await encodePhoto(addSourceImage({ format: 'png' }));

    expect(readImage(uri).format).toBe('jpeg');
  });

  it('does not decode a large photo at full size', async () => {
    const sourceUri = addSourceImage({ width: 8160, height: 6120 });

    await encodePhoto(sourceUri);

    expect(decodedImageCache.get(sourceUri)).toMatchObject({ width: 2560, height: 1920 });
  });

  it('releases every native reference', async () => {
    await encodePhoto(addSourceImage());

    expect(unreleasedObjects.size).toBe(0);
  });

  it('releases the decoded image when manipulation fails', async () => {
    jest.spyOn(ImageManipulator, 'manipulate').mockImplementationOnce(() => {
      throw new Error('Out of memory');
    });

    await expect(encodePhoto(addSourceImage())).rejects.toThrow('Out of memory');

    expect(unreleasedObjects.size).toBe(0);
  });
});

describe('encodeBase64Photo', () => {
  const jpegBase64 = encodeMockImage().toString('base64');

  it('leaves only its output in the cache', async () => {
    const uri = await encodeBase64Photo(jpegBase64);

    expect(listFileUris(CACHE_URI)).toEqual([uri]);
  });

  it('does not return an earlier photo from the loader cache', async () => {
    await encodeBase64Photo(encodeMockImage({ content: 'first' }).toString('base64'));

    const uri = await encodeBase64Photo(encodeMockImage({ content: 'second' }).toString('base64'));

    expect(readImage(uri).content).toBe('second');
  });

  it('rejects invalid characters that the iOS base64 writer would skip', async () => {
    const corruptedBase64 = `${jpegBase64.slice(0, 8)}!!!!${jpegBase64.slice(8)}`;

    await expect(encodeBase64Photo(corruptedBase64)).rejects.toThrow(SyntaxError);
  });

  it('rejects a decodable image that is not a JPEG', async () => {
    const pngBase64 = encodeMockImage({ format: 'png' }).toString('base64');

    await expect(encodeBase64Photo(pngBase64)).rejects.toThrow('JPEG signature');
  });

  it('deletes its temporary file when decoding fails', async () => {
    await expect(encodeBase64Photo(jpegBase64.slice(0, 8))).rejects.toThrow('Failed to load');

    expect(listFileUris(CACHE_URI)).toEqual([]);
  });
});
