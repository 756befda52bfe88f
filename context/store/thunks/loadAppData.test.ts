import { writeDraft } from '@/src/data/storage/draftStorage';
import { DOCUMENT_KEY, getDraftStorageKey, UNREADABLE_DOCUMENT_KEY } from '@/src/data/storage/storageKeys';
import {
  copyPersistentState,
  createDeviceWithPhotos,
  createPhoto,
  listPhotoFiles,
  readRigNames,
} from '@/tests/support/backupFactories';
import { createRig } from '@/tests/support/factories';
import { createNewDraft, launchStore } from '@/tests/support/launchStore';
import { rejectReads } from '@/tests/support/rejectReads';

import { selectLoadFailure } from '../documentSlice';
import { selectDrafts } from '../draftsSlice';
import { resetUnreadableDocument, saveRig } from './documentThunks';
import { loadAppData } from './loadAppData';

let device;
let storage;

beforeEach(() => {
  device = createDeviceWithPhotos({ rigs: [createRig({ name: 'Desk PC', photoFileName: 'desk.jpg' })] });
  device.state.photoFiles.set('other.jpg', createPhoto('other'));
  storage = device.services.storage;
});

async function launchAfterTransientReadFailure() {
  const getItemSpy = rejectReads(storage, DOCUMENT_KEY);
  const store = await launchStore(device);
  getItemSpy.mockRestore();
  return store;
}

describe('cleanup at launch', () => {
  it('deletes a photo that nothing refers to', async () => {
    await launchStore(device);

    expect(listPhotoFiles(device)).toEqual(['desk.jpg']);
  });

  it.each([
    [
      'a draft refers to the photo',
      () => writeDraft(storage, { ...createNewDraft(''), photoFileName: 'other.jpg' }),
    ],
    ['a draft cannot be read', () => rejectReads(storage, getDraftStorageKey('new'))],
    ['the document is absent', () => storage.removeItem(DOCUMENT_KEY)],
    ['the document is invalid', () => storage.setItem(DOCUMENT_KEY, '{')],
    ['the document cannot be read', () => rejectReads(storage, DOCUMENT_KEY)],
    [
      'a copy of unreadable data exists, even an empty one',
      () => storage.setItem(UNREADABLE_DOCUMENT_KEY, ''),
    ],
    ['the read of that copy fails', () => rejectReads(storage, UNREADABLE_DOCUMENT_KEY)],
  ])('changes nothing when %s', async (_name, arrangeDevice) => {
    await arrangeDevice();
    const initialState = copyPersistentState(device);

    await launchStore(device);

    expect(copyPersistentState(device)).toEqual(initialState);
  });

  it('deletes the cached files of earlier shares', async () => {
    await device.services.sharing.shareJsonFile('rigfolio.json', '{}');

    await launchStore(device);

    expect(device.state.sharedFiles).toEqual([]);
  });
});

describe('after a load failure', () => {
  it('refuses an ordinary save', async () => {
    const store = await launchAfterTransientReadFailure();

    expect(await store.dispatch(saveRig(createNewDraft('Studio')))).toBe('write_failed');
    expect(readRigNames(device)).toEqual(['Desk PC']);
  });

  it('does not treat the null that iOS returns on a retry as a fresh install', async () => {
    const store = await launchAfterTransientReadFailure();
    jest.spyOn(storage, 'getItem').mockResolvedValue(null);

    expect(await store.dispatch(loadAppData())).toBe(false);
    expect(selectLoadFailure(store.getState())).toEqual({ status: 'read_failed' });
  });

  it('keeps the raw text when the read of a retry fails', async () => {
    await storage.setItem(DOCUMENT_KEY, '{');
    const store = await launchStore(device);
    rejectReads(storage, DOCUMENT_KEY);

    await store.dispatch(loadAppData());

    expect(selectLoadFailure(store.getState())).toEqual({ status: 'invalid', rawText: '{' });
  });
});

describe('starting over', () => {
  it('keeps a copy of a document whose read failed only at launch', async () => {
    const documentText = await storage.getItem(DOCUMENT_KEY);
    const store = await launchAfterTransientReadFailure();

    await store.dispatch(resetUnreadableDocument());

    expect(await storage.getItem(UNREADABLE_DOCUMENT_KEY)).toBe(documentText);
  });

  it('keeps the photos of a document that was copied while the first copy key could not be read', async () => {
    await storage.setItem(DOCUMENT_KEY, '{');
    const store = await launchStore(device);
    const getItemSpy = rejectReads(storage, UNREADABLE_DOCUMENT_KEY);
    expect(await store.dispatch(resetUnreadableDocument())).toBe('ok');
    getItemSpy.mockRestore();

    await launchStore(device);

    expect(listPhotoFiles(device)).toEqual(['desk.jpg', 'other.jpg']);
  });

  it('keeps the rigs when a retry has succeeded meanwhile', async () => {
    const store = await launchAfterTransientReadFailure();
    await store.dispatch(loadAppData());

    await store.dispatch(resetUnreadableDocument());

    expect(readRigNames(device)).toEqual(['Desk PC']);
  });

  it('offers the unsaved draft of a new rig again', async () => {
    await writeDraft(storage, createNewDraft('Studio'));
    const store = await launchAfterTransientReadFailure();

    await store.dispatch(resetUnreadableDocument());

    expect(selectDrafts(store.getState())).toMatchObject([{ name: 'Studio' }]);
  });
});
