import type {UseQueryResult} from '@tanstack/react-query';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import type {Job} from './job';
import {findJob} from './jobRepository';

/** The data is null once the job has been deleted. */
export function useJob(jobId: string): UseQueryResult<Job | null> {
  return useDatabaseQuery(['job', jobId], database => findJob(database, jobId));
}
