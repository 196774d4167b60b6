// Writes the advance widths that measureText uses. Run it after replacing a font.
const fs = require('node:fs');
const path = require('node:path');
const fontkit = require('fontkit');

const FONT_DIRECTORY = path.join(__dirname, '../src/assets/fonts');
const OUTPUT_PATH = path.join(
  __dirname,
  '../src/diagram/text/advanceWidths.generated.json',
);

/** Returns runs of consecutive code points as [firstCodePoint, ...widths], in 1/1000 em. */
function listAdvanceRuns(font) {
  const runs = [];
  let previousCodePoint = -2;
  for (const codePoint of [...font.characterSet].sort((a, b) => a - b)) {
    if (codePoint !== previousCodePoint + 1) {
      runs.push([codePoint]);
    }
    const { advanceWidth } = font.glyphForCodePoint(codePoint);
    runs.at(-1).push(Math.round((advanceWidth * 1000) / font.unitsPerEm));
    previousCodePoint = codePoint;
  }
  return runs;
}

const entries = fs
  .readdirSync(FONT_DIRECTORY)
  .filter(fileName => fileName.startsWith('NunitoSans'))
  .map(fileName => fontkit.openSync(path.join(FONT_DIRECTORY, fileName)))
  .map(font => [font.postscriptName, listAdvanceRuns(font)]);

fs.writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(Object.fromEntries(entries))}\n`,
);
