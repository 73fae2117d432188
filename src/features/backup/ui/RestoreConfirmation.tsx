import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Divider} from '@/components/ui/Divider';
import {formatNumber} from '@/shared/lib/decimal';
import {formatDateTime} from '@/shared/lib/londonTime';
import {formatCount} from '@/shared/lib/text';
import {Notice} from '@/shared/ui/Notice';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {ValueRow} from '@/shared/ui/ValueRow';
import type {ConfirmationStep} from '../model/useRestore';
import {useRestoreConfirmation} from '../model/useRestoreConfirmation';
import {IntroCard} from './IntroCard';
import {TaskProgress} from './TaskProgress';

interface RestoreConfirmationProps {
  step: ConfirmationStep;
  onCancel(): void;
}

export function RestoreConfirmation({
  step,
  onCancel,
}: RestoreConfirmationProps): ReactElement {
  const {
    source: {head},
    localJobCount,
    missingJobCount,
  } = step.preview;
  const {saveTask, saveLocalLog, confirmRestore} = useRestoreConfirmation(step);

  const footer =
    saveTask.progress === null ? (
      <>
        <Button
          variant="tinted"
          label="Cancel"
          className="grow"
          onPress={onCancel}
        />
        <Button
          label="Restore this backup"
          className="shrink grow-[3]"
          onPress={confirmRestore}
        />
      </>
    ) : (
      <TaskProgress
        label="Writing the backup"
        fraction={saveTask.progress}
        onCancel={saveTask.cancel}
      />
    );

  return (
    <ScrollBody footer={footer}>
      {saveTask.failureMessage !== null && (
        <Notice tone="danger" message={saveTask.failureMessage} />
      )}
      <IntroCard
        icon={ArchiveRestore}
        title="Backup found"
        message={`Saved ${formatDateTime(head.createdAt)}`}>
        <Divider />
        <ValueRow label="Jobs" value={formatNumber(head.jobCount)} />
        <ValueRow label="Photos" value={formatNumber(head.photoCount)} />
      </IntroCard>
      {localJobCount > 0 && (
        <Notice
          tone="warning"
          title={
            missingJobCount > 0
              ? `This backup lacks ${formatCount(missingJobCount, 'job')} from this phone`
              : 'Changes since this backup will be lost'
          }
          message="Restoring replaces everything on this phone. You can save this phone’s log first, as a file that opens with the code you just entered."
          action={{label: 'Save a backup file first', onPress: saveLocalLog}}
        />
      )}
    </ScrollBody>
  );
}
