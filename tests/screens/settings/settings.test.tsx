import { screen } from '@testing-library/react-native';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

import { version } from '@/package.json';
import { createTheme } from '@/src/data/themes';
import { createDeviceWith } from '@/tests/support/device';
import { createDocument } from '@/tests/support/factories';
import { getButton, getRadio } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

import { mockSystemLanguage, selectLanguage } from './languageControls';

const renderSettings = (settings = {}) =>
  renderApp({ path: '/settings', document: createDocument({ settings }) });
const getHeading = (name) => screen.getByRole('heading', { name });
// The status bar renders no host element, so no role or label finds it.
const getStatusBarStyle = () => screen.UNSAFE_getByType(StatusBar).props.barStyle;

function renderWithDonationOutcome(outcome) {
  const device = createDeviceWith(null);
  device.outcomes.donation = outcome;
  return renderApp({ path: '/settings', device });
}

beforeEach(() => {
  mockSystemLanguage('en');
});

describe('theme', () => {
  it('is blue and dark on a fresh install, whatever the system appearance', async () => {
    jest.mocked(useColorScheme).mockReturnValue('light');

    await renderApp({ path: '/settings' });

    expect(getRadio('Blue')).toBeChecked();
    expect(getHeading('Settings')).toHaveStyle({ color: createTheme('blue', 'dark').colors.text });
    expect(getStatusBarStyle()).toBe('light-content');
  });

  it('reaches the screen beneath Settings', async () => {
    const { user } = await renderSettings();

    await user.press(getRadio('Light'));

    expect(screen.getByText('No rigs yet', { includeHiddenElements: true })).toHaveStyle({
      color: createTheme('blue', 'light').colors.text,
    });
  });

  it('is kept across a restart', async () => {
    const { user, device } = await renderSettings();
    await user.press(getRadio('Green'));
    await user.press(getRadio('Light'));

    screen.unmount();
    await renderApp({ path: '/settings', device });

    expect(getRadio('Green')).toBeChecked();
    expect(getRadio('Light')).toBeChecked();
  });

  it('stays as it was when the write fails', async () => {
    const { user, device } = await renderSettings();
    device.outcomes.storageWrite = 'failed';

    await user.press(getRadio('Red'));

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(getRadio('Blue')).toBeChecked();
  });
});

describe('appearance', () => {
  it('applies Light to the text and the status bar', async () => {
    const { user } = await renderSettings();

    await user.press(getRadio('Light'));

    expect(getHeading('Settings')).toHaveStyle({ color: createTheme('blue', 'light').colors.text });
    expect(getStatusBarStyle()).toBe('dark-content');
  });

  it.each(['light', 'dark'] as const)('follows a %s system when set to System', async (systemScheme) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);

    await renderSettings({ appearance: 'system' });

    expect(getHeading('Settings')).toHaveStyle({ color: createTheme('blue', systemScheme).colors.text });
  });

  it.each([
    ['Light', 'light'],
    ['System', 'unspecified'],
  ])('passes %s to native pickers and dialogs as "%s"', async (label, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const { user } = await renderSettings();

    await user.press(getRadio(label));

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  });
});

describe('language', () => {
  it('falls back to English for an unsupported system language', async () => {
    mockSystemLanguage('it');

    await renderSettings();

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  it('follows a change of the system language while the app runs', async () => {
    const setSystemLanguage = mockSystemLanguage('en');
    await renderSettings();

    await setSystemLanguage('de');

    expect(getHeading('Einstellungen')).toBeOnTheScreen();
  });

  it('uses a stored language, named in that language, over the system one', async () => {
    await renderSettings({ language: 'uk' });

    expect(getButton('Мова: Українська')).toBeOnTheScreen();
  });

  it('switches this screen and the one beneath without a restart', async () => {
    const { user } = await renderSettings();

    await selectLanguage(user, 'de');
    await user.press(getButton('Zurück'));

    expect(getButton('Einstellungen')).toBeOnTheScreen();
  });

  it('returns to the system language', async () => {
    mockSystemLanguage('ja');
    const { user } = await renderSettings({ language: 'de' });

    await selectLanguage(user, 'system', 'Sprache');

    expect(getHeading('設定')).toBeOnTheScreen();
  });
});

describe('donations', () => {
  it('shows a loading state until the store answers', async () => {
    await renderWithDonationOutcome('loading');

    expect(screen.getByText('Loading tips')).toBeOnTheScreen();
  });

  it('offers three tiers with their store prices', async () => {
    await renderWithDonationOutcome('ok');

    expect(getButton('Small tip')).toHaveTextContent(/\$0\.99/);
    expect(getButton('Medium tip')).toHaveTextContent(/\$2\.99/);
    expect(getButton('Large tip')).toHaveTextContent(/\$6\.99/);
  });

  it('offers no tier when the store is unreachable', async () => {
    await renderWithDonationOutcome('unavailable');

    expect(await screen.findByRole('alert')).toHaveTextContent('Donations unavailable right now');
    expect(screen.queryByText('Small tip')).not.toBeOnTheScreen();
  });

  it('treats a rejected tier request as an unreachable store', async () => {
    const device = createDeviceWith(null);
    jest
      .spyOn(device.services.donations, 'loadTiers')
      .mockRejectedValue(new Error('Simulated store failure'));

    await renderApp({ path: '/settings', device });

    expect(await screen.findByRole('alert')).toHaveTextContent('Donations unavailable right now');
  });

  it('loads the tiers on retry once the store is reachable', async () => {
    const { user, device } = await renderWithDonationOutcome('unavailable');
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    device.outcomes.donation = 'ok';

    await user.press(retryButton);

    expect(getButton(/Small tip/)).toBeEnabled();
  });

  it.each([
    ['ok', 'Thank you'],
    ['cancelled', 'Cancelled. You were not charged.'],
    ['failed', "The tip didn't go through. Try again."],
    ['unavailable', 'Donations unavailable right now'],
  ] as const)('shows the purchase result "%s" and stores nothing', async (outcome, message) => {
    const { user, device } = await renderWithDonationOutcome('ok');
    const tier = await screen.findByText('Small tip');
    device.outcomes.donation = outcome;

    await user.press(tier);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(device.state.storedValues.size).toBe(0);
  });

  it('treats a rejected purchase as failed', async () => {
    const { user, device } = await renderWithDonationOutcome('ok');
    jest.spyOn(device.services.donations, 'buy').mockRejectedValue(new Error('Simulated store failure'));

    await user.press(await screen.findByText('Small tip'));

    expect(screen.getByRole('alert')).toHaveTextContent("The tip didn't go through. Try again.");
  });

  it('starts no second purchase while one is pending', async () => {
    const { user, device } = await renderWithDonationOutcome('ok');
    const buy = jest.spyOn(device.services.donations, 'buy').mockReturnValue(new Promise(() => {}));
    await user.press(await screen.findByText('Medium tip'));

    await user.press(getButton(/Medium tip/));
    await user.press(getButton(/Large tip/));

    expect(buy.mock.calls).toEqual([['medium']]);
  });
});

it('shows the version, privacy, score method and licences in About', async () => {
  const { user } = await renderSettings();

  await user.press(getButton(/^About/));

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText(/sends nothing anywhere/)).toBeOnTheScreen();
  expect(screen.getByText(/Scores are estimates, not benchmarks/)).toBeOnTheScreen();
  expect(screen.getByText('ODC Attribution License 1.0')).toBeOnTheScreen();
});
