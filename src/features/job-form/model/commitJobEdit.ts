import {commitEvidenceChange} from '@/entities/handover/model/commitEvidenceChange';
import type {Job, JobDetails} from '@/entities/job/model/job';
import {updateJob} from '@/entities/job/model/jobRepository';
import type {Database} from '@/shared/db/database';
import {pickChangedFields} from '@/shared/lib/object';

interface JobEdit {
  jobId: string;
  /** What the form opened with. */
  originalDetails: JobDetails;
  details: JobDetails;
  now: number;
}

/**
 * Writes only what the driver changed, because a vehicle check can be stored while the form is open.
 * Resolves to false if the driver chooses to keep a signature instead.
 */
export function commitJobEdit(
  database: Database,
  {jobId, originalDetails, details, now}: JobEdit,
): Promise<boolean> {
  function applyEdit(job: Job): Job {
    // With a new registration, anything that such a check stored describes the wrong vehicle.
    return details.reg === job.reg
      ? {...job, ...pickChangedFields(originalDetails, details)}
      : {...job, ...details};
  }

  return commitEvidenceChange(database, jobId, {
    preview: ({job}) => ({job: applyEdit(job)}),
    commit: () => updateJob(database, jobId, now, applyEdit),
  });
}
