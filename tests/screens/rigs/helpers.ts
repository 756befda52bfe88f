import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { readStoredDocument } from '@/tests/support/device';
import { createComponent, createDocument, createRig } from '@/tests/support/factories';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

export const getHeading = (name) => screen.getByRole('heading', { name });

/** Returns the visible texts that match `pattern`, in screen order. */
export const listTexts = (pattern) => screen.queryAllByText(pattern).map(({ children }) => children.join(''));

export function createFans(count) {
  return Array.from({ length: count }, (_, index) => createComponent('other_hw', `Fan ${index + 1}`));
}

/** Starts in the editor of a saved rig named "Desk PC". */
export function renderEditor(components = []) {
  const document = createDocument({ rigs: [createRig({ id: 'desk', components })] });
  return renderApp({ path: '/rigs/desk/edit', document });
}

/** Presses the editor's Save and resolves the first stored rig. */
export async function saveRig({ user, device }) {
  await user.press(getButton('Save'));
  return readStoredDocument(device).rigs[0];
}

export function restartApp(device, path = '/') {
  screen.unmount();
  return renderApp({ path, device });
}

/** Android Back, or the iOS edge swipe, on the screen that shows the heading `title`. */
export async function navigateBack(title) {
  const heading = getHeading(title);
  await act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else fireEvent(heading, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  });
}

/** Android Back, or the VoiceOver escape gesture, on the sheet or dialog that shows the heading `title`. */
export async function dismissOverlay(title) {
  const heading = getHeading(title);
  await act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else fireEvent(heading, 'accessibilityEscape');
  });
}
