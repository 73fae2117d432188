export type SqlValue = string | number | null;

/**
 * One statement, valid on SQLite 3.18. On Android, only INSERT, UPDATE and DELETE bind typed
 * values. Other statements receive strings, so they compare a parameter with a column or CAST it.
 */
export interface SqlStatement {
  sql: string;
  params?: readonly SqlValue[];
}

export interface SqlConnection {
  query<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Runs `statements` in one transaction, and rolls back if any of them fails. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
}

export interface SqlDriver {
  /** Opens the database called `name`, creating it if it does not exist. */
  openConnection(name: string): Promise<SqlConnection>;
}
