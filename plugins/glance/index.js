const { withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const { en: strings } = require('./nativeStrings.json');
const withNativeStrings = require('./withNativeStrings');
const withPrivateWidgetImages = require('./withPrivateWidgetImages');
const withShortcutIcons = require('./withShortcutIcons');
const withShortcutLaunchLink = require('./withShortcutLaunchLink');
const withTargetDirectories = require('./withTargetDirectories');

const IOS_FAMILIES = { ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'] } };
const IOS_WIDGETS = [
  { name: 'GridWidget', displayName: strings.gridName, description: strings.gridDescription, ...IOS_FAMILIES },
  { name: 'TargetWidget', displayName: strings.targetName, description: strings.targetDescription, ...IOS_FAMILIES },
];

const ANDROID_WIDGETS = [
  { name: 'GridWidget', label: '@string/glance_grid_name', description: '@string/glance_grid_description' },
  { name: 'TargetWidget', label: '@string/glance_target_name', description: '@string/glance_target_description' },
].map((widget) => ({
  ...widget,
  previewImage: `./assets/widgets/${widget.name}.png`,
  minWidth: '130dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // Android's shortest period. Each update raises the age that the widget shows.
  updatePeriodMillis: 30 * 60_000,
}));

const ANDROID_WIDGET_FONT = './node_modules/@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf';

/** expo-widgets adds the entitlement even when push updates are off. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Adds the widgets, the Live Activity, the Siri intent, the shortcut icons and the watch app. */
module.exports = function withGlance(config) {
  const appId = config.ios.bundleIdentifier;
  return withPlugins(config, [
    // Mods run in reverse order, so this one sees the entitlements of expo-widgets.
    withoutPushEntitlement,
    ['expo-widgets', { bundleIdentifier: `${appId}.widgets`, groupIdentifier: `group.${appId}`, widgets: IOS_WIDGETS }],
    ['react-native-android-widget', { fonts: [ANDROID_WIDGET_FONT], widgets: ANDROID_WIDGETS }],
    withPrivateWidgetImages,
    withShortcutIcons,
    withShortcutLaunchLink,
    withNativeStrings,
    withTargetDirectories,
    '@bacons/apple-targets',
  ]);
};
