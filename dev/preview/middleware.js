const connect = require('connect');
const path = require('node:path');
const { json } = require('node:stream/consumers');
const serveStatic = require('serve-static');
const tsx = require('tsx/cjs/api');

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

async function handlePrintRequest(request, response, next) {
  try {
    const { html, pageSize } = await json(request);
    // Loaded on first use, which keeps Playwright out of the server's start-up.
    const { renderPdf } = tsx.require('./renderPdf.ts', module.filename);
    const pdf = await renderPdf(html, pageSize);
    response.setHeader('Content-Type', 'application/pdf').end(pdf);
  } catch (error) {
    next(error);
  }
}

function createPreviewMiddleware() {
  const app = connect();
  app.use('/preview/print', handlePrintRequest);
  for (const [urlPath, directory] of Object.entries(STATIC_MOUNTS)) {
    app.use(urlPath, serveStatic(path.join(PROJECT_DIRECTORY, directory)));
  }
  return app;
}

module.exports = { createPreviewMiddleware };
