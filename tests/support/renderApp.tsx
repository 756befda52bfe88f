import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/context/AppProviders';

import { createDeviceWith } from './device';

/**
 * Starts the whole app on a fake device, as a link to `launchUrl` would, then navigates to `path`.
 * To simulate a restart, call `screen.unmount()` and render again with the same `device`.
 */
export async function renderApp({
  launchUrl = '/',
  path = '/',
  document = null,
  device = createDeviceWith(document),
} = {}) {
  renderRouter('./app', {
    initialUrl: launchUrl,
    wrapper: ({ children }) => <AppProviders services={device.services}>{children}</AppProviders>,
  });
  await screen.findAllByRole('heading');
  if (path !== '/') await act(async () => router.navigate(path));
  return { device, user: userEvent.setup() };
}
