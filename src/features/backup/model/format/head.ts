import type {Settings} from '@/entities/settings/model/settings';
import {SCHEMA_VERSION} from '@/shared/db/migrate';
import type {BackupContext} from '../backupContext';
import type {LogCounts} from '../backupState';
import {UnsupportedBackupVersionError} from '../errors';

const FORMAT_VERSION = 1;

export interface Head {
  formatVersion: number;
  schemaVersion: number;
  /** Random. A phone remembers the id of the head that it wrote. */
  id: string;
  createdAt: number;
  rootName: string;
  jobCount: number;
  photoCount: number;
  /** A head from an older version lacks the newer settings. */
  settings: Partial<Settings>;
}

export function createHead(
  {services, settingsStore}: BackupContext,
  {jobCount, photoCount}: LogCounts,
  {id, rootName}: Pick<Head, 'id' | 'rootName'>,
): Head {
  return {
    formatVersion: FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    id,
    createdAt: services.clock.now(),
    rootName,
    jobCount,
    photoCount,
    settings: settingsStore.getState(),
  };
}

export function assertSupportedVersion(head: Head): void {
  if (
    head.formatVersion > FORMAT_VERSION ||
    head.schemaVersion > SCHEMA_VERSION
  ) {
    throw new UnsupportedBackupVersionError();
  }
}
