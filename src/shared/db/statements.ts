import type {SqlStatement, SqlValue} from '@/shared/services/sqlDriver';

/** An object whose keys are column names. Keys come from code, never from user input. */
type SqlRow<Row> = Record<keyof Row, SqlValue>;

/** Returns `?, ?, ?` for a `count` of 3. SQLite 3.18 allows 999 parameters in a statement. */
export function buildPlaceholders(count: number): string {
  return new Array(count).fill('?').join(', ');
}

/** With `condition`, the row is inserted only if that SQL expression is true. */
export function buildInsert<Row extends SqlRow<Row>>(
  table: string,
  row: Row,
  condition: SqlStatement = {sql: '1'},
): SqlStatement {
  const columns = Object.keys(row);
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')})
      SELECT ${buildPlaceholders(columns.length)} WHERE ${condition.sql}`,
    params: [...Object.values<SqlValue>(row), ...(condition.params ?? [])],
  };
}

export function buildUpdate<Row extends SqlRow<Row>>(
  table: string,
  id: string,
  changes: Row,
): SqlStatement {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  return {
    sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    params: [...Object.values<SqlValue>(changes), id],
  };
}

export function buildDelete(table: string, id: string): SqlStatement {
  return {sql: `DELETE FROM ${table} WHERE id = ?`, params: [id]};
}
