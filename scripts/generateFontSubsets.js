// Writes the font subsets that exports embed. Run it after replacing a font.
const fs = require('node:fs');
const path = require('node:path');
const fontkit = require('fontkit');
const subsetFont = require('subset-font');

const FONT_DIRECTORY = path.join(__dirname, '../src/assets/fonts');
const OUTPUT_PATH = path.join(
  __dirname,
  '../src/formats/fontSubsets.generated.json',
);

// A character belongs to the first subset that matches it: Western European, Cyrillic, all others.
const SUBSET_PATTERNS = [
  /[ -ÿŒœ\u2000-\u206f€™]/u,
  /\p{Script=Cyrillic}/u,
  /\P{C}/u,
];
// No ligatures, so that searching a PDF for "fi" finds it.
const LAYOUT_FEATURES = ['ccmp', 'kern', 'mark', 'mkmk'];

async function buildSubsets(fileName) {
  const fontBytes = fs.readFileSync(path.join(FONT_DIRECTORY, fileName));
  const { characterSet, postscriptName } = fontkit.create(fontBytes);
  let remaining = characterSet.map(codePoint =>
    String.fromCodePoint(codePoint),
  );
  const subsets = [];
  for (const pattern of SUBSET_PATTERNS) {
    const characters = remaining
      .filter(character => pattern.test(character))
      .join('');
    remaining = remaining.filter(character => !pattern.test(character));
    const woff2 = await subsetFont(fontBytes, characters, {
      targetFormat: 'woff2',
      keepFeatures: LAYOUT_FEATURES,
      noHinting: true,
    });
    subsets.push({ characters, base64: woff2.toString('base64') });
  }
  return [postscriptName, subsets];
}

Promise.all(fs.readdirSync(FONT_DIRECTORY).map(buildSubsets)).then(entries =>
  fs.writeFileSync(
    OUTPUT_PATH,
    `${JSON.stringify(Object.fromEntries(entries))}\n`,
  ),
);
