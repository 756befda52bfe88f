import { screen } from '@testing-library/react-native';

import { DOCUMENT_KEY } from '@/src/data/storage/storageKeys';
import { createDeviceWith, readStoredDocument } from '@/tests/support/device';
import { createDocument, createRig } from '@/tests/support/factories';
import { getButton, getField } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { dismissOverlay, getHeading, navigateBack, renderEditor, restartApp, saveRig } from './helpers';

async function renderRenamedRig() {
  const app = await renderEditor();
  await app.user.paste(getField('Rig name'), 'Studio PC');
  return app;
}

describe('discard confirmation', () => {
  it('does not appear without changes', async () => {
    const { user } = await renderEditor();

    await user.press(getButton('Close'));

    expect(screen).toHavePathname('/');
  });

  it('keeps the changes on "Keep editing" after Close', async () => {
    const { user } = await renderRenamedRig();
    await user.press(getButton('Close'));

    await user.press(getButton('Keep editing'));

    expect(getField('Rig name')).toHaveDisplayValue('Studio PC');
  });

  it('leaves and deletes the draft on "Discard" after the system back action', async () => {
    const { user, device } = await renderRenamedRig();
    await navigateBack('Edit rig');

    await user.press(getButton('Discard'));

    expect(getButton(/Desk PC/)).toBeOnTheScreen();
    expect([...device.state.storedValues.keys()]).toEqual([DOCUMENT_KEY]);
  });

  it('does not appear when the system back action closes an open sheet', async () => {
    const { user } = await renderRenamedRig();
    await user.press(getButton('Add component'));

    await dismissOverlay('Add component');

    expect(getField('Rig name')).toHaveDisplayValue('Studio PC');
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });
});

describe('restart', () => {
  it('offers the draft of a new rig on the home screen', async () => {
    const { user, device } = await renderApp({ path: '/rigs/new' });
    await user.press(getButton('Add: Processor'));
    await user.paste(getField('Name'), 'Ryzen 5 5600X');
    await user.press(getButton('Save'));
    await restartApp(device);

    await user.press(getButton('Continue'));

    expect(screen.getByText('Carry on where you left off.')).toBeOnTheScreen();
    expect(screen.getByText('Ryzen 5 5600X')).toBeOnTheScreen();
  });

  it('reverts to the saved rig when the restored draft is discarded', async () => {
    const { user, device } = await renderRenamedRig();
    await restartApp(device, '/rigs/desk/edit');
    await user.press(getButton('Discard'));

    await user.press(getButton('Discard'));

    expect(getField('Rig name')).toHaveDisplayValue('Desk PC');
    expect(screen.queryByText('Unsaved changes restored')).not.toBeOnTheScreen();
  });

  it('warns when the rig has changed since the draft was started', async () => {
    const { device } = await renderRenamedRig();
    const newerRig = createRig({ id: 'desk', updatedAt: '2026-03-01T10:00:00.000Z' });
    device.state.storedValues.set(DOCUMENT_KEY, JSON.stringify(createDocument({ rigs: [newerRig] })));

    await restartApp(device, '/rigs/desk/edit');

    expect(screen.getByText(/^This rig has changed since/)).toBeOnTheScreen();
    expect(getField('Rig name')).toHaveDisplayValue('Studio PC');
  });

  it('offers no draft after a save', async () => {
    const app = await renderRenamedRig();
    await saveRig(app);

    await restartApp(app.device);

    expect(getButton(/Studio PC/)).toBeOnTheScreen();
    expect(screen.queryByText('Unsaved changes')).not.toBeOnTheScreen();
  });

  it('recovers a photo that was picked while the app was destroyed', async () => {
    const { user, device } = await renderEditor();
    jest.spyOn(device.services.photos, 'pickPhoto').mockReturnValue(new Promise(() => {}));
    await user.press(getButton('Add photo'));
    device.state.pendingPhoto = '/9j/pending';

    const { photoFileName } = await saveRig(await restartApp(device, '/rigs/desk/edit'));

    expect(device.state.photoFiles.get(photoFileName)).toBe('/9j/pending');
  });
});

describe('adding a photo', () => {
  async function pickPhoto(galleryOutcome) {
    const app = await renderRenamedRig();
    app.device.outcomes.gallery = galleryOutcome;
    await app.user.press(getButton('Add photo'));
    return app;
  }

  it('saves the rig with a copy of the picked photo', async () => {
    const app = await pickPhoto('ok');

    const { photoFileName } = await saveRig(app);

    expect(app.device.state.photoFiles.get(photoFileName)).toBe(app.device.state.galleryPhoto);
  });

  it('changes nothing when the gallery is cancelled', async () => {
    const { user, device } = await renderEditor();
    device.state.galleryPhoto = null;
    await user.press(getButton('Add photo'));

    await user.press(getButton('Close'));

    expect(screen).toHavePathname('/');
  });

  it('explains denied gallery access and saves the rig without a photo', async () => {
    const app = await pickPhoto('denied');
    expect(getHeading('Photo access is off')).toBeOnTheScreen();

    await app.user.press(getButton('Not now'));

    expect(await saveRig(app)).toMatchObject({ name: 'Studio PC', photoFileName: null });
  });

  it('opens the system settings from the explanation', async () => {
    const { user, device } = await pickPhoto('denied');

    await user.press(getButton('Open settings'));

    expect(device.state.hasOpenedSettings).toBe(true);
  });

  it('reports any other failure and still allows saving', async () => {
    await pickPhoto('failed');

    expect(screen.getByText("Couldn't use that photo. Try another one.")).toBeOnTheScreen();
    expect(getButton('Save')).toBeEnabled();
  });
});

describe('changing a photo', () => {
  async function changePhoto(menuItemName) {
    const rig = createRig({ id: 'desk', photoFileName: 'old.jpg' });
    const device = createDeviceWith(createDocument({ rigs: [rig] }));
    device.state.photoFiles.set('old.jpg', '/9j/old');
    const app = await renderApp({ path: '/rigs/desk/edit', device });
    await app.user.press(getButton('Change photo'));
    await app.user.press(getButton(menuItemName));
    return app;
  }

  it('deletes the old file once its replacement is saved', async () => {
    const app = await changePhoto('Choose another photo');
    const { photoFiles, galleryPhoto } = app.device.state;

    const { photoFileName } = await saveRig(app);

    expect([...photoFiles]).toEqual([[photoFileName, galleryPhoto]]);
  });

  it('deletes the file once its removal is saved', async () => {
    const app = await changePhoto('Remove photo');

    expect(await saveRig(app)).toMatchObject({ photoFileName: null });
    expect(app.device.state.photoFiles.size).toBe(0);
  });

  it('keeps only the old file when the replacement is discarded', async () => {
    const { user, device } = await changePhoto('Choose another photo');
    await user.press(getButton('Close'));

    await user.press(getButton('Discard'));

    expect([...device.state.photoFiles.keys()]).toEqual(['old.jpg']);
  });

  it('keeps both files when the write fails', async () => {
    const { user, device } = await changePhoto('Choose another photo');
    device.outcomes.storageWrite = 'failed';

    await user.press(getButton('Save'));

    expect(readStoredDocument(device).rigs[0].photoFileName).toBe('old.jpg');
    expect([...device.state.photoFiles.values()]).toEqual(['/9j/old', device.state.galleryPhoto]);
  });
});
