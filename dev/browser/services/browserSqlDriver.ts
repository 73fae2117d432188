import {createStore, get, set} from 'idb-keyval';
import type {SqlJsStatic} from 'sql.js';
import type {SqlDriver} from '@/shared/services/sqlDriver';
import type {ConditionsStore} from '../../fakes/conditions';
import {createSqlJsConnection} from '../../fakes/sqlJsConnection';
import {excludeFromTiming} from '../interactionTimer';

/** sql.js, with the whole database file saved to IndexedDB after each commit. */
export function createBrowserSqlDriver(
  sqlJs: SqlJsStatic,
  phoneName: string,
  conditions: ConditionsStore,
): SqlDriver {
  const store = createStore(`platebook-${phoneName}-databases`, 'databases');

  return {
    async openConnection(name) {
      const database = await excludeFromTiming(
        async () => new sqlJs.Database(await get<Uint8Array>(name, store)),
      );
      const connection = createSqlJsConnection(database, conditions);

      async function saveDatabaseFile(): Promise<void> {
        const [setting] = await connection.query<{foreign_keys: number}>({
          sql: 'PRAGMA foreign_keys',
        });
        const bytes = database.export();
        // export() reopens the database, which resets this per-connection setting.
        database.run(`PRAGMA foreign_keys = ${setting?.foreign_keys}`);
        await set(name, bytes, store);
      }

      return {
        query: connection.query,
        async executeBatch(statements) {
          await connection.executeBatch(statements);
          await excludeFromTiming(saveDatabaseFile);
        },
      };
    },
  };
}
