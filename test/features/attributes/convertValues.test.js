import { convertValue } from '../../../src/features/attributes/convertValues';

const FORMAT = { locale: 'de', yesText: 'Ja', noText: 'Nein' };

test.each([
  ['2,5', 'number', 2.5],
  ['1.500', 'number', null],
  ['2027-03-01', 'number', null],
  [false, 'number', 0],
  [2.5, 'text', '2,5'],
  [false, 'text', 'Nein'],
  ['2027-03-01', 'text', '2027-03-01'],
  ['JA', 'boolean', true],
  [0, 'boolean', false],
  [7, 'boolean', null],
  ['1.3.2027', 'date', '2027-03-01'],
  ['2027-02-30', 'date', null],
  ['01/03/2027', 'date', null],
])(
  'converts %p to the data type %s as %p',
  (value, dataType, expectedValue) => {
    expect(convertValue(value, { dataType }, FORMAT)).toBe(expectedValue);
  },
);

test('matches text to an option regardless of case', () => {
  const optionRows = [{ storedText: null, text: 'High' }];

  expect(convertValue('high', { dataType: 'choice', optionRows }, FORMAT)).toBe(
    'High',
  );
});

test('follows an option that swapped its text with another', () => {
  const optionRows = [
    { storedText: 'High', text: 'Low' },
    { storedText: 'Low', text: 'High' },
  ];

  expect(convertValue('Low', { dataType: 'choice', optionRows }, FORMAT)).toBe(
    'High',
  );
});
