import { act, fireEvent, screen } from '@testing-library/react-native';

import { LIMITS } from '@/src/data/schemas/limits';
import {
  copyPersistentState,
  createBackup,
  createDeviceWithPhotos,
  createPhoto,
  readRigNames,
  readRigsWithPhotos,
  setPickedFile,
} from '@/tests/support/backupFactories';
import { createGpu, createRig } from '@/tests/support/factories';
import { getButton, getCheckbox } from '@/tests/support/queries';

import { openBackupScreen, openImport } from './helpers';

const backup = createBackup({
  rigs: [
    { name: 'Büro PC', photoBase64: createPhoto('office'), components: [createGpu('GeForce RTX 3070')] },
  ],
});

const createDeviceWithRig = () =>
  createDeviceWithPhotos({ rigs: [createRig({ photoFileName: 'desk.jpg' })] });

describe('a refused file', () => {
  it.each([
    ['Not a valid rig file', 'The file is cut short, damaged or not a Rigfolio export.', 'Milk, eggs'],
    [
      'Not a valid rig file',
      'A value is missing or not allowed: rigs[0].name',
      createBackup({ rigs: [{ name: '' }] }),
    ],
    ['Not a valid rig file', 'The file is over the limit of 20 MB.', ' '.repeat(LIMITS.importFileBytes + 1)],
    ['Made by a newer version', 'Update Rigfolio, then import this file again.', { formatVersion: 2 }],
  ])('shows "%s" with "%s" and changes no data', async (title, cause, content) => {
    const device = createDeviceWithRig();
    const initialState = copyPersistentState(device);

    await openImport(content, device);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(copyPersistentState(device)).toEqual(initialState);
  });

  it('lets the user choose another file', async () => {
    const { device, user } = await openImport('Milk, eggs');
    setPickedFile(device, backup);

    await user.press(getButton('Choose another file'));

    expect(getCheckbox(/Büro PC/)).toBeChecked();
  });
});

describe('the file picker', () => {
  it('stays silent when cancelled', async () => {
    const { user } = await openBackupScreen();

    await user.press(getButton(/^Import a file/));

    expect(screen).toHavePathname('/backup');
    expect(screen.queryByText(/Not a valid|Couldn't/)).toBeNull();
  });

  it('reports a file that cannot be read', async () => {
    const device = createDeviceWithPhotos();
    jest.spyOn(device.services.files, 'pickFile').mockRejectedValue(new Error('I/O error'));

    await openImport(backup, device);

    expect(screen.getByText("Couldn't open that file. Try again.")).toBeOnTheScreen();
  });
});

describe('an accepted file', () => {
  it('previews each rig with its thumbnail and specs', async () => {
    await openImport(backup);

    expect(screen.getByText(/^In this file · exported Feb \d, 2026$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo of Büro PC')).toBeOnTheScreen();
    expect(screen.getByText('RTX 3070')).toBeOnTheScreen();
  });

  it('writes nothing when the preview is closed unconfirmed', async () => {
    const device = createDeviceWithRig();
    const initialState = copyPersistentState(device);
    const { user } = await openImport(backup, device);
    expect(copyPersistentState(device)).toEqual(initialState);

    await user.press(getButton('Close'));

    expect(screen).toHavePathname('/backup');
    expect(copyPersistentState(device)).toEqual(initialState);
  });

  it.each(['utf8', 'utf16le'])(
    'imports the same after Windows saved it as %s with a BOM',
    async (encoding) => {
      const text = `\uFEFF${JSON.stringify(backup, null, '\t').replaceAll('\n', '\r\n')}\r\n`;
      const { device, user } = await openImport(text, createDeviceWithPhotos(), encoding);

      await user.press(getButton('Import 1 rig'));

      expect(readRigsWithPhotos(device)).toEqual(backup.rigs);
    },
  );

  it('says that a photo is unreadable and leaves out only that photo', async () => {
    const rigs = [{ name: 'Laptop', photoBase64: 'damaged' }, ...backup.rigs];
    const { device, user } = await openImport(createBackup({ rigs }));
    expect(screen.getByText("Its photo can't be read and will be left out.")).toBeOnTheScreen();

    await user.press(getButton('Import 2 rigs'));

    expect(readRigsWithPhotos(device)).toMatchObject([{ name: 'Laptop', photoBase64: null }, ...backup.rigs]);
  });

  it.each(['../settings', '__proto__'])('opens a rig that was imported with the id %s', async (id) => {
    const { user } = await openImport(createBackup({ rigs: [{ id, name: 'Laptop' }] }));
    await user.press(getButton('Import 1 rig'));

    await user.press(getButton(/Laptop/));

    expect(getButton('More actions for Laptop')).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('returns home and refreshes the widget', async () => {
    const { device, user } = await openImport(backup);

    await user.press(getButton('Import 1 rig'));

    expect(screen).toHavePathname('/');
    expect(screen.getByText('Import complete')).toBeOnTheScreen();
    expect(device.widget.getSnapshot().title).toBe('Büro PC');
  });

  it('imports once on a double tap', async () => {
    const { device } = await openImport(backup);
    const button = getButton('Import 1 rig');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
    expect(readRigNames(device)).toEqual(['Büro PC']);
  });

  it('reports a failed write and changes no data', async () => {
    const { device, user } = await openImport(backup, createDeviceWithRig());
    const initialState = copyPersistentState(device);
    device.outcomes.storageWrite = 'failed';

    await user.press(getButton('Import 1 rig'));

    expect(screen.getByText(/^Couldn't save. Nothing was changed./)).toBeOnTheScreen();
    expect(copyPersistentState(device)).toEqual(initialState);
  });

  it('can be repeated after a failed write', async () => {
    const { device, user } = await openImport(backup);
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await user.press(getButton('Import 1 rig'));

    await user.press(getButton('Import 1 rig'));

    expect(readRigsWithPhotos(device)).toEqual(backup.rigs);
  });
});
