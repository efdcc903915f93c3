import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.splitwater';
const BRAND_COLOR = '#2563EB';
const DARK_SCREEN_COLOR = '#0F172A';

/** Declared by Expo's template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const LOCATION_PLUGIN_OPTIONS = {
  locationWhenInUsePermission:
    'Splitwater uses GPS to measure your distance and speed. Your location stays on this phone.',
  locationAlwaysAndWhenInUsePermission:
    'Splitwater keeps timing your race or workout while the screen is locked. Your location stays on this phone.',
  // Only iOS 10 and earlier read this key.
  locationAlwaysPermission: false,
  // expo-location links Core Motion, so App Store Connect rejects an upload without this text.
  motionUsagePermission: 'Splitwater does not use your motion activity and never asks for it.',
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: true,
};

/** What differs between the release build and the development build. */
type BuildVariant = {
  /** The repository root, relative to the Expo project. */
  rootDirectory: string;
  blockedPermissions: string[];
  /** Installed packages whose config plugins Expo must not apply automatically. */
  skippedPlugins: string[];
};

export function createAppConfig(variant: BuildVariant): ExpoConfig {
  const iconsDirectory = `${variant.rootDirectory}/assets/icons`;
  const pluginsDirectory = `${variant.rootDirectory}/plugins`;
  return {
    name: 'Splitwater',
    slug: 'splitwater',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: `${iconsDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      // Set here because expo-audio's plugin also adds microphone access and a media service.
      infoPlist: { UIBackgroundModes: ['audio'] },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        backgroundColor: BRAND_COLOR,
        foregroundImage: `${iconsDirectory}/adaptive-foreground.png`,
        monochromeImage: `${iconsDirectory}/adaptive-monochrome.png`,
      },
      // expo-task-manager delivers fixes as persisted jobs, and crashes without this permission.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: [...UNUSED_PERMISSIONS, ...variant.blockedPermissions],
    },
    plugins: [
      [
        'expo-location',
        {
          ...LOCATION_PLUGIN_OPTIONS,
          androidForegroundServiceIcon: `${iconsDirectory}/notification.png`,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: `${iconsDirectory}/splash-light.png`,
          imageWidth: 192,
          backgroundColor: BRAND_COLOR,
          dark: { image: `${iconsDirectory}/splash-dark.png`, backgroundColor: DARK_SCREEN_COLOR },
        },
      ],
      `${pluginsDirectory}/withIosBackupExclusion.ts`,
      `${pluginsDirectory}/withAndroidBackupExclusion.ts`,
      // expo-task-manager's plugin only adds the `fetch` background mode, which is unused.
      [
        `${pluginsDirectory}/withSkippedPlugins.ts`,
        ['expo-task-manager', ...variant.skippedPlugins],
      ],
    ],
  };
}

export default createAppConfig({
  rootDirectory: '.',
  blockedPermissions: ['android.permission.INTERNET'],
  // These dependencies of the dev workspace would add a URL scheme and local network access.
  skippedPlugins: ['expo-dev-client', 'expo-dev-launcher', 'expo-dev-menu'],
});
