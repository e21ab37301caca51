import plist from '@expo/plist';
import { DOMParser, type Document } from '@xmldom/xmldom';
import { spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const CHECKOUT_DIRECTORY = path.resolve(__dirname, '../..');
const EXCLUDED_ENTRIES = /^(\..*|node_modules|android|ios|dist|dev|test|e2e|bench|docs|screenshots|test-results)$/;
const POLL_INTERVAL_MS = 200;

/** These override the developer's own, so that the output is the same on every machine. */
export const APPLE_IDS = { APPLE_TEAM_ID: 'ABCDE12345', APPLE_BUNDLE_ID: 'app.romer.navigator' };

type Plist = Record<string, unknown>;
type PrebuildResult = { exitCode: number | null; output: string };

export type NativeProject = {
  /** Holds the generated android/ and ios/ directories. */
  directory: string;
  androidManifest: Document;
  infoPlist: Plist;
  entitlements: Plist;
  /** The text of project.pbxproj. */
  xcodeProject: string;
  readText: (relativePath: string) => string;
  readPlist: (relativePath: string) => Plist;
};

function runPrebuild(directory: string): PrebuildResult {
  for (const entry of readdirSync(CHECKOUT_DIRECTORY).filter((name) => !EXCLUDED_ENTRIES.test(name))) {
    cpSync(path.join(CHECKOUT_DIRECTORY, entry), path.join(directory, entry), { recursive: true });
  }
  const modulesDirectory = path.join(CHECKOUT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, path.join(directory, 'node_modules'), 'junction');
  const cliPath = path.join(modulesDirectory, 'expo/bin/cli');
  const { status, stdout, stderr } = spawnSync(process.execPath, [cliPath, 'prebuild', '--no-install'], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, ...APPLE_IDS, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return { exitCode: status, output: stdout + stderr };
}

/** Creating a directory is atomic, so exactly one worker succeeds. */
function tryCreateDirectory(directory: string): boolean {
  try {
    mkdirSync(directory);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') return false;
    throw error;
  }
}

async function ensurePrebuild(directory: string): Promise<void> {
  const resultPath = `${directory}.json`;
  if (tryCreateDirectory(directory)) {
    writeFileSync(`${resultPath}.partial`, JSON.stringify(runPrebuild(directory)));
    renameSync(`${resultPath}.partial`, resultPath);
  }
  while (!existsSync(resultPath)) await sleep(POLL_INTERVAL_MS);
  const { exitCode, output }: PrebuildResult = JSON.parse(readFileSync(resultPath, 'utf8'));
  if (exitCode !== 0) throw new Error(`expo prebuild exited with code ${exitCode}:\n${output}`);
}

/** Returns the output of `expo prebuild`, which runs once per Jest run, in a temporary copy of the project. */
export async function getNativeProject(): Promise<NativeProject> {
  const runDirectory = process.env.ROMER_TEST_RUN_DIRECTORY;
  if (!runDirectory) throw new Error('ROMER_TEST_RUN_DIRECTORY is not set: globalSetup.js has not run.');
  const directory = path.join(runDirectory, 'prebuild');
  await ensurePrebuild(directory);

  const readText = (relativePath: string) => readFileSync(path.join(directory, relativePath), 'utf8');
  const readPlist = (relativePath: string) => plist.parse(readText(relativePath)) as Plist;
  return {
    directory,
    androidManifest: new DOMParser().parseFromString(readText('android/app/src/main/AndroidManifest.xml'), 'text/xml'),
    infoPlist: readPlist('ios/Romer/Info.plist'),
    entitlements: readPlist('ios/Romer/Romer.entitlements'),
    xcodeProject: readText('ios/Romer.xcodeproj/project.pbxproj'),
    readText,
    readPlist,
  };
}
