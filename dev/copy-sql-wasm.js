const { copyFileSync } = require('node:fs');
const path = require('node:path');

const FILE_NAME = 'sql-wasm-browser.wasm';

copyFileSync(require.resolve(`sql.js/dist/${FILE_NAME}`), path.join(__dirname, 'public', FILE_NAME));
