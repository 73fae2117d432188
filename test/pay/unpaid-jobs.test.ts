import {deletePayslip} from '@/entities/payslip/model/payslipRepository';
import {loadUnpaidJobs} from '@/entities/payslip/model/unpaidJobs';
import type {Database} from '@/shared/db/database';
import {openTestLogbook} from '../support/testDevice';
import {insertPayJob, insertPayslip, NEXT_WEEK, WEEK} from './support';

let database: Database;

beforeEach(async () => {
  ({database} = await openTestLogbook());
  await insertPayJob(database);
  await insertPayJob(database, {jobNumber: 'J1002', feePence: 5800});
  await insertPayJob(database, {jobNumber: 'J1003', status: 'collected'});
});

test('only delivered jobs without a line are unpaid', async () => {
  await insertPayslip(database, [{references: ['J1001']}]);

  expect(await loadUnpaidJobs(database, WEEK.start)).toMatchObject({
    jobs: [{jobNumber: 'J1002'}],
    owedPence: 5800,
  });
});

test('the jobs of a payslip without job lines are unknown and not unpaid', async () => {
  await insertPayslip(database, []);

  expect(await loadUnpaidJobs(database, WEEK.start)).toMatchObject({
    jobs: [],
    unknownCount: 2,
  });
});

test('deleting a payslip makes its jobs unpaid', async () => {
  const payslipId = await insertPayslip(database, [{references: ['J1001']}]);

  await deletePayslip(database, payslipId);

  expect((await loadUnpaidJobs(database, WEEK.start)).owedPence).toBe(10800);
});

test.each([
  [2, 'the next week', NEXT_WEEK],
  [0, 'a year later', {start: '2027-12-13', end: '2027-12-19'}],
])(
  '%i jobs are unknown if an unresolved line of %s has their registration',
  async (expectedCount, _name, period) => {
    await insertPayslip(database, [{reg: 'AB12CDE'}], {period});

    expect((await loadUnpaidJobs(database, WEEK.start)).unknownCount).toBe(
      expectedCount,
    );
  },
);
