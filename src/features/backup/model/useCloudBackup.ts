import {useNavigation} from '@react-navigation/native';
import {useStore} from 'zustand';
import {useSettingsStore} from '@/entities/settings/model/settings';
import {useIsPro} from '@/entities/subscription/model/useIsPro';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {showToast} from '@/shared/ui/toast';
import {type Action, useAction} from '@/shared/ui/useAction';
import {
  deleteCloudBackup,
  setCloudBackupOn,
  switchToNewCode,
} from './backupCommands';
import {
  type BackupStatus,
  type CloudState,
  getCloudState,
  hasCloudChanges,
} from './backupStatus';
import {useBackupManager} from './useBackupManager';

export interface CloudBackup {
  state: CloudState;
  status: BackupStatus;
  hasChanges: boolean;
  setOn: Action<[boolean]>;
  keepLocalLog: Action;
  deleteBackup: Action;
  runUpload(): void;
  cancelUpload(): void;
  openUpgrade(): void;
}

export function useCloudBackup(): CloudBackup {
  const navigation = useNavigation();
  const manager = useBackupManager();
  const status = useStore(manager.statusStore);
  const settings = useStore(useSettingsStore());
  const isPro = useIsPro();

  function openUpgrade(): void {
    navigation.navigate('Upgrade', {reason: 'cloudBackup'});
  }

  const setOn = useAction(async (isOn: boolean) => {
    if (isOn && !isPro) {
      openUpgrade();
      return;
    }
    await setCloudBackupOn(manager, isOn);
    manager.runUpload();
  }, 'The setting was not saved.');

  const keepLocalLog = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Keep this phone’s log?',
      message:
        'This phone gets a new Restore Code and a backup of its own. The other backup stays under the old code, so note that code first if you may need it.',
      confirmLabel: 'Get a new code',
    });
    if (isConfirmed) {
      await switchToNewCode(manager);
      navigation.navigate('RestoreCode');
    }
  }, 'The new code was not made.');

  const deleteBackup = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete cloud backup?',
      message:
        'The backup is erased for good and App Cloud is switched off. The log on this phone stays as it is.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCloudBackup(manager);
      showToast({message: 'Cloud backup deleted'});
    }
  }, 'The cloud backup was not deleted.');

  return {
    state: getCloudState(status, settings, isPro),
    status,
    hasChanges: hasCloudChanges(status, settings),
    setOn,
    keepLocalLog,
    deleteBackup,
    runUpload: manager.runUpload,
    cancelUpload: manager.cancelUpload,
    openUpgrade,
  };
}
