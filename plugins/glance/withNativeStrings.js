// nativeStrings.json holds the text that the system shows without the app's help. It is model-translated.
const { AndroidConfig, withDangerousMod, XML } = require('expo/config-plugins');

const STRINGS = require('./nativeStrings.json');
const writeFile = require('./writeFile');

/** The strings of each table in targets/. The English text is the key, as it is in the Swift sources. */
const APPLE_TABLES = [
  {
    directory: 'widgets',
    table: 'Localizable',
    names: ['gridName', 'gridDescription', 'targetName', 'targetDescription'],
  },
  { directory: 'watch-shared', table: 'Localizable', names: ['gridName', 'compass', 'mark', 'openOnPhone'] },
  { directory: 'app-intents', table: 'Localizable', names: ['gridName', 'openOnPhone'] },
  { directory: 'app-intents', table: 'AppShortcuts', names: ['gridQuestion', 'positionQuestion'] },
];

const ANDROID_RESOURCES = {
  glance_grid_name: 'gridName',
  glance_grid_description: 'gridDescription',
  glance_target_name: 'targetName',
  glance_target_description: 'targetDescription',
};

function formatEntry(key, text) {
  return `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`;
}

function writeAppleStrings(projectRoot) {
  for (const [language, strings] of Object.entries(STRINGS)) {
    const writeTable = (directory, table, text) =>
      writeFile([projectRoot, 'targets', directory, `${language}.lproj`, `${table}.strings`], text);
    for (const { directory, table, names } of APPLE_TABLES) {
      writeTable(directory, table, names.map((name) => formatEntry(STRINGS.en[name], strings[name])).join(''));
    }
    writeTable('watch', 'InfoPlist', formatEntry('NSLocationWhenInUseUsageDescription', strings.watchLocationUsage));
  }
}

function writeAndroidStrings(platformProjectRoot) {
  for (const [language, strings] of Object.entries(STRINGS)) {
    const items = Object.entries(ANDROID_RESOURCES).map(([name, key]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value: XML.escapeAndroidString(strings[key]) }),
    );
    const directory = language === 'en' ? 'values' : `values-b+${language}`;
    const xml = XML.format({ resources: { string: items } });
    writeFile([platformProjectRoot, 'app/src/main/res', directory, 'glance_strings.xml'], xml);
  }
}

module.exports = function withNativeStrings(config) {
  const withApple = withDangerousMod(config, [
    'ios',
    (modConfig) => {
      writeAppleStrings(modConfig.modRequest.projectRoot);
      return modConfig;
    },
  ]);
  return withDangerousMod(withApple, [
    'android',
    (modConfig) => {
      writeAndroidStrings(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
};
