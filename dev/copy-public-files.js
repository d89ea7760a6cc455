const { cpSync } = require('node:fs');
const path = require('node:path');

const SOURCE_PATHS = [
  require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
  path.join(__dirname, '../server/data/logos'),
];

for (const sourcePath of SOURCE_PATHS) {
  const publicPath = path.join(__dirname, 'public', path.basename(sourcePath));
  cpSync(sourcePath, publicPath, { recursive: true });
}
