import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {BackupManager} from './backupManager';
import type {BackupStatus} from './backupStatus';

export const [BackupManagerContext, useBackupManager] =
  createRequiredContext<BackupManager>('BackupManager');

export function useBackupStatus<Value>(
  selectValue: (status: BackupStatus) => Value,
): Value {
  return useStore(useBackupManager().statusStore, useShallow(selectValue));
}
