import { clearInitialURL, getLinkingURL } from 'expo-linking';

import { resolveExternalLink } from '@/src/utils/links/deepLinks';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  // When Android recreates a killed activity, `path` is its old intent; expo-linking holds the tapped link.
  const route = resolveExternalLink((initial && getLinkingURL()) || path);
  clearInitialURL();
  // In a running app, a link to home would push a second home over the current screen.
  return route === '/' && !initial ? null : route;
}
