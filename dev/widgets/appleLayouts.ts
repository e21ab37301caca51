import { transformFileSync } from '@babel/core';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

export type Modifier = { name: string; value: unknown };
export type ViewNode = { type: string; props: Record<string, unknown> & { modifiers?: Modifier[] } };

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const VIEW_NAMES = ['HStack', 'Image', 'Spacer', 'Text', 'VStack'];
const MODIFIER_NAMES = [
  'accessibilityLabel',
  'activityBackgroundTint',
  'background',
  'containerBackground',
  'font',
  'foregroundStyle',
  'frame',
  'lineLimit',
  'minimumScaleFactor',
  'padding',
  'widgetURL',
];

function createNode(type: string, props: ViewNode['props']): ViewNode {
  return { type, props };
}

/**
 * Compiles a layout of src/platform/widgets to the string that the phone stores, and evaluates that with nothing in
 * scope but views and modifiers, as the widget extension does.
 */
export function loadAppleLayout<Result>(name: string): (props: object, environment: object) => Result {
  const filePath = path.join(PROJECT_DIRECTORY, 'src/platform/widgets', `${name}.tsx`);
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes' };
  const moduleExports: Record<string, string> = {};
  const moduleCode = transformFileSync(filePath, { cwd: PROJECT_DIRECTORY, caller })?.code ?? '';
  runInNewContext(moduleCode, { exports: moduleExports, require: () => ({}) });

  return runInNewContext(`(${moduleExports[name]})`, {
    _jsx: createNode,
    _jsxs: createNode,
    ...Object.fromEntries(VIEW_NAMES.map((viewName) => [viewName, viewName])),
    ...Object.fromEntries(
      MODIFIER_NAMES.map((modifierName) => [modifierName, (value: unknown) => ({ name: modifierName, value })]),
    ),
  });
}
