import type { FileService, PhotoService, SharingService, StorageService } from '@/src/data/services/types';

/** Every base64 JPEG starts with this; the memory photo service decodes nothing else. */
export const JPEG_BASE64_PREFIX = '/9j/';

interface TextFile {
  fileName: string;
  text: string;
}

/** What a phone holds outside the app's memory. It survives a simulated restart. */
export interface DeviceState {
  storedValues: Map<string, string>;
  /** Base64 content by file name. */
  photoFiles: Map<string, string>;
  /** Base64 of the photo that the gallery returns; `null` cancels. */
  galleryPhoto: string | null;
  /** Base64 of a photo that was picked while Android destroyed the app. */
  pendingPhoto: string | null;
  /** What the file picker returns; `null` cancels. */
  pickedFile: Uint8Array | null;
  savedFiles: TextFile[];
  sharedFiles: TextFile[];
  sharedTexts: string[];
  sharedImageNames: string[];
  clipboard: { text: string; hasImage?: boolean };
  hasOpenedSettings: boolean;
}

export function createMemoryStorage({ storedValues }: DeviceState): StorageService {
  return {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
    removeItem: async (key) => void storedValues.delete(key),
  };
}

let photoCount = 0;

export function createMemoryPhotos(device: DeviceState): PhotoService {
  function storePhoto(base64: string): string {
    if (!base64.startsWith(JPEG_BASE64_PREFIX)) throw new Error('base64 does not encode a JPEG');
    photoCount += 1;
    const fileName = `generated-${photoCount}.jpg`;
    device.photoFiles.set(fileName, base64);
    return fileName;
  }

  const storePick = async (base64: string | null): ReturnType<PhotoService['pickPhoto']> =>
    base64 === null ? { status: 'cancelled' } : { status: 'ok', fileName: storePhoto(base64) };

  return {
    pickPhoto: () => storePick(device.galleryPhoto),
    recoverPendingPhoto: () => storePick(device.pendingPhoto),
    canDecodePhoto: async (base64) => base64.startsWith(JPEG_BASE64_PREFIX),
    importPhoto: async (base64) => storePhoto(base64),
    readPhotoBase64: async (fileName) => device.photoFiles.get(fileName) ?? null,
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    listPhotos: async () => [...device.photoFiles.keys()],
    deletePhoto: async (fileName) => void device.photoFiles.delete(fileName),
    async openSystemSettings() {
      device.hasOpenedSettings = true;
    },
  };
}

export function createMemoryFiles(device: DeviceState): FileService {
  return {
    async pickFile(maxByteCount) {
      const bytes = device.pickedFile;
      if (bytes === null) return { status: 'cancelled' };
      return bytes.length > maxByteCount ? { status: 'too_large' } : { status: 'ok', bytes };
    },
    async saveToDirectory(fileName, text) {
      device.savedFiles.push({ fileName, text });
      return { status: 'ok' };
    },
  };
}

export function createMemorySharing(device: DeviceState): SharingService {
  return {
    shareText: async (text) => void device.sharedTexts.push(text),
    shareJsonFile: async (fileName, text) => void device.sharedFiles.push({ fileName, text }),
    shareImage: async (_viewRef, fileName) => void device.sharedImageNames.push(fileName),
    async deleteSharedFiles() {
      device.sharedFiles = [];
    },
    async copyText(text) {
      device.clipboard = { text };
    },
    async copyImage() {
      device.clipboard = { text: '', hasImage: true };
    },
    readClipboardText: async () => device.clipboard.text,
  };
}
