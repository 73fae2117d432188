import type {Job} from '@/entities/job/model/job';
import {deleteJob} from '@/entities/job/model/jobRepository';
import {listLegs} from '@/entities/leg/model/legRepository';
import type {PendingPhoto} from '@/entities/photo/model/photoJournal';
import {usePendingPhotos} from '@/entities/photo/model/photoQueue';
import {listPhotos} from '@/entities/photo/model/photoRepository';
import type {Database} from '@/shared/db/database';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {formatCount, joinNonEmpty} from '@/shared/lib/text';
import {useServices} from '@/shared/services/services';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {showToast} from '@/shared/ui/toast';
import {type Action, useAction} from '@/shared/ui/useAction';

export function useDeleteJob(job: Job, onDeleted: () => void): Action {
  const database = useDatabase();
  const {clock} = useServices();
  const pendingPhotos = usePendingPhotos(job.id);

  return useAction(async () => {
    const attachments = await describeAttachments(
      database,
      job.id,
      pendingPhotos,
    );
    const isConfirmed = await requestConfirmation({
      title: `Delete ${job.jobNumber}?`,
      message: joinNonEmpty(
        [
          attachments && `${attachments} will be deleted with it.`,
          'This cannot be undone.',
        ],
        ' ',
      ),
      confirmLabel: 'Delete',
      cancelLabel: 'Keep job',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteJob(database, job.id, clock.now());
      showToast({message: `${job.jobNumber} deleted`});
      onDeleted();
    }
  }, 'The job was not deleted.');
}

async function describeAttachments(
  database: Database,
  jobId: string,
  pendingPhotos: readonly PendingPhoto[],
): Promise<string> {
  const [photos, legs] = await Promise.all([
    listPhotos(database, jobId),
    listLegs(database, jobId),
  ]);
  // A photo that has just been stored can be in both lists.
  const photoCount = new Set([...photos, ...pendingPhotos].map(({id}) => id))
    .size;
  const receiptCount = legs.filter(leg => leg.receiptPath !== null).length;
  return joinNonEmpty(
    [
      photoCount > 0 && formatCount(photoCount, 'photo'),
      receiptCount > 0 && formatCount(receiptCount, 'receipt'),
    ],
    ' and ',
  );
}
