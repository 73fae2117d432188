import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {formatDateTime} from '@/shared/lib/londonTime';
import {formatCount} from '@/shared/lib/text';
import {Notice} from '@/shared/ui/Notice';
import {ValueRow} from '@/shared/ui/ValueRow';
import type {CloudBackup} from '../model/useCloudBackup';
import {TaskProgress} from './TaskProgress';

export function CloudStatus({cloud}: {cloud: CloudBackup}): ReactElement {
  const {cloudBackupAt, pendingJobCount} = cloud.status;
  return (
    <>
      {cloud.state !== 'conflict' && (
        <ValueRow
          label="Last backup"
          value={
            cloudBackupAt === null
              ? 'Nothing can be restored yet'
              : formatDateTime(cloudBackupAt)
          }
        />
      )}
      {cloud.hasChanges && (
        <ValueRow
          label="Still to back up"
          value={
            pendingJobCount > 0
              ? formatCount(pendingJobCount, 'job')
              : 'Recent changes'
          }
        />
      )}
      <CloudActions cloud={cloud} />
    </>
  );
}

function CloudActions({cloud}: {cloud: CloudBackup}): ReactElement {
  const navigation = useNavigation();
  const {progress, failureMessage} = cloud.status;

  if (cloud.state === 'paused') {
    return (
      <Notice
        tone="warning"
        message="New changes are not backed up without Pro. Your last backup can still be restored."
        action={{label: 'See Pro', onPress: cloud.openUpgrade}}
      />
    );
  }
  if (progress !== null) {
    return (
      <TaskProgress
        label="Sending your log"
        fraction={progress}
        onCancel={cloud.cancelUpload}
      />
    );
  }
  const hasConflict = cloud.state === 'conflict';
  return (
    <>
      {failureMessage !== null && (
        <Notice
          tone="warning"
          title={
            hasConflict ? 'Which log do you want?' : 'The last backup failed'
          }
          message={failureMessage}
        />
      )}
      {hasConflict ? (
        <>
          <Button
            label="Restore that backup"
            onPress={() => navigation.navigate('Restore')}
          />
          <Button
            variant="tinted"
            label="Keep this phone’s log"
            onPress={cloud.keepLocalLog.run}
          />
        </>
      ) : (
        <Button
          variant="tinted"
          icon={CloudUpload}
          label="Back up now"
          onPress={cloud.runUpload}
        />
      )}
    </>
  );
}
