import type {Database} from '@/shared/db/database';
import type {SqlStatement} from '@/shared/services/sqlDriver';
import {
  FAN_OUT,
  getGroupIndex,
  type RecordEntry,
  type RecordKey,
} from './format/indexParts';

/** A record that has changed since its last upload, whose parts `partNames` still lists. */
export interface PendingRecord extends RecordEntry {
  pendingRevision: number;
}

interface RecordRow extends RecordKey {
  /** JSON, or null before the first upload. */
  partNames: string | null;
}

function parsePartNames({partNames}: RecordRow): string[] {
  return JSON.parse(partNames ?? '[]');
}

export const MARK_ALL_RECORDS_PENDING: readonly SqlStatement[] = [
  {
    sql: 'UPDATE backupRecords SET pendingRevision = (SELECT revision FROM backupState)',
  },
  {sql: 'DELETE FROM backupGroups'},
];

export async function listPendingRecords(
  database: Database,
  limit: number,
): Promise<PendingRecord[]> {
  const rows = await database.query<RecordRow & {pendingRevision: number}>(
    `SELECT * FROM backupRecords WHERE pendingRevision > 0 LIMIT ${limit}`,
  );
  return rows.map(row => ({...row, partNames: parsePartNames(row)}));
}

/** `entry` is undefined for a deleted record. A record that has changed again stays pending. */
export function buildMarkUploaded(
  {position, pendingRevision}: PendingRecord,
  entry: RecordEntry | undefined,
): SqlStatement[] {
  const isUnchanged = 'position = ? AND pendingRevision = ?';
  return [
    entry
      ? {
          sql: `UPDATE backupRecords SET partNames = ?, pendingRevision = NULL WHERE ${isUnchanged}`,
          params: [JSON.stringify(entry.partNames), position, pendingRevision],
        }
      : {
          sql: `DELETE FROM backupRecords WHERE ${isUnchanged}`,
          params: [position, pendingRevision],
        },
    {
      sql: 'INSERT OR REPLACE INTO backupGroups (groupIndex, partName) VALUES (?, NULL)',
      params: [getGroupIndex(position)],
    },
  ];
}

export async function listGroupIndexes(database: Database): Promise<number[]> {
  const rows = await database.query<{groupIndex: number}>(
    `SELECT DISTINCT position / ${FAN_OUT} AS groupIndex FROM backupRecords ORDER BY 1`,
  );
  return rows.map(row => row.groupIndex);
}

/** Each entry has the part names of its last upload. */
export async function listGroupRecords(
  database: Database,
  groupIndex: number,
): Promise<RecordEntry[]> {
  const rows = await database.query<RecordRow>(
    `SELECT position, rootTable, rootId, partNames FROM backupRecords
      WHERE position >= ? AND position < ? ORDER BY position`,
    [groupIndex * FAN_OUT, (groupIndex + 1) * FAN_OUT],
  );
  return rows.map(row => ({...row, partNames: parsePartNames(row)}));
}
