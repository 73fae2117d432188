import {render, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import Papa from 'papaparse';
import {LEG_MODE_LABELS, LEG_PAYER_LABELS} from '@/entities/leg/model/leg';
import type {ReportContext} from '@/entities/report/model/report';
import {DEFAULT_SETTINGS} from '@/entities/settings/model/settings';
import {buildClaimReport} from '@/features/totals/model/claimReport';
import {loadLedger} from '@/features/totals/model/ledger';
import {formatLedgerCsv} from '@/features/totals/model/ledgerCsv';
import {getPeriod} from '@/features/totals/model/period';
import {loadPeriodTotals} from '@/features/totals/model/periodTotals';
import {TotalsCard} from '@/features/totals/ui/TotalsCard';
import {sumBy} from '@/shared/lib/array';
import {formatPence, MAX_PENCE} from '@/shared/lib/money';
import {getKeys} from '@/shared/lib/object';
import {insertLeg, NOW} from '../support/builders';
import {openTestLogbook} from '../support/testDevice';
import {insertPayJob} from './support';

const PERIOD = getPeriod('taxYear', '2026-12-15');
const DATES_INSIDE = ['2026-04-06', '2026-12-15', '2027-04-05'];
const dateArbitrary = fc.constantFrom(
  ...DATES_INSIDE,
  '2026-04-05',
  '2027-04-06',
);

const entriesArbitrary = fc.array(
  fc.record({
    job: fc.record({
      status: fc.constantFrom('delivered', 'collected', 'draft'),
      scheduledDate: dateArbitrary,
      feePence: fc.option(fc.nat(MAX_PENCE)),
      waitingFeePence: fc.option(fc.nat(MAX_PENCE)),
    }),
    leg: fc.record({
      date: dateArbitrary,
      mode: fc.constantFrom(...getKeys(LEG_MODE_LABELS)),
      payer: fc.constantFrom(...getKeys(LEG_PAYER_LABELS)),
      costPence: fc.nat(MAX_PENCE),
      notes: fc.string(),
    }),
  }),
);
type Entries =
  typeof entriesArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Independent of the code under test. */
function getExpectedTotals(entries: Entries) {
  const sumCosts = (payer: string) =>
    sumBy(entries, ({leg}) =>
      leg.payer === payer && DATES_INSIDE.includes(leg.date)
        ? leg.costPence
        : 0,
    );
  const fees = sumBy(entries, ({job}) =>
    job.status !== 'draft' && DATES_INSIDE.includes(job.scheduledDate)
      ? Number(job.feePence) + Number(job.waitingFeePence)
      : 0,
  );
  const ownCosts = sumCosts('driver');
  return {fees, ownCosts, claim: sumCosts('claim'), balance: fees - ownCosts};
}

function parseAmount(text: string) {
  return Number(text.replace(/[£,.]/g, ''));
}

/** The last of `amounts` is the printed total. */
function expectItemsAndTotal(amounts: number[], expectedPence: number) {
  expect(sumBy(amounts.slice(0, -1), Number)).toBe(expectedPence);
  expect(amounts.at(-1)).toBe(expectedPence);
}

function readCsvColumn(csv: string, column: string) {
  const {data} = Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
  });
  return data.map(row => parseAmount(row[column]!));
}

/** The amounts in the HTML that is printed, with the headline total moved to the end. */
async function readClaimAmounts(context: ReportContext) {
  const {chapters} = await buildClaimReport(PERIOD, context);
  const html = (await chapters[0]!.loadBlocks())
    .map(block =>
      block.render({getPageNumber: () => 1, getImageUri: () => null}),
    )
    .join('');
  const [headline, ...tableAmounts] = html
    .match(/£[\d,]+\.\d\d/g)!
    .map(parseAmount);
  expect(tableAmounts.pop() ?? 0).toBe(headline);
  return [...tableAmounts, headline!];
}

test('the screen, the expenses claim and the CSV agree to the penny', async () => {
  const {database, fileStore} = await openTestLogbook();
  const context = {
    database,
    fileStore,
    settings: DEFAULT_SETTINGS,
    isPro: true,
    now: NOW,
  };

  await fc.assert(
    fc.asyncProperty(entriesArbitrary, async entries => {
      await database.write([{sql: 'DELETE FROM jobs'}]);
      for (const {job, leg} of entries) {
        await insertLeg(database, (await insertPayJob(database, job)).id, leg);
      }
      const {fees, ownCosts, claim, balance} = getExpectedTotals(entries);

      const {totals, weeks} = await loadPeriodTotals(database, PERIOD);
      const csv = formatLedgerCsv(await loadLedger(database, PERIOD));
      render(<TotalsCard totals={totals} />);

      expect(
        screen
          .getAllByText(/£/)
          .slice(0, 4)
          .map(text => text.props.children),
      ).toEqual([balance, fees, -ownCosts, claim].map(formatPence));
      expect(sumBy(weeks, week => week.balancePence)).toBe(balance);
      expectItemsAndTotal(await readClaimAmounts(context), claim);
      expectItemsAndTotal(readCsvColumn(csv, 'Fee (£)'), fees);
      expectItemsAndTotal(readCsvColumn(csv, 'Own cost (£)'), ownCosts);
      expectItemsAndTotal(readCsvColumn(csv, 'To claim back (£)'), claim);
      expectItemsAndTotal(
        readCsvColumn(csv, 'Fees less own costs (£)'),
        balance,
      );
    }),
  );
});
