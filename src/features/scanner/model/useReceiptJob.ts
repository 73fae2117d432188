import {useState} from 'react';
import type {Job} from '@/entities/job/model/job';
import {listJobs} from '@/entities/job/model/jobSearch';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';

const RECENT_JOB_COUNT = 3;

interface ReceiptJob {
  /** Undefined if the log has no job yet. */
  jobId: string | undefined;
  recentJobs: Job[];
  selectJob(jobId: string): void;
}

/** The job that receives a receipt: `fixedJobId`, or else the driver's choice among the newest jobs. */
export function useReceiptJob(fixedJobId: string | undefined): ReceiptJob {
  const {data: recentJobs = []} = useDatabaseQuery(['receiptJobs'], database =>
    listJobs(database, {limit: RECENT_JOB_COUNT}),
  );
  const [selectedJobId, selectJob] = useState(fixedJobId);
  return {jobId: selectedJobId ?? recentJobs[0]?.id, recentJobs, selectJob};
}
