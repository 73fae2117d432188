import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '@/shared/services/services';

interface CameraPermission {
  status: 'pending' | 'granted' | 'denied';
  openSettings(): Promise<void>;
}

/** Requests the permission on mount, and checks it again when the app returns from the system's settings. */
export function useCameraPermission(): CameraPermission {
  const {permissions} = useServices();
  const [status, setStatus] = useState<CameraPermission['status']>('pending');

  const updateStatus = useCallback(async (check: Promise<boolean>) => {
    const isGranted = await check.catch(() => false);
    setStatus(isGranted ? 'granted' : 'denied');
  }, []);

  useEffect(() => {
    updateStatus(permissions.requestPermission('camera'));
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        updateStatus(permissions.isGranted('camera'));
      }
    });
    return () => subscription.remove();
  }, [permissions, updateStatus]);

  async function openSettings(): Promise<void> {
    await permissions.openSystemSettings();
    await updateStatus(permissions.isGranted('camera'));
  }

  return {status, openSettings};
}
