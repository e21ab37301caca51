const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// The CommonJS builds of these packages load React Native's DevMenu, which Jest does not provide.
const SOURCE_PACKAGES = ['@gorhom/bottom-sheet', 'react-native-reorderable-list'];

function selectSourceEntry(manifest) {
  return SOURCE_PACKAGES.includes(manifest.name) ? { ...manifest, main: manifest['react-native'] } : manifest;
}

module.exports = (request, options) => resolveWithWorklets(request, { ...options, packageFilter: selectSourceEntry });
