import type {Database} from '@/shared/db/database';
import {buildDelete, buildInsert, buildUpdate} from '@/shared/db/statements';
import {UserFacingError} from '@/shared/lib/errors';
import {getSearchKey} from '@/shared/lib/searchKey';
import type {Job, JobDetails} from './job';
import {deserializeJob, type JobRow, serializeJob} from './jobRow';
import {buildBelowLimitCondition} from './monthlyLimit';

export async function findJob(
  database: Database,
  jobId: string,
): Promise<Job | null> {
  const [row] = await database.query<JobRow>(
    'SELECT * FROM jobs WHERE id = ?',
    [jobId],
  );
  return row ? deserializeJob(row) : null;
}

/** Rejects with a UserFacingError if the job has been deleted. */
export async function loadJob(database: Database, jobId: string): Promise<Job> {
  const job = await findJob(database, jobId);
  if (!job) {
    throw new UserFacingError('This job has been deleted.');
  }
  return job;
}

export async function findJobByNumber(
  database: Database,
  jobNumber: string,
): Promise<Job | null> {
  const [row] = await database.query<JobRow>(
    'SELECT * FROM jobs WHERE jobNumberKey = ? LIMIT 1',
    [getSearchKey(jobNumber)],
  );
  return row ? deserializeJob(row) : null;
}

export async function hasAnyJob(database: Database): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM jobs LIMIT 1');
  return rows.length > 0;
}

interface NewJob {
  id: string;
  details: JobDetails;
  now: number;
  isPro: boolean;
}

/**
 * Inserts a draft, or resolves to null if the free monthly limit has been reached.
 * The limit is a condition of the INSERT itself, so concurrent calls cannot exceed it.
 */
export async function createJob(
  database: Database,
  {id, details, now, isPro}: NewJob,
): Promise<Job | null> {
  const job: Job = {
    ...details,
    id,
    status: 'draft',
    statusTimes: {},
    createdAt: now,
    updatedAt: now,
  };
  const condition = isPro ? undefined : buildBelowLimitCondition(now);
  await database.write([buildInsert('jobs', serializeJob(job), condition)]);
  return findJob(database, id);
}

/** Applies `getChanges` to the job as it is stored, and resolves to the updated job. */
export function updateJob(
  database: Database,
  jobId: string,
  now: number,
  getChanges: (job: Job) => Partial<Job>,
): Promise<Job> {
  return database.runExclusive(async () => {
    const job = await loadJob(database, jobId);
    const updatedJob = {...job, ...getChanges(job), updatedAt: now};
    const {id, ...columns} = serializeJob(updatedJob);
    await database.write([buildUpdate('jobs', jobId, columns)]);
    return updatedJob;
  });
}

/** Replaces the job with a tombstone. Its child rows cascade, which releases their files. */
export function deleteJob(
  database: Database,
  jobId: string,
  now: number,
): Promise<void> {
  return database.write([
    {
      sql: 'INSERT INTO deletedJobs (id, createdAt, deletedAt) SELECT id, createdAt, ? FROM jobs WHERE id = ?',
      params: [now, jobId],
    },
    buildDelete('jobs', jobId),
  ]);
}
