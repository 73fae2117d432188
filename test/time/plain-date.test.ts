import {formatRelativeDate} from '@/shared/lib/plainDate';

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-06', 'Wed 6 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('on 8 Jan 2027, %s reads %p', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-08')).toBe(expectedText);
});
