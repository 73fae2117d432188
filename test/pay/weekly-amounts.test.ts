import fc from 'fast-check';
import {loadLedger} from '@/features/totals/model/ledger';
import {getPeriod} from '@/features/totals/model/period';
import {loadPeriodTotals} from '@/features/totals/model/periodTotals';
import {computeTotals} from '@/features/totals/model/totals';
import {insertLeg} from '../support/builders';
import {openTestLogbook} from '../support/testDevice';
import {insertPayJob, WEEK} from './support';

// Few distinct values, so that rows share a group.
const dateArbitrary = fc.constantFrom('2026-12-13', WEEK.start, WEEK.end);
const feeArbitrary = fc.constantFrom(null, 0, 5000);
const entriesArbitrary = fc.array(
  fc.record({
    job: fc.record({
      status: fc.constantFrom('delivered', 'cancelled'),
      scheduledDate: dateArbitrary,
      feePence: feeArbitrary,
      waitingFeePence: feeArbitrary,
      cancellationFeePence: feeArbitrary,
    }),
    leg: fc.record({
      date: dateArbitrary,
      mode: fc.constantFrom('train', 'bus'),
      payer: fc.constantFrom('driver', 'claim'),
    }),
  }),
  {minLength: 20},
);

test('the totals of weekly sums equal the totals of the ledger’s rows', async () => {
  const {database} = await openTestLogbook();

  await fc.assert(
    fc.asyncProperty(entriesArbitrary, async entries => {
      await database.write([{sql: 'DELETE FROM jobs'}]);
      for (const {job, leg} of entries) {
        await insertLeg(database, (await insertPayJob(database, job)).id, leg);
      }

      const {totals} = await loadPeriodTotals(
        database,
        getPeriod('week', WEEK.start),
      );

      expect(totals).toEqual(computeTotals(await loadLedger(database, WEEK)));
    }),
    {numRuns: 10},
  );
});
