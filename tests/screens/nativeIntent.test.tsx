import { getLinkingURL } from 'expo-linking';

import { redirectSystemPath } from '@/app/+native-intent';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), clearInitialURL: jest.fn() }));

it('opens the tapped rig when a recreated activity reports an older link', () => {
  getLinkingURL.mockReturnValueOnce('rigfolio:///rigs/tapped');

  expect(redirectSystemPath({ path: 'rigfolio:///rigs/older', initial: true })).toBe('/rigs/tapped');
});

it('opens a rig in the running app', () => {
  expect(redirectSystemPath({ path: 'rigfolio:///rigs/desk', initial: false })).toBe('/rigs/desk');
});

it('leaves the running app on its current screen for a link to home', () => {
  expect(redirectSystemPath({ path: 'rigfolio:///', initial: false })).toBeNull();
});
