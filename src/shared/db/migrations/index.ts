import {CREATE_LOG} from './001-createLog';

/**
 * Element N upgrades `PRAGMA user_version` from N to N + 1, one SQL statement per string.
 * Append only: a released migration never changes.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [CREATE_LOG];
