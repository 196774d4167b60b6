import { i18n } from '../../../src/i18n';
import { createDateFormatter } from '../../../src/screens/Library/createDateFormatter';

const formatDate = createDateFormatter(i18n.getFixedT('en'), 'en-GB');

test.each([
  ['2027-03-01T10:12', 'Today, 10:12'],
  ['2027-02-28T23:59', 'Yesterday'],
  ['2027-01-04T12:00', '4 Jan'],
  ['2026-03-01T12:00', '1 Mar 2026'],
])('formats %s as "%s" on 1 March 2027', (timestamp, expected) => {
  expect(formatDate(timestamp, new Date('2027-03-01T11:00'))).toBe(expected);
});
