import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { LaunchOptions } from '../../dev/preview/launchOptions';
import type { AppDriver } from './appDriver';

const SCENE_DIRECTORY = path.resolve(__dirname, '../scenes');

/** One screen, sheet, dialog or state. Each file in e2e/scenes/ exports `scenes: Scene[]`. */
export type Scene = LaunchOptions & {
  /** Unique, and prefixed with the area. It names the screenshot files. */
  name: string;
  /** Runs once, in English, on a new installation. */
  setUp?: (app: AppDriver) => Promise<unknown>;
  /** Matches the page errors that the scene provokes on purpose. */
  expectedError?: RegExp;
};

export function loadScenes(): Scene[] {
  const requireModule = createRequire(__filename);
  const scenes = readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName): Scene[] => requireModule(path.join(SCENE_DIRECTORY, fileName)).scenes);
  const names = scenes.map((scene) => scene.name);
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicateName) throw new Error(`Two scenes are named ${duplicateName}.`);
  return scenes;
}
