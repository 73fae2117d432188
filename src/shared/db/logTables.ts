/** A backup stores records. A record is one row of a root table, with the rows that belong to it. */
export interface LogTable {
  name: string;
  rootTable: string;
  /** The NOT NULL column that holds the id of the row in `rootTable`. */
  rootIdColumn: string;
  /** The columns that hold FileStore paths. */
  fileColumns: readonly string[];
}

function defineRootTable(name: string, fileColumns: string[] = []): LogTable {
  return {name, rootTable: name, rootIdColumn: 'id', fileColumns};
}

function defineJobTable(name: string, fileColumns: string[] = []): LogTable {
  return {name, rootTable: 'jobs', rootIdColumn: 'jobId', fileColumns};
}

/**
 * Every table that is backed up, each after the tables that it references. All columns are included.
 * A new table also needs `buildChangeTrackingTriggers` in its migration.
 */
export const LOG_TABLES: readonly LogTable[] = [
  defineRootTable('jobs'),
  defineRootTable('deletedJobs'),
  defineRootTable('savedLocations'),
  defineJobTable('legs', ['receiptPath']),
  defineJobTable('photos', ['filePath']),
  defineJobTable('handovers'),
  defineRootTable('payslips', ['filePath']),
  {
    name: 'payslipLines',
    rootTable: 'payslips',
    rootIdColumn: 'payslipId',
    fileColumns: [],
  },
];

/** A query for the `path` of every file that the log references. */
export const REFERENCED_PATHS_SQL = LOG_TABLES.flatMap(({name, fileColumns}) =>
  fileColumns.map(
    column =>
      `SELECT ${column} AS path FROM ${name} WHERE ${column} IS NOT NULL`,
  ),
).join(' UNION ALL ');
