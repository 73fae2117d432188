import Papa from 'papaparse';
import {formatLedgerCsv} from '@/features/totals/model/ledgerCsv';
import {buildJob} from './support';

function exportCsv(jobNumber: string) {
  const job = {
    ...buildJob({jobNumber}),
    workDate: '2026-12-15',
    route: '',
    earnedPence: 5000,
  };
  return formatLedgerCsv({jobs: [job], legs: []});
}

function exportJobNumber(jobNumber: string) {
  const csv = exportCsv(jobNumber);
  return Papa.parse<Record<string, string>>(csv, {header: true}).data[0]?.[
    'Job number'
  ];
}

test.each([
  '=1+1',
  '=A1\n+1',
  ' =A1',
  '\t=A1',
  '＝A1',
  '+44',
  '-2+3',
  '@SUM(A1)',
  '00123',
  '1E5',
  '12345678901234567890',
  '12/3',
  '#N/A',
  'TRUE',
  'MAR1',
  'Dec 25',
])('%p is marked as text', text => {
  expect(exportJobNumber(text)).toBe(`'${text}`);
});

test.each([
  'J1001',
  'Siân, "the boss"',
  'Łukasz\r\nKowalski',
  'March Motors 24h',
])('%p is unchanged', text => {
  expect(exportJobNumber(text)).toBe(text);
});

test('an empty period has a byte order mark, a header and totals, with CRLF line ends', () => {
  expect(formatLedgerCsv({jobs: [], legs: []})).toMatch(
    /^\uFEFFDate,Type,.*\r\n,Total,.*\r\n$/,
  );
});

test.each(['A;=1+1', 'A\t=1+1'])(
  '%p is quoted, so that it stays one cell',
  text => {
    expect(exportCsv(text)).toContain(`,"${text}",`);
  },
);
