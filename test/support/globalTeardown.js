const { rmSync } = require('node:fs');

module.exports = () => rmSync(process.env.ROMER_TEST_RUN_DIRECTORY, { recursive: true, force: true });
