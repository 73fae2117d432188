import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {BackupManager} from './backupManager';
import {startBackupScheduler} from './backupScheduler';

export function useBackupScheduler(manager: BackupManager): void {
  useEffect(() => {
    const scheduler = startBackupScheduler(manager);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        scheduler.skipBackoff();
      }
    });
    return () => {
      subscription.remove();
      scheduler.stop();
    };
  }, [manager]);
}
