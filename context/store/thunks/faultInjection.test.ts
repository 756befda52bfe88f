import { createDraftFromRig } from '@/src/utils/rig/rigDraft';
import {
  createBackup,
  createDeviceWithPhotos,
  createPhoto,
  listPhotoFiles,
  setPickedFile,
} from '@/tests/support/backupFactories';
import { createProfile, createRig } from '@/tests/support/factories';
import { injectFault } from '@/tests/support/injectFault';
import { createNewDraft, launchStore, openImportPlan, waitForCleanup } from '@/tests/support/launchStore';

import { selectDocument } from '../documentSlice';
import { selectDrafts } from '../draftsSlice';
import { deleteRig, saveRig } from './documentThunks';
import { pickDraftPhoto, updateDraft } from './draftThunks';
import { commitImport } from './importThunks';

const deskPc = createRig({ name: 'Desk PC', photoFileName: 'desk.jpg' });
const laptop = createRig({ name: 'Laptop', photoFileName: 'laptop.jpg' });
const backup = createBackup({
  rigs: [
    { ...deskPc, name: 'Replaced PC', photoBase64: createPhoto('replaced') },
    { name: 'Studio', photoBase64: createPhoto('studio') },
  ],
  requirementProfiles: [createProfile({ title: 'Imported game' })],
});

const OLD_DATA = {
  photoByRigName: { 'Desk PC': createPhoto('desk.jpg'), Laptop: createPhoto('laptop.jpg') },
  profileTitles: [],
  widgetRigId: deskPc.id,
};

async function editAndSave(store, draft) {
  await store.dispatch(updateDraft(draft, () => ({ name: 'Saved PC' })));
  await store.dispatch(pickDraftPhoto(draft));
  // The second pick replaces the first photo, so one failed pick does not change what is saved.
  await store.dispatch(pickDraftPhoto(draft));
  return store.dispatch(saveRig(selectDrafts(store.getState())[0]));
}

async function importBackup(store) {
  const plan = await openImportPlan(store);
  return plan ? store.dispatch(commitImport(plan)) : 'failed';
}

const OPERATIONS = [
  {
    name: 'saving a new rig',
    runOperation: (store) => editAndSave(store, createNewDraft('')),
    changes: { photoByRigName: { ...OLD_DATA.photoByRigName, 'Saved PC': createPhoto('gallery') } },
  },
  {
    name: 'saving a rig with another photo',
    runOperation: (store) => editAndSave(store, createDraftFromRig(deskPc)),
    changes: { photoByRigName: { 'Saved PC': createPhoto('gallery'), Laptop: createPhoto('laptop.jpg') } },
  },
  {
    name: 'deleting a rig',
    runOperation: (store) => store.dispatch(deleteRig(deskPc.id)),
    changes: { photoByRigName: { Laptop: createPhoto('laptop.jpg') }, widgetRigId: laptop.id },
  },
  {
    name: 'importing a file',
    runOperation: importBackup,
    changes: {
      photoByRigName: {
        'Replaced PC': createPhoto('replaced'),
        Laptop: createPhoto('laptop.jpg'),
        Studio: createPhoto('studio'),
      },
      profileTitles: ['Imported game'],
    },
  },
];

function summarizeData(store, device) {
  const { rigs, profiles, settings } = selectDocument(store.getState());
  return {
    photoByRigName: Object.fromEntries(
      rigs.map(({ name, photoFileName }) => [name, device.state.photoFiles.get(photoFileName)]),
    ),
    profileTitles: profiles.map(({ title }) => title),
    widgetRigId: settings.widgetRigId,
  };
}

function listReferencedPhotos(store) {
  const owners = [...selectDocument(store.getState()).rigs, ...selectDrafts(store.getState())];
  return [...new Set(owners.flatMap(({ photoFileName }) => photoFileName ?? []))];
}

async function runAndRestart(runOperation, mode, faultIndex) {
  const device = createDeviceWithPhotos({ rigs: [deskPc, laptop], settings: { widgetRigId: deskPc.id } });
  device.state.galleryPhoto = createPhoto('gallery');
  setPickedFile(device, backup);
  const { services, enableFault, callNames, stopped } = injectFault(device.services, mode, faultIndex);
  // `canDecodePhoto` stores nothing and never rejects.
  services.photos.canDecodePhoto = device.services.photos.canDecodePhoto;
  const store = await launchStore({ services });

  enableFault();
  const status = await Promise.race([runOperation(store), stopped]);
  await waitForCleanup();

  const restartedStore = await launchStore(device);
  return {
    callNames,
    call: `${callNames[faultIndex]} at index ${faultIndex}`,
    status,
    data: summarizeData(restartedStore, device),
    photoFiles: listPhotoFiles(device).sort(),
    referencedPhotos: listReferencedPhotos(restartedStore).sort(),
  };
}

async function runWithFaultAtEachCall(runOperation, mode) {
  const { callNames } = await runAndRestart(runOperation, mode, Infinity);
  expect(callNames).toEqual(expect.arrayContaining(['setItem', 'deletePhoto']));
  return Promise.all(callNames.map((_name, faultIndex) => runAndRestart(runOperation, mode, faultIndex)));
}

describe.each(OPERATIONS)('a restart after $name', ({ runOperation, changes }) => {
  const newData = { ...OLD_DATA, ...changes };

  it('finds the old or new data, as reported, whichever call rejects', async () => {
    const results = await runWithFaultAtEachCall(runOperation, 'reject');

    expect(results.map(({ call, data }) => [call, data])).toStrictEqual(
      results.map(({ call, status }) => [call, status === 'ok' ? newData : OLD_DATA]),
    );
  });

  it('finds the old data up to one call and the new data after it, wherever the app stops', async () => {
    const results = await runWithFaultAtEachCall(runOperation, 'stop');

    const distinctStates = [...new Set(results.map(({ data }) => JSON.stringify(data)))];
    expect(distinctStates.map((text) => JSON.parse(text))).toEqual([OLD_DATA, newData]);
  });

  it.each(['reject', 'stop'])('finds exactly the photos that rigs and drafts refer to: %s', async (mode) => {
    const results = await runWithFaultAtEachCall(runOperation, mode);

    expect(results.map(({ call, photoFiles }) => [call, photoFiles])).toEqual(
      results.map(({ call, referencedPhotos }) => [call, referencedPhotos]),
    );
  });
});
