import {CREATE_LOG} from './001-createLog';
import {TRACK_CHANGES} from './002-trackChanges';
import {ADD_PAY_COLUMNS} from './003-addPayColumns';
import {CREATE_HANDOVERS} from './004-createHandovers';
import {CREATE_PAYSLIPS} from './005-createPayslips';

/**
 * Element N upgrades `PRAGMA user_version` from N to N + 1, one SQL statement per string.
 * Append only: a released migration never changes.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  CREATE_LOG,
  TRACK_CHANGES,
  ADD_PAY_COLUMNS,
  CREATE_HANDOVERS,
  CREATE_PAYSLIPS,
];
