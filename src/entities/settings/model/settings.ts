import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {DistanceUnit} from '@/shared/lib/distance';
import {
  loadPersistedStore,
  type PersistedStore,
} from '@/shared/lib/persistedStore';
import type {KeyValueStore} from '@/shared/services/keyValueStore';

export const TEXT_SCALES = {standard: 1, large: 1.15, largest: 1.3};

export interface Settings {
  driverIdPrefix: string;
  driverName: string;
  distanceUnit: DistanceUnit;
  textSize: keyof typeof TEXT_SCALES;
  alwaysOpenNewJob: boolean;
  cloudBackupOn: boolean;
  /** Makes a backup file the reminder's first offer. */
  driveBackupOn: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  driverIdPrefix: '',
  driverName: '',
  distanceUnit: 'mi',
  textSize: 'standard',
  alwaysOpenNewJob: false,
  cloudBackupOn: false,
  driveBackupOn: false,
};

export type SettingsStore = PersistedStore<Settings>;

export const [SettingsStoreContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsStore');

export function loadSettingsStore(
  keyValueStore: KeyValueStore,
): Promise<SettingsStore> {
  return loadPersistedStore(keyValueStore, 'settings', DEFAULT_SETTINGS);
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useSettingsStore(), settings => settings[key]);
}
