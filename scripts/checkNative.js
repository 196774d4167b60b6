// Checks what can be checked of the phone builds without a platform SDK.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { dependencies } = require('../package.json');

const PROJECT_ROOT = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^(bench|dev|e2e|scripts|test|node_modules\/(react-native-web|sql\.js))\//;
const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackagePath(relativePath) {
  return path.join(PROJECT_ROOT, 'node_modules', relativePath);
}

function runCommand(executable, parameters) {
  return execFileSync(executable, parameters, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}

function runPackageScript(script, parameters) {
  return runCommand(process.execPath, [getPackagePath(script), ...parameters]);
}

function runAutolinking(command, platform) {
  const parameters = [command, '--platform', platform, '--json'];
  return JSON.parse(runPackageScript('expo/bin/autolinking', parameters));
}

function listNativePackages() {
  const isNativeLibrary = name =>
    name !== 'react-native' &&
    fs
      .readdirSync(getPackagePath(name))
      .some(entry => entry === 'android' || entry.endsWith('.podspec'));
  const localModules = fs
    .readdirSync(path.join(PROJECT_ROOT, 'modules'), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  return [
    ...Object.keys(dependencies).filter(isNativeLibrary),
    ...localModules,
  ];
}

function checkAutolinking(platform) {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const { duplicates } = runAutolinking('verify', expoPlatform);
  assert.deepEqual(duplicates, [], 'A native package is installed twice');

  const linkedPackages = [
    ...runAutolinking('resolve', expoPlatform).modules.map(
      ({ packageName }) => packageName,
    ),
    ...Object.keys(
      runAutolinking('react-native-config', platform).dependencies,
    ),
  ];
  for (const name of listNativePackages()) {
    assert(linkedPackages.includes(name), `${name} is not linked`);
  }
}

function checkCodegen(platform, outputDirectory) {
  runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runPackageScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ]);

  const sourceMap = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sourceMap.sources.map(source =>
    source.replaceAll('\\', '/').replace(/^\//, ''),
  );
  assert(sources.includes('src/App.js'), 'The bundle lacks src/App.js');
  for (const source of sources) {
    assert.doesNotMatch(
      source,
      DEVELOPMENT_SOURCE_PATTERN,
      `The bundle contains ${source}`,
    );
  }

  // -O0 finds the same errors, and optimizing elkjs takes minutes.
  runCommand(
    getPackagePath(
      `hermes-compiler/hermesc/${HERMESC_BINARIES[os.platform()]}`,
    ),
    ['-w', '-O0', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
  );
}

function checkNative() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'laneway-'));
  try {
    for (const platform of PLATFORMS) {
      for (const check of [checkAutolinking, checkCodegen, checkBundle]) {
        check(platform, outputDirectory);
        console.log(`${platform}: ${check.name} passed`);
      }
    }
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

checkNative();
