import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Language, type Node, Parser } from 'web-tree-sitter';

const TARGETS_DIRECTORY = path.resolve(__dirname, '../../targets');

export const SWIFT_PATHS = readdirSync(TARGETS_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((name) =>
  name.endsWith('.swift'),
);

export function readSwift(relativePath: string): string {
  return readFileSync(path.join(TARGETS_DIRECTORY, relativePath), 'utf8');
}

export async function createSwiftParser(): Promise<(source: string) => Node> {
  await Parser.init();
  const grammar = readFileSync(require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm'));
  const parser = new Parser().setLanguage(await Language.load(grammar));
  return (source) => parser.parse(source)!.rootNode;
}

/** Returns the type of each stored property of a Codable struct, by name. */
export function readSwiftFields(relativePath: string, structName: string): Record<string, string> {
  const body = new RegExp(`struct ${structName}: Codable \\{([^}]*)\\}`).exec(readSwift(relativePath))![1];
  return Object.fromEntries([...body.matchAll(/let (\w+): (\S+)/g)].map(([, name, type]) => [name, type]));
}
