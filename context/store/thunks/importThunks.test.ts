import * as fc from 'fast-check';

import { LIMITS } from '@/src/data/schemas/limits';
import exportFileV1 from '@/tests/fixtures/exportFileV1.json';
import {
  copyPersistentState,
  createBackup,
  createDeviceWithPhotos,
  createNamedRigs,
  createPhoto,
  listPhotoFiles,
  readRigNames,
  readRigsWithPhotos,
  setPickedFile,
} from '@/tests/support/backupFactories';
import { createDeviceWith, readStoredDocument } from '@/tests/support/device';
import { profilesArbitrary, rigsArbitrary } from '@/tests/support/documentArbitraries';
import { createProfile } from '@/tests/support/factories';
import { createNewDraft, launchStore, openImportPlan } from '@/tests/support/launchStore';

import { saveRig } from './documentThunks';
import { exportBackup } from './exportThunks';
import { commitImport } from './importThunks';

const studio = { name: 'Studio', photoBase64: createPhoto('studio') };

async function importPickedFile(device) {
  const store = await launchStore(device);
  return store.dispatch(commitImport(await openImportPlan(store)));
}

it('returns equal rigs, photos and profiles when any export is imported on a new phone', async () => {
  const property = fc.asyncProperty(rigsArbitrary, profilesArbitrary, async (rigs, profiles) => {
    const oldDevice = createDeviceWithPhotos({ rigs, profiles });
    await (await launchStore(oldDevice)).dispatch(exportBackup(null, 'directory'));
    const newDevice = createDeviceWith(null);
    setPickedFile(newDevice, oldDevice.state.savedFiles[0].text);

    await importPickedFile(newDevice);

    expect(readRigsWithPhotos(newDevice)).toEqual(readRigsWithPhotos(oldDevice));
    expect(readStoredDocument(newDevice).profiles).toEqual(profiles);
  });

  await fc.assert(property, { seed: 20270109 });
});

describe('the version 1 export file', () => {
  const text = JSON.stringify(exportFileV1, null, 2);
  const escapeCharacter = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

  it.each([
    ['as exported', Buffer.from(text)],
    ['minified', Buffer.from(JSON.stringify(exportFileV1))],
    ['with CRLF and blank lines', Buffer.from(`\n${text}\n\n`.replaceAll('\n', '\r\n'))],
    ['with escaped non-ASCII characters', Buffer.from(text.replace(/[\u0080-\uffff]/g, escapeCharacter))],
    ['as UTF-8 with a BOM', Buffer.from(`\uFEFF${text}`)],
    ['as UTF-16LE', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['as UTF-16BE', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
  ])('imports whole %s', async (_name, bytes) => {
    const device = createDeviceWith(null);
    device.state.pickedFile = new Uint8Array(bytes);

    await importPickedFile(device);

    expect(readRigsWithPhotos(device)).toEqual(exportFileV1.rigs);
    expect(readStoredDocument(device).profiles).toEqual(exportFileV1.requirementProfiles);
  });

  it('adds nothing when it is imported a second time', async () => {
    const device = createDeviceWith(null);
    setPickedFile(device, exportFileV1);
    await importPickedFile(device);

    await importPickedFile(device);

    expect(readRigsWithPhotos(device)).toEqual(exportFileV1.rigs);
    expect(readStoredDocument(device).profiles).toEqual(exportFileV1.requirementProfiles);
    expect(listPhotoFiles(device)).toHaveLength(1);
  });
});

it('refuses an import whose slot a save has taken meanwhile', async () => {
  const device = createDeviceWithPhotos({ rigs: createNamedRigs('Desk PC', 'Laptop') });
  setPickedFile(device, createBackup({ rigs: [studio] }));
  const store = await launchStore(device);
  const plan = await openImportPlan(store);

  const statuses = await Promise.all([
    store.dispatch(saveRig(createNewDraft('Third'))),
    store.dispatch(commitImport(plan)),
  ]);

  expect(statuses).toEqual(['ok', 'rig_limit']);
  expect(readRigNames(device)).toEqual(['Desk PC', 'Laptop', 'Third']);
  expect(listPhotoFiles(device)).toEqual([]);
});

it('changes nothing when the document would exceed 1 MB', async () => {
  const device = createDeviceWithPhotos({ rigs: createNamedRigs('Desk PC') });
  const initialState = copyPersistentState(device);
  const requirementProfiles = Array.from({ length: LIMITS.profileCount }, () =>
    createProfile({ minCpu: '語'.repeat(300), minGpu: '語'.repeat(300), notes: '語'.repeat(500) }),
  );
  setPickedFile(device, createBackup({ rigs: [studio], requirementProfiles }));

  expect(await importPickedFile(device)).toBe('too_large');
  expect(copyPersistentState(device)).toEqual(initialState);
});
