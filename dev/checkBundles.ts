/**
 * Exports the Android and iOS bundles and fails if one holds development code or the other's modules.
 * Usage: npm run check:bundles
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources } from './findDevelopmentSources';
import { findOtherPlatformSources, type Platform } from './findOtherPlatformSources';

const PROJECT_DIRECTORY = path.dirname(__dirname);
const PLATFORMS: Platform[] = ['android', 'ios'];

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory: string): void {
  // The Hermes compiler is not published for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const options = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps', ...bytecodeOptions];
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...options, '--output-dir', outputDirectory],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );
}

function checkBundle(platform: Platform, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const developmentSources = findDevelopmentSources(sources, PROJECT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code:\n${developmentSources.join('\n')}`);
  }
  const otherPlatformSources = findOtherPlatformSources(sources, platform);
  if (otherPlatformSources.length > 0) {
    throw new Error(`The ${platform} bundle holds the other platform's modules:\n${otherPlatformSources.join('\n')}`);
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sizeMb} MB, ${sources.length} modules, no development code or module of the other platform`,
  );
}

const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist');
exportBundles(outputDirectory);
const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
for (const platform of PLATFORMS) checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
