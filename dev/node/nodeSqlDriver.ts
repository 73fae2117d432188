import initSqlJs, {
  type Database as SqlJsDatabase,
  type SqlJsStatic,
} from 'sql.js';
import type {SqlDriver} from '@/shared/services/sqlDriver';
import type {ConditionsStore} from '../fakes/conditions';
import {createSqlJsConnection} from '../fakes/sqlJsConnection';

export interface NodeSqlDriver extends SqlDriver {
  /** Replaces the database called `name` with the contents of a SQLite file. */
  importDatabase(name: string, bytes: Uint8Array): Promise<void>;
}

/** Keeps databases in memory. Opening a name again simulates a restart of the app. */
export function createNodeSqlDriver(
  conditions: ConditionsStore,
  loadSqlJs: () => Promise<SqlJsStatic> = initSqlJs,
): NodeSqlDriver {
  const databasesByName = new Map<string, SqlJsDatabase>();

  async function createDatabase(
    name: string,
    bytes?: Uint8Array,
  ): Promise<SqlJsDatabase> {
    const {Database} = await loadSqlJs();
    const database = new Database(bytes);
    databasesByName.set(name, database);
    return database;
  }

  return {
    async openConnection(name) {
      return createSqlJsConnection(
        databasesByName.get(name) ?? (await createDatabase(name)),
        conditions,
      );
    },
    async importDatabase(name, bytes) {
      await createDatabase(name, bytes);
    },
  };
}
