import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {TextField} from '@/shared/ui/form/TextField';
import {Notice} from '@/shared/ui/Notice';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useAction} from '@/shared/ui/useAction';
import {discardRestore} from '../model/restore/restoreBackup';
import {useBackupManager, useBackupStatus} from '../model/useBackupManager';
import type {RestoreForm} from '../model/useRestoreForm';
import {IntroCard} from './IntroCard';

export function RestoreCodeForm({
  form,
  task,
  submitCode,
}: RestoreForm): ReactElement {
  const manager = useBackupManager();
  const isUnfinished = useBackupStatus(status => status.stagingId !== null);
  const discard = useAction(
    () => manager.runExclusive(() => discardRestore(manager.context)),
    'The unfinished restore was not removed.',
  );

  return (
    <ScrollBody
      footer={
        <Button
          label="Find my backup"
          className="flex-1"
          isBusy={task.progress !== null}
          onPress={() => submitCode('cloud')}
        />
      }>
      {task.failureMessage !== null && (
        <Notice tone="danger" message={task.failureMessage} />
      )}
      <IntroCard
        icon={CloudDownload}
        title="Get your log back"
        message="Enter the code that you kept. It is also in Settings on your old phone.">
        <TextField
          form={form}
          name="code"
          label="Restore Code"
          keyboard="code"
          placeholder="25 letters and numbers"
        />
        <Button
          variant="link"
          icon={FolderOpen}
          label="Use a backup file"
          onPress={() => submitCode('file')}
        />
      </IntroCard>
      {isUnfinished && (
        <Notice
          tone="info"
          title="A restore is not finished"
          message="Start it again and it carries on from where it stopped."
          action={{label: 'Give up and free the space', onPress: discard.run}}
        />
      )}
    </ScrollBody>
  );
}
