import pLimit from 'p-limit';
import type {
  SqlConnection,
  SqlDriver,
  SqlStatement,
  SqlValue,
} from '@/shared/services/sqlDriver';
import {rethrowSqlError} from './errors';
import {applyMigrations} from './migrate';

export interface Database {
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Commits `statements` atomically, then notifies subscribers. */
  write(statements: readonly SqlStatement[]): Promise<void>;
  /** Commits bookkeeping that is not part of the log, without notifying subscribers. */
  writeSilently(statements: readonly SqlStatement[]): Promise<void>;
  /** Serializes read-modify-write sequences. Not re-entrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
}

export async function openDatabase(
  sqlDriver: SqlDriver,
  name: string,
): Promise<Database> {
  try {
    const connection = await sqlDriver.openConnection(name);
    await connection.query({sql: 'PRAGMA foreign_keys = ON'});
    await applyMigrations(connection);
    return createDatabase(connection);
  } catch (error) {
    rethrowSqlError(error);
  }
}

function createDatabase(connection: SqlConnection): Database {
  const listeners = new Set<() => void>();

  function writeSilently(statements: readonly SqlStatement[]): Promise<void> {
    return connection.executeBatch(statements).catch(rethrowSqlError);
  }

  return {
    query: <Row>(sql: string, params?: readonly SqlValue[]) =>
      connection.query<Row>({sql, params}).catch(rethrowSqlError),
    async write(statements) {
      await writeSilently(statements);
      listeners.forEach(listener => listener());
    },
    writeSilently,
    runExclusive: pLimit(1),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
