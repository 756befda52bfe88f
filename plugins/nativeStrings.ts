import type { ExpoConfig } from 'expo/config';

import { ANDROID_WIDGET_NAMES } from '../components/widget/android/androidWidgetNames';
import { createI18n } from '../src/data/locales/createI18n';
import { type Language, LANGUAGES } from '../src/data/schemas/settings';

interface NativeStrings {
  widgetDescription: string;
  photosPermission: string;
}

/** Names of the string resources that react-native-android-widget generates. */
export const WIDGET_DESCRIPTION_RESOURCES = Object.values(ANDROID_WIDGET_NAMES).map(
  (widgetName) => `widget_${widgetName.toLowerCase()}_description`,
);

/** Returns the text that the operating system shows on the app's behalf. */
export function readNativeStrings(language: Language): NativeStrings {
  const { t } = createI18n(language);
  return { widgetDescription: t('widget.description'), photosPermission: t('photo.deniedBody') };
}

/** Expo writes each `locales` value between double quotes without escaping it. */
export function escapeQuotes(text: string): string {
  return text.replaceAll('"', '\\"');
}

export function createNativeLocales(): ExpoConfig['locales'] {
  const entries = LANGUAGES.map((language) => {
    const { widgetDescription, photosPermission } = readNativeStrings(language);
    const android = Object.fromEntries(
      WIDGET_DESCRIPTION_RESOURCES.map((name) => [name, escapeQuotes(widgetDescription)]),
    );
    return [language, { android, ios: { NSPhotoLibraryUsageDescription: escapeQuotes(photosPermission) } }];
  });
  return Object.fromEntries(entries);
}
