import { screen } from '@testing-library/react-native';

import { LIMITS } from '@/src/data/schemas/limits';
import {
  createBackup,
  createDeviceWithPhotos,
  createNamedRigs,
  createPhoto,
  readRigNames,
  readRigsWithPhotos,
} from '@/tests/support/backupFactories';
import { readStoredDocument } from '@/tests/support/device';
import { createProfile, createRig } from '@/tests/support/factories';
import { getButton, getCheckbox, getRadio } from '@/tests/support/queries';

import { openImport } from './helpers';

const REPLACE = 'Replace existing with same id';
const savedRig = createRig({ name: 'Desk PC', photoFileName: 'desk.jpg' });
const newerRig = {
  ...savedRig,
  name: 'Upgraded PC',
  updatedAt: '2026-02-01T10:00:00.000Z',
  photoBase64: createPhoto('upgraded'),
};
const olderRig = { ...savedRig, name: 'Original PC', updatedAt: savedRig.createdAt };
const threeRigs = [savedRig, ...createNamedRigs('Laptop', 'Server')];

function openPreview({ stored, file }) {
  return openImport(createBackup(file), createDeviceWithPhotos(stored));
}

async function deleteRigFromPreview(user, name) {
  await user.press(getButton(new RegExp(`^${name}`)));
  await user.press(getButton(`More actions for ${name}`));
  await user.press(getButton('Delete rig'));
  await user.press(getButton('Delete'));
}

describe('Replace and Add as copy', () => {
  it('offers neither for a rig that is not on the phone', async () => {
    await openPreview({ stored: { rigs: [savedRig] }, file: { rigs: createNamedRigs('Laptop') } });

    expect(getCheckbox(/Laptop/)).toBeChecked();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('offers only Replace on a full phone', async () => {
    await openPreview({ stored: { rigs: threeRigs }, file: { rigs: [newerRig] } });

    expect(getRadio(REPLACE)).toBeChecked();
    expect(getRadio('Add as copy')).toBeDisabled();
    expect(screen.getByText(/^No room for a copy/)).toBeOnTheScreen();
  });

  it('replaces the rig and its photo by default, even on a full phone', async () => {
    const { device, user } = await openPreview({ stored: { rigs: threeRigs }, file: { rigs: [newerRig] } });

    await user.press(getButton('Import 1 rig'));

    expect(readRigNames(device)).toEqual(['Upgraded PC', 'Laptop', 'Server']);
    expect([...device.state.photoFiles.values()]).toEqual([newerRig.photoBase64]);
  });

  it('adds a copy beside the unchanged original', async () => {
    const { device, user } = await openPreview({ stored: { rigs: [savedRig] }, file: { rigs: [newerRig] } });
    const [original] = readRigsWithPhotos(device);

    await user.press(getRadio('Add as copy'));
    await user.press(getButton('Import 1 rig'));

    expect(readRigsWithPhotos(device)).toMatchObject([
      original,
      { name: 'Upgraded PC', photoBase64: newerRig.photoBase64 },
    ]);
  });

  it("warns and does not preselect Replace when the phone's rig is newer", async () => {
    await openPreview({ stored: { rigs: [savedRig] }, file: { rigs: [olderRig] } });

    expect(screen.getByText(/^The version on this phone is newer/)).toBeOnTheScreen();
    expect(getRadio('Add as copy')).toBeChecked();
  });

  it('replaces a newer rig when the user selects Replace', async () => {
    const { device, user } = await openPreview({ stored: { rigs: [savedRig] }, file: { rigs: [olderRig] } });

    await user.press(getRadio(REPLACE));
    await user.press(getButton('Import 1 rig'));

    expect(readRigNames(device)).toEqual(['Original PC']);
  });
});

describe('over the rig limit', () => {
  const twoAndTwo = {
    stored: { rigs: createNamedRigs('Desk PC', 'Laptop') },
    file: { rigs: createNamedRigs('Studio', 'Handheld') },
  };

  it('asks the user to choose and blocks a fourth rig', async () => {
    await openPreview(twoAndTwo);

    expect(screen.getByText('Choose which rigs to keep')).toBeOnTheScreen();
    expect(screen.getByText('3 of 3 rigs after import')).toBeOnTheScreen();
    expect(getCheckbox(/Handheld/)).toBeDisabled();
  });

  it('imports the chosen rig and keeps the total at three', async () => {
    const { device, user } = await openPreview(twoAndTwo);

    await user.press(getCheckbox(/Studio/));
    await user.press(getCheckbox(/Handheld/));
    await user.press(getButton('Import 1 rig'));

    expect(readRigNames(device)).toEqual(['Desk PC', 'Laptop', 'Handheld']);
  });

  it('offers to make room for a copy on a full phone', async () => {
    await openPreview({ stored: { rigs: threeRigs }, file: { rigs: [newerRig] } });

    expect(screen.getByText('Make room')).toBeOnTheScreen();
  });

  it('waits while the user deletes a rig on a full phone', async () => {
    const { device, user } = await openPreview({
      stored: { rigs: threeRigs },
      file: { rigs: createNamedRigs('Studio') },
    });
    expect(screen.getByText('No room. Delete a rig on this phone to import this one.')).toBeOnTheScreen();
    expect(getButton('Import')).toBeDisabled();

    await deleteRigFromPreview(user, 'Server');
    await user.press(getButton('Import 1 rig'));

    expect(readRigNames(device)).toEqual(['Desk PC', 'Laptop', 'Studio']);
  });

  it('keeps a deselected Replace after the user has made room', async () => {
    const { user } = await openPreview({
      stored: { rigs: threeRigs },
      file: { rigs: [newerRig, { name: 'Studio' }] },
    });
    await user.press(getCheckbox(/Upgraded PC/));

    await deleteRigFromPreview(user, 'Server');

    expect(getRadio(REPLACE)).not.toBeChecked();
    expect(getCheckbox(/Studio/)).toBeChecked();
  });
});

describe('requirement profiles', () => {
  const savedProfile = createProfile({ title: 'Edited on the phone' });
  const newProfile = createProfile({ title: 'New game' });

  it('adds new profiles and overwrites none', async () => {
    const { device, user } = await openPreview({
      stored: { profiles: [savedProfile] },
      file: { requirementProfiles: [{ ...savedProfile, title: 'Exported title' }, newProfile] },
    });
    expect(screen.getByText('1 is new')).toBeOnTheScreen();

    await user.press(getButton('Import requirements'));

    expect(readStoredDocument(device).profiles).toEqual([savedProfile, newProfile]);
  });

  it('leaves out deselected profiles', async () => {
    const { device, user } = await openPreview({
      file: { rigs: [savedRig], requirementProfiles: [newProfile] },
    });

    await user.press(getCheckbox(/1 saved requirement/));
    await user.press(getButton('Import 1 rig'));

    expect(readStoredDocument(device)).toMatchObject({ rigs: [{ name: 'Desk PC' }], profiles: [] });
  });

  it('names the limit when the profiles do not fit', async () => {
    const profiles = Array.from({ length: LIMITS.profileCount }, () => createProfile());

    await openPreview({ stored: { profiles }, file: { requirementProfiles: [newProfile] } });

    expect(getCheckbox(/No room: the limit is 300 games/)).toBeDisabled();
  });
});

it('says that a file holds nothing to import', async () => {
  await openPreview({ file: { rigs: [] } });

  expect(screen.getByText('This file holds no rigs or games.')).toBeOnTheScreen();
  expect(getButton('Import')).toBeDisabled();
});
