/**
 * Keeps `unreferencedFiles` in step with a column that holds a FileStore path. The triggers also
 * fire on cascading deletes. Released migrations depend on this output, so it must not change.
 */
export function buildFileReferenceTriggers(
  table: string,
  column: string,
): string[] {
  const retainNewFile = `DELETE FROM unreferencedFiles WHERE path = NEW.${column};`;
  const releaseOldFile = `INSERT OR REPLACE INTO unreferencedFiles (path, state)
    SELECT OLD.${column}, 'released' WHERE OLD.${column} IS NOT NULL;`;
  return [
    `CREATE TRIGGER ${table}_${column}_insert AFTER INSERT ON ${table}
      BEGIN ${retainNewFile} END`,
    `CREATE TRIGGER ${table}_${column}_update AFTER UPDATE OF ${column} ON ${table}
      BEGIN ${releaseOldFile} ${retainNewFile} END`,
    `CREATE TRIGGER ${table}_${column}_delete AFTER DELETE ON ${table}
      BEGIN ${releaseOldFile} END`,
  ];
}
