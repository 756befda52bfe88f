import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import { createDraftFromRig, createEmptyDraft } from '@/src/utils/rig/rigDraft';
import { createRam, createRig } from '@/tests/support/factories';

import { readDrafts, removeDraft, writeDraft } from './draftStorage';

const newDraft = {
  ...createEmptyDraft('unsaved-id'),
  name: ' A name that is too long to save, kept exactly as typed ',
};
const rigDraft = createDraftFromRig(createRig({ id: 'rig-id', components: [createRam(16, 2)] }));

let storage;

beforeEach(async () => {
  storage = createFakeDevice().services.storage;
  await writeDraft(storage, newDraft);
  await writeDraft(storage, rigDraft);
});

it('reads each draft back unchanged and skips absent keys', async () => {
  expect(await readDrafts(storage, ['new', 'absent-id', 'rig-id'])).toEqual([newDraft, rigDraft]);
});

it('removes only the draft with the given key', async () => {
  await removeDraft(storage, 'new');

  expect(await readDrafts(storage, ['new', 'rig-id'])).toEqual([rigDraft]);
});

it.each(['{', 'null', '{"name":"Studio"}'])('skips the invalid draft %s', async (text) => {
  await storage.setItem('rigDraft:new', text);

  expect(await readDrafts(storage, ['new', 'rig-id'])).toEqual([rigDraft]);
});

it('rejects when a read fails', async () => {
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  await expect(readDrafts(storage, ['new', 'rig-id'])).rejects.toThrow('I/O error');
});
