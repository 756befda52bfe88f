import { screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/context/AppProviders';

import { createDeviceWith } from './device';

/**
 * Starts the whole app at `path` on a fake device, and resolves once its first screen shows.
 * To simulate a restart, call `screen.unmount()` and render again with the same `device`.
 */
export async function renderApp({ path = '/', document = null, device = createDeviceWith(document) } = {}) {
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={device.services}>{children}</AppProviders>,
  });
  await screen.findAllByRole('heading');
  return { device, user: userEvent.setup() };
}
