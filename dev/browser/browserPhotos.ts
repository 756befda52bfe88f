import { createId } from '@/src/data/createId';
import { getCropRectangle, MAX_PHOTO_SIZE } from '@/src/data/services/photoGeometry';
import type { PhotoService } from '@/src/data/services/types';

import { chooseFile } from './fileDialogs';

const KEY_PREFIX = 'photo:';
const DATA_URI_PREFIX = 'data:image/jpeg;base64,';
const JPEG_QUALITY = 0.8;

async function decodeBase64(base64: string): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]));
}

function storePhoto(bitmap: ImageBitmap): string {
  const { originX, originY, width, height } = getCropRectangle(bitmap);
  const scale = Math.min(1, MAX_PHOTO_SIZE.width / width);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  });
  canvas
    .getContext('2d')
    ?.drawImage(bitmap, originX, originY, width, height, 0, 0, canvas.width, canvas.height);

  const fileName = `${createId()}.jpg`;
  localStorage.setItem(
    KEY_PREFIX + fileName,
    canvas.toDataURL('image/jpeg', JPEG_QUALITY).slice(DATA_URI_PREFIX.length),
  );
  return fileName;
}

/** Keeps photos in localStorage, cropped and re-encoded by a canvas. */
export const browserPhotos: PhotoService = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file
      ? { status: 'ok', fileName: storePhoto(await createImageBitmap(file)) }
      : { status: 'cancelled' };
  },
  recoverPendingPhoto: async () => ({ status: 'cancelled' }),
  canDecodePhoto: (base64) =>
    decodeBase64(base64).then(
      () => true,
      () => false,
    ),
  importPhoto: async (base64) => storePhoto(await decodeBase64(base64)),
  readPhotoBase64: async (fileName) => localStorage.getItem(KEY_PREFIX + fileName),
  getPhotoUri: (fileName) => DATA_URI_PREFIX + (localStorage.getItem(KEY_PREFIX + fileName) ?? ''),
  listPhotos: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  deletePhoto: async (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  openSystemSettings: async () => console.info('A phone opens the system settings here.'),
};
