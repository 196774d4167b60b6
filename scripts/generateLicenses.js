// Writes the data of the About screen. Run it after changing the version or the dependencies.
const fs = require('node:fs');
const path = require('node:path');
const appManifest = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const LICENSE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets/licenses');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;
// Dependencies of Expo and React Native that build the app and are no part of it.
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@expo\/|@types\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|babel-|hermes-|metro-source-map$|expo-modules-autolinking$|react-devtools-core$|(commander|find-up|glob|plist|tinyglobby|ws|yargs)$)/;

const ASSETS = [
  ['Montserrat', 'OFL-1.1', 'JulietaUla/Montserrat', 'Montserrat-OFL.txt'],
  ['Nunito Sans', 'OFL-1.1', 'Fonthausen/NunitoSans', 'NunitoSans-OFL.txt'],
  [
    'Material Design Icons',
    'Apache-2.0',
    'Templarian/MaterialDesign',
    'MaterialDesignIcons-Apache-2.0.txt',
  ],
  [
    'Material Icons',
    'Apache-2.0',
    'google/material-design-icons',
    'MaterialIcons-Apache-2.0.txt',
  ],
];

// Licenses share most of their text, so each distinct paragraph is stored once.
const paragraphIndices = new Map();

function indexParagraphs(filePath) {
  return fs
    .readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .map(paragraph => {
      if (!paragraphIndices.has(paragraph)) {
        paragraphIndices.set(paragraph, paragraphIndices.size);
      }
      return paragraphIndices.get(paragraph);
    });
}

function findPackageDirectory(name, parentDirectory) {
  const directory = path.join(parentDirectory, 'node_modules', name);
  if (fs.existsSync(directory)) {
    return directory;
  }
  if (parentDirectory === ROOT_DIRECTORY) {
    throw new Error(`Package ${name} is not installed; run npm ci`);
  }
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

function formatSourceUrl(repository = '') {
  return (repository.url ?? repository)
    .replace(/^(github:)?(?=[\w-]+\/[\w.-]+$)/, 'https://github.com/')
    .replace(/^git\+|\.git$/g, '');
}

function collectPackages(parentManifest, parentDirectory, entriesByName) {
  for (const name of Object.keys(parentManifest.dependencies ?? {})) {
    if (entriesByName.has(name) || BUILD_TOOL_PATTERN.test(name)) {
      continue;
    }
    const directory = findPackageDirectory(name, parentDirectory);
    const manifest = require(path.join(directory, 'package.json'));
    entriesByName.set(name, {
      name,
      // Of alternative licenses, the app uses the first: EPL-2.0 for elkjs.
      license: manifest.license.replace(/^\(|\)$/g, '').split(' OR ')[0],
      source: formatSourceUrl(manifest.repository),
      paragraphIndices: fs
        .readdirSync(directory)
        .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
        .flatMap(fileName => indexParagraphs(path.join(directory, fileName))),
    });
    collectPackages(manifest, directory, entriesByName);
  }
  return entriesByName;
}

const assets = ASSETS.map(([name, license, repository, fileName]) => ({
  name,
  license,
  source: formatSourceUrl(repository),
  paragraphIndices: indexParagraphs(path.join(LICENSE_DIRECTORY, fileName)),
}));
const packages = [
  ...collectPackages(appManifest, ROOT_DIRECTORY, new Map()).values(),
].sort((a, b) => a.name.localeCompare(b.name, 'en'));

fs.writeFileSync(
  path.join(LICENSE_DIRECTORY, 'licenses.generated.json'),
  `${JSON.stringify({
    appVersion: appManifest.version,
    assets,
    packages,
    paragraphs: [...paragraphIndices.keys()],
  })}\n`,
);
