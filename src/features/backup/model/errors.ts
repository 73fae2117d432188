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

const CONFLICT_MESSAGES = {
  foreignHead:
    'The cloud backup was last saved from another phone or another log, so this phone will not change it.',
  corruptHead:
    'The cloud backup is damaged. Keep this phone’s log to start a new one.',
};

/** The stored head cannot be shown to have been written by this phone's current log. */
export class BackupConflictError extends UserFacingError {
  constructor(reason: keyof typeof CONFLICT_MESSAGES) {
    super(CONFLICT_MESSAGES[reason]);
  }
}

export class LogChangedError extends UserFacingError {
  constructor() {
    super('Your log changed in the meantime. Please try again.');
  }
}
