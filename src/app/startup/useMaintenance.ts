import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {refreshEntitlement} from '@/entities/subscription/model/entitlement';
import {useServices} from '@/shared/services/services';
import type {Logbook} from './openLogbook';

/** Runs the work that no screen waits for. Each task is retried at its next trigger if it fails. */
export function useMaintenance({
  database,
  fileStore,
  entitlementStore,
}: Logbook): void {
  const services = useServices();

  useEffect(() => {
    function removeReleasedFiles(): void {
      fileStore
        .removeReleasedFiles()
        .catch(error => console.warn('Removing released files failed', error));
    }
    removeReleasedFiles();
    return database.subscribe(removeReleasedFiles);
  }, [database, fileStore]);

  useEffect(() => {
    function checkEntitlement(): void {
      // An unreachable store is normal offline. The cached entitlement stays in force.
      refreshEntitlement(entitlementStore, services).catch(() => undefined);
    }
    checkEntitlement();
    const subscription = AppState.addEventListener('change', appState => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        checkEntitlement();
      }
    });
    return () => subscription.remove();
  }, [entitlementStore, services]);
}
