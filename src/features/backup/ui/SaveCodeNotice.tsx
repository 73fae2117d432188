import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Notice} from '@/shared/ui/Notice';
import {useBackupStatus} from '../model/useBackupManager';

/** Shown from the first backup until the driver confirms having a copy of the code. */
export function SaveCodeNotice(): ReactElement | null {
  const navigation = useNavigation();
  const isNeeded = useBackupStatus(
    status =>
      status.codeSavedAt === null &&
      (status.cloudBackupAt !== null || status.fileBackupAt !== null),
  );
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
