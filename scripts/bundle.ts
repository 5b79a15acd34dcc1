import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentModules, listBundledModules } from './source-maps';

const PLATFORMS = ['ios', 'android'] as const;
const PRODUCTION_DIRECTORY = 'dist/production';
/** The Hermes compiler has no binary for Arm Linux. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function exportProject(projectRoot: string, outputDirectory: string): void {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: projectRoot,
    stdio: 'inherit',
  });
}

function assertNoDevelopmentModules(exportDirectory: string): void {
  const modulePaths = listBundledModules(exportDirectory);
  // A change in how Metro writes source paths would otherwise make the next check pass vacuously.
  if (!modulePaths.includes('src/App.tsx')) {
    throw new Error(`the source maps in ${exportDirectory} do not list src/App.tsx`);
  }
  const developmentModules = findDevelopmentModules(modulePaths);
  if (developmentModules.length > 0) {
    throw new Error(`${exportDirectory} contains ${developmentModules.join(', ')}`);
  }
}

function printBundleSizes(exportDirectory: string): void {
  const metadataPath = path.join(exportDirectory, 'metadata.json');
  const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));
  const bundleFormat = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  for (const platform of PLATFORMS) {
    const sizeBytes = statSync(path.join(exportDirectory, fileMetadata[platform].bundle)).size;
    console.log(`Production ${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of ${bundleFormat}`);
  }
}

exportProject('.', PRODUCTION_DIRECTORY);
assertNoDevelopmentModules(PRODUCTION_DIRECTORY);
exportProject('dev/phone', 'dist');
printBundleSizes(PRODUCTION_DIRECTORY);
