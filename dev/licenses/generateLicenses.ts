/** Writes the licence list of the About screen from the production dependencies. Usage: npm run generate:licenses */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseCatalog } from '../../src/features/about/licenseCatalog';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/features/about/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Dependencies of Expo and React Native that run only on the developer's machine. */
const BUILD_TOOL_PATTERNS = [
  /^@expo\/(?!ui$|vector-icons$|dom-webview$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@types\/|@jest\/|@babel\/(?!runtime$)|babel-|metro-(?!runtime$)|jest-|hermes-)/,
  /^(expo-modules-autolinking|react-devtools-core|yargs|commander|glob|tinyglobby|ws)$/,
];

/** Third-party files in assets/. */
const BUNDLED_ASSETS = [{ name: 'Noto Sans', license: 'OFL-1.1', licensePath: 'assets/map/OFL.txt' }];

/** Licence files for packages that publish none, from another package of the same repository. */
const SHARED_LICENSE_FILES = [
  { namePrefix: '@react-native/', licensePath: 'node_modules/react-native/LICENSE' },
  { namePrefix: '@expo/', licensePath: 'node_modules/expo/LICENSE' },
];

type Manifest = { name: string; main?: string; license?: string; dependencies?: Record<string, string> };
type Component = { name: string; license: string; text: string };

function readManifest(directory: string): Manifest {
  return JSON.parse(readText(directory, 'package.json'));
}

function resolvePackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (fromDirectory === PROJECT_DIRECTORY) throw new Error(`Package ${name} is not installed. Run npm ci.`);
  return resolvePackageDirectory(name, path.dirname(fromDirectory));
}

function listShippedPackageDirectories(): string[] {
  const directories = new Set([PROJECT_DIRECTORY]);
  // A Set's iterator also visits the entries that are added during the loop.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      const isBuildTool = directory !== PROJECT_DIRECTORY && BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));
      if (!isBuildTool) directories.add(resolvePackageDirectory(name, directory));
    }
  }
  return [...directories].slice(1);
}

/** Removes Markdown headings and rules, and joins hard-wrapped lines so that paragraphs wrap to the phone's width. */
function unwrapLines(text: string): string {
  const plainText = text.replace(/^#+ |[-=]{5,}/gm, '').replace(/\r/g, '');
  const paragraphs = plainText.split(/\n\s*\n/).map((paragraph) => paragraph.trim());
  // A line that starts a list item keeps its break.
  const joinLines = (paragraph: string): string => paragraph.replace(/\n(?!\s*[-*] )/g, ' ').replace(/[ \t]+/g, ' ');
  return paragraphs.filter(Boolean).map(joinLines).join('\n\n');
}

function readText(...pathSegments: string[]): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, ...pathSegments), 'utf8');
}

/** Looks in the package's licence files, then in a shared one, then in the header comment of its main file. */
function findLicenseText(directory: string, { name, main = '' }: Manifest): string {
  const fileNames = readdirSync(directory).filter((fileName) => LICENSE_FILE_PATTERN.test(fileName));
  if (fileNames.length > 0) return fileNames.map((fileName) => readText(directory, fileName)).join('\n\n');
  const sharedFile = SHARED_LICENSE_FILES.find(({ namePrefix }) => name.startsWith(namePrefix));
  if (sharedFile) return readText(sharedFile.licensePath);
  const header = main.endsWith('.js') ? /^\/\*+([^]*?)\*\//.exec(readText(directory, main))?.[1] : undefined;
  return header?.includes('Copyright') ? header.replace('@preserve', '') : '';
}

function readPackageComponent(directory: string): Component {
  const manifest = readManifest(directory);
  return {
    name: manifest.name,
    license: manifest.license ?? '',
    text: unwrapLines(findLicenseText(directory, manifest)),
  };
}

function createCatalog(components: Component[]): LicenseCatalog {
  const uniqueComponents = [...new Map(components.map((component) => [component.name, component])).values()];
  uniqueComponents.sort((first, second) =>
    first.name.replace('@', '').localeCompare(second.name.replace('@', ''), 'en'),
  );
  const texts = [...new Set(uniqueComponents.map((component) => component.text))];
  return {
    components: uniqueComponents.map(({ name, license, text }) => ({ name, license, textIndex: texts.indexOf(text) })),
    texts,
  };
}

const catalog = createCatalog([
  ...listShippedPackageDirectories().map(readPackageComponent),
  ...BUNDLED_ASSETS.map(({ licensePath, ...asset }) => ({
    ...asset,
    text: unwrapLines(readText(licensePath)),
  })),
]);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
console.log(`Wrote ${catalog.components.length} components and ${catalog.texts.length} licence texts.`);
