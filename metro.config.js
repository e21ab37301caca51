const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Evaluates each module on first use, which keeps the geoid, symbols and astronomy off the start-up path.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Only the development server calls this, so a release build does not depend on dev/.
config.server.enhanceMiddleware = (metroMiddleware) =>
  require('./dev/preview/middleware').createPreviewMiddleware().use(metroMiddleware);

module.exports = config;
