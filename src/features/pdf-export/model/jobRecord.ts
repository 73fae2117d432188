import type {Job} from '@/entities/job/model/job';
import {findJob} from '@/entities/job/model/jobRepository';
import type {Leg} from '@/entities/leg/model/leg';
import {listLegs} from '@/entities/leg/model/legRepository';
import type {Photo} from '@/entities/photo/model/photo';
import {waitForPendingPhotos} from '@/entities/photo/model/photoQueue';
import {listPhotos} from '@/entities/photo/model/photoRepository';
import type {Database} from '@/shared/db/database';

/** A job with everything that its PDF shows. */
export interface JobRecord {
  job: Job;
  legs: Leg[];
  photos: Photo[];
}

export async function loadJobRecord(
  database: Database,
  jobId: string,
): Promise<JobRecord> {
  // The last photos of a walk round the vehicle may not be stored yet.
  await waitForPendingPhotos();
  const [job, legs, photos] = await Promise.all([
    findJob(database, jobId),
    listLegs(database, jobId),
    listPhotos(database, jobId),
  ]);
  if (!job) {
    throw new Error(`No job has id "${jobId}"`);
  }
  return {job, legs, photos};
}
