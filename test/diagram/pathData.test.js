// A browser draws invalid path data up to the error, but react-native-svg crashes on Android.
import { createExampleBundle } from '../../src/diagram/examples/createExampleBundle';
import {
  ICON_CATEGORIES,
  getIconPath,
} from '../../src/diagram/icons/iconLibrary';
import { getNotation } from '../../src/diagram/notations/registry';
import { computeScene } from '../../src/diagram/scene/computeScene';
import { drawItem } from '../../src/diagram/scene/drawItem';
import { drawSymbol } from '../../src/diagram/scene/drawSymbol';
import { drawSilhouettes } from '../../src/diagram/scene/levelOfDetail';
import {
  buildBadgePaths,
  buildRingPath,
} from '../../src/diagram/scene/markPaths';
import { drawThumbnail } from '../../src/features/thumbnails/drawThumbnail';

const NUMBER_PATTERN = /[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?/g;
const PARAMETER_COUNTS = {
  m: 2,
  l: 2,
  h: 1,
  v: 1,
  c: 6,
  s: 4,
  q: 4,
  t: 2,
  a: 7,
};

function isValidCommand(command) {
  const name = command[0].toLowerCase();
  const parameters = command.slice(1);
  const count = parameters.match(NUMBER_PATTERN)?.length ?? 0;
  const hasOnlyNumbers = /^[ ,]*$/.test(parameters.replace(NUMBER_PATTERN, ''));
  const hasValidCount =
    name === 'z'
      ? count === 0
      : count > 0 && count % PARAMETER_COUNTS[name] === 0;
  return hasOnlyNumbers && hasValidCount;
}

function listInvalidPaths(paths) {
  return paths.filter(
    d =>
      d !== '' &&
      !(/^m/i.test(d) && d.split(/(?=[mlhvcsqtaz])/i).every(isValidCommand)),
  );
}

function listPaths(primitives) {
  return primitives.filter(({ kind }) => kind === 'path').map(({ d }) => d);
}

describe.each(
  createExampleBundle().models.map(model => [model.diagram.type, model]),
)('%s', (diagramType, model) => {
  test('has valid path data at every level of detail', async () => {
    const scene = await computeScene(model, ['en']);
    const primitives = [
      ...scene.items.flatMap(item => drawItem(item).primitives),
      ...drawSilhouettes(scene.items, 0.05),
      ...drawThumbnail(scene).primitives,
    ];

    expect(listInvalidPaths(listPaths(primitives))).toEqual([]);
  });

  test('has valid path data in selection rings and warning badges', async () => {
    const { items } = await computeScene(model, ['en']);
    const { discs, glyphs } = buildBadgePaths(items);
    const rings = items.map(item => buildRingPath(item, 5));

    expect(listInvalidPaths([discs, glyphs, ...rings])).toEqual([]);
  });

  test('has valid path data in its picture and palette', () => {
    const notation = getNotation(diagramType);
    const primitives = [
      ...notation.drawPicture(),
      ...notation
        .listPaletteItems(model)
        .flatMap(({ fields }) => drawSymbol(diagramType, fields).primitives),
    ];

    expect(listInvalidPaths(listPaths(primitives))).toEqual([]);
  });
});

test('has valid path data in every icon', () => {
  const iconIds = ICON_CATEGORIES.flatMap(category => category.iconIds);

  expect(listInvalidPaths(iconIds.map(getIconPath))).toEqual([]);
});
