import Papa from 'papaparse';
import type {JobSummary} from '@/entities/job/model/jobSummary';
import {STATUS_LABELS} from '@/entities/job/model/status';
import {describeLegRoute, LEG_MODE_LABELS} from '@/entities/leg/model/leg';
import {getPlateText} from '@/entities/vehicle/model/plateLayout';
import {formatDistanceInput} from '@/shared/lib/distance';
import {formatPenceInput} from '@/shared/lib/money';
import {type JobIdentity, type Ledger, type LedgerLeg} from './ledger';
import {computeTotals} from './totals';

/** Without it, Excel decodes the file in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMNS = [
  'Date',
  'Type',
  'Job number',
  'Vehicle',
  'Client',
  'Route',
  'Status',
  'Miles',
  'Fee (£)',
  'Own cost (£)',
  'To claim back (£)',
  'Company card (£)',
  'Fees less own costs (£)',
  'Receipt',
  'Notes',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string>>;

/** Text that a spreadsheet would evaluate or convert, even in quotes. */
const COERCIBLE_TEXT_PATTERNS = [
  /^\P{L}/u, // =A1, +44 113, 00123, 1E5, 12/3, #N/A
  /^(true|false)\s*$/i,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\s,./-]*\d[\d\s,./:-]*([ap]m)?$/i, // MAR1, DEC 25
];

/** One row for each job and leg in date order, then a row of totals. */
export function formatLedgerCsv(ledger: Ledger): string {
  const rows = [
    ...ledger.jobs.map(buildJobRow),
    ...ledger.legs.map(buildLegRow),
  ].sort((first, second) => Date.parse(first.Date) - Date.parse(second.Date));
  const totalRow = {Type: 'Total', ...buildAmountCells(ledger)};
  const csv = Papa.unparse<CsvRow>([...rows, totalRow], {
    columns: [...COLUMNS],
    // LibreOffice also splits on these by default.
    quotes: cell => /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

function buildJobRow(job: JobSummary): CsvRow & {Date: string} {
  return {
    ...buildJobCells(job),
    ...(job.earnedPence !== null && buildAmountCells({jobs: [job], legs: []})),
    Date: job.workDate,
    Type: 'Job',
    Route: escapeText(job.route),
    Status: STATUS_LABELS[job.status],
  };
}

function buildLegRow(leg: LedgerLeg): CsvRow & {Date: string} {
  return {
    ...buildJobCells(leg),
    ...buildAmountCells({jobs: [], legs: [leg]}),
    Date: leg.date,
    Type: LEG_MODE_LABELS[leg.mode],
    Route: escapeText(describeLegRoute(leg)),
    Miles: formatDistanceInput(leg.distanceMiles, 'mi'),
    Receipt: leg.receiptPath === null ? 'No' : 'Yes',
    Notes: escapeText(leg.notes),
  };
}

function buildJobCells(job: JobIdentity): CsvRow {
  return {
    'Job number': escapeText(job.jobNumber),
    Vehicle: escapeText(getPlateText(job)),
    Client: escapeText(job.clientName),
  };
}

function buildAmountCells(ledger: Ledger): CsvRow {
  const {feePence, costPenceByPayer, balancePence} = computeTotals(ledger);
  return {
    'Fee (£)': formatPenceInput(feePence),
    'Own cost (£)': formatPenceInput(costPenceByPayer.driver),
    'To claim back (£)': formatPenceInput(costPenceByPayer.claim),
    'Company card (£)': formatPenceInput(costPenceByPayer.company),
    'Fees less own costs (£)': formatPenceInput(balancePence),
  };
}

/** Papa's `escapeFormulae` is not used, because it would also escape the dates and amounts. */
function escapeText(text: string): string {
  return COERCIBLE_TEXT_PATTERNS.some(pattern => pattern.test(text))
    ? `'${text}`
    : text;
}
