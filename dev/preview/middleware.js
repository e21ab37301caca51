const connect = require('connect');
const path = require('node:path');
const serveStatic = require('serve-static');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** URL paths and the project directories that they serve. */
const STATIC_MOUNTS = {
  '/preview/vendor/maplibre-gl': 'node_modules/maplibre-gl/dist',
  '/preview/vendor/sql.js': 'node_modules/sql.js/dist',
  '/preview/vendor/tesseract-eng': 'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
  '/preview/vendor/tesseract.js-core': 'node_modules/tesseract.js-core',
  '/preview/vendor/tesseract.js': 'node_modules/tesseract.js/dist',
  '/preview/snapshots': 'node_modules/.cache/preview-snapshots',
  '/preview/samples': 'dev/samples',
  '/preview/icons': 'assets/icons',
  '/preview': 'dev/preview/public',
};

function createPreviewMiddleware() {
  const app = connect();
  for (const [urlPath, directory] of Object.entries(STATIC_MOUNTS)) {
    app.use(urlPath, serveStatic(path.join(PROJECT_DIRECTORY, directory)));
  }
  return app;
}

module.exports = { createPreviewMiddleware };
