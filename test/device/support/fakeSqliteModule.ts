import type {SqlJsStatic} from 'sql.js';
import type {SqlValue} from '@/shared/services/sqlDriver';
import {createConditionsStore} from '../../../dev/fakes/conditions';
import {createSqlJsConnection} from '../../../dev/fakes/sqlJsConnection';

export type PlatformName = 'android' | 'ios';

interface NativeStatement {
  sql: string;
  params: SqlValue[];
}

type Callback = (value: unknown) => void;

/** The differences between SQLitePlugin.java and SQLite.m, both as patched. */
const PLATFORMS = {
  android: {
    // Every other statement goes through rawQuery(), which takes only strings.
    bindParams: ({sql, params}: NativeStatement) => ({
      sql,
      params: /^\s*(insert|update|delete)\s/i.test(sql)
        ? params
        : params.map(value => String(value ?? '')),
    }),
    formatRows: (rows: object[]) => (rows.length > 0 ? {rows} : {}),
    formatError: (message: string) => ({message}),
    formatOpenError: (message: string) =>
      `Can't open database.android.database.sqlite.SQLiteException: ${message}`,
  },
  ios: {
    // Every number is bound as a double. sql.js binds small integers as integers, hence `+ 0.0`.
    bindParams({sql, params}: NativeStatement) {
      let paramIndex = 0;
      const getPlaceholder = () =>
        typeof params[paramIndex++] === 'number' ? '(? + 0.0)' : '?';
      return {sql: sql.replace(/\?/g, getPlaceholder), params};
    },
    formatRows: (rows: object[]) => ({rows}),
    formatError: (message: string) => ({code: 0, message}),
    formatOpenError: (message: string) => `Unable to open database: ${message}`,
  },
};

/** `NativeModules.SQLite` on sql.js. It has one database, which starts with `fileContents`, if given. */
export function createFakeSqliteModule(
  platformName: PlatformName,
  sqlJs: SqlJsStatic,
  fileContents?: Uint8Array,
) {
  const platform = PLATFORMS[platformName];
  const {query} = createSqlJsConnection(
    new sqlJs.Database(fileContents),
    createConditionsStore(),
  );

  return {
    async open(_options: unknown, onSuccess: Callback, onError: Callback) {
      try {
        await query({sql: 'SELECT count(*) FROM sqlite_master'});
        setImmediate(onSuccess, 'Database opened');
      } catch (error) {
        setImmediate(onError, platform.formatOpenError(error.message));
      }
    },

    async backgroundExecuteSqlBatch(
      {executes}: {executes: NativeStatement[]},
      onSuccess: Callback,
    ) {
      const results = [];
      try {
        for (const statement of executes) {
          const rows = await query(platform.bindParams(statement));
          results.push({type: 'success', result: platform.formatRows(rows)});
        }
      } catch (error) {
        results.push({
          type: 'error',
          result: platform.formatError(error.message),
        });
      }
      setImmediate(onSuccess, results);
    },
  };
}
