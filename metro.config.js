const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// An inlined import calls `require` at each use, which slows layout by about a quarter.
const COMPUTATION_DIRECTORIES = [
  'src/diagram',
  'src/formats',
  'node_modules/fast-xml-parser/src',
  'node_modules/zod/v4',
];

function listFilePaths(relativeDirectory) {
  const directory = path.join(__dirname, relativeDirectory);
  return fs
    .readdirSync(directory, { recursive: true })
    .map(relativePath => path.join(directory, relativePath));
}

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {
    // A module is evaluated when one of its exports is first used, so start-up
    // skips the editor, the file formats, the icon library and the examples.
    inlineRequires: {
      blockList: Object.fromEntries(
        COMPUTATION_DIRECTORIES.flatMap(listFilePaths).map(filePath => [
          filePath,
          true,
        ]),
      ),
    },
  },
});

module.exports = config;
