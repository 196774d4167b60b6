const fs = require('node:fs');
const path = require('node:path');
const { PREVIEW_DIRECTORY } = require('./previewDirectory');
const { runExpo } = require('./runExpo');

const bundlePath = path.join(PREVIEW_DIRECTORY, 'dev', 'index.bundle');

fs.mkdirSync(path.dirname(bundlePath), { recursive: true });
runExpo([
  'export:embed',
  '--platform=web',
  '--entry-file=dev/index.js',
  '--dev=false',
  '--minify=false',
  `--bundle-output=${bundlePath}`,
  `--assets-dest=${PREVIEW_DIRECTORY}`,
]);
fs.cpSync(path.join(__dirname, 'public'), PREVIEW_DIRECTORY, {
  recursive: true,
});
