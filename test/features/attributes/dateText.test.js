import {
  formatDate,
  getToday,
} from '../../../src/features/attributes/dateText';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each([
  ['en-GB', '1 Mar 2027'],
  ['de-DE', '1. März 2027'],
])('formats a date in the locale %s', (locale, expectedText) => {
  expect(formatDate('2027-03-01', locale)).toBe(expectedText);
});

test.each([
  [-14 * 60, '2027-03-02'],
  [0, '2027-03-01'],
  [11 * 60, '2027-02-28'],
])(
  'returns the local day at a time zone offset of %d minutes',
  (offset, expectedDate) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
    jest.useFakeTimers({ now: new Date('2027-03-01T10:30:00Z') });

    expect(getToday()).toBe(expectedDate);
  },
);
