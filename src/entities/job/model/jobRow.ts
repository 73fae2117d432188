import {getSearchKey} from '@/shared/lib/searchKey';
import {getWorkDate, type Job} from './job';

/** A row of the `jobs` table. */
export interface JobRow extends Omit<
  Job,
  'pickup' | 'dropoff' | 'statusTimes' | 'vehicleCheck'
> {
  pickup: string;
  dropoff: string;
  statusTimes: string;
  vehicleCheck: string;
  jobNumberKey: string;
  searchText: string;
  workDate: string;
}

export function serializeJob(job: Job): JobRow {
  const searchableValues = [
    job.jobNumber,
    job.reg,
    job.vin,
    job.pickup?.postcode ?? '',
    job.dropoff?.postcode ?? '',
  ];
  return {
    ...job,
    pickup: JSON.stringify(job.pickup),
    dropoff: JSON.stringify(job.dropoff),
    statusTimes: JSON.stringify(job.statusTimes),
    vehicleCheck: JSON.stringify(job.vehicleCheck),
    jobNumberKey: getSearchKey(job.jobNumber),
    // A search key has no spaces, so it cannot match across two values.
    searchText: searchableValues.map(getSearchKey).join(' '),
    workDate: getWorkDate(job),
  };
}

export function deserializeJob({
  jobNumberKey,
  searchText,
  workDate,
  ...row
}: JobRow): Job {
  return {
    ...row,
    pickup: JSON.parse(row.pickup),
    dropoff: JSON.parse(row.dropoff),
    statusTimes: JSON.parse(row.statusTimes),
    vehicleCheck: JSON.parse(row.vehicleCheck),
  };
}
