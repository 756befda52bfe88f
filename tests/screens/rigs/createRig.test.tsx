import { act, fireEvent, screen } from '@testing-library/react-native';

import { readStoredDocument } from '@/tests/support/device';
import { createComponent, createCpu, createDocument, createGpu, createRig } from '@/tests/support/factories';
import { getButton, getField, getTab } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { createFans, listTexts, renderEditor, saveRig } from './helpers';

it('shows a RAM total of 32 GB for a new rig with two 16 GB modules', async () => {
  const { user } = await renderApp();
  await user.press(getButton('Add your first rig'));
  await user.paste(getField('Rig name'), 'Desk PC');
  await user.press(getButton('Add: Processor'));
  await user.paste(getField('Name'), 'Ryzen 5 5600X');
  await user.press(getButton('Save'));
  await user.press(getButton('Add: Memory'));
  await user.paste(getField('Name'), 'Vengeance LPX');
  await user.paste(getField('Capacity per module'), '16');
  await user.press(getButton('Increase quantity'));
  await user.press(getButton('Save'));

  await user.press(getButton('Save'));

  expect(await screen.findByText('Total memory')).toBeOnTheScreen();
  expect(screen.getByText('32 GB')).toBeOnTheScreen();
});

describe('saving', () => {
  async function renderNamedDraft(name, document = null) {
    const app = await renderApp({ path: '/rigs/new', document });
    await app.user.paste(getField('Rig name'), name);
    return app;
  }

  it.each([
    ['a blank name', '   ', "This can't be empty"],
    ['a name of 41 characters', 'x'.repeat(41), 'Use at most 40 characters'],
  ])('rejects %s', async (_description, name, expectedError) => {
    const { user, device } = await renderNamedDraft(name);

    await user.press(getButton('Save'));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(readStoredDocument(device)).toBeNull();
  });

  it('accepts the name of an existing rig', async () => {
    const { user, device } = await renderNamedDraft('Desk PC', createDocument({ rigs: [createRig()] }));

    await user.press(getButton('Save'));

    expect(readStoredDocument(device).rigs).toMatchObject([{ name: 'Desk PC' }, { name: 'Desk PC' }]);
  });

  it('rejects a fourth rig', async () => {
    const document = createDocument({ rigs: [createRig(), createRig(), createRig()] });
    const { user, device } = await renderNamedDraft('Laptop', document);

    await user.press(getButton('Save'));

    expect(screen.getByText('Limit of 3 rigs reached')).toBeOnTheScreen();
    expect(readStoredDocument(device).rigs).toHaveLength(3);
  });

  it('goes home, not to the editor, on Back from the new rig', async () => {
    const { user } = await renderNamedDraft('Laptop');
    await user.press(getButton('Save'));

    await user.press(getButton('Back'));

    expect(screen).toHavePathname('/');
  });

  it('writes the document once for a double tap on Save', async () => {
    const { device } = await renderNamedDraft('Laptop');
    const setItem = jest.spyOn(device.services.storage, 'setItem');
    const saveButton = getButton('Save');

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(readStoredDocument(device).rigs).toHaveLength(1);
  });

  it('keeps the form and shows a toast when the write fails', async () => {
    const { user, device } = await renderNamedDraft('Laptop');
    device.outcomes.storageWrite = 'failed';

    await user.press(getButton('Save'));

    expect(screen.getByText(/^Couldn't save\. Nothing was changed/)).toBeOnTheScreen();
    expect(getField('Rig name')).toHaveDisplayValue('Laptop');
  });

  it('succeeds on a retry after a failed write', async () => {
    const app = await renderNamedDraft('Laptop');
    app.device.outcomes.storageWrite = 'failed';
    await app.user.press(getButton('Save'));
    app.device.outcomes.storageWrite = 'ok';

    expect(await saveRig(app)).toMatchObject({ name: 'Laptop' });
  });
});

describe('component list', () => {
  const cpu = createCpu('Ryzen 5 5600X');
  const mouse = createComponent('mouse', 'G305');

  it('shows only the components of the selected tab', async () => {
    const { user } = await renderEditor([cpu, mouse]);
    expect(listTexts(/Ryzen|G305/)).toEqual(['Ryzen 5 5600X']);

    await user.press(getTab('Peripherals · 1'));

    expect(listTexts(/Ryzen|G305/)).toEqual(['G305']);
  });

  it('offers only missing types under "Add next"', async () => {
    await renderEditor([cpu]);

    expect(getButton('Add: Graphics card')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add: Processor' })).not.toBeOnTheScreen();
  });

  it('stores the order after a component is moved', async () => {
    const app = await renderEditor([cpu, createGpu('Arc A750')]);
    await app.user.press(getButton('Reorder'));

    await app.user.press(getButton('Move Arc A750 up'));

    expect((await saveRig(app)).components).toMatchObject([
      { name: 'Arc A750', sortIndex: 0 },
      { name: 'Ryzen 5 5600X', sortIndex: 1 },
    ]);
  });

  it('disables moves past either end of the list', async () => {
    const { user } = await renderEditor([cpu, createGpu('Arc A750'), mouse]);

    await user.press(getButton('Reorder'));

    expect(getButton('Move Ryzen 5 5600X up')).toBeDisabled();
    expect(getButton('Move Arc A750 down')).toBeDisabled();
  });

  it.each([
    ['button', 'Done'],
    ['tab', 'Peripherals · 0'],
  ])('leaves reordering through the %s "%s"', async (role, name) => {
    const { user } = await renderEditor([cpu, createGpu('Arc A750')]);
    await user.press(getButton('Reorder'));

    await user.press(screen.getByRole(role, { name }));

    expect(screen.queryByRole('button', { name: /^Move/ })).not.toBeOnTheScreen();
  });

  it('offers no way to add a component at the limit of 60', async () => {
    await renderEditor(createFans(60));

    expect(getButton('Add component')).toBeDisabled();
    expect(screen.getByText('Limit of 60 components reached')).toBeOnTheScreen();
    expect(screen.queryByText('Add next')).not.toBeOnTheScreen();
  });
});
