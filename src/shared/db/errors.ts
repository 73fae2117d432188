import {getErrorMessage} from '@/shared/lib/errors';

export class CorruptDatabaseError extends Error {}

export class UnsupportedSchemaVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Schema version ${storedVersion} is newer than the supported version ${supportedVersion}`,
    );
  }
}

/** Rethrows SQLITE_CORRUPT and SQLITE_NOTADB as a CorruptDatabaseError, and anything else unchanged. */
export function rethrowSqlError(error: unknown): never {
  const message = getErrorMessage(error);
  throw /malformed|not a database|corrupt/i.test(message)
    ? new CorruptDatabaseError(message)
    : error;
}
