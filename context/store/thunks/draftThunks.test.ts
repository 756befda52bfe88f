import { NEW_RIG_DRAFT_KEY } from '@/src/data/schemas/rigDraft';
import { DOCUMENT_KEY } from '@/src/data/storage/storageKeys';
import { createDraftFromRig } from '@/src/utils/rig/rigDraft';
import {
  createDeviceWithPhotos,
  createPhoto,
  listPhotoFiles,
  readRigsWithPhotos,
} from '@/tests/support/backupFactories';
import { createRig } from '@/tests/support/factories';
import { createNewDraft, launchStore, waitForCleanup } from '@/tests/support/launchStore';

import { selectDrafts } from '../draftsSlice';
import { deleteRig, saveRig } from './documentThunks';
import { discardDraft, pickDraftPhoto, updateDraft } from './draftThunks';

const rig = createRig({ name: 'Desk PC', photoFileName: 'desk.jpg' });
const rigDraft = createDraftFromRig(rig);
const newDraft = createNewDraft('');

let device;
let store;

beforeEach(async () => {
  device = createDeviceWithPhotos({ rigs: [rig] });
  store = await launchStore(device);
});

const renameDraft = (draft, name) => store.dispatch(updateDraft(draft, () => ({ name })));
const listStorageKeys = () => [...device.state.storedValues.keys()];

async function getDraftsAfterRestart() {
  return selectDrafts((await launchStore(device)).getState());
}

describe('a draft', () => {
  it('survives a restart, one for each editor', async () => {
    await Promise.all([
      renameDraft(newDraft, 'St'),
      renameDraft(newDraft, 'Studio'),
      renameDraft(rigDraft, 'Den'),
    ]);

    expect(await getDraftsAfterRestart()).toMatchObject([{ name: 'Studio' }, { name: 'Den' }]);
  });

  it('survives a failed save', async () => {
    await renameDraft(rigDraft, 'Den');
    device.outcomes.storageWrite = 'failed';

    await store.dispatch(saveRig({ ...rigDraft, name: 'Den' }));

    expect(await getDraftsAfterRestart()).toMatchObject([{ name: 'Den' }]);
  });

  it.each([
    ['its change is undone', () => renameDraft(rigDraft, 'Desk PC')],
    ['it is discarded', () => store.dispatch(discardDraft(rig.id))],
    ['it is saved', () => store.dispatch(saveRig({ ...rigDraft, name: 'Den' }))],
    ['its rig is deleted', () => store.dispatch(deleteRig(rig.id))],
  ])('is removed when %s', async (_name, runAction) => {
    await renameDraft(rigDraft, 'Den');

    await runAction();
    await waitForCleanup();

    expect(listStorageKeys()).toEqual([DOCUMENT_KEY]);
  });

  it('is not written again by a restart', async () => {
    await renameDraft(rigDraft, 'Den');
    const setItemSpy = jest.spyOn(device.services.storage, 'setItem');

    await launchStore(device);

    expect(setItemSpy).not.toHaveBeenCalled();
  });

  it.each([
    ['a new rig', newDraft],
    ['an existing rig', rigDraft],
  ])('of %s is not offered again when it was saved but could not be removed', async (_name, draft) => {
    await renameDraft(draft, 'Studio ');
    jest.spyOn(device.services.storage, 'removeItem').mockRejectedValueOnce(new Error('I/O error'));

    await store.dispatch(saveRig({ ...draft, name: 'Studio ' }));
    await waitForCleanup();

    expect(await getDraftsAfterRestart()).toEqual([]);
  });
});

describe("a draft's photo", () => {
  it("is deleted on discard, while the saved rig's photo stays", async () => {
    await store.dispatch(pickDraftPhoto(rigDraft));

    await store.dispatch(discardDraft(rig.id));

    expect(listPhotoFiles(device)).toEqual(['desk.jpg']);
  });

  it('stays while the stored draft still refers to it', async () => {
    await store.dispatch(pickDraftPhoto(rigDraft));
    device.outcomes.storageWrite = 'failed';

    await store.dispatch(pickDraftPhoto(rigDraft));

    const [draft] = await getDraftsAfterRestart();
    expect(listPhotoFiles(device)).toEqual(['desk.jpg', draft.photoFileName]);
  });

  it('stays when the draft is discarded during its save', async () => {
    await store.dispatch(pickDraftPhoto(rigDraft));
    const [draft] = selectDrafts(store.getState());
    const { setItem } = device.services.storage;
    jest.spyOn(device.services.storage, 'setItem').mockImplementation(async (key, value) => {
      await new Promise(setImmediate);
      await setItem(key, value);
    });

    await Promise.all([
      renameDraft(draft, 'Den'),
      store.dispatch(saveRig(draft)),
      store.dispatch(discardDraft(rig.id)),
    ]);

    expect(readRigsWithPhotos(device)).toMatchObject([{ photoBase64: device.state.galleryPhoto }]);
  });

  it('does not reach the next draft when its own is discarded during the pick', async () => {
    const { pickPhoto } = device.services.photos;
    jest.spyOn(device.services.photos, 'pickPhoto').mockImplementation(async () => {
      await store.dispatch(discardDraft(NEW_RIG_DRAFT_KEY));
      await renameDraft(createNewDraft(''), 'Next rig');
      return pickPhoto();
    });

    await store.dispatch(pickDraftPhoto(newDraft));

    expect(selectDrafts(store.getState())).toMatchObject([{ name: 'Next rig', photoFileName: null }]);
    expect(listPhotoFiles(device)).toEqual(['desk.jpg']);
  });
});

describe('when Android destroys the app during a pick', () => {
  beforeEach(async () => {
    await renameDraft(newDraft, 'Studio');
    await new Promise((resolve) => {
      jest.spyOn(device.services.photos, 'pickPhoto').mockImplementation(() => new Promise(() => resolve()));
      store.dispatch(pickDraftPhoto(newDraft));
    });
  });

  it('restores the draft with the pending photo', async () => {
    device.state.pendingPhoto = createPhoto('pending');

    const [draft] = await getDraftsAfterRestart();

    expect(draft).toMatchObject({ name: 'Studio', isPickingPhoto: false });
    expect(device.state.photoFiles.get(draft.photoFileName)).toBe(createPhoto('pending'));
  });

  it('keeps the pending photo, which Android returns once, over a second restart', async () => {
    device.state.pendingPhoto = createPhoto('pending');
    await launchStore(device);
    device.state.pendingPhoto = null;

    const [draft] = await getDraftsAfterRestart();

    expect(device.state.photoFiles.get(draft.photoFileName)).toBe(createPhoto('pending'));
  });

  it.each([null, 'undecodable'])('restores the draft alone when the pending photo is %s', async (photo) => {
    device.state.pendingPhoto = photo;

    expect(await getDraftsAfterRestart()).toEqual([{ ...newDraft, name: 'Studio' }]);
  });
});
