import type {BackupManager} from './backupManager';
import {getUploadDelayMs} from './uploadSchedule';

interface BackupScheduler {
  /** Ends the wait after a failure. It never shortens the interval between backups. */
  skipBackoff(): void;
  stop(): void;
}

/** Keeps the status current, and uploads when an upload is due, while the app is open. */
export function startBackupScheduler(manager: BackupManager): BackupScheduler {
  const {context, statusStore} = manager;
  const {database, settingsStore, entitlementStore, services} = context;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleUpload(): void {
    clearTimeout(timer);
    const status = statusStore.getState();
    const delayMs = getUploadDelayMs(context, status);
    if (delayMs !== null && status.progress === null) {
      // After a wait, the conditions are checked again, because Pro may have lapsed.
      timer = setTimeout(
        delayMs === 0 ? manager.runUpload : scheduleUpload,
        delayMs,
      );
    }
  }

  function skipBackoff(): void {
    statusStore.setState({retryAt: 0});
  }

  function configureBackgroundTask(): void {
    services.backgroundTask
      .setEnabled(settingsStore.getState().cloudBackupOn)
      .catch(error =>
        console.warn('Configuring the background task failed', error),
      );
  }

  const unsubscribeFunctions = [
    database.subscribe(manager.refreshStatus),
    statusStore.subscribe(scheduleUpload),
    entitlementStore.subscribe(scheduleUpload),
    settingsStore.subscribe((settings, previousSettings) => {
      if (settings.cloudBackupOn !== previousSettings.cloudBackupOn) {
        configureBackgroundTask();
      }
      scheduleUpload();
    }),
    services.network.subscribe(isConnected => {
      if (isConnected) {
        skipBackoff();
      }
    }),
  ];
  configureBackgroundTask();
  manager.refreshStatus();

  return {
    skipBackoff,
    stop() {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      clearTimeout(timer);
    },
  };
}

/** Uploads if an upload is due. If `signal` aborts, a later run resumes. */
export async function runBackgroundUpload(
  manager: BackupManager,
  signal: AbortSignal,
): Promise<void> {
  await manager.refreshStatus();
  // The system already spaces these runs, and may not grant another for hours.
  const status = {...manager.statusStore.getState(), retryAt: 0};
  if (!signal.aborted && getUploadDelayMs(manager.context, status) === 0) {
    signal.addEventListener('abort', manager.cancelUpload);
    await manager.runUpload();
    signal.removeEventListener('abort', manager.cancelUpload);
  }
}
