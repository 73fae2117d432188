import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {describeFailure} from '@/shared/lib/errors';
import type {BackupContext} from './backupContext';
import {
  type BackupStatus,
  NO_FAILURE,
  readStoredStatus,
  type UploadStatus,
} from './backupStatus';
import {uploadBackup} from './cloud/uploadBackup';
import {BackupConflictError} from './errors';
import {needsReminder, scheduleReminder} from './reminder';
import {loadOwnCipher, tryCompleteRestore} from './restoreCodeStore';
import {getRetryDelayMs, UPLOAD_INTERVAL_MS} from './uploadSchedule';

/** One per process, shared by the screens, the scheduler and the background task. */
export interface BackupManager {
  context: BackupContext;
  statusStore: StoreApi<BackupStatus>;
  /** Never rejects. */
  refreshStatus(): Promise<void>;
  /** Starts an upload, or joins the running one. Never rejects: the outcome is in `statusStore`. */
  runUpload(): Promise<void>;
  cancelUpload(): void;
  /** Cancels any upload, and runs `operation` while no other backup or restore runs. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export async function openBackupManager(
  context: BackupContext,
): Promise<BackupManager> {
  const {database, settingsStore, services} = context;
  await tryCompleteRestore(context);
  const storedStatus = await readStoredStatus(database);
  const statusStore = createStore<BackupStatus>(() => ({
    ...storedStatus,
    ...NO_FAILURE,
    progress: null,
  }));
  const enqueue = pLimit(1);
  let upload: {controller: AbortController; promise: Promise<void>} | null =
    null;

  async function refreshStatus(): Promise<void> {
    try {
      statusStore.setState(await readStoredStatus(database));
      if (needsReminder(statusStore.getState(), services.clock.now())) {
        await scheduleReminder(context);
        statusStore.setState(await readStoredStatus(database));
      }
    } catch (error) {
      console.warn('Refreshing the backup status failed', error);
    }
  }

  async function attemptUpload(
    signal: AbortSignal,
  ): Promise<Partial<UploadStatus>> {
    const onProgress = (progress: number): void =>
      statusStore.setState({progress});
    try {
      // The operation that this upload was queued behind may have switched App Cloud off.
      if (settingsStore.getState().cloudBackupOn) {
        onProgress(0);
        await uploadBackup({
          ...context,
          cipher: await loadOwnCipher(context),
          signal,
          onProgress,
        });
      }
      return NO_FAILURE;
    } catch (error) {
      const now = services.clock.now();
      if (signal.aborted) {
        return {retryAt: now + UPLOAD_INTERVAL_MS};
      }
      const failureCount = statusStore.getState().failureCount + 1;
      return {
        failureMessage: describeFailure(error, 'The backup did not finish.'),
        failureCount,
        retryAt: now + getRetryDelayMs(failureCount),
        hasConflict: error instanceof BackupConflictError,
      };
    }
  }

  function cancelUpload(): void {
    upload?.controller.abort();
  }

  return {
    context,
    statusStore,
    refreshStatus,
    runUpload() {
      if (!upload) {
        const controller = new AbortController();
        const promise = enqueue(async () => {
          const outcome = await attemptUpload(controller.signal);
          await refreshStatus();
          upload = null;
          statusStore.setState({...outcome, progress: null});
        });
        upload = {controller, promise};
      }
      return upload.promise;
    },
    cancelUpload,
    runExclusive(operation) {
      cancelUpload();
      return enqueue(() => operation().finally(refreshStatus));
    },
  };
}
