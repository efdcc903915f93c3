import type { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the short names of the permissions that `manifests` declare and do not remove. */
export function listMergedPermissions(manifests: AndroidConfig.Manifest.AndroidManifest[]) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

function runAutolinking(projectDirectory: string, command: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'],
    { cwd: projectDirectory, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** Returns the packages whose native code an Android build of `projectDirectory` contains. */
export function listLinkedPackages(projectDirectory: string): string[] {
  const { modules } = runAutolinking(projectDirectory, 'resolve');
  const { dependencies } = runAutolinking(projectDirectory, 'react-native-config');
  return [
    ...modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys(dependencies),
  ];
}
