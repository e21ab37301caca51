const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const PREVIEW_PACKAGES = ['react-native-web', 'maplibre-gl', 'sql.js', 'tesseract.js'];
const FORBIDDEN_PREFIXES = [
  ...DEVELOPMENT_DIRECTORIES.map((name) => `${name}/`),
  ...PREVIEW_PACKAGES.map((name) => `node_modules/${name}/`),
];

/** Returns the entries of a source map's `sources` that must not ship, relative to `projectDirectory`. */
export function findDevelopmentSources(sources: string[], projectDirectory: string): string[] {
  const relativePaths = sources.map((source) =>
    (source.startsWith(projectDirectory) ? source.slice(projectDirectory.length) : source)
      .replaceAll('\\', '/')
      .replace(/^\//, ''),
  );
  // Without this, a change in the path format would make every bundle pass.
  if (!relativePaths.includes('App.tsx')) throw new Error('The source map does not list App.tsx at the project root.');
  return relativePaths.filter((relativePath) => FORBIDDEN_PREFIXES.some((prefix) => relativePath.startsWith(prefix)));
}
