import {DAY_MS} from '@/shared/lib/duration';
import type {BackupContext} from './backupContext';
import {type BackupState, updateBackupState} from './backupState';

const REMINDER_DELAY_MS = 7 * DAY_MS;

/** True if the log has changes that no backup of either kind holds, and no reminder is set for them. */
export function needsReminder(state: BackupState, now: number): boolean {
  // A reminder further off than the delay was set while the clock was wrong.
  const isReminderSet = isReminderDue(state, now + REMINDER_DELAY_MS);
  return (
    !isReminderSet &&
    state.revision > Math.max(state.cloudRevision, state.fileRevision)
  );
}

export function isReminderDue(
  {reminderDueAt}: Pick<BackupState, 'reminderDueAt'>,
  now: number,
): boolean {
  return reminderDueAt !== null && reminderDueAt <= now;
}

/** Sets the reminder for a week from now. A backup of either kind clears it. */
export function scheduleReminder({
  database,
  services,
}: BackupContext): Promise<void> {
  return updateBackupState(database, {
    reminderDueAt: services.clock.now() + REMINDER_DELAY_MS,
  });
}
