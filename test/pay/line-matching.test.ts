import fc from 'fast-check';
import {
  markLinesVerified,
  unlinkJob,
  updateLine,
} from '@/entities/payslip/model/payslipCommands';
import {listLines} from '@/entities/payslip/model/payslipRepository';
import type {Database} from '@/shared/db/database';
import {openTestLogbook} from '../support/testDevice';
import {insertPayJob, insertPayslip, NEXT_WEEK} from './support';

const REG = 'AB12CDE';

let database: Database;

beforeEach(async () => {
  ({database} = await openTestLogbook());
});

async function listLinkedJobIds(payslipId: string) {
  return (await listLines(database, payslipId)).map(line => line.jobId);
}

test.each([
  ['its number', {references: ['J1001']}],
  ['its number with a separator', {references: ['J-1001']}],
  ['its registration', {reg: REG}],
  [
    'its number and a misread registration',
    {references: ['J1001'], reg: 'AB12COE'},
  ],
])('a line is linked to a job by %s', async (_name, line) => {
  const job = await insertPayJob(database);

  const payslipId = await insertPayslip(database, [line]);

  expect(await listLinkedJobIds(payslipId)).toEqual([job.id]);
});

test('the registration overrides a number that was misread as another job’s', async () => {
  const job = await insertPayJob(database);
  await insertPayJob(database, {jobNumber: 'J1007', reg: 'YK71HWP'});

  const payslipId = await insertPayslip(database, [
    {references: ['J1007'], reg: REG},
  ]);

  expect(await listLinkedJobIds(payslipId)).toEqual([job.id]);
});

test('a registration alone does not link a job outside the period', async () => {
  await insertPayJob(database);

  const payslipId = await insertPayslip(database, [{reg: REG}], {
    period: NEXT_WEEK,
  });

  expect(await listLinkedJobIds(payslipId)).toEqual([null]);
});

test('two fee lines that fit one job are both unresolved', async () => {
  await insertPayJob(database);

  const payslipId = await insertPayslip(database, [{reg: REG}, {reg: REG}]);

  expect(await listLinkedJobIds(payslipId)).toEqual([null, null]);
});

test('an unlinked job is not linked again', async () => {
  const job = await insertPayJob(database);
  const payslipId = await insertPayslip(database, [{reg: REG}]);

  await unlinkJob(database, payslipId, job.id);

  expect(await listLinkedJobIds(payslipId)).toEqual([null]);
});

test('a link survives a top-up on a later payslip', async () => {
  const job = await insertPayJob(database);
  const payslipId = await insertPayslip(database, [{reg: REG}]);
  await insertPayslip(database, [{references: ['J1001']}], {period: NEXT_WEEK});

  await markLinesVerified(database, payslipId);

  expect(await listLinkedJobIds(payslipId)).toEqual([job.id]);
});

describe('two jobs with one registration', () => {
  let firstId: string;
  let secondId: string;

  beforeEach(async () => {
    firstId = (await insertPayJob(database)).id;
    secondId = (
      await insertPayJob(database, {
        jobNumber: 'J1002',
        scheduledDate: '2026-12-18',
      })
    ).id;
  });

  test('leave an undated line unresolved', async () => {
    const payslipId = await insertPayslip(database, [{reg: REG}]);

    expect(await listLinkedJobIds(payslipId)).toEqual([null]);
  });

  test('are distinguished by the date of a line', async () => {
    const payslipId = await insertPayslip(database, [
      {reg: REG, date: '2026-12-18'},
    ]);

    expect(await listLinkedJobIds(payslipId)).toEqual([secondId]);
  });

  test('do not share two lines that are both dated for the first', async () => {
    const line = {reg: REG, date: '2026-12-15'};

    const payslipId = await insertPayslip(database, [
      {...line, references: ['J1001']},
      line,
    ]);

    expect(await listLinkedJobIds(payslipId)).toEqual([firstId, null]);
  });

  test('are distinguished when another payslip pays one', async () => {
    await insertPayslip(database, [{references: ['J1001']}]);

    const payslipId = await insertPayslip(database, [{reg: REG}]);

    expect(await listLinkedJobIds(payslipId)).toEqual([secondId]);
  });

  test('are both linked once the driver resolves one of two lines', async () => {
    const payslipId = await insertPayslip(database, [{reg: REG}, {reg: REG}]);
    const [line] = await listLines(database, payslipId);

    await updateLine(database, {...line!, jobId: secondId});

    expect(await listLinkedJobIds(payslipId)).toEqual([secondId, firstId]);
  });
});

test('matching by registration never gives a job two fees', async () => {
  const movements = fc.array(
    fc.record({
      reg: fc.constantFrom(REG, 'YK71HWP'),
      date: fc.constantFrom('2026-12-14', '2026-12-15', null),
    }),
    {maxLength: 4},
  );

  await fc.assert(
    fc.asyncProperty(movements, movements, async (jobs, lines) => {
      await database.write([{sql: 'DELETE FROM jobs'}]);
      for (const {reg, date} of jobs) {
        await insertPayJob(database, {reg, scheduledDate: date});
      }

      const payslipId = await insertPayslip(database, lines);

      const jobIds = (await listLinkedJobIds(payslipId)).filter(Boolean);
      expect(jobIds).toEqual([...new Set(jobIds)]);
    }),
  );
});
