import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import { DOCUMENT_KEY } from '@/src/data/storage/storageKeys';

/** Returns a fake device that stores `document`; `null` is a fresh install. */
export function createDeviceWith(document) {
  const device = createFakeDevice();
  if (document) device.state.storedValues.set(DOCUMENT_KEY, JSON.stringify(document));
  return device;
}

export function readStoredDocument(device) {
  return JSON.parse(device.state.storedValues.get(DOCUMENT_KEY) ?? 'null');
}
