import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.config';

const config: ExpoConfig = { ...rootConfig, platforms: ['ios', 'android', 'web'] };

export default config;
