// Import this module before a device service. It mocks their native modules and resets them for each test.

import { resetStorage } from './asyncStorage';
import { resetClipboard } from './expoClipboard';
import { decodedImageCache } from './expoImage';
import { resetFileSystem } from './memoryFileSystem';
import { unreleasedObjects } from './sharedObject';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./asyncStorage'));
jest.mock('expo-clipboard', () => jest.requireActual('./expoClipboard'));
jest.mock('expo-document-picker', () => jest.requireActual('./expoDocumentPicker'));
jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystem'));
jest.mock('expo-image', () => jest.requireActual('./expoImage'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./expoImageManipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('./expoImagePicker'));
jest.mock('expo-sharing', () => jest.requireActual('./expoSharing'));
jest.mock('react-native-view-shot', () => jest.requireActual('./viewShot'));

beforeEach(() => {
  jest.clearAllMocks();
  resetStorage();
  resetClipboard();
  resetFileSystem();
  decodedImageCache.clear();
  unreleasedObjects.clear();
});
