import fs from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';

const PROJECT_ROOT = path.join(__dirname, '../..');
const XCODE_PROJECT = 'ios/Laneway.xcodeproj/project.pbxproj';
const FONT_NAMES = fs
  .readdirSync(path.join(PROJECT_ROOT, 'src/assets/fonts'))
  .filter(name => name.endsWith('.ttf'));

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

test.each(FONT_NAMES)('copies %s into the iOS app', name => {
  expect(readProjectFile(XCODE_PROJECT)).toContain(`${name} in Resources`);
});

test.each([...FONT_NAMES, 'MaterialIcons.ttf'])('registers %s on iOS', name => {
  expect(readProjectFile('ios/Laneway/Info.plist')).toContain(
    `<string>${name}</string>`,
  );
});

test.each([
  [XCODE_PROJECT, `MARKETING_VERSION = ${packageJson.version};`],
  ['android/app/build.gradle', `versionName "${packageJson.version}"`],
])('%s has the version of package.json', (relativePath, expectedLine) => {
  expect(readProjectFile(relativePath)).toContain(expectedLine);
});

test.each([
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'grammaticalGender',
  'keyboard',
  'layoutDirection',
  'locale',
  'mcc',
  'mnc',
  'orientation',
  'screenSize',
  'touchscreen',
  'uiMode',
])('keeps the Android activity when %s changes', change => {
  const [, changes] = readProjectFile(
    'android/app/src/main/AndroidManifest.xml',
  ).match(/android:configChanges="(.*)"/);
  expect(changes.split('|')).toContain(change);
});
