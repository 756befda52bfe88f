import 'tsx/cjs'; // Expo compiles only this file; the hook compiles the root config.

import type { ExpoConfig } from 'expo/config';
import path from 'node:path';

import rootConfig from '../app.config';

// Native builds use the root config. This project root only serves bundles, so it takes no plugin.
const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor, experiments } =
  rootConfig;

const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  experiments,
  platforms: ['android', 'ios', 'web'],
  web: { favicon: path.join(__dirname, '../assets/icon.png') },
};

export default config;
