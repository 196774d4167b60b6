import fc from 'fast-check';

const ATTRIBUTE_VALUE_PATTERN = /(?<==")[^"]*(?=")/g;
const ATTRIBUTE_PATTERN = / [\w:-]+="[^"]*"/g;
const EMPTY_TAG_NAME_PATTERN = /(?<=<)[\w:]+(?=[^<>]*\/>)/g;
const TEXT_PATTERN = /(?<=>)[^<>\n]+(?=<)/g;
const LINE_PATTERN = /.+\n?/g;
const BYTE_PATTERN = /[^]/g;
const UNUSUAL_VALUES = [
  '',
  ' ',
  '0',
  '-1',
  '1e999',
  'true',
  '__proto__',
  'constructor',
  'a:b:c',
  '&#0;',
  '&#x110000;',
  '&lt;&amp;',
  '\xff',
];

const getItem = (items, index) => items[index % items.length];

/** Replaces one match of `pattern` by `getReplacement(match, another match, a random number)`. */
function createMutation(pattern, getReplacement) {
  return (text, first, second) => {
    const matches = [...text.matchAll(pattern)];
    if (matches.length === 0) {
      return text;
    }
    const { 0: match, index } = getItem(matches, first);
    const replacement = getReplacement(
      match,
      getItem(matches, second)[0],
      second,
    );
    return (
      text.slice(0, index) + replacement + text.slice(index + match.length)
    );
  };
}

const getOtherMatch = (match, otherMatch) => otherMatch;
const getUnusualValue = (match, otherMatch, number) =>
  getItem(UNUSUAL_VALUES, number);

// Most mutations keep XML well-formed, so that they reach the code behind the parser.
const MUTATIONS = [
  createMutation(ATTRIBUTE_VALUE_PATTERN, getOtherMatch),
  createMutation(ATTRIBUTE_VALUE_PATTERN, getUnusualValue),
  createMutation(ATTRIBUTE_PATTERN, getOtherMatch),
  createMutation(ATTRIBUTE_PATTERN, () => ''),
  createMutation(EMPTY_TAG_NAME_PATTERN, getOtherMatch),
  createMutation(TEXT_PATTERN, getOtherMatch),
  createMutation(TEXT_PATTERN, getUnusualValue),
  createMutation(LINE_PATTERN, () => ''),
  createMutation(LINE_PATTERN, (line, otherLine) => line + otherLine),
  createMutation(BYTE_PATTERN, (byte, otherByte, number) =>
    String.fromCharCode(number % 256),
  ),
  (text, first) => text.slice(0, first % (text.length + 1)),
];

const arbitraryNumber = fc.noBias(fc.nat());
const arbitrarySteps = fc.array(
  fc.tuple(arbitraryNumber, arbitraryNumber, arbitraryNumber),
  { minLength: 1, maxLength: 4 },
);

/** Returns a copy of `bytes` with one to four mutations that depend only on `seed`. */
export function mutateBytes(bytes, seed) {
  const [steps] = fc.sample(arbitrarySteps, { seed, numRuns: 1 });
  const text = steps.reduce(
    (current, [mutationIndex, first, second]) =>
      getItem(MUTATIONS, mutationIndex)(current, first, second),
    Buffer.from(bytes).toString('latin1'),
  );
  return new Uint8Array(Buffer.from(text, 'latin1'));
}
