import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { WidgetSnapshot } from '../schemas/widgetSnapshot';

// A call resolves with a status for each outcome the user can cause, and rejects on any other failure.

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PhotoPickResult =
  { status: 'ok'; fileName: string } | { status: 'cancelled' | 'permission_denied' };

/** Every stored photo is a 4:3 JPEG without metadata, under a generated file name. */
export interface PhotoService {
  /** Opens the gallery and stores the chosen photo. */
  pickPhoto(): Promise<PhotoPickResult>;
  /** Stores the photo of a pick during which Android destroyed the activity; `cancelled` without one. */
  recoverPendingPhoto(): Promise<PhotoPickResult>;
  /** Resolves whether `importPhoto` can decode `base64`. Stores nothing and never rejects. */
  canDecodePhoto(base64: string): Promise<boolean>;
  /** Stores a base64 JPEG and resolves with its file name. */
  importPhoto(base64: string): Promise<string>;
  /** Resolves `null` when the file is missing. */
  readPhotoBase64(fileName: string): Promise<string | null>;
  /** Returns a URI for display. Loading it fails when the file is missing. */
  getPhotoUri(fileName: string): string;
  listPhotos(): Promise<string[]>;
  /** A missing file is not an error. */
  deletePhoto(fileName: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export type FilePickResult = { status: 'ok'; bytes: Uint8Array } | { status: 'cancelled' | 'too_large' };
export type FileSaveResult = { status: 'ok' | 'cancelled' | 'not_writable' };

export interface FileService {
  /** Opens the file picker. A file over `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<FilePickResult>;
  /** Asks for a directory and writes a new JSON file there. `ok` means it was read back unchanged. */
  saveToDirectory(fileName: string, text: string): Promise<FileSaveResult>;
}

/** The share sheet resolves identically on success and cancellation, so these calls report neither. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Shares a PNG capture of `viewRef`. */
  shareImage(viewRef: RefObject<View | null>, fileName: string): Promise<void>;
  /** Deletes the cached files of earlier shares. Receivers may read late, so this runs at launch. */
  deleteSharedFiles(): Promise<void>;
  copyText(text: string): Promise<void>;
  copyImage(viewRef: RefObject<View | null>): Promise<void>;
  /** Resolves an empty string when the clipboard holds no text or the user refuses access. */
  readClipboardText(): Promise<string>;
}

export interface WidgetService {
  update(snapshot: WidgetSnapshot): Promise<void>;
}

export interface DonationTier {
  id: 'small' | 'medium' | 'large';
  /** Formatted by the store in the buyer's currency. */
  price: string;
}

export type DonationTiersResult = { status: 'ok'; tiers: DonationTier[] } | { status: 'unavailable' };
export type DonationResult = { status: 'ok' | 'cancelled' | 'failed' | 'unavailable' };

export interface Donations {
  loadTiers(): Promise<DonationTiersResult>;
  buy(tierId: DonationTier['id']): Promise<DonationResult>;
}

export interface Services {
  storage: StorageService;
  photos: PhotoService;
  files: FileService;
  sharing: SharingService;
  widget: WidgetService;
  donations: Donations;
}
