import { fromBase64 } from '@exodus/bytes/base64.js';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { createId } from '@/src/data/createId';

import { getCropRectangle, MAX_PHOTO_SIZE } from './photoGeometry';
import { tryDeleteFile } from './tryDeleteFile';

/** Bounds a decoded bitmap to 26 MB, and leaves a 9:16 portrait wide enough for a full-size crop. */
const MAX_DECODED_EDGE_PIXELS = 2 * MAX_PHOTO_SIZE.width;
const JPEG_QUALITY = 0.85;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/**
 * Encodes the image at `sourceUri` as a 4:3 JPEG within `MAX_PHOTO_SIZE`. Only pixels are encoded, so
 * EXIF and GPS metadata are dropped. Resolves with a cache URI that the caller moves or deletes.
 */
export async function encodePhoto(sourceUri: string): Promise<string> {
  // `manipulate(sourceUri)` would decode at full size: about 200 MB for 50 megapixels.
  const sourceImage = await Image.loadAsync(sourceUri, {
    maxWidth: MAX_DECODED_EDGE_PIXELS,
    maxHeight: MAX_DECODED_EDGE_PIXELS,
  });
  const nativeReferences: { release(): void }[] = [sourceImage];
  try {
    const context = ImageManipulator.manipulate(sourceImage);
    nativeReferences.push(context);

    // `sourceImage` reports a logical size; only a rendered image reports upright pixels.
    const uprightImage = await context.renderAsync();
    nativeReferences.push(uprightImage);

    const cropRectangle = getCropRectangle(uprightImage);
    context.crop(cropRectangle);
    if (cropRectangle.width > MAX_PHOTO_SIZE.width) context.resize(MAX_PHOTO_SIZE);
    const outputImage = await context.renderAsync();
    nativeReferences.push(outputImage);

    const { uri } = await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    nativeReferences.forEach((reference) => reference.release());
  }
}

/** Runs `encodePhoto` on a base64 JPEG. Rejects invalid base64 and every other image format. */
export async function encodeBase64Photo(base64: string): Promise<string> {
  // Decoded here because the native base64 writer on iOS skips invalid characters.
  const bytes = fromBase64(base64);
  if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new Error('base64 does not start with the JPEG signature FF D8 FF');
  }

  // The image loader caches by URI, so a reused name would return an earlier photo.
  const sourceFile = new File(Paths.cache, `${createId()}.jpg`);
  try {
    sourceFile.write(bytes);
    return await encodePhoto(sourceFile.uri);
  } finally {
    tryDeleteFile(sourceFile.uri);
  }
}
