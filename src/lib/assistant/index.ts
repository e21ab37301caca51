export * from './examples';
export { createLexicon, type Lexicon } from './lexicon';
export { createNameIndex, type NameIndex } from './nameIndex';
export * from './parseCommand';
export * from './proposal';
export type * from './types';
export type { ExampleKey } from './vocabulary/types';
