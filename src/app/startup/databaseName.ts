import {v4 as createUuid} from 'uuid';
import type {KeyValueStore} from '@/shared/services/keyValueStore';

const STORAGE_KEY = 'databaseName';

export const DEFAULT_DATABASE_NAME = 'platebook.db';

export async function getDatabaseName(
  keyValueStore: KeyValueStore,
): Promise<string> {
  return (await keyValueStore.getItem(STORAGE_KEY)) ?? DEFAULT_DATABASE_NAME;
}

/** Makes the next start-up create a new database, leaving a corrupt one and its files untouched. */
export function switchToNewDatabase(
  keyValueStore: KeyValueStore,
): Promise<void> {
  return keyValueStore.setItem(STORAGE_KEY, `platebook-${createUuid()}.db`);
}
