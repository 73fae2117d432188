import {UserFacingError} from '@/shared/lib/errors';

export class UnknownCodeError extends UserFacingError {
  constructor() {
    super('Code not recognised');
  }
}

export class CorruptBackupError extends UserFacingError {
  constructor() {
    super(
      'The backup is damaged or incomplete. Your log has not been changed. Try again, or use another backup.',
    );
  }
}

export class UnsupportedBackupVersionError extends UserFacingError {
  constructor() {
    super(
      'This backup was made by a newer version of Platebook. Update the app, then try again.',
    );
  }
}

/** The stored head was not written by this phone's current log. */
export class BackupConflictError extends UserFacingError {
  constructor() {
    super(
      'The cloud backup was last saved from another phone or another log, so this phone will not change it.',
    );
  }
}

export class LogChangedError extends UserFacingError {
  constructor() {
    super('Your log changed in the meantime. Please try again.');
  }
}
