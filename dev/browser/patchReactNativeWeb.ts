import { Appearance, Dimensions, TextInput } from 'react-native';

/** Supplies the React Native calls that react-native-web lacks. */
export function patchReactNativeWeb(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  globalThis.requestIdleCallback ??= (callback) => window.setTimeout(callback); // Safari lacks it.
  Object.assign(Appearance, {
    setColorScheme(scheme: string) {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
  });

  // A browser has no system font scale; the screenshots set one here.
  const fontScale = Number(sessionStorage.getItem('fontScale') ?? 1);
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  // As on a phone: a multiline field grows with its text, and the field's own border shows focus.
  const textContent =
    'textarea { field-sizing: content; } input, textarea { outline: none; } * { scrollbar-width: none; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
