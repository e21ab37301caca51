const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_STATEMENT = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const FUNCTION_NAME = 'excludeUserDataFromBackup';

function createFunctionSource(appGroup) {
  return `
/// Documents holds the database, photos and tiles, and the app group's Library holds the widgets' last grid.
/// The flag on a directory covers everything inside it.
private func ${FUNCTION_NAME}() {
  let documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
  let groupUrl = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${appGroup}")
  var resourceValues = URLResourceValues()
  resourceValues.isExcludedFromBackup = true
  for var url in [documentsUrl, groupUrl?.appendingPathComponent("Library", isDirectory: true)].compactMap({ $0 }) {
    do {
      try FileManager.default.createDirectory(at: url, withIntermediateDirectories: true)
      try url.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude %@ from backup: %@", url.lastPathComponent, error.localizedDescription)
    }
  }
}
`;
}

/** Keeps positions out of iCloud backups. iOS has no setting for it, so the app sets the flag at each launch. */
module.exports = function withICloudBackupExcluded(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(FUNCTION_NAME)) return modConfig;
    if (!contents.includes(LAUNCH_STATEMENT)) {
      throw new Error(`AppDelegate.swift does not contain "${LAUNCH_STATEMENT}".`);
    }
    modConfig.modResults.contents =
      contents.replace(LAUNCH_STATEMENT, `${FUNCTION_NAME}()\n    ${LAUNCH_STATEMENT}`) +
      createFunctionSource(`group.${config.ios.bundleIdentifier}`);
    return modConfig;
  });
};
