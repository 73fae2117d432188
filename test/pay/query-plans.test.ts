import {loadUnpaidJobs} from '@/entities/payslip/model/unpaidJobs';
import {loadLedger} from '@/features/totals/model/ledger';
import type {Database} from '@/shared/db/database';
import {openTestLogbook} from '../support/testDevice';
import {getReconciliation, insertPayslip, WEEK} from './support';

test('no pay query visits every job, leg or line', async () => {
  const logbook = await openTestLogbook();
  const planSteps: string[] = [];
  const database: Database = {
    ...logbook.database,
    async query(sql, params) {
      const rows = await logbook.database.query<{detail: string}>(
        `EXPLAIN QUERY PLAN ${sql}`,
        params,
      );
      planSteps.push(...rows.map(row => row.detail));
      return logbook.database.query(sql, params);
    },
  };

  await getReconciliation(database, await insertPayslip(database, []));
  await loadUnpaidJobs(database, WEEK.start);
  await loadLedger(database, WEEK);

  expect(planSteps.join('\n')).toContain('jobsByWorkDate');
  expect(planSteps.join('\n')).not.toMatch(/SCAN|jobsByStatus/);
});
