/**
 * Tells the backup which record a change to `table` belongs to: the row of `rootTable` whose id is
 * in `rootIdColumn`. Each change advances the log's revision and stamps the record with it. The
 * triggers also fire on cascades. Released migrations depend on this output, so it must not change.
 */
export function buildChangeTrackingTriggers(
  table: string,
  rootTable: string,
  rootIdColumn: string,
): string[] {
  function buildMarkChanged(row: 'OLD' | 'NEW'): string {
    const rootId = `${row}.${rootIdColumn}`;
    const isRecord = `rootTable = '${rootTable}' AND rootId = ${rootId}`;
    // Not INSERT OR IGNORE, because the outer statement's conflict clause would override it.
    return `UPDATE backupState SET revision = revision + 1;
      INSERT INTO backupRecords (rootTable, rootId) SELECT '${rootTable}', ${rootId}
        WHERE NOT EXISTS (SELECT 1 FROM backupRecords WHERE ${isRecord});
      UPDATE backupRecords SET pendingRevision = (SELECT revision FROM backupState)
        WHERE ${isRecord};`;
  }

  return [
    `CREATE TRIGGER ${table}_track_insert AFTER INSERT ON ${table}
      BEGIN ${buildMarkChanged('NEW')} END`,
    `CREATE TRIGGER ${table}_track_update AFTER UPDATE ON ${table}
      BEGIN ${buildMarkChanged('OLD')} ${buildMarkChanged('NEW')} END`,
    `CREATE TRIGGER ${table}_track_delete AFTER DELETE ON ${table}
      BEGIN ${buildMarkChanged('OLD')} END`,
  ];
}
