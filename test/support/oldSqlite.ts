import {setFlagsFromString} from 'node:v8';

// V8 otherwise warns that this build is not valid asm.js, and runs it as plain JavaScript anyway.
setFlagsFromString('--no-validate-asm');

/** SQLite 3.15.1, which is older than the 3.18 of Android 8. */
export async function loadOldSqlJs() {
  return jest.requireActual('sql.js-legacy/js/sql-memory-growth');
}
