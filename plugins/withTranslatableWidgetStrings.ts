import { type ConfigPlugin, withStringsXml } from 'expo/config-plugins';

import { readNativeStrings, WIDGET_DESCRIPTION_RESOURCES } from './nativeStrings';

/** react-native-android-widget marks descriptions `translatable="false"`, so Android lint rejects translations. */
const withTranslatableWidgetStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const { resources } = mod.modResults;
    const { widgetDescription } = readNativeStrings('en');
    resources.string = resources.string?.map((item) =>
      WIDGET_DESCRIPTION_RESOURCES.includes(item.$.name)
        ? { $: { name: item.$.name }, _: widgetDescription }
        : item,
    );
    return mod;
  });

export default withTranslatableWidgetStrings;
