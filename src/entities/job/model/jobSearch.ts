import type {Database} from '@/shared/db/database';
import {getSearchKey} from '@/shared/lib/searchKey';
import type {SqlValue} from '@/shared/services/sqlDriver';
import type {Job} from './job';
import {deserializeJob, type JobRow} from './jobRow';
import type {JobStatus} from './status';

export type JobCursor = Pick<Job, 'createdAt' | 'id'>;

interface JobQuery {
  /** Any part of a job number, registration, VIN or postcode. */
  searchText?: string;
  status?: JobStatus | null;
  /** The last job of the previous page. */
  cursor?: JobCursor | null;
  limit: number;
}

/** Lists one page of matching jobs, newest first. */
export async function listJobs(
  database: Database,
  {searchText = '', status, cursor, limit}: JobQuery,
): Promise<Job[]> {
  const conditions = ['1'];
  const params: SqlValue[] = [];
  const searchTerm = getSearchKey(searchText);
  if (searchTerm !== '') {
    // Unlike LIKE, instr() gives no character of the term a special meaning.
    conditions.push('instr(searchText, ?) > 0');
    params.push(searchTerm);
  }
  if (status) {
    conditions.push('status = ?');
    params.push(status);
  }
  if (cursor) {
    conditions.push('createdAt <= ? AND (createdAt < ? OR id < ?)');
    params.push(cursor.createdAt, cursor.createdAt, cursor.id);
  }
  // The subquery reads only a covering index, so the table is read for one page of rows.
  const rows = await database.query<JobRow>(
    `SELECT * FROM jobs WHERE rowid IN (
      SELECT rowid FROM jobs WHERE ${conditions.join(' AND ')}
      ORDER BY createdAt DESC, id DESC LIMIT CAST(? AS INTEGER)
    ) ORDER BY createdAt DESC, id DESC`,
    [...params, limit],
  );
  return rows.map(deserializeJob);
}
