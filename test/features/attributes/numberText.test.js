import fc from 'fast-check';
import {
  formatNumber,
  parseNumber,
} from '../../../src/features/attributes/numberText';

test.each([
  ['15', 'en', 15],
  [' 0 ', 'en', 0],
  ['-0', 'en', 0],
  ['2,5', 'en', 2.5],
  ['2.5', 'de', 2.5],
  [',5', 'de', 0.5],
  ['12,', 'de', 12],
  ['0,125', 'en', 0.125],
  ['1,234', 'de', 1.234],
  ['1.234', 'en', 1.234],
  ['1,2340', 'en', 1.234],
  ['1.234,5', 'en', 1234.5],
  ['1,234.5', 'de', 1234.5],
  ['1.234.567', 'de', 1234567],
  ['12,34,567', 'en', 1234567],
  ['1\u202f234,5', 'fr', 1234.5],
  ['1’234.50', 'de-CH', 1234.5],
  ['−4', 'en', -4],
  ['１２．５', 'ja', 12.5],
])('reads "%s" in the locale %s as %d', (text, locale, value) => {
  expect(parseNumber(text, locale)).toEqual({ value });
});

test.each([
  ['1,234', 'en', 'ambiguousNumber'],
  ['12.500', 'de', 'ambiguousNumber'],
  ['20 min', 'en', 'notNumber'],
  ['1.2.3', 'en', 'notNumber'],
  ['1 5', 'en', 'notNumber'],
  ['-', 'en', 'notNumber'],
  ['0x10', 'en', 'notNumber'],
  ['12345678901234567890', 'en', 'tooManyDigits'],
  ['1e999', 'en', 'tooManyDigits'],
])('rejects "%s" in the locale %s as %s', (text, locale, errorName) => {
  expect(parseNumber(text, locale)).toEqual({
    errorKey: `attributes.errors.${errorName}`,
  });
});

test.each(['en', 'de'])(
  'reads back every number that it formats in the locale %s',
  locale => {
    fc.assert(
      fc.property(
        fc.double({ noNaN: true, noDefaultInfinity: true }),
        value => {
          expect(parseNumber(formatNumber(value, locale), locale)).toEqual({
            value: value + 0,
          });
        },
      ),
    );
  },
);
