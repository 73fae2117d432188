import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {Job} from '@/entities/job/model/job';
import {type JobCursor, listJobs} from '@/entities/job/model/jobSearch';
import type {JobStatus} from '@/entities/job/model/status';
import {DATABASE_QUERY_KEY, useDatabase} from '@/shared/db/useDatabaseQuery';

const PAGE_SIZE = 30;

export interface JobFilter {
  searchText: string;
  status: JobStatus | null;
}

export const NO_FILTER: JobFilter = {searchText: '', status: null};

export function useJobList(filter: JobFilter): UseInfiniteQueryResult<Job[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'jobList', filter],
    queryFn: ({pageParam}) =>
      listJobs(database, {...filter, cursor: pageParam, limit: PAGE_SIZE}),
    initialPageParam: null as JobCursor | null,
    getNextPageParam: lastPage => lastPage[PAGE_SIZE - 1],
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

function flattenPages({pages}: {pages: Job[][]}): Job[] {
  return pages.flat();
}
