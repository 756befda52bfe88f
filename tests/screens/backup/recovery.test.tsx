import { screen } from '@testing-library/react-native';

import { DOCUMENT_KEY, UNREADABLE_DOCUMENT_KEY } from '@/src/data/storage/storageKeys';
import { readUnreadableCopy } from '@/src/data/storage/unreadableCopyStorage';
import {
  copyPersistentState,
  createBackup,
  createDeviceWithPhotos,
  listPhotoFiles,
  setPickedFile,
} from '@/tests/support/backupFactories';
import { createRig } from '@/tests/support/factories';
import { getButton } from '@/tests/support/queries';
import { rejectReads } from '@/tests/support/rejectReads';
import { renderApp } from '@/tests/support/renderApp';

const RECOVERY_TITLE = "Your data can't be opened";
const COPY_TITLE = "Data that couldn't be opened";
const DAMAGED_TEXT = '{"version":1,"rigs":[{"name":"Desk';
const rig = createRig({ photoFileName: 'desk.jpg' });

const FAULTS = {
  invalid: ({ state }) => state.storedValues.set(DOCUMENT_KEY, DAMAGED_TEXT),
  newer_version: ({ state }) => state.storedValues.set(DOCUMENT_KEY, '{"version":2}'),
  read_failed: ({ services }) =>
    jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O error')),
};

async function renderRecovery(faultName = 'invalid', path = '/') {
  const device = createDeviceWithPhotos({ rigs: [rig] });
  FAULTS[faultName](device);
  const initialState = copyPersistentState(device);
  return { ...(await renderApp({ path, device })), initialState };
}

async function confirmStartOver(user) {
  await user.press(getButton('Start over'));
  await user.press(getButton('Start over'));
}

afterEach(() => jest.restoreAllMocks());

describe('the recovery screen', () => {
  it.each([
    ['invalid', /^The saved data looks damaged/],
    ['newer_version', /^It was saved by a newer version/],
    ['read_failed', /^The phone's storage didn't answer/],
  ])('explains %s and changes nothing, even after a retry', async (faultName, explanation) => {
    const { device, user, initialState } = await renderRecovery(faultName);

    await user.press(getButton('Try again'));

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.getByText("It still can't be opened.")).toBeOnTheScreen();
    expect(copyPersistentState(device)).toEqual(initialState);
  });

  it('shows the rigs when a retry succeeds', async () => {
    const { device, user } = await renderRecovery('read_failed');
    device.services.storage.getItem.mockRestore();

    await user.press(getButton('Try again'));

    expect(getButton(/Desk PC/)).toBeOnTheScreen();
  });

  it('shares the raw data unchanged', async () => {
    const { device, user } = await renderRecovery();

    await user.press(getButton('Share the raw data'));

    expect(device.state.sharedFiles).toMatchObject([{ text: DAMAGED_TEXT }]);
  });

  it('offers no raw data after a failed read', async () => {
    await renderRecovery('read_failed');

    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share the raw data' })).toBeNull();
  });

  it('restores a backup and keeps the unreadable data with its photo', async () => {
    const { device, user } = await renderRecovery();
    setPickedFile(device, createBackup({ rigs: [{ name: 'Laptop' }] }));

    await user.press(getButton('Restore a backup'));
    await user.press(getButton('Import 1 rig'));

    expect(getButton(/Laptop/)).toBeOnTheScreen();
    expect(device.state.storedValues.get(UNREADABLE_DOCUMENT_KEY)).toBe(DAMAGED_TEXT);
    expect(listPhotoFiles(device)).toEqual(['desk.jpg']);
  });

  it('refuses an invalid backup and changes nothing', async () => {
    const { device, user, initialState } = await renderRecovery();
    setPickedFile(device, 'Milk, eggs');

    await user.press(getButton('Restore a backup'));

    expect(screen.getByText('Not a valid rig file')).toBeOnTheScreen();
    expect(copyPersistentState(device)).toEqual(initialState);
  });

  it('changes nothing when starting over is cancelled', async () => {
    const { device, user, initialState } = await renderRecovery();

    await user.press(getButton('Start over'));
    await user.press(getButton('Cancel'));

    expect(copyPersistentState(device)).toEqual(initialState);
  });

  it('does not start over when the copy cannot be written', async () => {
    const { device, user, initialState } = await renderRecovery();
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await confirmStartOver(user);

    expect(screen.getByText(/^Couldn't save. Nothing was changed./)).toBeOnTheScreen();
    expect(copyPersistentState(device)).toEqual(initialState);
  });

  it('opens for a widget link and leaves the widget as it was', async () => {
    const { device } = await renderRecovery('invalid', `/rigs/${rig.id}`);

    expect(await screen.findByText(RECOVERY_TITLE)).toBeOnTheScreen();
    expect(device.widget.getSnapshot()).toBeNull();
  });
});

describe('when an earlier copy can never be read', () => {
  async function renderWithUnreadableCopy() {
    const app = await renderRecovery();
    rejectReads(app.device.services.storage, UNREADABLE_DOCUMENT_KEY);
    return app;
  }

  it('starts over and keeps the damaged document', async () => {
    const { device, user } = await renderWithUnreadableCopy();

    await confirmStartOver(user);

    expect(screen.getByText('No rigs yet')).toBeOnTheScreen();
    expect(await readUnreadableCopy(device.services.storage)).toBe(DAMAGED_TEXT);
  });

  it('shares the damaged document from Backup & transfer', async () => {
    const { device, user } = await renderWithUnreadableCopy();
    await confirmStartOver(user);
    await user.press(getButton('Backup & transfer'));
    await user.press(await screen.findByRole('button', { name: COPY_TITLE }));

    await user.press(getButton('Share the raw data'));

    expect(device.state.sharedFiles).toMatchObject([{ text: DAMAGED_TEXT }]);
  });

  it('restores a backup and keeps the damaged document', async () => {
    const { device, user } = await renderWithUnreadableCopy();
    setPickedFile(device, createBackup({ rigs: [{ name: 'Laptop' }] }));

    await user.press(getButton('Restore a backup'));
    await user.press(getButton('Import 1 rig'));

    expect(getButton(/Laptop/)).toBeOnTheScreen();
    expect(await readUnreadableCopy(device.services.storage)).toBe(DAMAGED_TEXT);
  });
});

describe('after starting over', () => {
  async function openKeptCopy() {
    const app = await renderRecovery();
    await confirmStartOver(app.user);
    await app.user.press(getButton('Backup & transfer'));
    await app.user.press(await screen.findByRole('button', { name: COPY_TITLE }));
    return app;
  }

  it('restarts with no rigs and still keeps the photo', async () => {
    const { device, user } = await renderRecovery();
    await confirmStartOver(user);

    screen.unmount();
    await renderApp({ device });

    expect(screen.getByText('No rigs yet')).toBeOnTheScreen();
    expect(listPhotoFiles(device)).toEqual(['desk.jpg']);
  });

  it('shares the kept copy from Backup & transfer', async () => {
    const { device, user } = await openKeptCopy();

    await user.press(getButton('Share the raw data'));

    expect(device.state.sharedFiles).toMatchObject([{ text: DAMAGED_TEXT }]);
  });

  it('deletes the kept copy on confirmation, and its photo at the next launch', async () => {
    const { device, user } = await openKeptCopy();

    await user.press(getButton('Delete this data'));
    await user.press(getButton('Delete'));
    expect(screen.queryByText(COPY_TITLE)).toBeNull();
    screen.unmount();
    await renderApp({ device });

    expect([...device.state.storedValues.keys()]).toEqual([DOCUMENT_KEY]);
    expect(listPhotoFiles(device)).toEqual([]);
  });
});

describe('a render error', () => {
  function renderWithError() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const device = createDeviceWithPhotos({ rigs: [rig] });
    jest.spyOn(device.services.photos, 'getPhotoUri').mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    return renderApp({ device });
  }

  it('shows the error screen without the technical message', async () => {
    await renderWithError();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/Simulated render error/)).toBeNull();
  });

  it('shows the rigs when a retry succeeds', async () => {
    const { device, user } = await renderWithError();
    device.services.photos.getPhotoUri.mockRestore();

    await user.press(getButton('Try again'));

    expect(await screen.findByRole('button', { name: /Desk PC/ })).toBeOnTheScreen();
  });
});
