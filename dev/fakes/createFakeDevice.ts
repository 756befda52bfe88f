import type { Services } from '@/src/data/services/types';

import { createFakeDonations } from './createFakeDonations';
import { createFakeWidget, type FakeWidget } from './createFakeWidget';
import {
  createMemoryFiles,
  createMemoryPhotos,
  createMemorySharing,
  createMemoryStorage,
  type DeviceState,
  JPEG_BASE64_PREFIX,
} from './memoryServices';
import { applyOutcomes, createOutcomes, type Outcomes } from './outcomes';

interface FakeDevice {
  state: DeviceState;
  outcomes: Outcomes;
  widget: FakeWidget;
  services: Services;
}

/** An in-memory phone for tests, which arrange and inspect it through `state` and `outcomes`. */
export function createFakeDevice(): FakeDevice {
  const state: DeviceState = {
    storedValues: new Map(),
    photoFiles: new Map(),
    galleryPhoto: `${JPEG_BASE64_PREFIX}gallery0`,
    pendingPhoto: null,
    pickedFile: null,
    savedFiles: [],
    sharedFiles: [],
    sharedTexts: [],
    sharedImageNames: [],
    clipboard: { text: '' },
    hasOpenedSettings: false,
  };
  const outcomes = createOutcomes();
  const widget = createFakeWidget();
  const services: Services = {
    storage: createMemoryStorage(state),
    photos: createMemoryPhotos(state),
    files: createMemoryFiles(state),
    sharing: createMemorySharing(state),
    widget,
    donations: createFakeDonations(outcomes),
  };
  return { state, outcomes, widget, services: applyOutcomes(services, outcomes) };
}
