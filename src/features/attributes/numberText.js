const NUMBER_PATTERN = /^([+-]?) ?([\d.,' ]*\d[\d.,' ]*)(e[+-]?\d+)?$/i;
const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of two digits occur in the Indian system, as in 12,34,567.
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function getDecimalSeparator(locale) {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

function normalizeCharacters(text) {
  return text
    .replace(/[\uff0b-\uff19]/g, character => character.normalize('NFKC'))
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function getSignificantDigits(mantissa) {
  return mantissa.replace(/\D/g, '').replace(/^0+|0+$/g, '');
}

/**
 * Returns { value } or { errorKey }. A comma and a point are both decimal separators. Text that also reads
 * as a group of thousands, such as "1,234", is ambiguous unless it has the decimal separator of `locale`.
 */
export function parseNumber(text, locale) {
  const [, sign, digits = '', exponent = ''] =
    NUMBER_PATTERN.exec(normalizeCharacters(text)) ?? [];
  const decimalMatch = digits && DECIMAL_PATTERN.exec(digits);
  const groupedMatch = GROUPED_PATTERN.exec(digits);
  if (!decimalMatch && !groupedMatch) {
    return { errorKey: 'attributes.errors.notNumber' };
  }
  if (
    decimalMatch &&
    groupedMatch &&
    !digits.includes(getDecimalSeparator(locale))
  ) {
    return { errorKey: 'attributes.errors.ambiguousNumber' };
  }
  const mantissa = decimalMatch
    ? digits.replace(',', '.')
    : `${groupedMatch[1].replace(/\D/g, '')}.${groupedMatch[3] ?? ''}`;
  // Adding 0 turns -0 into 0.
  const value = Number(sign + mantissa + exponent) + 0;
  const [storedMantissa] = value.toExponential().split('e');
  return getSignificantDigits(storedMantissa) === getSignificantDigits(mantissa)
    ? { value }
    : { errorKey: 'attributes.errors.tooManyDigits' };
}

/** Returns text from which parseNumber reads exactly `value`. */
export function formatNumber(value, locale) {
  const text = String(value);
  return text.replace('.', () => getDecimalSeparator(locale));
}
