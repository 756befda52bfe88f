import { createDraftFromRig } from '@/src/utils/rig/rigDraft';
import { createDeviceWithPhotos, createNamedRigs, readRigNames } from '@/tests/support/backupFactories';
import { readStoredDocument } from '@/tests/support/device';
import { createProfile } from '@/tests/support/factories';
import { createNewDraft, launchStore } from '@/tests/support/launchStore';

import { selectDocument, selectSettings } from '../documentSlice';
import { selectDrafts } from '../draftsSlice';
import { deleteProfile, deleteRig, saveProfile, saveRig, saveSettings } from './documentThunks';
import { updateDraft } from './draftThunks';
import { exportBackup } from './exportThunks';

const [deskPc, laptop] = createNamedRigs('Desk PC', 'Laptop');
const profile = createProfile();

let device;
let store;

beforeEach(async () => {
  device = createDeviceWithPhotos({ rigs: [deskPc, laptop], profiles: [profile] });
  store = await launchStore(device);
});

const dispatchConcurrently = (...thunks) => Promise.all(thunks.map((thunk) => store.dispatch(thunk)));

describe('overlapping saves', () => {
  it('keep every change', async () => {
    await dispatchConcurrently(
      saveRig({ ...createDraftFromRig(deskPc), name: 'Renamed PC' }),
      deleteRig(laptop.id),
      saveProfile({ ...profile, title: 'Renamed game' }),
      saveSettings({ theme: 'red' }),
    );

    expect(readStoredDocument(device)).toMatchObject({
      rigs: [{ name: 'Renamed PC' }],
      profiles: [{ title: 'Renamed game' }],
      settings: { theme: 'red' },
    });
  });

  it('never make a fourth rig', async () => {
    const statuses = await dispatchConcurrently(
      saveRig(createNewDraft('Third')),
      saveRig(createNewDraft('Fourth')),
    );

    expect(statuses).toEqual(['ok', 'rig_limit']);
    expect(readRigNames(device)).toEqual(['Desk PC', 'Laptop', 'Third']);
  });

  it('do not carry a failed change into the next write', async () => {
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    const statuses = await dispatchConcurrently(deleteRig(laptop.id), saveSettings({ theme: 'red' }));

    expect(statuses).toEqual(['write_failed', 'ok']);
    expect(readRigNames(device)).toEqual(['Desk PC', 'Laptop']);
    expect(selectDocument(store.getState())).toEqual(readStoredDocument(device));
  });
});

describe('a double tap', () => {
  it('on Save makes one rig', async () => {
    const draft = createNewDraft('Third');

    expect(await dispatchConcurrently(saveRig(draft), saveRig(draft))).toEqual(['ok', 'ok']);
    expect(readRigNames(device)).toEqual(['Desk PC', 'Laptop', 'Third']);
  });

  it('on Delete removes one rig', async () => {
    await dispatchConcurrently(deleteRig(deskPc.id), deleteRig(deskPc.id));

    expect(readRigNames(device)).toEqual(['Laptop']);
  });
});

describe.each([
  ['saving a rig', saveRig({ ...createDraftFromRig(deskPc), name: 'Den' })],
  ['deleting a rig', deleteRig(deskPc.id)],
])('%s', (_name, thunk) => {
  beforeEach(() => store.dispatch(updateDraft(createDraftFromRig(deskPc), () => ({ name: 'Den' }))));

  it('changes the document and removes the draft in one store update', async () => {
    const listener = jest.fn();
    store.subscribe(listener);

    await store.dispatch(thunk);

    expect(selectDrafts(store.getState())).toEqual([]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('resolves without waiting for the stored draft to be removed', async () => {
    jest.spyOn(device.services.storage, 'removeItem').mockReturnValue(new Promise(() => {}));

    expect(await store.dispatch(thunk)).toBe('ok');
  });
});

describe('hasChangedSinceBackup', () => {
  it.each([
    [true, 'saving a rig', saveRig(createNewDraft('Third'))],
    [true, 'deleting a rig', deleteRig(laptop.id)],
    [true, 'saving a profile', saveProfile(createProfile())],
    [true, 'deleting a profile', deleteProfile(profile.id)],
    [false, 'changing the theme', saveSettings({ theme: 'red' })],
  ])('is %s after %s', async (expected, _name, thunk) => {
    await store.dispatch(exportBackup(null, 'directory'));

    await store.dispatch(thunk);

    expect(selectSettings(store.getState()).hasChangedSinceBackup).toBe(expected);
  });

  it('leaves the settings reference unchanged once it is true', async () => {
    await store.dispatch(saveProfile(createProfile()));
    const settings = selectSettings(store.getState());

    await store.dispatch(saveProfile(createProfile()));

    expect(selectSettings(store.getState())).toBe(settings);
  });

  it('stays true for a change that an export in progress does not hold', async () => {
    await dispatchConcurrently(exportBackup(null, 'directory'), saveRig(createNewDraft('Third')));

    expect(JSON.parse(device.state.savedFiles[0].text).rigs).toHaveLength(2);
    expect(selectSettings(store.getState()).hasChangedSinceBackup).toBe(true);
  });
});
