import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  createDeviceWithPhotos,
  createPhoto,
  readRigsWithPhotos,
  setPickedFile,
} from '@/tests/support/backupFactories';
import { readStoredDocument } from '@/tests/support/device';
import { createProfile, createRam, createRig } from '@/tests/support/factories';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { openBackupScreen } from './helpers';

const deskPc = createRig({ name: 'Desk PC', photoFileName: 'desk.jpg', components: [createRam(16, 2)] });
const laptop = createRig({ name: 'Laptop', photoFileName: 'laptop.jpg' });
const profile = createProfile({ minRamGb: 8 });
const CHANGED_SINCE = 'Your rigs or games have changed since. Save a new backup.';
const FULL_BACKUP = {
  lastBackupAt: '2026-03-04T12:00:00.000Z',
  lastBackupMethod: 'directory',
  lastBackupScope: 'all',
};

function createDeviceWithRigs(settings = {}) {
  return createDeviceWithPhotos({ rigs: [deskPc, laptop], profiles: [profile], settings });
}

const parseFiles = (files) => files.map(({ text }) => JSON.parse(text));

it('restores two rigs, their photos and the profiles after the app data is deleted', async () => {
  const { device: oldDevice, user: oldUser } = await openBackupScreen(createDeviceWithRigs());
  await oldUser.press(getButton('Save to a folder'));
  screen.unmount();

  const { device, user } = await renderApp();
  setPickedFile(device, oldDevice.state.savedFiles[0].text);
  await user.press(getButton('Restore a backup'));
  await user.press(getButton('Import 2 rigs'));

  expect(await screen.findByText('Your rigs · 2 of 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of Desk PC')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of Laptop')).toBeOnTheScreen();
  expect(readRigsWithPhotos(device)).toEqual(readRigsWithPhotos(oldDevice));
  expect(readStoredDocument(device).profiles).toEqual([profile]);
});

describe('export', () => {
  it('offers no export on an empty phone', async () => {
    await openBackupScreen();

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save to a folder' })).toBeNull();
  });

  it('says what the file will hold', async () => {
    await openBackupScreen(createDeviceWithRigs());

    expect(screen.getByText('2 rigs, 2 photos and 1 game in one file.')).toBeOnTheScreen();
  });

  it('exports only the selected rig', async () => {
    const { device, user } = await openBackupScreen(createDeviceWithRigs());
    // iOS mounts its wheel on a press; Android's dropdown is always mounted.
    if (Platform.OS === 'ios') await user.press(getButton(/^What to export/));
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', laptop.id);

    await user.press(getButton('Save to a folder'));

    expect(parseFiles(device.state.savedFiles)).toMatchObject([{ rigs: [{ name: 'Laptop' }] }]);
    expect(screen.getByText('Saved to a folder · One rig only')).toBeOnTheScreen();
  });

  it('exports a rig with its photo from rig detail', async () => {
    const { device, user } = await renderApp({ path: `/rigs/${deskPc.id}`, device: createDeviceWithRigs() });
    await user.press(getButton('More actions for Desk PC'));
    await user.press(getButton('Export'));

    await user.press(getButton('Save to a folder'));

    expect(device.state.savedFiles[0].fileName).toMatch(/^rigfolio-Desk-PC-[\d-]+\.json$/);
    expect(parseFiles(device.state.savedFiles)).toMatchObject([
      { rigs: [{ id: deskPc.id, photoBase64: createPhoto('desk.jpg') }] },
    ]);
  });

  it('labels an export through the share sheet as shared, never as saved', async () => {
    const { device, user } = await openBackupScreen(createDeviceWithRigs());

    await user.press(getButton('Share file'));

    expect(parseFiles(device.state.sharedFiles)).toMatchObject([{ requirementProfiles: [profile] }]);
    expect(screen.getByText('Shared · All rigs')).toBeOnTheScreen();
    expect(screen.queryByText('Backup saved')).toBeNull();
  });

  it('records no backup when the directory refuses the file', async () => {
    const { device, user } = await openBackupScreen(createDeviceWithRigs());
    device.outcomes.directory = 'denied';

    await user.press(getButton('Save to a folder'));

    expect(readStoredDocument(device).settings.lastBackupAt).toBeNull();
  });

  it('offers the share sheet when the directory refuses the file', async () => {
    const { device, user } = await openBackupScreen(createDeviceWithRigs());
    device.outcomes.directory = 'denied';
    await user.press(getButton('Save to a folder'));
    expect(screen.getByText('Cannot save here')).toBeOnTheScreen();

    await user.press(getButton('Share file'));

    expect(device.state.sharedFiles).toHaveLength(1);
    expect(screen.queryByText('Cannot save here')).toBeNull();
  });

  it('stays silent when the directory picker is cancelled', async () => {
    const { device, user } = await openBackupScreen(createDeviceWithRigs());
    jest.spyOn(device.services.files, 'saveToDirectory').mockResolvedValue({ status: 'cancelled' });

    await user.press(getButton('Save to a folder'));

    expect(screen.queryByText(/Cannot save|Couldn't|Backup saved/)).toBeNull();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('reports a failure instead of exporting without a photo whose read fails', async () => {
    const { device, user } = await openBackupScreen(createDeviceWithRigs());
    jest.spyOn(device.services.photos, 'readPhotoBase64').mockRejectedValue(new Error('I/O error'));

    await user.press(getButton('Save to a folder'));

    expect(screen.getByText("Couldn't create the backup. Try again.")).toBeOnTheScreen();
    expect(device.state.savedFiles).toEqual([]);
  });
});

describe('last backup', () => {
  it('shows the time, method and scope of an export', async () => {
    const { user } = await openBackupScreen(createDeviceWithRigs());
    jest.setSystemTime(new Date(2026, 4, 6, 9, 41));

    await user.press(getButton('Save to a folder'));

    expect(screen.getByText(/^May 6, 2026.+9:41/)).toBeOnTheScreen();
    expect(screen.getByText('Saved to a folder · All rigs')).toBeOnTheScreen();
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  it('says when the file was saved but its time was not', async () => {
    const { device, user } = await openBackupScreen(createDeviceWithRigs());
    device.outcomes.storageWrite = 'failed';

    await user.press(getButton('Save to a folder'));

    expect(screen.getByText("The file is ready, but its time couldn't be noted here.")).toBeOnTheScreen();
  });

  it('warns after a rig has been deleted since', async () => {
    const { user } = await renderApp({
      path: `/rigs/${laptop.id}`,
      device: createDeviceWithRigs(FULL_BACKUP),
    });
    await user.press(getButton('More actions for Laptop'));
    await user.press(getButton('Delete rig'));
    await user.press(getButton('Delete'));

    await user.press(getButton('Backup & transfer'));

    expect(screen.getByText(CHANGED_SINCE)).toBeOnTheScreen();
  });

  it('clears the warning after a new export', async () => {
    const { user } = await openBackupScreen(
      createDeviceWithRigs({ ...FULL_BACKUP, hasChangedSinceBackup: true }),
    );
    expect(screen.getByText(CHANGED_SINCE)).toBeOnTheScreen();

    await user.press(getButton('Save to a folder'));

    expect(screen.queryByText(CHANGED_SINCE)).toBeNull();
  });
});
