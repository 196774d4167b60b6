import {
  getSwatchColor,
  getSwatchName,
  SWATCH_NAMES,
} from '../../../src/diagram/shapes/paints';

test.each(SWATCH_NAMES)('recognizes the stored color of %s', swatchName => {
  expect(getSwatchName(getSwatchColor(swatchName))).toBe(swatchName);
});

test.each([
  ['#75bb06', 'green'],
  ['#c2d7eb', 'blue'],
  ['#ffffcc', 'gold'],
  ['#aa0000', 'red'],
  ['#ff0033', 'red'],
  ['#808080', 'white'],
])("draws another tool's %s as %s", (color, expected) => {
  expect(getSwatchName(color)).toBe(expected);
});
