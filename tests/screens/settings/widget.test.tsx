import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DOCUMENT_KEY } from '@/src/data/storage/storageKeys';
import { createTheme } from '@/src/data/themes';
import { createDeviceWith, readStoredDocument } from '@/tests/support/device';
import { createDocument, createRam, createRig } from '@/tests/support/factories';
import { getButton, getField, getRadio } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { selectLanguage } from './languageControls';

const DESKTOP = createRig({ name: 'Desk PC', components: [createRam(16, 2)] });
const LAPTOP = createRig({
  name: 'Laptop',
  createdAt: '2026-02-01T10:00:00.000Z',
  components: [createRam(8)],
});

function renderWithRigs(path, settings = {}) {
  return renderApp({ path, document: createDocument({ rigs: [DESKTOP, LAPTOP], settings }) });
}

async function renameRig(user, name) {
  await user.press(getButton('Edit rig'));
  await user.paste(getField('Rig name'), name);
  await user.press(getButton('Save'));
}

async function deleteRig(user, { name }) {
  await user.press(getButton(`More actions for ${name}`));
  await user.press(getButton('Delete rig'));
  await user.press(getButton('Delete'));
}

describe('launch', () => {
  it('asks for a rig on a fresh install', async () => {
    const { device } = await renderApp();

    expect(device.widget.getSnapshot()).toMatchObject({ title: 'Add a rig in the app' });
  });

  it('sends the stored widget rig, and no empty widget before it', async () => {
    const device = createDeviceWith(
      createDocument({ rigs: [DESKTOP, LAPTOP], settings: { widgetRigId: LAPTOP.id } }),
    );
    const update = jest.spyOn(device.services.widget, 'update');

    await renderApp({ device });

    expect(update.mock.calls.map(([snapshot]) => snapshot.title)).toEqual(['Laptop']);
  });

  it('sends unchanged content again', async () => {
    const { device } = await renderWithRigs('/');
    screen.unmount();
    const update = jest.spyOn(device.services.widget, 'update');

    await renderApp({ device });

    expect(update).toHaveBeenCalledTimes(1);
  });

  it('leaves the widget unchanged when the stored document is unreadable', async () => {
    const device = createDeviceWith(null);
    device.state.storedValues.set(DOCUMENT_KEY, '{"rigs":');

    await renderApp({ device });

    expect(device.widget.getSnapshot()).toBeNull();
  });
});

describe('refresh', () => {
  it('shows a saved change of the rig', async () => {
    const { user, device } = await renderWithRigs(`/rigs/${DESKTOP.id}`);

    await renameRig(user, 'Studio PC');

    expect(device.widget.getSnapshot()).toMatchObject({ title: 'Studio PC' });
  });

  it('shows the remaining rig after the widget rig is deleted', async () => {
    const { user, device } = await renderWithRigs(`/rigs/${DESKTOP.id}`, { widgetRigId: DESKTOP.id });

    await deleteRig(user, DESKTOP);

    expect(device.widget.getSnapshot()).toMatchObject({ title: 'Laptop' });
  });

  it('asks for a rig after the last one is deleted', async () => {
    const document = createDocument({ rigs: [DESKTOP] });
    const { user, device } = await renderApp({ path: `/rigs/${DESKTOP.id}`, document });

    await deleteRig(user, DESKTOP);

    expect(device.widget.getSnapshot()).toMatchObject({ title: 'Add a rig in the app' });
  });

  it('recolours the app and the widget as soon as the enthusiast theme is chosen', async () => {
    const { accent } = createTheme('enthusiast', 'dark').colors;
    const { user, device } = await renderWithRigs('/settings');

    await user.press(getRadio('Enthusiast'));

    expect(screen.getByText('Dark')).toHaveStyle({ color: accent });
    expect(device.widget.getSnapshot()).toMatchObject({ colors: { light: { accent }, dark: { accent } } });
  });

  it('translates the labels and units when the language changes', async () => {
    const { user, device } = await renderWithRigs('/settings');

    await selectLanguage(user, 'uk');

    expect(device.widget.getSnapshot()).toMatchObject({ specs: [{ label: 'Пам’ять', value: '32 ГБ' }] });
  });

  it('logs a failed widget update', async () => {
    const { user, device } = await renderWithRigs(`/rigs/${DESKTOP.id}`);
    const error = new Error('Native module is not linked');
    jest.spyOn(device.services.widget, 'update').mockRejectedValue(error);
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await renameRig(user, 'Studio PC');

    expect(warn).toHaveBeenCalledWith('Widget update failed.', error);
  });

  it('does not fail a save when the widget update fails', async () => {
    const { user, device } = await renderWithRigs(`/rigs/${DESKTOP.id}`);
    jest.spyOn(device.services.widget, 'update').mockRejectedValue(new Error('Simulated widget failure'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await renameRig(user, 'Studio PC');

    expect(readStoredDocument(device).rigs[0].name).toBe('Studio PC');
    expect(screen.getByRole('heading', { name: 'Studio PC' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Couldn't/)).not.toBeOnTheScreen();
  });
});

describe('no refresh', () => {
  it('follows saving a game profile', async () => {
    const { user, device } = await renderWithRigs('/profiles/new');
    const update = jest.spyOn(device.services.widget, 'update');

    await user.paste(getField('Title'), 'Night Circuit');
    await user.press(getButton('Save'));

    expect(readStoredDocument(device).profiles).toHaveLength(1);
    expect(update).not.toHaveBeenCalled();
  });

  it('follows saving another rig', async () => {
    const { user, device } = await renderWithRigs(`/rigs/${LAPTOP.id}`);
    const update = jest.spyOn(device.services.widget, 'update');

    await renameRig(user, 'Travel laptop');

    expect(readStoredDocument(device).rigs[1].name).toBe('Travel laptop');
    expect(update).not.toHaveBeenCalled();
  });

  it('follows a save of the widget rig that changes nothing on the widget', async () => {
    const { user, device } = await renderWithRigs(`/rigs/${DESKTOP.id}`);
    const update = jest.spyOn(device.services.widget, 'update');

    await renameRig(user, `${DESKTOP.name} `);

    expect(readStoredDocument(device).rigs[0].updatedAt).not.toBe(DESKTOP.updatedAt);
    expect(update).not.toHaveBeenCalled();
  });
});

describe('widget rig', () => {
  it('is chosen in Settings, with a preview', async () => {
    const { user, device } = await renderWithRigs('/settings');
    await user.press(getButton(/^Widget rig/));

    await user.press(getRadio('Laptop'));

    expect(device.widget.getSnapshot()).toMatchObject({ title: 'Laptop' });
    expect(screen.getByRole('img', { name: 'Laptop, Memory: 8 GB' })).toBeOnTheScreen();
  });

  it('is set from rig detail, with a line on how to add the widget', async () => {
    const { user, device } = await renderWithRigs(`/rigs/${LAPTOP.id}`);
    await user.press(getButton('More actions for Laptop'));

    await user.press(getButton('Set as widget rig'));

    expect(device.widget.getSnapshot()).toMatchObject({ title: 'Laptop' });
    expect(screen.getByText(/^To add the widget/)).toBeOnTheScreen();
  });

  it('previews the empty widget when there is no rig', async () => {
    const { user } = await renderApp({ path: '/settings' });

    await user.press(getButton(/^Widget rig/));

    expect(screen.getByRole('img', { name: 'Add a rig in the app' })).toBeOnTheScreen();
  });
});

describe('link from a cold start', () => {
  async function launchFromWidget() {
    const { device } = await renderApp({
      document: createDocument({ rigs: [DESKTOP, LAPTOP], settings: { widgetRigId: LAPTOP.id } }),
    });
    screen.unmount();
    return renderApp({ launchUrl: device.widget.getSnapshot()?.url, device });
  }

  it('opens the detail of the widget rig', async () => {
    await launchFromWidget();

    expect(screen).toHavePathname(`/rigs/${LAPTOP.id}`);
    expect(screen.getByRole('heading', { name: 'Laptop' })).toBeOnTheScreen();
  });

  it('leads home on system back navigation', async () => {
    await launchFromWidget();

    act(() => router.back());

    expect(getButton('Add rig')).toBeOnTheScreen();
  });
});
