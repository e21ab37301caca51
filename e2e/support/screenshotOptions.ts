import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { THEMES, VARIANTS, type Presentation } from './presentation';

export type ScreenshotOptions = {
  nameFilters: string[];
  presentations: Presentation[];
  deviceScaleFactor: number;
  workerCount: number;
  isDevelopment: boolean;
};

/** `selection` is `all`, `none` or a comma-separated list of names. */
function selectPresentations(presentations: Presentation[], selection: string): Presentation[] {
  if (selection === 'all') return presentations;
  if (selection === 'none') return [];
  return selection.split(',').map((name) => {
    const presentation = presentations.find((candidate) => candidate.name === name);
    if (presentation) return presentation;
    throw new Error(`"${name}" is not one of: ${presentations.map((candidate) => candidate.name).join(', ')}.`);
  });
}

function parseCount(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${optionName} must be a positive integer, not "${text}".`);
  return Number(text);
}

export function parseScreenshotOptions(): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      themes: { type: 'string', default: 'all' },
      variants: { type: 'string' },
      scale: { type: 'string', default: '1' },
      workers: { type: 'string' },
      dev: { type: 'boolean', default: false },
    },
  });
  const isFullSet = positionals.length === 0;
  const variants = values.variants ?? (isFullSet ? 'all' : 'none');
  return {
    nameFilters: positionals,
    presentations: [...selectPresentations(THEMES, values.themes), ...selectPresentations(VARIANTS, variants)],
    deviceScaleFactor: parseCount('scale', values.scale),
    workerCount: parseCount('workers', values.workers ?? String(isFullSet ? availableParallelism() : 2)),
    isDevelopment: values.dev,
  };
}
