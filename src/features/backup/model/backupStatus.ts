import type {Settings} from '@/entities/settings/model/settings';
import type {Database} from '@/shared/db/database';
import {type BackupState, selectFromState} from './backupState';

export interface StoredStatus extends BackupState {
  pendingJobCount: number;
}

/** Kept in memory, so that it also works on a full disk. After a restart, the next run finds it out again. */
export interface UploadStatus {
  /** From 0 to 1 while an upload runs. */
  progress: number | null;
  failureMessage: string | null;
  /** Consecutive failures. */
  failureCount: number;
  /** No automatic upload starts before this time. */
  retryAt: number;
  hasConflict: boolean;
}

export type BackupStatus = StoredStatus & UploadStatus;

export const NO_FAILURE: Omit<UploadStatus, 'progress'> = {
  failureMessage: null,
  failureCount: 0,
  retryAt: 0,
  hasConflict: false,
};

export function readStoredStatus(database: Database): Promise<StoredStatus> {
  return selectFromState(
    database,
    `*, (SELECT count(*) FROM backupRecords WHERE pendingRevision > 0 AND rootTable = 'jobs')
      AS pendingJobCount`,
  );
}

export function hasCloudChanges(
  status: BackupStatus,
  settings: Settings,
): boolean {
  return (
    status.revision !== status.cloudRevision ||
    JSON.stringify(settings) !== status.cloudSettings
  );
}

/** True from the first backup under a code until the driver confirms having a copy of that code. */
export function isCodeUnsaved(status: BackupStatus): boolean {
  return (
    status.codeSavedAt === null &&
    (status.cloudBackupAt !== null || status.fileBackupAt !== null)
  );
}

export type CloudState =
  | 'off'
  | 'paused'
  | 'uploading'
  | 'conflict'
  | 'failed'
  | 'pending'
  | 'upToDate';

export function getCloudState(
  status: BackupStatus,
  settings: Settings,
  isPro: boolean,
): CloudState {
  if (!settings.cloudBackupOn) {
    return 'off';
  }
  if (!isPro) {
    return 'paused';
  }
  if (status.progress !== null) {
    return 'uploading';
  }
  if (status.failureMessage !== null) {
    return status.hasConflict ? 'conflict' : 'failed';
  }
  return status.cloudBackupAt === null || hasCloudChanges(status, settings)
    ? 'pending'
    : 'upToDate';
}
