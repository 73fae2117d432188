import {
  openPhotoQueue,
  type PhotoQueue,
} from '@/entities/photo/model/photoQueue';
import {
  loadSettingsStore,
  type SettingsStore,
} from '@/entities/settings/model/settings';
import {
  type EntitlementStore,
  loadEntitlementStore,
} from '@/entities/subscription/model/entitlement';
import {
  type BackupManager,
  openBackupManager,
} from '@/features/backup/model/backupManager';
import {type Database, openDatabase} from '@/shared/db/database';
import {type FileStore, openFileStore} from '@/shared/files/fileStore';
import type {Services} from '@/shared/services/services';
import {getDatabaseName} from './databaseName';

/** The driver's stored data, opened once per process. */
export interface Logbook {
  database: Database;
  fileStore: FileStore;
  settingsStore: SettingsStore;
  entitlementStore: EntitlementStore;
  backupManager: BackupManager;
  photoQueue: PhotoQueue;
}

export async function openLogbook(services: Services): Promise<Logbook> {
  const {sqlDriver, fileSystem, keyValueStore} = services;
  const [databaseName, settingsStore, entitlementStore] = await Promise.all([
    getDatabaseName(keyValueStore),
    loadSettingsStore(keyValueStore),
    loadEntitlementStore(keyValueStore),
  ]);
  const database = await openDatabase(sqlDriver, databaseName);
  const fileStore = await openFileStore(database, fileSystem);
  const photoQueue = await openPhotoQueue(database, fileStore, services);
  const stores = {
    database,
    fileStore,
    photoQueue,
    settingsStore,
    entitlementStore,
  };
  return {
    ...stores,
    backupManager: await openBackupManager({...stores, services}),
  };
}
