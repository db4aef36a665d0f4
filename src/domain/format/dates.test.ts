import { formatDuration, formatRelativeDate } from './dates';

test.each([
  ['2027-01-09T09:12', 'today, 09:12'],
  ['2027-01-08T23:59', 'yesterday'],
  ['2027-01-04T12:00', '4 Jan'],
  ['2026-12-18T12:00', '18 Dec 2026'],
])('formatRelativeDate formats %s as "%s" on 9 January 2027', (timestamp, expectedText) => {
  expect(formatRelativeDate(timestamp, new Date(2027, 0, 9, 10))).toBe(expectedText);
});

test('formatDuration pads the seconds', () => {
  expect(formatDuration(62_900)).toBe('1:02');
});
