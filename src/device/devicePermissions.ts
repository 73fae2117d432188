import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {PermissionName, Permissions} from '@/shared/services/permissions';

function getSystemPermissions(name: PermissionName): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  const permissionsByName: Record<PermissionName, Permission[]> =
    Platform.OS === 'ios'
      ? {
          camera: [IOS.CAMERA],
          dictation: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
        }
      : {camera: [ANDROID.CAMERA], dictation: [ANDROID.RECORD_AUDIO]};
  return permissionsByName[name];
}

function areAllGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
}

export const devicePermissions: Permissions = {
  isGranted: name =>
    checkMultiple(getSystemPermissions(name)).then(areAllGranted),
  requestPermission: name =>
    requestMultiple(getSystemPermissions(name)).then(areAllGranted),
  openSystemSettings: () => openSettings('application'),
};
