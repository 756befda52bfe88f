import { screen } from '@testing-library/react-native';

import { createComponent, createDocument, createProfile, createRig } from '@/tests/support/factories';
import { getButton, getCheckbox, getTab } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

const rig = createRig({
  components: [createComponent('ram', 'Vengeance', { capacityGb: 16, quantity: 2, notes: 'Serial 4711' })],
});
const PLAIN_TEXT = 'Desk PC\n\nHardware\nMemory: Vengeance (2 × 16 GB)\n\nTotal memory: 32 GB';

async function openShareSheet() {
  const app = await renderApp({ path: `/rigs/${rig.id}`, document: createDocument({ rigs: [rig] }) });
  await app.user.press(getButton('Share'));
  return app;
}

it('shares plain text without notes by default', async () => {
  const { device, user } = await openShareSheet();

  await user.press(getButton('Share'));

  expect(device.state.sharedTexts).toEqual([PLAIN_TEXT]);
});

it.each([
  ['Text', 'Memory: Vengeance (2 × 16 GB)'],
  ['Markdown', '| Memory | Vengeance | 2 × 16 GB |'],
  ['BBCode', '[*][b]Memory:[/b] Vengeance (2 × 16 GB)'],
])('copies and shares exactly the %s preview', async (format, expectedLine) => {
  const { device, user } = await openShareSheet();

  await user.press(getTab(format));
  await user.press(getButton('Copy'));
  await user.press(getButton('Share'));

  const { text } = device.state.clipboard;
  expect(text.split('\n')).toContain(expectedLine);
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(device.state.sharedTexts).toEqual([text]);
});

it('shares the image under the name of the rig', async () => {
  const { device, user } = await openShareSheet();

  await user.press(getTab('Image'));
  await user.press(getButton('Share'));

  expect(device.state.sharedImageNames).toEqual([expect.stringMatching(/^rigfolio-Desk-PC-[\d-]+\.png$/)]);
});

it('copies the image and confirms it', async () => {
  const { device, user } = await openShareSheet();

  await user.press(getTab('Image'));
  await user.press(getButton('Copy'));

  expect(device.state.clipboard.hasImage).toBe(true);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

it.each(['Text', 'Image'])('shows notes in the %s preview only when they are included', async (format) => {
  const { user } = await openShareSheet();
  await user.press(getTab(format));
  expect(screen.queryByText(/Serial 4711/)).toBeNull();

  await user.press(getCheckbox('Include my notes'));

  expect(screen.getByText(/Serial 4711/)).toBeOnTheScreen();
});

it.each([
  ['Share', 'shareText', "Couldn't open the share sheet. Try again."],
  ['Copy', 'copyText', "Couldn't copy. Try again."],
])('reports a failure of %s', async (label, methodName, message) => {
  const { device, user } = await openShareSheet();
  jest.spyOn(device.services.sharing, methodName).mockRejectedValue(new Error('Service unavailable'));

  await user.press(getButton(label));

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it("shares a comparison result as text, without the rig's notes", async () => {
  const profile = createProfile({ minRamGb: 16 });
  const document = createDocument({ rigs: [rig], profiles: [profile] });
  const { device, user } = await renderApp({ path: `/rigs/${rig.id}`, document });
  await user.press(getButton('Compare'));
  await user.press(await screen.findByText(profile.title));

  await user.press(getButton('Share result'));

  expect(device.state.sharedTexts).toEqual([
    expect.stringMatching(/^Iron Meridian · Desk PC\nMeets minimum/),
  ]);
  expect(device.state.sharedTexts[0]).not.toContain('Serial 4711');
});
