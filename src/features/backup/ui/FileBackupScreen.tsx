import FolderUp from 'lucide-react-native/icons/folder-up';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Divider} from '@/components/ui/Divider';
import {useSetting} from '@/entities/settings/model/settings';
import {formatDateTime} from '@/shared/lib/londonTime';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {ValueRow} from '@/shared/ui/ValueRow';
import {useBackupStatus} from '../model/useBackupManager';
import {useFileBackup} from '../model/useFileBackup';
import {IntroCard} from './IntroCard';
import {SaveCodeNotice} from './SaveCodeNotice';
import {TaskProgress} from './TaskProgress';

export function FileBackupScreen(): ReactElement {
  const {task, setPreferred, saveBackup} = useFileBackup();
  const fileBackupAt = useBackupStatus(status => status.fileBackupAt);
  const isPreferred = useSetting('driveBackupOn');

  const footer =
    task.progress === null ? (
      <>
        <Button
          variant="tinted"
          icon={Share2}
          label="Share"
          className="grow"
          onPress={() => saveBackup('shareSheet')}
        />
        <Button
          label="Save a backup"
          className="shrink grow-[3]"
          onPress={() => saveBackup('picker')}
        />
      </>
    ) : (
      <TaskProgress
        label="Writing the backup"
        fraction={task.progress}
        onCancel={task.cancel}
      />
    );

  return (
    <Screen title="Cloud-Drive Folder" dismissButton="back">
      <ScrollBody footer={footer}>
        {task.failureMessage !== null && (
          <Notice tone="danger" message={task.failureMessage} />
        )}
        <IntroCard
          icon={FolderUp}
          title="Your whole log in a file"
          message="Save it to iCloud Drive, Google Drive or any folder off this phone. Only Platebook can open it, with your Restore Code. A large log is saved as several numbered files.">
          <Divider />
          <ValueRow
            label="Last saved"
            value={
              fileBackupAt === null ? 'Never' : formatDateTime(fileBackupAt)
            }
          />
          <Divider />
          <SwitchRow
            title="This is how I back up"
            subtitle="The weekly reminder brings you here"
            isOn={isPreferred}
            onChange={setPreferred.run}
          />
        </IntroCard>
        <SaveCodeNotice />
      </ScrollBody>
    </Screen>
  );
}
