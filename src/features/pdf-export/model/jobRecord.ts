import type {Evidence} from '@/entities/handover/model/handover';
import {loadEvidence} from '@/entities/handover/model/handoverRepository';
import type {Leg} from '@/entities/leg/model/leg';
import {listLegs} from '@/entities/leg/model/legRepository';
import type {ReportContext} from '@/entities/report/model/report';

/** A job with everything that its PDF shows. */
export interface JobRecord extends Evidence {
  legs: Leg[];
}

export async function loadJobRecord(
  {database, photoQueue}: ReportContext,
  jobId: string,
): Promise<JobRecord> {
  // The last photos of a walk round the vehicle may not be stored yet.
  await photoQueue.waitForPendingPhotos();
  const [evidence, legs] = await Promise.all([
    loadEvidence(database, jobId),
    listLegs(database, jobId),
  ]);
  return {...evidence, legs};
}
