import type { Language } from '../settings';
import { loadVocabulary } from './vocabulary';
import type { ExampleKey } from './vocabulary/types';

export type Example = { key: ExampleKey; text: string };

/** Returns the example commands of a language. Those that need a waypoint are left out if `name` is undefined. */
export function listExamples(language: Language, { name, grid }: { name?: string; grid: string }): Example[] {
  const templates = Object.entries(loadVocabulary(language).examples) as [ExampleKey, string][];
  return templates
    .filter(([, template]) => name !== undefined || !template.includes('{name}'))
    .map(([key, template]) => ({ key, text: template.replace('{grid}', grid).replace('{name}', () => name ?? '') }));
}
