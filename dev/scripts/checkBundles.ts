import { sum } from 'd3-array';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findDevelopmentSources } from '../node/developmentSources';
import { runExpo } from '../node/runExpo';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PLATFORMS = ['ios', 'android'] as const;

type PlatformFiles = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], PlatformFiles> };

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'splitwater-bundles-'));

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

function formatTotalSize(filePaths: string[]): string {
  const sizeBytes = sum(
    new Set(filePaths),
    (filePath) => statSync(path.join(outputDirectory, filePath)).size,
  );
  return `${(sizeBytes / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform: string, { bundle, assets }: PlatformFiles): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = findDevelopmentSources(sources);
  console.log(
    `${platform}: ${formatTotalSize([bundle])} of JavaScript, ` +
      `${formatTotalSize(assets.map((asset) => asset.path))} of assets, ` +
      `${sources.length} modules, ${developmentSources.length} development modules`,
  );
  developmentSources.forEach((source) => console.error(`  ${source}`));
  if (developmentSources.length > 0) process.exitCode = 1;
}

try {
  // The Hermes compiler has no build for Linux on Arm, and bytecode does not change the sources.
  runExpo(ROOT_DIRECTORY, [
    'export',
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
  PLATFORMS.forEach((platform) => checkBundle(platform, fileMetadata[platform]));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
