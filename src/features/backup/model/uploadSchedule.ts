import {isProActive} from '@/entities/subscription/model/entitlement';
import {HOUR_MS, MINUTE_MS} from '@/shared/lib/duration';
import type {BackupContext} from './backupContext';
import {type BackupStatus, hasCloudChanges} from './backupStatus';

export const UPLOAD_INTERVAL_MS = 15 * MINUTE_MS;

const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

/** Returns the time until the next automatic upload, or null if none is needed or allowed. */
export function getUploadDelayMs(
  {settingsStore, entitlementStore, services}: BackupContext,
  status: BackupStatus,
): number | null {
  const now = services.clock.now();
  const settings = settingsStore.getState();
  const isAllowed =
    settings.cloudBackupOn &&
    isProActive(entitlementStore.getState(), now) &&
    !status.hasConflict;
  if (!isAllowed || !hasCloudChanges(status, settings)) {
    return null;
  }
  const intervalEnd = (status.cloudBackupAt ?? -Infinity) + UPLOAD_INTERVAL_MS;
  return Math.max(
    getWaitMs(intervalEnd - now, UPLOAD_INTERVAL_MS),
    getWaitMs(status.retryAt - now, MAX_RETRY_DELAY_MS),
  );
}

/** A wait longer than `maxWaitMs` means that the clock was set back, which must not suspend backups. */
function getWaitMs(remainingMs: number, maxWaitMs: number): number {
  return remainingMs > maxWaitMs ? 0 : Math.max(remainingMs, 0);
}
