import { Directory, File, Paths } from 'expo-file-system';

import { createId } from '@/src/data/createId';
import { photoFileNameSchema } from '@/src/data/schemas/common';

import { tryDeleteFile } from './tryDeleteFile';

/** Resolved on each use because iOS moves the app's container on update. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

/** Throws unless `fileName` is a generated name, because path joining resolves `..`. */
function getPhotoFile(fileName: string): File {
  const validFileName = photoFileNameSchema.parse(fileName);
  return new File(getPhotoDirectory(), validFileName);
}

/** Moves the cache file at `encodedUri` into the photo directory and resolves with its new file name. */
export async function storePhoto(encodedUri: string): Promise<string> {
  const fileName = `${createId()}.jpg`;
  const photoFile = getPhotoFile(fileName);
  try {
    getPhotoDirectory().create({ idempotent: true });
    await new File(encodedUri).move(photoFile);
    return fileName;
  } catch (error) {
    // A move can fall back to copying, which leaves a partial destination when it fails.
    tryDeleteFile(photoFile.uri);
    tryDeleteFile(encodedUri);
    throw error;
  }
}

export function getPhotoUri(fileName: string): string {
  return getPhotoFile(fileName).uri;
}

export async function readPhotoBase64(fileName: string): Promise<string | null> {
  const file = getPhotoFile(fileName);
  return file.exists ? await file.base64() : null;
}

/** Lists only the names that `deletePhoto` accepts. */
export async function listPhotos(): Promise<string[]> {
  const directory = getPhotoDirectory();
  if (!directory.exists) return [];
  return directory
    .list()
    .map((entry) => entry.name)
    .filter((name) => photoFileNameSchema.safeParse(name).success);
}

export async function deletePhoto(fileName: string): Promise<void> {
  const file = getPhotoFile(fileName);
  if (file.exists) file.delete();
}
