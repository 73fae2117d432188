import type {Database as SqlJsDatabase} from 'sql.js';
import type {SqlConnection, SqlStatement} from '@/shared/services/sqlDriver';
import {assertDiskHasSpace, type ConditionsStore} from './conditions';

/** Real SQLite, through sql.js. */
export function createSqlJsConnection(
  database: SqlJsDatabase,
  conditions: ConditionsStore,
): SqlConnection {
  function execute<Row>({sql, params = []}: SqlStatement): Row[] {
    const statement = database.prepare(sql, [...params]);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    query: async statement => execute(statement),
    async executeBatch(statements) {
      assertDiskHasSpace(conditions);
      execute({sql: 'BEGIN'});
      try {
        statements.forEach(execute);
        execute({sql: 'COMMIT'});
      } catch (error) {
        execute({sql: 'ROLLBACK'});
        throw error;
      }
    },
  };
}
