import type {PhotoQueue} from '@/entities/photo/model/photoQueue';
import type {SettingsStore} from '@/entities/settings/model/settings';
import type {EntitlementStore} from '@/entities/subscription/model/entitlement';
import type {Database} from '@/shared/db/database';
import type {FileStore} from '@/shared/files/fileStore';
import type {Services} from '@/shared/services/services';
import type {BackupCipher} from './format/backupCipher';

export interface BackupContext {
  database: Database;
  fileStore: FileStore;
  photoQueue: PhotoQueue;
  settingsStore: SettingsStore;
  entitlementStore: EntitlementStore;
  services: Pick<
    Services,
    | 'backgroundTask'
    | 'backupApi'
    | 'clock'
    | 'cryptography'
    | 'fileSystem'
    | 'network'
    | 'secretStore'
  >;
}

export interface TaskControls {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

/** One backup or restore, under one Restore Code. */
export interface BackupTask extends BackupContext, TaskControls {
  cipher: BackupCipher;
}

/** Returns a task whose whole progress covers the range from `start` to `end` of `task`'s. */
export function createSubtask(
  task: BackupTask,
  start: number,
  end: number,
): BackupTask {
  return {
    ...task,
    onProgress: fraction => task.onProgress(start + fraction * (end - start)),
  };
}
