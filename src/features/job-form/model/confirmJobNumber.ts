import {getWorkDate} from '@/entities/job/model/job';
import {findJob, findJobByNumber} from '@/entities/job/model/jobRepository';
import type {Database} from '@/shared/db/database';
import {formatDate} from '@/shared/lib/plainDate';
import {getSearchKey} from '@/shared/lib/searchKey';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {formatRegistration} from '@contract/registration';

/** Asks before a job takes a number that another job has. Resolves to whether to save. */
export async function confirmJobNumber(
  database: Database,
  jobId: string,
  jobNumber: string,
): Promise<boolean> {
  const [storedJob, otherJob] = await Promise.all([
    findJob(database, jobId),
    findJobByNumber(database, jobNumber),
  ]);
  const isNumberUnchanged =
    storedJob && getSearchKey(storedJob.jobNumber) === getSearchKey(jobNumber);
  if (isNumberUnchanged || !otherJob) {
    return true;
  }
  const vehicleName = formatRegistration(otherJob.reg) || otherJob.vin;
  return requestConfirmation({
    title: 'Job number already used',
    message: `${otherJob.jobNumber} is already in your log, for ${vehicleName} on ${formatDate(getWorkDate(otherJob))}.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}
