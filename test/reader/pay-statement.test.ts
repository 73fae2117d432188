import {readStatement} from '@/entities/reading/model/statement/readStatement';
import type {TextLine} from '@/shared/services/textRecognizer';
import {loadJsonLines, TODAY, typesetLines} from './support';

/** The tesseract.js output for the HTML file of the same name. */
interface StatementCase {
  name: string;
  pages: TextLine[][];
  expected: object;
}

const HEADER = 'Job no     Reg           Fee     Expenses     Total';

function readPages(...pages: string[][]) {
  return readStatement(
    pages.map(rows => typesetLines(rows, 3)),
    TODAY,
  );
}

test.each(loadJsonLines<StatementCase>('statements/recognized.jsonl'))(
  'reads the statement $name',
  ({pages, expected}) => {
    const {grossPence, netPence, period, lines} = readStatement(pages, TODAY);

    expect({
      grossPence: grossPence[0]?.value,
      netPence: netPence[0]?.value,
      period: period[0]?.value,
      lines,
    }).toMatchObject(expected);
  },
);

test.each([
  ['Period: 28 Dec - 3 Jan 2027', '2026-12-28', '2027-01-03'],
  ['Mon 14/12/26 to Sun 20/12/26', '2026-12-14', '2026-12-20'],
  ['Jobs for 1st-15th December 2026', '2026-12-01', '2026-12-15'],
  ['Week ending: December 20, 2026', '2026-12-14', '2026-12-20'],
  ['Pay period: Feb 2026', '2026-02-01', '2026-02-28'],
  ['Period ending 30.11.2026', '2026-11-01', '2026-11-30'],
  ['Tax week 39', '2026-12-28', '2027-01-03'],
])('reads the period %p', (row, start, end) => {
  expect(readPages([row]).period[0]?.value).toEqual({start, end});
});

test.each(['Pay date: 08/01/2027', 'Tax year 06/04/2026 to 05/04/2027'])(
  'finds no period in %p',
  row => {
    expect(readPages([row]).period).toEqual([]);
  },
);

test('does not offer a year-to-date figure as the gross pay', () => {
  expect(readPages(['Gross pay YTD     21,340.50']).grossPence).toEqual([]);
});

test('an unreadable fee is null, and not the amount in another column', () => {
  const {lines} = readPages([
    HEADER,
    'J1001      AB12 CDE      7#.~       23.40     95.40',
  ]);

  expect(lines).toMatchObject([
    {kind: 'fee', amountPence: null},
    {kind: 'expense', amountPence: 2340},
  ]);
});

test('a page without a header uses the columns of the page before', () => {
  const {lines} = readPages(
    [
      'Job no     Reg          Miles       Fee',
      'J1001      AB12 CDE     88.50     72.00',
    ],
    ['J1002      YK71 HWP     41.25     48.00'],
  );

  expect(lines.map(({amountPence}) => amountPence)).toEqual([7200, 4800]);
});

test('a table under the title Expenses lists no fees', () => {
  const {lines} = readPages([
    'Expenses',
    'Job no     Item            Value',
    'J1001      Ticket home     21.60',
  ]);

  expect(lines).toMatchObject([
    {kind: 'expense', references: ['J1001'], amountPence: 2160},
  ]);
});
