const { withMainActivity } = require('expo/config-plugins');

const CREATE_STATEMENT = 'super.onCreate(null)';
const FUNCTION_NAME = 'convertShortcutToLink';

const FUNCTION_SOURCE = `
private fun ${FUNCTION_NAME}(intent: android.content.Intent): android.content.Intent {
  val shortcut = expo.modules.quickactions.ExpoQuickActionsModule.convertShortcutIntent(intent)
  val url = shortcut?.params?.get("url") as? String ?: return intent
  return android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse(url))
}
`;

/**
 * expo-quick-actions reads the launching shortcut once per process, and guidance keeps the process running after its
 * activity is destroyed. A later activity would miss its shortcut or repeat the first. A link is read at each start.
 */
module.exports = function withShortcutLaunchLink(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(FUNCTION_NAME)) return modConfig;
    if (!contents.includes(CREATE_STATEMENT)) {
      throw new Error(`MainActivity.kt does not contain "${CREATE_STATEMENT}".`);
    }
    modConfig.modResults.contents =
      contents.replace(CREATE_STATEMENT, `intent = ${FUNCTION_NAME}(intent)\n    ${CREATE_STATEMENT}`) +
      FUNCTION_SOURCE;
    return modConfig;
  });
};
