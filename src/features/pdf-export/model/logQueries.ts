import type {Job} from '@/entities/job/model/job';
import type {JobRow} from '@/entities/job/model/jobRow';
import type {LegMode, LegTotals} from '@/entities/leg/model/leg';
import type {Database} from '@/shared/db/database';
import type {PlainDate} from '@/shared/lib/plainDate';
import {getRangeParams, type LogRange, RANGE_CONDITION} from './logRange';

const ENTRY_COLUMNS = [
  'id',
  'jobNumber',
  'reg',
  'vin',
  'status',
  'pickup',
  'dropoff',
] as const;
const JOIN_JOBS_IN_RANGE = `JOIN jobs ON jobs.id = jobId WHERE ${RANGE_CONDITION}`;

type EntryColumn = (typeof ENTRY_COLUMNS)[number];

/** The part of a job that the contents show. */
export type LogEntry = Pick<Job, EntryColumn> & {workDate: PlainDate};

export interface ModeTotals extends LegTotals {
  mode: LegMode;
  legCount: number;
}

export interface LogCounts {
  jobCount: number;
  photoCount: number;
  photoByteCount: number;
  receiptCount: number;
}

/** Oldest first. */
export async function listLogEntries(
  database: Database,
  range: LogRange,
): Promise<LogEntry[]> {
  const rows = await database.query<Pick<JobRow, EntryColumn | 'workDate'>>(
    `SELECT ${ENTRY_COLUMNS.join(', ')}, workDate FROM jobs
    WHERE ${RANGE_CONDITION} ORDER BY workDate, createdAt, rowid`,
    getRangeParams(range),
  );
  return rows.map(row => ({
    ...row,
    pickup: JSON.parse(row.pickup),
    dropoff: JSON.parse(row.dropoff),
  }));
}

/** Most expensive first. */
export function listModeTotals(
  database: Database,
  range: LogRange,
): Promise<ModeTotals[]> {
  return database.query(
    `SELECT mode, COUNT(*) AS legCount, SUM(costPence) AS costPence, TOTAL(distanceMiles) AS distanceMiles
    FROM legs ${JOIN_JOBS_IN_RANGE} GROUP BY mode ORDER BY SUM(costPence) DESC`,
    getRangeParams(range),
  );
}

export async function getLogCounts(
  database: Database,
  range: LogRange,
): Promise<LogCounts> {
  async function queryAggregate(
    aggregate: string,
    source: string,
  ): Promise<number> {
    const [row] = await database.query<{value: number}>(
      `SELECT ${aggregate} AS value FROM ${source}`,
      getRangeParams(range),
    );
    return row?.value ?? 0;
  }

  const photos = `photos ${JOIN_JOBS_IN_RANGE}`;
  return {
    jobCount: await queryAggregate('COUNT(*)', `jobs WHERE ${RANGE_CONDITION}`),
    photoCount: await queryAggregate('COUNT(*)', photos),
    photoByteCount: await queryAggregate('TOTAL(byteCount)', photos),
    receiptCount: await queryAggregate(
      'COUNT(receiptPath)',
      `legs ${JOIN_JOBS_IN_RANGE}`,
    ),
  };
}

/** File names are random UUIDs, so the first in name order are an unbiased and stable sample. */
export async function listSampleImagePaths(
  database: Database,
  range: LogRange,
  sampleCount: number,
): Promise<string[]> {
  const rows = await database.query<{path: string}>(
    `SELECT filePath AS path FROM photos ${JOIN_JOBS_IN_RANGE}
    UNION ALL SELECT receiptPath FROM legs ${JOIN_JOBS_IN_RANGE} AND receiptPath IS NOT NULL
    ORDER BY path LIMIT CAST(? AS INTEGER)`,
    [...getRangeParams(range), ...getRangeParams(range), sampleCount],
  );
  return rows.map(row => row.path);
}
