import type { ExpoConfig } from 'expo/config';

import packageJson from '../package.json';

const config: ExpoConfig = {
  name: 'Wishpebble',
  slug: 'wishpebble-dev',
  version: packageJson.version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};

export default config;
