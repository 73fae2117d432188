import fc from 'fast-check';
import {
  formatPeriod,
  getPeriod,
  splitIntoWeeks,
} from '@/features/totals/model/period';
import {addDays} from '@/shared/lib/plainDate';

test.each([
  ['week', '2026-12-20', '14 – 20 Dec 2026'],
  ['week', '2026-12-28', '28 Dec – 3 Jan 2027'],
  ['month', '2028-02-29', 'February 2028'],
  ['taxYear', '2027-04-05', '6 Apr 2026 – 5 Apr 2027'],
  ['taxYear', '2027-04-06', '6 Apr 2027 – 5 Apr 2028'],
] as const)('the %s of %s is %s', (unit, date, expectedText) => {
  expect(formatPeriod(getPeriod(unit, date))).toBe(expectedText);
});

test('the weeks of a period partition it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('week', 'month', 'taxYear'),
      fc.nat(3000),
      (unit, dayCount) => {
        const period = getPeriod(unit, addDays('2024-01-01', dayCount));

        const weeks = splitIntoWeeks(period);

        expect([
          period.start,
          ...weeks.map(({end}) => addDays(end, 1)),
        ]).toEqual([...weeks.map(({start}) => start), addDays(period.end, 1)]);
      },
    ),
  );
});
