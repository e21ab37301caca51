const { mdiCrosshairsGps, mdiLineScan, mdiMapMarkerPlus } = require('@mdi/js');
const { withDangerousMod } = require('expo/config-plugins');

const writeFile = require('./writeFile');

const ICON_PATHS = { position: mdiCrosshairsGps, mark: mdiMapMarkerPlus, scan: mdiLineScan };

/** Material's shortcut icon: a 24 dp glyph on a 44 dp circle. */
function createDrawable(pathData) {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#f4f6fa" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0" />
  <group android:translateX="12" android:translateY="12">
    <path android:fillColor="#006ba1" android:pathData="${pathData}" />
  </group>
</vector>
`;
}

/** Writes the Android drawables that src/platform/shortcuts.ts names. */
module.exports = function withShortcutIcons(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      for (const [id, pathData] of Object.entries(ICON_PATHS)) {
        const relativePath = `app/src/main/res/drawable/shortcut_${id}.xml`;
        writeFile([modConfig.modRequest.platformProjectRoot, relativePath], createDrawable(pathData));
      }
      return modConfig;
    },
  ]);
};
