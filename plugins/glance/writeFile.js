const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Writes the file at the joined `pathSegments`, with its parent directories. */
module.exports = function writeFile(pathSegments, text) {
  const filePath = path.join(...pathSegments);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
};
