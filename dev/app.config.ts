import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

// A development build loads its bundle from Metro, so it keeps INTERNET and the dev client.
const config: ExpoConfig = {
  ...createAppConfig({ rootDirectory: '..', blockedPermissions: [], skippedPlugins: [] }),
  platforms: ['ios', 'android', 'web'],
};

export default config;
