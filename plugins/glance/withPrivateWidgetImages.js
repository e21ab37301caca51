const { AndroidConfig, withAndroidManifest, withMainApplication } = require('expo/config-plugins');

const PROVIDER_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const CREATE_STATEMENT = 'super.onCreate()';
const FUNCTION_NAME = 'shareWidgetImagesWithLaunchers';

const FUNCTION_SOURCE = `
private fun ${FUNCTION_NAME}(context: android.content.Context) {
  val homeIntent = android.content.Intent(android.content.Intent.ACTION_MAIN).addCategory(android.content.Intent.CATEGORY_HOME)
  val imagesUri = android.net.Uri.parse("content://" + context.packageName + ".rnwidget.imageprovider")
  val flags = android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION
  for (launcher in context.packageManager.queryIntentActivities(homeIntent, 0)) {
    context.grantUriPermission(launcher.activityInfo.packageName, imagesUri, flags)
  }
}
`;

const LAUNCHER_QUERY = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

function withUnexportedProvider(config) {
  return withAndroidManifest(config, (modConfig) => {
    const androidManifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const providers = (AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).provider ??= []);
    if (providers.some((provider) => provider.$['android:name'] === PROVIDER_NAME)) return modConfig;
    providers.push({
      $: {
        'android:name': PROVIDER_NAME,
        'android:authorities': '${applicationId}.rnwidget.imageprovider',
        'android:exported': 'false',
        'android:grantUriPermissions': 'true',
        'tools:replace': 'android:exported',
      },
    });
    (androidManifest.manifest.queries ??= []).push({ intent: [LAUNCHER_QUERY] });
    return modConfig;
  });
}

/**
 * react-native-android-widget exports the provider of its images, so any app could read the grid from them.
 * This lets only the installed launchers read them.
 */
module.exports = function withPrivateWidgetImages(config) {
  return withMainApplication(withUnexportedProvider(config), (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(FUNCTION_NAME)) return modConfig;
    if (!contents.includes(CREATE_STATEMENT)) {
      throw new Error(`MainApplication.kt does not contain "${CREATE_STATEMENT}".`);
    }
    modConfig.modResults.contents =
      contents.replace(CREATE_STATEMENT, `${CREATE_STATEMENT}\n    ${FUNCTION_NAME}(this)`) + FUNCTION_SOURCE;
    return modConfig;
  });
};
