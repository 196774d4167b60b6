import { measureText } from '../../../src/diagram/text/measureText';

const STYLE = { font: 'semiBold', fontSize: 10 };

// The expected values are the sums of the advance widths in the font files.
test.each([
  ['regular', 11519],
  ['semiBold', 11703],
  ['bold', 11923],
  ['italic', 11703],
])('measures Latin and Cyrillic in the %s font', (font, expectedWidth) => {
  const text = 'Größe prüfen, Заказ 42 €';
  expect(measureText(text, { font, fontSize: 1000 })).toBe(expectedWidth);
});

test.each([
  ['empty text', '', 0],
  ['Chinese', '订单', 20.4],
  ['Korean', '주문', 20.4],
  ['a character outside the basic plane', '𠮷', 10.2],
  ['Hebrew', 'שלום', 27.2],
  ['Arabic with a direction mark', '\u200fطلب', 20.4],
  ['an emoji', '📦', 14],
  ['an emoji with a skin tone', '👍🏽', 14],
  ['a symbol with a variation selector', '⚠\ufe0f', 14],
])('measures %s', (_, text, expectedWidth) => {
  expect(measureText(text, STYLE)).toBeCloseTo(expectedWidth);
});

test('measures a decomposed accent like a composed one', () => {
  expect(measureText('e\u0301', STYLE)).toBe(measureText('é', STYLE));
});
