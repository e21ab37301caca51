const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_STATEMENT = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const FUNCTION_NAME = 'excludeUserDataFromBackup';

const FUNCTION_SOURCE = `
/// Documents holds the database, photos and tiles. The flag on a directory covers everything inside it.
private func ${FUNCTION_NAME}() {
  var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
  var resourceValues = URLResourceValues()
  resourceValues.isExcludedFromBackup = true
  do {
    try documentsUrl.setResourceValues(resourceValues)
  } catch {
    NSLog("Failed to exclude the Documents directory from backup: %@", error.localizedDescription)
  }
}
`;

/** Keeps positions out of iCloud backups. iOS has no setting for it, so the app sets the flag at each launch. */
module.exports = function withICloudBackupExcluded(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(FUNCTION_NAME)) return modConfig;
    if (!contents.includes(LAUNCH_STATEMENT)) {
      throw new Error(`AppDelegate.swift does not contain "${LAUNCH_STATEMENT}".`);
    }
    modConfig.modResults.contents =
      contents.replace(LAUNCH_STATEMENT, `${FUNCTION_NAME}()\n    ${LAUNCH_STATEMENT}`) + FUNCTION_SOURCE;
    return modConfig;
  });
};
