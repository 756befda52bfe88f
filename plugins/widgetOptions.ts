import type { ResourcePath, WithAndroidWidgetsParams } from 'react-native-android-widget';

import { readNativeStrings } from './nativeStrings';
import { ANDROID_WIDGET_NAMES } from '../components/widget/android/androidWidgetNames';
import { IOS_WIDGET_NAME } from '../components/widget/ios/iosWidgetName';

/** A widget cannot use the fonts that the app loads at run time, so each platform embeds these files. */
export const WIDGET_FONT_PATHS: ResourcePath[] = [
  './node_modules/@expo-google-fonts/geologica/600SemiBold/Geologica_600SemiBold.ttf',
  './node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
];

export function createAndroidWidgetOptions(): WithAndroidWidgetsParams {
  const sharedOptions = {
    label: 'Rigfolio',
    description: readNativeStrings('en').widgetDescription,
    minHeight: '110dp',
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
  } as const;
  return {
    fonts: WIDGET_FONT_PATHS,
    widgets: [
      {
        ...sharedOptions,
        name: ANDROID_WIDGET_NAMES.small,
        minWidth: '110dp',
        targetCellWidth: 2,
        previewImage: './assets/widget/preview-small.png',
      },
      {
        ...sharedOptions,
        name: ANDROID_WIDGET_NAMES.medium,
        minWidth: '250dp',
        targetCellWidth: 4,
        previewImage: './assets/widget/preview-medium.png',
      },
    ],
  };
}

/** Not typed as the plugin's props, which require options that the plugin has deprecated. */
export function createIosWidgetOptions(appId: string): object {
  return {
    bundleIdentifier: `${appId}.widgets`,
    groupIdentifier: `group.${appId}`,
    widgets: [
      {
        name: IOS_WIDGET_NAME,
        displayName: 'Rigfolio',
        description: readNativeStrings('en').widgetDescription,
        ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
      },
    ],
  };
}
