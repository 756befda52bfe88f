import { screen } from '@testing-library/react-native';

import { createDocument, createProfile } from '@/tests/support/factories';
import { getButton, getField, getRadio } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { LAPTOP, renderProfileList, renderResult } from './fixtures';

const PROFILES = [
  createProfile({ title: 'Night Circuit', minGpu: 'GeForce GTX 1070' }),
  createProfile({ title: 'Iron Meridian', minCpu: 'Core i7-9700K' }),
  createProfile({ title: 'Harbour Tycoon', minRamGb: 16 }),
  createProfile({ title: 'Café Cascade', minGpu: 'GeForce GT 710' }),
];
const PROMPT = 'Pick a part to see which verdicts change.';

function renderPreview() {
  return renderApp({
    path: '/profiles/upgrade',
    document: createDocument({ rigs: [LAPTOP], profiles: PROFILES }),
  });
}

it('opens from the upgrade advice with no part swapped', async () => {
  const { user } = await renderProfileList(PROFILES, [LAPTOP]);

  await user.press(getButton('A new graphics card would add 1 more'));

  expect(screen.getByText('Runs 1 of 4 games')).toBeOnTheScreen();
  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});

it.each([
  ['Graphics card', 'RTX 4070', 'Night Circuit'],
  ['Processor', 'Core i5-13600K', 'Iron Meridian'],
])('lists the game that another %s would run', async (label, partName, expectedTitle) => {
  const { user } = await renderPreview();

  await user.paste(getField(label), partName);

  expect(screen.getByText('Runs 2 of 4 games')).toBeOnTheScreen();
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('shows the verdict with and without more memory', async () => {
  const { user } = await renderPreview();

  await user.press(getRadio('16 GB'));

  expect(screen.getByText('Harbour Tycoon')).toBeOnTheScreen();
  expect(screen.getByText('Meets minimum')).toBeOnTheScreen();
  expect(screen.getByText('Without the upgrade: Does not meet')).toBeOnTheScreen();
});

it('previews a suggested part in one tap', async () => {
  const { user } = await renderPreview();

  await user.press(await screen.findByRole('button', { name: /^GeForce/ }));

  expect(screen.getByText('Runs 2 of 4 games')).toBeOnTheScreen();
});

it('says when a part changes no verdict', async () => {
  const { user } = await renderPreview();

  await user.paste(getField('Graphics card'), 'GTX 1050 Ti');

  expect(screen.getByText('No verdict changes with these parts.')).toBeOnTheScreen();
});

it('does not treat an incomplete name as an upgrade', async () => {
  const { user } = await renderPreview();

  await user.paste(getField('Graphics card'), 'GeFor');

  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});

it('does not treat the current memory size as an upgrade', async () => {
  const { user } = await renderPreview();
  await user.press(getRadio('16 GB'));

  await user.press(getRadio('8 GB'));

  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});

it('never changes the rig', async () => {
  const { user, device } = await renderResult({ minGpu: 'GeForce GTX 1070', minRamGb: 16 }, [LAPTOP]);
  const storedValues = new Map(device.state.storedValues);
  await user.press(getButton(/Try an upgrade/));
  await user.paste(getField('Graphics card'), 'RTX 4070');
  await user.press(getRadio('16 GB'));

  await user.press(getButton('Back'));

  expect(screen.getByRole('heading', { name: 'Does not meet' })).toBeOnTheScreen();
  expect(device.state.storedValues).toEqual(storedValues);
});
