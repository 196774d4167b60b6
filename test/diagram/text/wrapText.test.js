import { wrapLabel, wrapText } from '../../../src/diagram/text/wrapText';

const FAMILY_EMOJI = '👨‍👩‍👧';

function wrapLines(text, maxWidth = 100) {
  return wrapText(text, { maxWidth }).lines;
}

test.each([
  ['at spaces', 'Inspect the returned item', ['Inspect the', 'returned item']],
  [
    'after a hyphen',
    'Wareneingangs-Kontrolle',
    ['Wareneingangs-', 'Kontrolle'],
  ],
  ['at each kind of line break', 'a\r\nb\nc\u2028d', ['a', 'b', 'c', 'd']],
  [
    'between Chinese characters',
    '检查退回的商品是否损坏',
    ['检查退回的商品', '是否损坏'],
  ],
  ['Hebrew in logical order', 'בדיקת הפריט שהוחזר', ['בדיקת הפריט', 'שהוחזר']],
])('breaks %s', (_, text, expectedLines) => {
  expect(wrapLines(text)).toEqual(expectedLines);
});

test('gives blank text no lines and no size', () => {
  expect(wrapText(' \n ', { maxWidth: 100 })).toMatchObject({
    lines: [],
    width: 0,
    height: 0,
  });
});

test('collapses tabs and repeated spaces', () => {
  expect(wrapLines('  Pack \t it  ')).toEqual(['Pack it']);
});

test('does not break at a no-break space', () => {
  expect(wrapLines('Pay 100\u00a0EUR', 60)).toEqual(['Pay', '100\u00a0EUR']);
});

test('starts no line with closing CJK punctuation', () => {
  expect(wrapLines('检查退回的商品，然后')).toEqual([
    '检查退回的商',
    '品，然后',
  ]);
});

test('widens the block to keep a long word whole', () => {
  const { lines, width } = wrapText('Rechnungsprüfung', { maxWidth: 100 });
  expect(lines).toEqual(['Rechnungsprüfung']);
  expect(width).toBeGreaterThan(100);
});

test('splits a word that is far too long, and loses no character', () => {
  const word = 'abcdefghij'.repeat(8);
  const { lines, width } = wrapText(word, { maxWidth: 100 });
  expect(lines.join('')).toBe(word);
  expect(width).toBeLessThanOrEqual(100);
});

test.each([
  ['a joined emoji', FAMILY_EMOJI],
  ['a flag', '🇩🇪'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a letter with a combining mark', 'W\u0301'],
])('never splits %s', (_, grapheme) => {
  expect(wrapLines(grapheme.repeat(3), 10)).toEqual([
    grapheme,
    grapheme,
    grapheme,
  ]);
});

test('keeps a long label wider than it is high', () => {
  const label = { text: 'Inspect the item '.repeat(30), isFallback: false };
  const { width, height } = wrapLabel(label, { maxWidth: 100 });
  expect(width).toBeGreaterThan(height);
});
