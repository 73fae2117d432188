import {getShortAddress} from '@/entities/address/model/address';
import {findJob} from '@/entities/job/model/jobRepository';
import type {LegDetails} from '@/entities/leg/model/leg';
import {findLatestLeg, listLegs} from '@/entities/leg/model/legRepository';
import type {Database} from '@/shared/db/database';
import type {PlainDate} from '@/shared/lib/plainDate';

export async function loadNewLegDefaults(
  database: Database,
  jobId: string,
  today: PlainDate,
): Promise<LegDetails> {
  return {
    mode: 'train',
    date: today,
    fromText: await findStartingPoint(database, jobId),
    toText: '',
    distanceMiles: null,
    costPence: 0,
    notes: '',
    receiptPath: null,
  };
}

/** The end of the job's last leg, else a delivered job's drop-off, else the end of the log's last leg. */
async function findStartingPoint(
  database: Database,
  jobId: string,
): Promise<string> {
  const [job, legs, latestLeg] = await Promise.all([
    findJob(database, jobId),
    listLegs(database, jobId),
    findLatestLeg(database),
  ]);
  const lastLegWithDestination = legs.filter(leg => leg.toText !== '').at(-1);
  if (lastLegWithDestination) {
    return lastLegWithDestination.toText;
  }
  if (job?.status === 'delivered' && job.dropoff) {
    return job.dropoff.town || getShortAddress(job.dropoff);
  }
  return latestLeg?.toText ?? '';
}
