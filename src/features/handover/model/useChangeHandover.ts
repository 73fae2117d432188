import {commitEvidenceChange} from '@/entities/handover/model/commitEvidenceChange';
import {
  type Evidence,
  type Handover,
  mergeRecord,
  type StopRecord,
} from '@/entities/handover/model/handover';
import {updateHandover} from '@/entities/handover/model/handoverRepository';
import type {Stop} from '@/entities/job/model/job';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {showFailureToast} from '@/shared/ui/useAction';

/** Identifies the record that a component shows. */
export interface RecordProps {
  evidence: Evidence;
  stop: Stop;
}

/** Each function saves at once and never rejects. Its callback receives the stored value. */
interface HandoverChanges {
  changeHandover(getHandover: (handover: Handover) => Handover): Promise<void>;
  changeRecord(
    getChanges: (record: StopRecord) => Partial<StopRecord>,
  ): Promise<void>;
}

/** Does not use `useAction`, which would drop a change made while the previous one is saving. */
export function useChangeHandover({
  evidence: {job},
  stop,
}: RecordProps): HandoverChanges {
  const database = useDatabase();

  async function changeHandover(
    getHandover: (handover: Handover) => Handover,
  ): Promise<void> {
    await commitEvidenceChange(database, job.id, {
      preview: ({handover}) => ({handover: getHandover(handover)}),
      commit: () =>
        updateHandover(database, job.id, ({handover}) => getHandover(handover)),
    }).catch(error => showFailureToast(error, 'That change was not saved.'));
  }

  return {
    changeHandover,
    changeRecord: getChanges =>
      changeHandover(handover =>
        mergeRecord(handover, stop, getChanges(handover[stop])),
      ),
  };
}
