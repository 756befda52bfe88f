import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { useState } from 'react';
import { Platform } from 'react-native';

import { getButton } from '@/tests/support/queries';

/** Sets the system language for the next launch. Returns a function that changes it while the app runs. */
export function mockSystemLanguage(initialLanguageCode) {
  let setSystemLanguage;
  jest.spyOn(Localization, 'useLocales').mockImplementation(function useMockLocales() {
    const [languageCode, setLanguageCode] = useState(initialLanguageCode);
    setSystemLanguage = setLanguageCode;
    return [{ ...Localization.getLocales()[0], languageCode, regionCode: null }];
  });
  return (languageCode) => act(async () => setSystemLanguage(languageCode));
}

/** `rowLabel` is the label of the language row in the current language. */
export async function selectLanguage(user, language, rowLabel = 'Language') {
  // On Android the picker covers the row and receives the tap itself.
  if (Platform.OS === 'ios') await user.press(getButton(new RegExp(`^${rowLabel}:`)));
  // The options of the native picker are not rendered elements, so they cannot be pressed.
  await act(async () => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', language));
}
