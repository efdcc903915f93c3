import { createRunOncePlugin, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Expo applies the plugins of some installed packages even if the app config does not list them.
 * Each runs at most once, so an empty plugin registered under the same name replaces it.
 */
const withSkippedPlugins: ConfigPlugin<string[]> = (config, packageNames) =>
  withPlugins(
    config,
    packageNames.map((name) => createRunOncePlugin((unchangedConfig) => unchangedConfig, name)),
  );

export default withSkippedPlugins;
