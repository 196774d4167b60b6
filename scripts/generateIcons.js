// Writes the path data of the icons in iconCategories.json. Run it after changing that file.
const fs = require('node:fs');
const path = require('node:path');
const materialDesignIcons = require('@mdi/js');
const categories = require('../src/diagram/icons/iconCategories.json');

const OUTPUT_PATH = path.join(
  __dirname,
  '../src/diagram/icons/iconPaths.generated.json',
);

function getPathData(iconId) {
  const exportName = `mdi${iconId[0].toUpperCase()}${iconId.slice(1)}`;
  if (!materialDesignIcons[exportName]) {
    throw new Error(`@mdi/js has no export ${exportName} for iconId ${iconId}`);
  }
  return materialDesignIcons[exportName];
}

const entries = categories
  .flatMap(category => category.iconIds)
  .map(iconId => [iconId, getPathData(iconId)]);

fs.writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
);
