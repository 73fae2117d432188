import type {Job} from '@/entities/job/model/job';
import {updateJob} from '@/entities/job/model/jobRepository';
import type {TimedStatus} from '@/entities/job/model/status';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {useServices} from '@/shared/services/services';
import {correctStatusTime} from './correctStatusTime';

/** The returned function rejects with a UserFacingError if the time is not possible. */
export function useCorrectStatusTime(
  jobId: string,
  status: TimedStatus,
): (timestamp: number) => Promise<Job> {
  const database = useDatabase();
  const {clock} = useServices();
  return timestamp => {
    const now = clock.now();
    return updateJob(database, jobId, now, ({statusTimes}) => ({
      statusTimes: correctStatusTime(statusTimes, {status, timestamp, now}),
    }));
  };
}
