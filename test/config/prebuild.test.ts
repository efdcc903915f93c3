import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../../dev/node/runExpo';
import { listLinkedPackages, listMergedPermissions, ROOT_DIRECTORY } from './nativeProject';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const APP_DELEGATE_PATH = 'ios/Splitwater/AppDelegate.swift';
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'splitwater-prebuild-'));
const appManifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');

function readProjectFile(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function generateProject() {
  runExpo(projectDirectory, ['prebuild', '--no-install', '--no-clean']);
}

beforeAll(() => {
  for (const entry of ['package.json', 'app.config.ts', 'assets/icons', 'plugins']) {
    cpSync(path.join(ROOT_DIRECTORY, entry), path.join(projectDirectory, entry), {
      recursive: true,
    });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
  generateProject();
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS project', () => {
  it('excludes the documents directory from backup before React Native starts', () => {
    expect(readProjectFile(APP_DELEGATE_PATH)).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  it('contains the exclusion once after a second prebuild', () => {
    generateProject();

    expect(readProjectFile(APP_DELEGATE_PATH).match(/setResourceValues/g)).toHaveLength(1);
  });
});

describe('Android project', () => {
  it('requests exactly the documented permissions, including those of linked packages', async () => {
    const libraryManifestPaths = listLinkedPackages(ROOT_DIRECTORY)
      .map((name) => path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);

    const manifests = await Promise.all(
      [appManifestPath, ...libraryManifestPaths].map(readAndroidManifestAsync),
    );

    expect(listMergedPermissions(manifests)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('disables backup', async () => {
    const application = getMainApplicationOrThrow(await readAndroidManifestAsync(appManifestPath));

    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])("excludes the app's files from %s", (section) => {
    expect(readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      new RegExp(`<${section}>.*<exclude domain="file" path="\\."/>.*</${section}>`, 's'),
    );
  });
});
