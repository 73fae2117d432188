import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type {SqlDriver, SqlValue} from '@/shared/services/sqlDriver';

type ErrorCallback = (error: SQLError) => void;

declare module 'react-native-sqlite-storage' {
  // The published types omit sqlBatch(), and give executeSql() the callbacks of a transaction.
  interface SQLiteDatabase {
    executeSql(
      sql: string,
      params: SqlValue[],
      onSuccess: (resultSet: ResultSet) => void,
      onError: (error: SQLError) => void,
    ): void;
    sqlBatch(
      statements: [sql: string, params: SqlValue[]][],
      onSuccess: (result: undefined) => void,
      onError: (error: SQLError) => void,
    ): void;
  }
}

/**
 * The library's own promise mode resolves openDatabase() before the database is open, which loses
 * the error. Its errors are plain objects.
 */
function promisifyCall<Result>(
  call: (onSuccess: (result: Result) => void, onError: ErrorCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call(resolve, ({message}) => reject(new Error(message))),
  );
}

export const deviceSqlDriver: SqlDriver = {
  async openConnection(name) {
    const database = await promisifyCall<SQLiteDatabase>((onSuccess, onError) =>
      // On iOS, the default location is excluded from iCloud backup.
      SQLite.openDatabase({name, location: 'default'}, onSuccess, onError),
    );

    return {
      async query({sql, params = []}) {
        const {rows} = await promisifyCall<ResultSet>((onSuccess, onError) =>
          database.executeSql(sql, [...params], onSuccess, onError),
        );
        return rows.raw();
      },
      executeBatch: statements =>
        promisifyCall((onSuccess, onError) =>
          database.sqlBatch(
            statements.map(({sql, params = []}) => [sql, [...params]]),
            onSuccess,
            onError,
          ),
        ),
    };
  },
};
