const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  lib: [],
  theme: ['lib'],
  i18n: ['lib'],
  services: ['lib'],
  db: ['services', 'lib'],
  ui: ['theme'],
  platform: ['services', 'theme', 'lib'],
  store: ['db', 'services', 'i18n', 'lib'],
  features: ['navigation', 'store', 'services', 'ui', 'theme', 'i18n', 'lib'],
  screens: ['features', 'navigation', 'store', 'services', 'ui', 'theme', 'i18n', 'lib'],
  navigation: ['screens', 'features', 'store', 'services', 'ui', 'theme', 'lib'],
  shell: ['navigation', 'screens', 'features', 'store', 'db', 'services', 'ui', 'theme', 'i18n', 'lib'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map((name) => `./${name}`),
}));

const NETWORK_MESSAGE = 'Only the TileSource adapter may use the network.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'fetch',
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
];
const HERMES_MESSAGE = 'Hermes does not provide this API.';

const networkGlobals = NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE }));
const networkProperties = NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE }));
const networkImports = [{ group: ['expo/fetch', 'expo-file-system/legacy'], message: NETWORK_MESSAGE }];
const hermesGlobals = ['WebAssembly', 'crypto', 'Buffer', 'window', 'document'].map((name) => ({
  name,
  message: HERMES_MESSAGE,
}));
const hermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  ...['ListFormat', 'RelativeTimeFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const nativeImports = {
  regex:
    '^(expo(-.+)?|@notifee/.+|@react-native-(ml-kit|community|async-storage)/.+|@maplibre/maplibre-react-native|@shopify/react-native-skia|react-native-(android-widget|watch-connectivity))$',
  message: 'Import native modules only in src/platform/.',
};
const nodeImports = { regex: '^node:', message: HERMES_MESSAGE };
const reactImports = { regex: '^(react|@react|expo|@expo)', message: 'src/lib/ is pure TypeScript.' };

const hermesSyntax = [{ selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE }];
const styleSyntax = [
  { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Define colours in src/theme/.' },
  { selector: "Property[key.name='fontSize'][value.type='Literal']", message: 'Define font sizes in src/theme/.' },
  { selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]', message: 'Use the Start and End properties.' },
];

const restrictImports = (...patterns) => ['error', { patterns: [nodeImports, ...patterns] }];

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'dist/', '.expo/', 'screenshots/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    // tsc checks these, and much faster.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map((name) => [
        `import/${name}`,
        'off',
      ]),
    ),
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.{ts,tsx}', '{src,dev,plugins}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...importZones,
            { target: './App.tsx', from: './src/platform' },
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', ...hermesGlobals, ...networkGlobals],
      'no-restricted-properties': ['error', ...hermesProperties, ...networkProperties],
      'no-restricted-imports': restrictImports(...networkImports, nativeImports),
      'no-restricted-syntax': ['error', ...hermesSyntax, ...styleSyntax],
    },
  },
  { files: ['src/lib/**'], rules: { 'no-restricted-imports': restrictImports(nativeImports, reactImports) } },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...hermesSyntax] } },
  { files: ['index.ts', 'src/platform/**'], rules: { 'no-restricted-imports': restrictImports(...networkImports) } },
  {
    files: ['src/platform/tileSource.ts'],
    rules: {
      'no-restricted-globals': ['error', ...hermesGlobals],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-imports': restrictImports(),
    },
  },
]);
