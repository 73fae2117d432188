import type {Job} from '@/entities/job/model/job';
import {loadJob, updateJob} from '@/entities/job/model/jobRepository';
import {applyTransition, type TimedStatus} from '@/entities/job/model/status';
import type {Database} from '@/shared/db/database';
import {UserFacingError} from '@/shared/lib/errors';

export interface Transition {
  previousJob: Job;
  status: TimedStatus;
}

export async function transitionJob(
  database: Database,
  jobId: string,
  status: TimedStatus,
  now: number,
): Promise<Transition> {
  const previousJob = await loadJob(database, jobId);
  await updateJob(database, jobId, now, job =>
    applyTransition(job, status, now),
  );
  return {previousJob, status};
}

/** Restores the status and the one time that the transition changed, so later corrections stay. */
export function undoTransition(
  database: Database,
  {previousJob, status}: Transition,
  now: number,
): Promise<Job> {
  const changedStatus =
    previousJob.status === 'delivered' ? 'delivered' : status;
  return updateJob(database, previousJob.id, now, job => {
    if (job.status !== status) {
      throw new UserFacingError(
        'The status has changed again, so that cannot be undone.',
      );
    }
    return {
      status: previousJob.status,
      statusTimes: {
        ...job.statusTimes,
        [changedStatus]: previousJob.statusTimes[changedStatus],
      },
    };
  });
}
