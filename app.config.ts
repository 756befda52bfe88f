import 'tsx/cjs'; // Expo compiles only this file; the hook compiles the TypeScript modules that it imports.

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { createNativeLocales, readNativeStrings } from './plugins/nativeStrings';
import { createAndroidWidgetOptions, createIosWidgetOptions } from './plugins/widgetOptions';
import { DEFAULT_SETTINGS, LANGUAGES } from './src/data/schemas/settings';
import { createTheme } from './src/data/themes';

const APP_ID = 'com.rigfolio.app';
const BACKGROUND_COLOR = createTheme(DEFAULT_SETTINGS.theme, 'dark').colors.background;

/** Requested by Expo's template or a library. The image picker's options block the camera and microphone. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
];

/** A development build loads its bundle from Metro and draws debugging overlays. A release does neither. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Rigfolio',
  slug: 'rigfolio',
  version,
  scheme: 'rigfolio',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  locales: createNativeLocales(),
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopmentBuild ? [] : DEVELOPMENT_PERMISSIONS)],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // The phone's backup includes the photos, so it has to include the document that refers to them.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/withoutRouterFont.ts',
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: readNativeStrings('en').photosPermission,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    // Mods run in reverse order of this list, so each local plugin precedes the one whose output it edits.
    './plugins/withTranslatableWidgetStrings.ts',
    ['react-native-android-widget', createAndroidWidgetOptions()],
    './plugins/withoutPushCapabilities.ts',
    './plugins/withIosWidgetResources.ts',
    ['expo-widgets', createIosWidgetOptions(APP_ID)],
  ],
};

export default config;
