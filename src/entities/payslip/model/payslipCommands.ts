import {v4 as createUuid} from 'uuid';
import {buildWorkDateCondition} from '@/entities/job/model/jobSummary';
import type {Database} from '@/shared/db/database';
import {UserFacingError} from '@/shared/lib/errors';
import {loadJobIndex} from './jobIndex';
import {type MatchContext, matchLines} from './matchLines';
import {getMatchRange} from './matchRange';
import {
  type ConfirmedPayslip,
  isConfirmed,
  type PayslipFigures,
  type PayslipLine,
  type PayslipRecord,
} from './payslip';
import {buildPayslipUpdate, findPayslip, listLines} from './payslipRepository';

export function confirmFigures(
  database: Database,
  payslipId: string,
  figures: PayslipFigures,
): Promise<void> {
  return updateRecord(database, payslipId, ({payslip}) => ({
    payslip: {...payslip, ...figures, isConfirmed: true},
  }));
}

export function markLinesVerified(
  database: Database,
  payslipId: string,
): Promise<void> {
  return updateRecord(database, payslipId, ({payslip}) => ({
    payslip: {...payslip, areLinesVerified: true},
  }));
}

/** Records that the payslip pays each of `jobIds` in full. A job that is already linked is skipped. */
export function linkJobs(
  database: Database,
  payslipId: string,
  jobIds: readonly string[],
): Promise<void> {
  return updateRecord(database, payslipId, ({lines}) => {
    const linkedJobIds = new Set(lines.map(line => line.jobId));
    const firstSortOrder = (lines.at(-1)?.sortOrder ?? -1) + 1;
    const manualLines = jobIds
      .filter(jobId => !linkedJobIds.has(jobId))
      .map((jobId, index): PayslipLine => ({
        id: createUuid(),
        payslipId,
        sortOrder: firstSortOrder + index,
        kind: 'manual',
        amountPence: null,
        text: '',
        jobNumbers: '',
        reg: null,
        date: null,
        jobId,
        linkSource: 'manual',
      }));
    return {lines: [...lines, ...manualLines]};
  });
}

/** The job's printed lines stay on the payslip without a job. */
export function unlinkJob(
  database: Database,
  payslipId: string,
  jobId: string,
): Promise<void> {
  return updateRecord(database, payslipId, ({lines}) => ({
    lines: lines
      .filter(line => line.jobId !== jobId || line.kind !== 'manual')
      .map(line =>
        line.jobId === jobId
          ? {...line, jobId: null, linkSource: 'manual'}
          : line,
      ),
  }));
}

/** Saves the driver's choice of job and amount for one line. */
export function updateLine(
  database: Database,
  line: PayslipLine,
): Promise<void> {
  return updateRecord(database, line.payslipId, ({lines}) => ({
    lines: lines.map(other =>
      other.id === line.id ? {...line, linkSource: 'manual'} : other,
    ),
  }));
}

/** Every change matches the lines again, because one choice can resolve another line. */
function updateRecord(
  database: Database,
  payslipId: string,
  getChanges: (record: PayslipRecord) => Partial<PayslipRecord>,
): Promise<void> {
  return database.runExclusive(async () => {
    const storedPayslip = await findPayslip(database, payslipId);
    if (!storedPayslip) {
      throw new UserFacingError('This payslip has been deleted.');
    }
    const record = {
      payslip: storedPayslip,
      lines: await listLines(database, payslipId),
    };
    const {payslip, lines} = {...record, ...getChanges(record)};
    const matchedLines = isConfirmed(payslip)
      ? matchLines(lines, await loadMatchContext(database, payslip, lines))
      : lines;
    await database.write(buildPayslipUpdate({payslip, lines: matchedLines}));
  });
}

async function loadMatchContext(
  database: Database,
  {id, period}: ConfirmedPayslip,
  lines: readonly PayslipLine[],
): Promise<MatchContext> {
  const inRange = buildWorkDateCondition(getMatchRange(period));
  const paidRows = await database.query<{jobId: string}>(
    `SELECT jobId FROM payslipLines WHERE jobId IN (SELECT id FROM jobs WHERE ${inRange.sql})
      AND payslipId != ? AND kind != 'extra'`,
    [...inRange.params, id],
  );
  // Otherwise a later top-up would take a job away from the payslip that paid its fee.
  const linkedJobIds = new Set(
    lines.filter(({kind}) => kind === 'fee').map(line => line.jobId),
  );
  return {
    period,
    jobIndex: await loadJobIndex(database, period),
    paidJobIds: new Set(
      paidRows.map(row => row.jobId).filter(jobId => !linkedJobIds.has(jobId)),
    ),
  };
}
