import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { getErrorCode } from './getErrorCode';
import { deletePhoto, getPhotoUri, listPhotos, readPhotoBase64, storePhoto } from './photoDirectory';
import { encodeBase64Photo, encodePhoto } from './photoEncoder';
import { PHOTO_ASPECT } from './photoGeometry';
import { tryDeleteFile } from './tryDeleteFile';
import type { PhotoPickResult, PhotoService } from './types';

/** Matches a code such as `ERR_USER_REJECTED_PERMISSIONS`. */
const PERMISSION_ERROR_CODE_PATTERN = /_PERMISSIONS?$/;

async function storePickerResult(result: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  // For an unknown media type Android returns the user's original, not a copy. It must not be deleted.
  if (asset.type !== 'image') throw new Error(`Expected asset.type to be image, received ${asset.type}`);

  try {
    return { status: 'ok', fileName: await storePhoto(await encodePhoto(asset.uri)) };
  } finally {
    // The picker's copy and, on iOS, the image loader's cached copy keep the EXIF and GPS metadata.
    tryDeleteFile(asset.uri);
    await Image.clearDiskCache();
  }
}

/** Requests no permission, because the system picker needs none. */
async function pickPhoto(): Promise<PhotoPickResult> {
  let result: ImagePicker.ImagePickerResult;
  try {
    result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      // The iOS editor ignores `aspect` and crops to a square.
      allowsEditing: Platform.OS === 'android',
      aspect: [PHOTO_ASPECT.width, PHOTO_ASPECT.height],
    });
  } catch (error) {
    if (PERMISSION_ERROR_CODE_PATTERN.test(getErrorCode(error))) return { status: 'permission_denied' };
    throw error;
  }
  return storePickerResult(result);
}

async function recoverPendingPhoto(): Promise<PhotoPickResult> {
  const result = await ImagePicker.getPendingResultAsync();
  if (!result) return { status: 'cancelled' };
  if (!('code' in result)) return storePickerResult(result);
  if (PERMISSION_ERROR_CODE_PATTERN.test(result.code)) return { status: 'permission_denied' };
  throw new Error(`Pending image picker result has code ${result.code}: ${result.message}`);
}

async function canDecodePhoto(base64: string): Promise<boolean> {
  try {
    tryDeleteFile(await encodeBase64Photo(base64));
    return true;
  } catch {
    return false;
  }
}

async function importPhoto(base64: string): Promise<string> {
  return storePhoto(await encodeBase64Photo(base64));
}

export const photoService: PhotoService = {
  pickPhoto,
  recoverPendingPhoto,
  canDecodePhoto,
  importPhoto,
  readPhotoBase64,
  getPhotoUri,
  listPhotos,
  deletePhoto,
  openSystemSettings: () => Linking.openSettings(),
};
