import type {Database} from './database';

/** A row of `PRAGMA table_info`. */
export interface TableColumn {
  name: string;
  type: string;
  /** The default, as a SQL expression. */
  dflt_value: string | null;
}

export function listColumns(
  database: Database,
  table: string,
): Promise<TableColumn[]> {
  return database.query(`PRAGMA table_info(${table})`);
}
