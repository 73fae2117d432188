import {UserFacingError} from '@/shared/lib/errors';
import type {PlainDate} from '@/shared/lib/plainDate';
import type {TextLine} from '@/shared/services/textRecognizer';
import {findDates} from '../formats/date';
import type {PayPeriod} from '../formats/payPeriod';
import {createAmountPage} from '../labels/amountPage';
import {layOutLines} from '../layout/layOutLines';
import {type RankedValue, rankValues} from '../ranking';
import type {Column} from './columns';
import {selectJobRows} from './jobRows';
import {listPayments, type Payment} from './payments';
import {findPayTotals} from './payTotals';
import {findPeriods} from './period';
import {parseRows} from './rows';
import {STATEMENT_VOCABULARY, type StatementPage} from './statementVocabulary';

export const MAX_STATEMENT_PAGE_COUNT = 30;
const INFERRED_PERIOD_CONFIDENCE = 0.5;
/** A date with three parts, the last of which is the year. */
const FULL_DATE_PATTERN = /\w\W+\w+\W+\d+$/;

/** One payment for a job. A printed row with a fee and expenses gives two lines. */
export interface StatementLine extends Payment {
  /** The whole printed row. */
  text: string;
  /** The codes in the row that may be a job number, in upper case and without spaces. */
  references: string[];
  reg: string | null;
  date: PlainDate | null;
}

/** Candidates are best first. A list is empty if nothing was found. */
export interface StatementReading {
  /** The pay before deductions, VAT and refunded expenses. */
  grossPence: RankedValue<number>[];
  /** The amount that is paid out. */
  netPence: RankedValue<number>[];
  period: RankedValue<PayPeriod>[];
  /** In printed order. */
  lines: StatementLine[];
}

/** Reads a payslip, a self-billing invoice or a remittance advice. Throws a UserFacingError past the size limits. */
export function readStatement(
  recognizedPages: readonly (readonly TextLine[])[],
  today: PlainDate,
): StatementReading {
  if (recognizedPages.length > MAX_STATEMENT_PAGE_COUNT) {
    throw new UserFacingError(
      `Only a statement of up to ${MAX_STATEMENT_PAGE_COUNT} pages can be read. Enter the figures yourself.`,
    );
  }
  const pages = recognizedPages.map(lines =>
    createAmountPage(layOutLines(lines), STATEMENT_VOCABULARY),
  );
  const statementDate = findStatementDate(pages, today);
  const {gross, net} = findPayTotals(pages);
  const lines = readLines(pages, statementDate);
  const period = rankValues(
    pages.flatMap(page => findPeriods(page, statementDate)),
  );
  return {
    grossPence: rankValues(gross),
    netPence: rankValues(net),
    period: period.length > 0 ? period : inferPeriod(lines),
    lines,
  };
}

/** Returns the median of the dates that are printed with a year. It supplies the year of the others. */
function findStatementDate(
  pages: readonly StatementPage[],
  today: PlainDate,
): PlainDate {
  const dates = pages
    .flatMap(page => page.cells)
    .flatMap(({text}) =>
      findDates(text, today).filter(({start, end}) =>
        FULL_DATE_PATTERN.test(text.slice(start, end)),
      ),
    )
    .map(({value}) => value)
    .sort();
  return dates[Math.floor(dates.length / 2)] ?? today;
}

function readLines(
  pages: readonly StatementPage[],
  statementDate: PlainDate,
): StatementLine[] {
  let columns: Column[] = [];
  const lines = pages.flatMap(page => {
    const rows = parseRows(page, columns, statementDate);
    columns = rows.at(-1)?.columns ?? columns;
    return selectJobRows(rows).flatMap(row => {
      const {cells, references, reg, date} = row;
      const text = cells.map(cell => cell.text).join(' ');
      return listPayments(row).map(payment => ({
        ...payment,
        text,
        references,
        reg,
        date,
      }));
    });
  });
  // A row with an empty fee column has no unread fee if another row pays that job.
  const paidReferences = new Set(
    lines.flatMap(line =>
      line.kind === 'fee' && line.amountPence !== null ? line.references : [],
    ),
  );
  return lines.filter(
    line =>
      line.kind !== 'fee' ||
      line.amountPence !== null ||
      !paidReferences.has(line.references[0] ?? ''),
  );
}

function inferPeriod(
  lines: readonly StatementLine[],
): RankedValue<PayPeriod>[] {
  const dates = lines.flatMap(({date}) => date ?? []).sort();
  const [start, end] = [dates[0], dates.at(-1)];
  return start && end
    ? [{value: {start, end}, confidence: INFERRED_PERIOD_CONFIDENCE}]
    : [];
}
