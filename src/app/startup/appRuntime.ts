import {runBackgroundUpload} from '@/features/backup/model/backupScheduler';
import type {Services} from '@/shared/services/services';
import {switchToNewDatabase} from './databaseName';
import {type Logbook, openLogbook} from './openLogbook';

/** State that lives as long as the process. Android can remount the React tree within one. */
export interface AppRuntime {
  services: Services;
  /** Opens the logbook on the first call. After a failure, the next call tries again. */
  getLogbook(): Promise<Logbook>;
  /** Abandons a corrupt database. The next `getLogbook` opens an empty one. */
  replaceCorruptDatabase(): Promise<void>;
}

export function createAppRuntime(services: Services): AppRuntime {
  let logbookPromise: Promise<Logbook> | null = null;

  const runtime: AppRuntime = {
    services,
    getLogbook() {
      logbookPromise ??= openLogbook(services).catch(error => {
        logbookPromise = null;
        throw error;
      });
      return logbookPromise;
    },
    async replaceCorruptDatabase() {
      await switchToNewDatabase(services.keyValueStore);
      logbookPromise = null;
    },
  };
  services.backgroundTask.registerHandler(async signal => {
    const {backupManager} = await runtime.getLogbook();
    await runBackgroundUpload(backupManager, signal);
  });
  return runtime;
}
