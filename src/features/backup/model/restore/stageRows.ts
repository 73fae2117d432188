import type {Database} from '@/shared/db/database';
import {LOG_TABLES} from '@/shared/db/logTables';
import {buildInsert} from '@/shared/db/statements';
import {listColumns} from '@/shared/db/tableColumns';
import type {SqlStatement} from '@/shared/services/sqlDriver';
import type {BackupTask} from '../backupContext';
import {mapConcurrently} from '../concurrency';
import {CorruptBackupError} from '../errors';
import {buildFileUpsert} from '../fileEntryRepository';
import {
  type Group,
  listJobIds,
  type RecordEntry,
  visitGroups,
} from '../format/indexParts';
import {
  listFilePaths,
  readRecordContent,
  type RecordContent,
} from '../format/recordParts';
import type {BackupSource} from './backupSource';
import {
  getStagingTable,
  prepareStagingTables,
  STAGED_FILES_TABLE,
} from './stagingTables';

const STAGED_GROUPS_TABLE = getStagingTable('backupGroups');
const FILE_NAME_PATTERN = /^\w[\w.-]*$/;

type ColumnNamesByTable = Map<string, string[]>;

/** Copies the backup's rows into the staging tables, one group per transaction. Resumable. */
export async function stageRows(
  {database, cipher, onProgress}: BackupTask,
  source: BackupSource,
): Promise<void> {
  await prepareStagingTables(database, source.head);
  const columnNamesByTable = await loadColumnNames(database);
  const readPart = await source.openRows();

  async function buildRecordInserts(
    entry: RecordEntry,
  ): Promise<SqlStatement[]> {
    const content = await readRecordContent(readPart, entry);
    validateRecord(content, columnNamesByTable);
    return [
      ...Object.entries(content.tables).flatMap(([table, rows]) =>
        rows.map(row => buildInsert(getStagingTable(table), row)),
      ),
      ...content.files.map(file =>
        buildFileUpsert(STAGED_FILES_TABLE, cipher.keyId, file),
      ),
      buildInsert(getStagingTable('backupRecords'), {
        position: entry.position,
        rootTable: entry.rootTable,
        rootId: entry.rootId,
        partNames: JSON.stringify(entry.partNames),
      }),
    ];
  }

  async function stageGroup(
    {groupIndex, records}: Group,
    partName: string,
  ): Promise<void> {
    const stagedGroups = await database.query(
      `SELECT 1 FROM ${STAGED_GROUPS_TABLE} WHERE partName = ?`,
      [partName],
    );
    if (stagedGroups.length === 0) {
      await database.writeSilently([
        ...(await mapConcurrently(records, buildRecordInserts)).flat(),
        buildInsert(STAGED_GROUPS_TABLE, {groupIndex, partName}),
      ]);
    }
  }

  let stagedJobCount = 0;
  await visitGroups(readPart, source.head.rootName, async (group, partName) => {
    await stageGroup(group, partName);
    stagedJobCount += listJobIds(group).length;
    onProgress(stagedJobCount / Math.max(source.head.jobCount, 1));
  });
}

async function loadColumnNames(
  database: Database,
): Promise<ColumnNamesByTable> {
  const columnNamesByTable: ColumnNamesByTable = new Map();
  for (const {name} of LOG_TABLES) {
    const columns = await listColumns(database, name);
    columnNamesByTable.set(
      name,
      columns.map(column => column.name),
    );
  }
  return columnNamesByTable;
}

/** Anyone can make a backup under a code of their own, and its names end up in SQL and in paths. */
function validateRecord(
  {tables, files}: RecordContent,
  columnNamesByTable: ColumnNamesByTable,
): void {
  const hasKnownNames = Object.entries(tables).every(([table, rows]) => {
    const columnNames = columnNamesByTable.get(table);
    return (
      columnNames &&
      rows.flatMap(Object.keys).every(name => columnNames.includes(name))
    );
  });
  const hasPlainPaths = [
    ...listFilePaths(tables),
    ...files.map(file => file.path),
  ].every(path => FILE_NAME_PATTERN.test(path));
  if (!hasKnownNames || !hasPlainPaths) {
    throw new CorruptBackupError();
  }
}
