import {v4 as createUuid} from 'uuid';
import type {Job} from '@/entities/job/model/job';
import {markAsDefaults} from '@/entities/reading/model/autofill';
import {
  getDuplicateJobValues,
  getEditJobValues,
  getNewJobValues,
} from './jobFormValues';
import type {JobFormSnapshot} from './unsavedForm';

/** Where the form's initial values come from. */
export type JobFormSource =
  | {type: 'new'}
  | {type: 'duplicate'; job: Job}
  | {type: 'edit'; job: Job}
  | {type: 'unsaved'; snapshot: JobFormSnapshot};

export function createInitialSnapshot(
  source: JobFormSource,
  lastJob: Job | undefined,
): JobFormSnapshot {
  switch (source.type) {
    case 'new':
      return {
        mode: 'create',
        jobId: createUuid(),
        values: markAsDefaults(getNewJobValues(lastJob)),
      };
    case 'duplicate':
      return {
        mode: 'create',
        jobId: createUuid(),
        values: markAsDefaults(getDuplicateJobValues(source.job)),
      };
    case 'edit':
      return {
        mode: 'edit',
        jobId: source.job.id,
        originalDetails: source.job,
        values: getEditJobValues(source.job),
      };
    case 'unsaved':
      return source.snapshot;
  }
}
