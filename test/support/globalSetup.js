const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Creates the directory that the workers of one Jest run share. */
module.exports = () => {
  process.env.ROMER_TEST_RUN_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'romer-test-'));
};
