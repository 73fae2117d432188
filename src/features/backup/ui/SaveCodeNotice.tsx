import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Notice} from '@/shared/ui/Notice';
import {isCodeUnsaved} from '../model/backupStatus';
import {useBackupStatus} from '../model/useBackupManager';

export function SaveCodeNotice(): ReactElement | null {
  const navigation = useNavigation();
  const isNeeded = useBackupStatus(isCodeUnsaved);
  if (!isNeeded) {
    return null;
  }
  return (
    <Notice
      tone="info"
      message="Keep your Restore Code somewhere other than this phone. No backup opens without it."
      action={{
        label: 'Show my code',
        onPress: () => navigation.navigate('RestoreCode'),
      }}
    />
  );
}
