import { screen } from '@testing-library/react-native';

import { readStoredDocument } from '@/tests/support/device';
import { createCpu, createRam } from '@/tests/support/factories';
import { getButton, getCheckbox, getField, getTab } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { createFans, getHeading, renderEditor, saveRig } from './helpers';

const TYPED_LIST = 'CPU: 5800x3d / GPU: RTX 3070 / RAM: 2x16';
const DXDIAG_REPORT = [
  '------------------',
  'System Information',
  '------------------',
  '      Time of this report: 1/2/2026, 10:00:00',
  '             Machine name: STUDY-PC',
  '         Operating System: Windows 11 Pro 64-bit (10.0, Build 22631)',
  '                Processor: AMD Ryzen 5 5600X 6-Core Processor (12 CPUs), ~3.7GHz',
  '                   Memory: 32768MB RAM',
  '          DirectX Version: DirectX 12',
].join('\r\n');

const renderSource = () => renderApp({ path: '/rigs/system-report' });

async function openSource(app) {
  await app.user.press(getButton(/Fill in from a system report/));
  return app;
}

async function pasteReport({ user, device }, text) {
  device.state.clipboard = { text };
  await user.press(getButton('Paste a report'));
}

async function openFile({ user, device }, bytes) {
  device.state.pickedFile = bytes;
  await user.press(getButton('Open a file'));
}

describe('adding components', () => {
  it('opens an unsaved new rig from the empty home screen', async () => {
    const app = await openSource(await renderApp());
    await pasteReport(app, DXDIAG_REPORT);

    await app.user.press(getButton('Add 3 components'));

    expect(getField('Rig name')).toHaveDisplayValue('My PC');
    expect(getTab('Hardware · 3')).toBeOnTheScreen();
    expect(readStoredDocument(app.device)).toBeNull();
  });

  it('returns to the open editor of a new rig and keeps its name', async () => {
    const app = await renderApp({ path: '/rigs/new' });
    await app.user.paste(getField('Rig name'), 'Studio PC');
    await pasteReport(await openSource(app), TYPED_LIST);
    await app.user.press(getButton('Add 3 components'));
    await saveRig(app);

    await app.user.press(getButton('Back'));

    expect(getButton(/Studio PC/)).toHaveTextContent(/Ryzen 7 5800X3D.*GeForce RTX 3070.*32 GB/);
  });

  it('replaces the memory of a full rig with the ticked memory', async () => {
    const app = await openSource(await renderEditor([createRam(8, 3), ...createFans(59)]));
    await pasteReport(app, TYPED_LIST);
    await app.user.press(getCheckbox(/Replaces 24 GB/));

    await app.user.press(getButton('Add 1 component'));

    const { components } = await saveRig(app);
    expect(components.filter(({ type }) => type === 'ram')).toMatchObject([{ capacityGb: 16, quantity: 2 }]);
  });

  it('appends only the ticked components to a saved rig', async () => {
    const app = await openSource(await renderEditor(createFans(1)));
    await pasteReport(app, TYPED_LIST);
    await app.user.press(getCheckbox(/RTX 3070/));

    await app.user.press(getButton('Add 2 components'));

    const { components } = await saveRig(app);
    expect(components.map(({ type }) => type)).toEqual(['other_hw', 'cpu', 'ram']);
  });
});

describe('checklist', () => {
  it('starts a component that is already in the rig unticked', async () => {
    const app = await openSource(await renderEditor([createCpu('Ryzen 7 5800X3D')]));

    await pasteReport(app, TYPED_LIST);

    expect(getCheckbox(/5800X3D/)).not.toBeChecked();
    expect(getCheckbox(/5800X3D/)).toHaveTextContent(/Already in this rig/);
    expect(getCheckbox(/RTX 3070/)).toBeChecked();
  });

  it('allows no more ticks than the limit of 60 components leaves', async () => {
    const app = await openSource(await renderEditor(createFans(59)));

    await pasteReport(app, TYPED_LIST);

    expect(getButton('Add 1 component')).toBeEnabled();
    expect(getCheckbox(/RTX 3070/)).toBeDisabled();
    expect(screen.getByText('Limit of 60 components reached')).toBeOnTheScreen();
  });

  it.each([
    [createCpu('Ryzen 5 3600'), /Replaces Ryzen 5 3600/],
    [createRam(8, 3), /Replaces 24 GB/],
  ])('names the part that an unticked one would replace (%#)', async (existing, expectedName) => {
    const app = await openSource(await renderEditor([existing]));

    await pasteReport(app, TYPED_LIST);

    expect(getCheckbox(expectedName)).not.toBeChecked();
  });

  it('adds nothing when an unticked replacement leaves too few slots', async () => {
    const app = await openSource(await renderEditor([createRam(8), createRam(4), ...createFans(58)]));
    await pasteReport(app, TYPED_LIST);
    await app.user.press(getCheckbox(/Replaces 12 GB/));
    await app.user.press(getCheckbox(/RTX 3070/));

    await app.user.press(getCheckbox(/Replaces 12 GB/));

    expect(getButton('Add 1 component')).toBeDisabled();
  });

  it('says how to make room in a full rig', async () => {
    const app = await openSource(await renderEditor(createFans(60)));

    await pasteReport(app, TYPED_LIST);

    expect(screen.getByText(/^This rig is full/)).toBeOnTheScreen();
    expect(getButton('Add components')).toBeDisabled();
  });

  it('flags an undecodable name until it is edited', async () => {
    const app = await renderSource();
    await openFile(app, Buffer.from('CPU: 5800x3d\nKeyboard: Clavier mécanique', 'latin1'));
    expect(screen.getByText(/^Some characters couldn't be read/)).toBeOnTheScreen();

    await app.user.press(getButton('Edit'));
    await app.user.paste(getField('Name'), 'Clavier mécanique');
    await app.user.press(getButton('Save'));

    expect(getCheckbox(/Clavier mécanique/)).toBeChecked();
    expect(screen.queryByText(/^Some characters couldn't be read/)).not.toBeOnTheScreen();
  });
});

describe('typed list', () => {
  async function typeList() {
    const app = await renderSource();
    await app.user.paste(getField('Or type a list'), TYPED_LIST);
    return app;
  }

  it('adds its components without a discard confirmation', async () => {
    const { user } = await typeList();
    await user.press(getButton('Read this list'));

    await user.press(getButton('Add 3 components'));

    expect(getTab('Hardware · 3')).toBeOnTheScreen();
  });

  it('is still there after "Use another report"', async () => {
    const { user } = await typeList();
    await user.press(getButton('Read this list'));

    await user.press(getButton('Use another report'));

    expect(getField('Or type a list')).toHaveDisplayValue(TYPED_LIST);
  });

  it('is discarded on Back only after confirmation', async () => {
    const { user } = await typeList();
    await user.press(getButton('Back'));

    await user.press(getButton('Discard'));

    expect(screen).toHavePathname('/');
  });

  it('needs confirmation on Back from its checklist too', async () => {
    const { user } = await typeList();
    await user.press(getButton('Read this list'));

    await user.press(getButton('Back'));

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });
});

describe('file', () => {
  it('reads a UTF-16 report', async () => {
    await openFile(await renderSource(), Buffer.from(`\uFEFF${DXDIAG_REPORT}`, 'utf16le'));

    expect(screen.getByText(/^From DxDiag/)).toBeOnTheScreen();
    expect(getCheckbox(/Ryzen 5 5600X/)).toBeChecked();
  });

  it('shows no error when the picker is cancelled', async () => {
    await openFile(await renderSource(), null);

    expect(screen.getByText('Your PC knows its parts')).toBeOnTheScreen();
  });

  it('reports a read failure', async () => {
    const { user, device } = await renderSource();
    jest.spyOn(device.services.files, 'pickFile').mockRejectedValue(new Error('EIO'));

    await user.press(getButton('Open a file'));

    expect(screen.getByText("Couldn't open that file. Try again.")).toBeOnTheScreen();
  });

  it('names the limit for more than 10 MB', async () => {
    await openFile(await renderSource(), new Uint8Array(10_000_001));

    expect(screen.getByText('The limit is 10 MB.')).toBeOnTheScreen();
  });
});

it.each([
  ['blank', ' \n', 'There is no text to paste. Copy it first.'],
  ['unrecognized', 'Milk, eggs and bread', 'No PC parts found'],
  ['oversized', 'x'.repeat(10_000_001), 'This report is too large'],
])('explains %s pasted text and stores nothing', async (_description, text, expectedMessage) => {
  const app = await renderSource();

  await pasteReport(app, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.device.state.storedValues.size).toBe(0);
});
