import path from 'node:path';

import { runExpo } from '../../dev/node/runExpo';
import { listLinkedPackages, listMergedPermissions, ROOT_DIRECTORY } from './nativeProject';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

function introspectConfig(projectDirectory: string) {
  const output = runExpo(projectDirectory, ['config', '--type', 'introspect', '--json']);
  const { ios, android } = JSON.parse(output)._internal.modResults;
  return {
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    permissions: listMergedPermissions([android.manifest]),
  };
}

const release = introspectConfig(ROOT_DIRECTORY);

describe('release build', () => {
  it('declares only the audio and location background modes', () => {
    expect(release.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it('has usage descriptions for location and motion only', () => {
    const keys = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('has no iOS entitlements', () => {
    expect(release.entitlements).toEqual({});
  });
});

describe('development build', () => {
  it('adds only INTERNET to the Android permissions', () => {
    const { permissions } = introspectConfig(DEV_DIRECTORY);

    expect(permissions).toEqual([...release.permissions, 'INTERNET'].sort());
  });

  it('links the dev client and every native module of the release build', () => {
    expect(listLinkedPackages(DEV_DIRECTORY)).toEqual(
      expect.arrayContaining(['expo-dev-client', ...listLinkedPackages(ROOT_DIRECTORY)]),
    );
  });
});
