// Metro serves public/ as it is, and LiteRT.js fetches its WebAssembly from there.
const fs = require('node:fs')
const path = require('node:path')

const packageDirectory = path.dirname(require.resolve('@litertjs/core/package.json'))
fs.cpSync(path.join(packageDirectory, 'wasm'), path.join(__dirname, 'public', 'litert'), {
  recursive: true,
  filter: source => !/threaded|jspi/.test(path.basename(source)),
})
