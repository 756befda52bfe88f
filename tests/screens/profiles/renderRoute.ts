import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '@/tests/support/renderApp';

/** Launches at home and navigates to `path`, because a launch URL reaches only home and rig detail. */
export async function renderRoute({ path, ...options }) {
  const app = await renderApp(options);
  await act(async () => router.navigate(path));
  return app;
}
