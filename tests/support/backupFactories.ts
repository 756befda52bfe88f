import { JPEG_BASE64_PREFIX } from '@/dev/fakes/memoryServices';

import { createDeviceWith, readStoredDocument } from './device';
import { createDocument, createRig } from './factories';

/** Returns base64 that the fake photo service decodes, distinct for each `label`. */
export const createPhoto = (label) => `${JPEG_BASE64_PREFIX}${label}`;

export const createNamedRigs = (...names) => names.map((name) => createRig({ name }));

/** Accepts the fields of `createRig`, or a whole stored rig, and `photoBase64`. */
export function createExportedRig({ photoBase64 = null, ...fields } = {}) {
  const { photoFileName: _photoFileName, ...rig } = createRig(fields);
  return { ...rig, photoBase64 };
}

export function createBackup({ rigs = [], ...fields } = {}) {
  return {
    formatVersion: 1,
    exportedAt: '2026-02-03T12:00:00.000Z',
    rigs: rigs.map(createExportedRig),
    ...fields,
  };
}

/** Returns a device that stores a document of `fields`, and `createPhoto(fileName)` for each rig's photo. */
export function createDeviceWithPhotos(fields = {}) {
  const document = createDocument(fields);
  const device = createDeviceWith(document);
  for (const { photoFileName } of document.rigs) {
    if (photoFileName) device.state.photoFiles.set(photoFileName, createPhoto(photoFileName));
  }
  return device;
}

/** Sets what the file picker returns. A `content` that is not a string is serialized as JSON. */
export function setPickedFile(device, content, encoding = 'utf8') {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  device.state.pickedFile = new Uint8Array(Buffer.from(text, encoding));
}

/** Returns a copy of every stored value and photo file. */
export function copyPersistentState({ state }) {
  return {
    storedValues: Object.fromEntries(state.storedValues),
    photoFiles: Object.fromEntries(state.photoFiles),
  };
}

/** Returns the stored rigs with each photo's content in place of its file name; `undefined` for a missing file. */
export function readRigsWithPhotos(device) {
  return readStoredDocument(device).rigs.map(({ photoFileName, ...rig }) => ({
    ...rig,
    photoBase64: photoFileName && device.state.photoFiles.get(photoFileName),
  }));
}

export const readRigNames = (device) => readStoredDocument(device).rigs.map(({ name }) => name);

export const listPhotoFiles = (device) => [...device.state.photoFiles.keys()];
