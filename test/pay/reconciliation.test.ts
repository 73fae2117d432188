import type {Job} from '@/entities/job/model/job';
import {deleteJob} from '@/entities/job/model/jobRepository';
import {
  linkJobs,
  markLinesVerified,
  unlinkJob,
} from '@/entities/payslip/model/payslipCommands';
import {buildQueryMessage} from '@/features/payslips/model/payMessages';
import type {Database} from '@/shared/db/database';
import {NOW} from '../support/builders';
import {openTestLogbook} from '../support/testDevice';
import {
  getReconciliation,
  getStatuses,
  insertPayJob,
  insertPayslip,
  NEXT_WEEK,
} from './support';

const FIRST_LINE = {references: ['J1001']};
const SECOND_LINE = {references: ['J1002']};

let database: Database;
let secondJob: Job;

beforeEach(async () => {
  ({database} = await openTestLogbook());
  await insertPayJob(database);
  secondJob = await insertPayJob(database, {
    jobNumber: 'J1002',
    reg: 'YK71HWP',
    waitingFeePence: 800,
    clientName: 'Castle',
  });
});

describe('a job of £50 with £8 of waiting time', () => {
  test.each([
    ['notListed', 'no line', []],
    ['short', 'only its fee', [SECOND_LINE]],
    [
      'paid',
      'its fee and an extra',
      [SECOND_LINE, {...SECOND_LINE, kind: 'extra' as const, amountPence: 800}],
    ],
    [
      'short',
      'its fee and an expense',
      [SECOND_LINE, {...SECOND_LINE, kind: 'expense' as const}],
    ],
    ['unknown', 'an unread amount', [{...SECOND_LINE, amountPence: null}]],
    [
      'unknown',
      'an unresolved line of a similar registration',
      [{reg: 'YK71HMP'}],
    ],
    [
      'unknown',
      'an unresolved line without a registration',
      [{references: ['31002']}],
    ],
    [
      'unknown',
      'a line of its registration with a character dropped',
      [{reg: 'K71HWP'}],
    ],
    [
      'unknown',
      'a line of its number and another registration',
      [{...SECOND_LINE, reg: 'MT23XRE'}],
    ],
    ['notListed', 'an unresolved line of another vehicle', [{reg: 'MT23XRE'}]],
  ])('is %s given %s', async (expectedStatus, _name, lines) => {
    const payslipId = await insertPayslip(database, [FIRST_LINE, ...lines]);

    expect(await getStatuses(database, payslipId)).toEqual({
      J1001: 'paid',
      J1002: expectedStatus,
    });
  });
});

test('a payslip without job lines marks no job as not listed', async () => {
  const payslipId = await insertPayslip(database, []);

  expect(await getStatuses(database, payslipId)).toEqual({
    J1001: 'unknown',
    J1002: 'unknown',
  });
});

test('a manually linked job is paid', async () => {
  const payslipId = await insertPayslip(database, []);

  await linkJobs(database, payslipId, [secondJob.id]);

  expect(await getStatuses(database, payslipId)).toEqual({
    J1001: 'unknown',
    J1002: 'paid',
  });
});

test.each([
  ['the gross exceeds the lines', {grossPence: 10800}],
  ['the net exceeds the lines', {grossPence: null, netPence: 10800}],
  ['the lines exceed the gross', {grossPence: 3000}],
  ['the only total is a net after tax', {grossPence: null, netPence: 4900}],
  ['there is no total', {grossPence: null}],
])('an unlisted job is unknown if %s', async (_name, figures) => {
  const payslipId = await insertPayslip(database, [FIRST_LINE], figures);

  expect((await getStatuses(database, payslipId)).J1002).toBe('unknown');
});

test.each([5000, 5700, 4800, 5500])(
  'a gross of %i pence agrees with a fee of 5000, an expense of 700 and a deduction of 200',
  async grossPence => {
    const payslipId = await insertPayslip(
      database,
      [
        FIRST_LINE,
        {kind: 'expense', amountPence: 700},
        {kind: 'deduction', amountPence: 200},
      ],
      {grossPence},
    );

    expect((await getStatuses(database, payslipId)).J1002).toBe('notListed');
  },
);

test.each([
  ['paid', 8000],
  ['unknown', 3000],
])(
  'a job whose line reads £80 for £50 is %s if the gross is %i pence',
  async (expectedStatus, grossPence) => {
    const payslipId = await insertPayslip(
      database,
      [{...FIRST_LINE, amountPence: 8000}],
      {grossPence},
    );

    expect((await getStatuses(database, payslipId)).J1001).toBe(expectedStatus);
  },
);

test('an extra on a later payslip does not hide a missing fee', async () => {
  const payslipId = await insertPayslip(database, [FIRST_LINE]);

  await insertPayslip(
    database,
    [{...SECOND_LINE, kind: 'extra', amountPence: 800}],
    {period: NEXT_WEEK},
  );

  expect((await getReconciliation(database, payslipId)).shortfallPence).toBe(
    5000,
  );
});

test('a statement that is imported twice pays a job once', async () => {
  const payslipId = await insertPayslip(database, [FIRST_LINE, SECOND_LINE]);

  await insertPayslip(database, [FIRST_LINE, SECOND_LINE]);

  expect((await getReconciliation(database, payslipId)).shortfallPence).toBe(
    800,
  );
});

test('two equal lines on one payslip both count', async () => {
  const extra = {...SECOND_LINE, kind: 'extra' as const, amountPence: 400};

  const payslipId = await insertPayslip(database, [SECOND_LINE, extra, extra]);

  expect((await getStatuses(database, payslipId)).J1002).toBe('paid');
});

test('a job that an unresolved line of a later payslip names is unknown', async () => {
  const payslipId = await insertPayslip(database, [FIRST_LINE]);

  await insertPayslip(database, [{reg: secondJob.reg}], {period: NEXT_WEEK});

  expect((await getStatuses(database, payslipId)).J1002).toBe('unknown');
});

test('a listed job that is deleted and logged again is unknown', async () => {
  const payslipId = await insertPayslip(database, [FIRST_LINE, SECOND_LINE]);

  await deleteJob(database, secondJob.id, NOW);
  await insertPayJob(database, {jobNumber: 'J1002'});

  expect((await getStatuses(database, payslipId)).J1002).toBe('unknown');
});

test('a job that the driver unlinks from its line is not listed', async () => {
  const payslipId = await insertPayslip(database, [FIRST_LINE, SECOND_LINE]);

  await unlinkJob(database, payslipId, secondJob.id);

  expect((await getStatuses(database, payslipId)).J1002).toBe('notListed');
});

test('a late extra does not make its job short', async () => {
  const payslipId = await insertPayslip(
    database,
    [FIRST_LINE, {...SECOND_LINE, kind: 'extra', amountPence: 800}],
    {period: NEXT_WEEK},
  );

  expect((await getStatuses(database, payslipId)).J1002).toBe('unknown');
});

test('verified lines need not sum to the gross', async () => {
  const payslipId = await insertPayslip(database, [FIRST_LINE], {
    grossPence: 10800,
  });

  await markLinesVerified(database, payslipId);

  expect((await getStatuses(database, payslipId)).J1002).toBe('notListed');
});

test('a job that a later payslip pays is not missing', async () => {
  const payslipId = await insertPayslip(database, [FIRST_LINE]);

  await insertPayslip(database, [SECOND_LINE], {period: NEXT_WEEK});

  expect((await getStatuses(database, payslipId)).J1002).toBe('onOtherPayslip');
});

test('a later payment settles a short job', async () => {
  const payslipId = await insertPayslip(database, [FIRST_LINE, SECOND_LINE]);

  await insertPayslip(database, [{...SECOND_LINE, amountPence: 800}], {
    period: NEXT_WEEK,
  });

  expect((await getStatuses(database, payslipId)).J1002).toBe('paid');
});

test('one client’s payslip does not expect another client’s job', async () => {
  const payslipId = await insertPayslip(database, [FIRST_LINE], {
    clientName: 'Pennine',
  });

  expect(await getStatuses(database, payslipId)).toEqual({J1001: 'paid'});
});

test.each<[string, Partial<Job>, string]>([
  ['a draft', {status: 'draft'}, 'notOwed'],
  ['a cancelled job without a fee', {status: 'cancelled'}, 'notOwed'],
  [
    'a cancelled job with a fee',
    {status: 'cancelled', cancellationFeePence: 2500},
    'notListed',
  ],
])(
  'the status of %s reflects whether it is owed',
  async (_name, job, expectedStatus) => {
    await insertPayJob(database, {...job, jobNumber: 'J1003'});

    const payslipId = await insertPayslip(database, [FIRST_LINE]);

    expect((await getStatuses(database, payslipId)).J1003).toBe(expectedStatus);
  },
);

test('the line of a deleted job stays on the payslip', async () => {
  const payslipId = await insertPayslip(database, [FIRST_LINE, SECOND_LINE]);

  await deleteJob(database, secondJob.id, NOW);

  expect(
    (await getReconciliation(database, payslipId)).unlinkedLines,
  ).toMatchObject([{jobNumbers: 'J1002'}]);
});

test('the query names each disputed job and the shortfall', async () => {
  const payslipId = await insertPayslip(database, [SECOND_LINE]);

  const message = buildQueryMessage(
    await getReconciliation(database, payslipId),
    'Siân',
  );

  expect(message.split('\n\n')).toEqual([
    'Hello,',
    'Please could you check my pay for 14 – 20 Dec 2026? It does not match my log:',
    'Job J1001, AB12 CDE, 15 Dec 2026\nNot on the payslip. I logged £50.00.',
    'Job J1002, YK71 HWP, 15 Dec 2026\nPaid £50.00. I logged £58.00.',
    'I make it £58.00 short in all.',
    'Thanks,\nSiân',
  ]);
});
