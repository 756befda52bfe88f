import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { COMPONENT_TYPES } from '@/src/data/schemas/component';
import { readStoredDocument } from '@/tests/support/device';
import { createCpu, createRam } from '@/tests/support/factories';
import { getButton, getField, getRadio, getTab } from '@/tests/support/queries';

import { createFans, dismissOverlay, listTexts, renderEditor, saveRig } from './helpers';

/** Opens a blank sheet for `type` and enters `values`, which are keyed by field label. */
async function fillSheet(type, values = {}) {
  const app = await renderEditor();
  await app.user.press(getButton('Add component'));
  // The iOS wheel mounts on a tap; the Android dropdown is always mounted and opens natively.
  if (Platform.OS === 'ios') await app.user.press(getButton('Type: Processor'));
  await selectType(type);
  for (const [label, text] of Object.entries(values)) await app.user.paste(getField(label), text);
  return app;
}

const getTypePicker = () => screen.UNSAFE_getByType(Picker);
const selectType = (type) => act(async () => fireEvent(getTypePicker(), 'valueChange', type));

/** Saves the sheet, then the editor, and resolves the stored components. */
async function saveComponents(app) {
  await app.user.press(getButton('Save'));
  return (await saveRig(app)).components;
}

describe('type', () => {
  it('shows numeric fields for four of the 23 types', async () => {
    await fillSheet('cpu');
    const labelsByType = {};

    for (const type of COMPONENT_TYPES) {
      await selectType(type);
      const labels = listTexts(/^(Capacity.*|Power|Size|Refresh rate)$/);
      if (labels.length > 0) labelsByType[type] = labels;
    }

    expect(getTypePicker().props.children).toHaveLength(23);
    expect(labelsByType).toEqual({
      ram: ['Capacity per module'],
      storage: ['Capacity'],
      psu: ['Power'],
      monitor: ['Size', 'Refresh rate'],
    });
  });

  it('selects the tab of the saved component', async () => {
    const { user } = await fillSheet('vr_headset', { Name: 'Quest 3' });

    await user.press(getButton('Save'));

    expect(getTab('Peripherals · 1')).toBeSelected();
  });
});

describe('suggestions', () => {
  it('fills the name and manufacturer from one of eight suggestions for "rtx 30"', async () => {
    const { user } = await fillSheet('gpu', { Name: 'rtx 30' });
    expect(screen.getAllByRole('button', { name: /RTX 30/ })).toHaveLength(8);

    await user.press(getButton(/^GeForce RTX 3070,/));

    expect(getField('Name')).toHaveDisplayValue('GeForce RTX 3070');
    expect(getField('Manufacturer')).toHaveDisplayValue('NVIDIA');
  });

  it('fills the numeric fields that the product fixes', async () => {
    const app = await fillSheet('monitor', { Name: '27gp85' });

    await app.user.press(getButton(/^27GP850,/));

    expect(await saveComponents(app)).toMatchObject([{ manufacturer: 'LG', sizeInch: 27, refreshHz: 165 }]);
  });

  it('completes a manufacturer', async () => {
    const { user } = await fillSheet('psu', { Manufacturer: 'cors' });

    await user.press(getButton('Corsair'));

    expect(getField('Manufacturer')).toHaveDisplayValue('Corsair');
  });
});

describe('recognition', () => {
  it.each([
    ['RTX4070 Ventus 2X', 'MSI', 'Recognized as GeForce RTX 4070'],
    ['RX 6700 XT', 'NVIDIA', 'Recognized as Radeon RX 6700 XT'],
    ['Prototype card', 'Acme', /^Not in the catalog/],
  ])('describes "%s" by %s', async (name, manufacturer, expectedHint) => {
    await fillSheet('gpu', { Name: name, Manufacturer: manufacturer });

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('asks which model a name shared by several integrated GPUs is', async () => {
    await fillSheet('gpu', { Name: 'Radeon Graphics', Manufacturer: 'AMD' });

    expect(getButton('Radeon 780M')).toBeOnTheScreen();
  });

  it('keeps the typed manufacturer when a variant is chosen', async () => {
    const { user } = await fillSheet('gpu', { Name: 'GTX 1060', Manufacturer: 'MSI' });

    await user.press(getButton(/^GeForce GTX 1060 6 ?GB$/));

    expect(screen.getByText(/^Recognized as GeForce GTX 1060 6 ?GB$/)).toBeOnTheScreen();
    expect(getField('Manufacturer')).toHaveDisplayValue('MSI');
  });
});

describe('numeric fields', () => {
  it('updates the RAM total with the quantity', async () => {
    const { user } = await fillSheet('ram', { 'Capacity per module': '16' });

    await user.press(getButton('Increase quantity'));

    expect(screen.getByText('2 × 16 GB = 32 GB')).toBeOnTheScreen();
  });

  it('stores a capacity entered in TB as GB', async () => {
    const app = await fillSheet('storage', { Name: 'Archive', Capacity: '1,5' });

    await app.user.press(getRadio('TB'));

    expect(await saveComponents(app)).toMatchObject([{ capacityGb: 1500 }]);
  });

  it('shows each error until its field is corrected', async () => {
    const { user } = await fillSheet('psu', { Power: '50' });
    await user.press(getButton('Save'));
    expect(screen.getByText("This can't be empty")).toBeOnTheScreen();

    await user.paste(getField('Name'), 'Spare unit');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter at least 100');
  });
});

describe('actions', () => {
  it('changes only the draft on Save', async () => {
    const { user, device } = await fillSheet('case', { Name: 'Wooden crate' });

    await user.press(getButton('Save'));

    expect(getButton(/Wooden crate/)).toBeOnTheScreen();
    expect(readStoredDocument(device).rigs[0].components).toEqual([]);
  });

  it('opens a blank form for the next missing type on "Save and add another"', async () => {
    const { user } = await fillSheet('cpu', { Name: 'Ryzen 5 5600X' });

    await user.press(getButton('Save and add another'));

    expect(getButton('Type: Graphics card')).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('keeps both components after "Save and add another"', async () => {
    const app = await fillSheet('cpu', { Name: 'Ryzen 5 5600X' });
    await app.user.press(getButton('Save and add another'));

    await app.user.paste(getField('Name'), 'Arc A750');

    expect(await saveComponents(app)).toMatchObject([{ name: 'Ryzen 5 5600X' }, { name: 'Arc A750' }]);
  });

  it('omits "Save and add another" for the 60th component', async () => {
    const { user } = await renderEditor(createFans(59));

    await user.press(getButton('Add component'));

    expect(listTexts(/^Save/)).toEqual(['Save']);
  });

  it('edits an existing component in place', async () => {
    const app = await renderEditor([createRam(8, 2), createCpu('Ryzen 5 5600X')]);
    await app.user.press(getButton(/Vengeance LPX/));

    await app.user.paste(getField('Capacity per module'), '16');

    expect(await saveComponents(app)).toMatchObject([{ capacityGb: 16, quantity: 2 }, { type: 'cpu' }]);
  });

  it('deletes an existing component', async () => {
    const app = await renderEditor([createRam(8), createCpu('Ryzen 5 5600X')]);
    await app.user.press(getButton(/Vengeance LPX/));

    await app.user.press(getButton('Delete'));

    expect((await saveRig(app)).components).toMatchObject([{ type: 'cpu' }]);
  });

  it('drops typed text on "Discard" after Close', async () => {
    const { user } = await fillSheet('case', { Name: 'Wooden crate' });
    await user.press(getButton('Close'));

    await user.press(getButton('Discard'));

    expect(getTab('Hardware · 0')).toBeOnTheScreen();
  });

  it('keeps typed text when the system back action is repeated', async () => {
    await fillSheet('case', { Name: 'Wooden crate' });

    await dismissOverlay('Add component');
    await dismissOverlay('Discard changes?');

    expect(getField('Name')).toHaveDisplayValue('Wooden crate');
  });
});

it('keeps its buttons while the keyboard is open', async () => {
  const { user } = await renderEditor();

  await jest.mocked(useKeyboardState).withImplementation(
    (selector) => selector({ isVisible: true }),
    () => user.press(getButton('Add component')),
  );

  expect(getButton('Save and add another')).toBeEnabled();
});
