import {getShortAddress} from '@/entities/address/model/address';
import type {Job} from '@/entities/job/model/job';
import {findJob} from '@/entities/job/model/jobRepository';
import type {Leg, LegDetails} from '@/entities/leg/model/leg';
import {findLatestLeg, listLegs} from '@/entities/leg/model/legRepository';
import type {Database} from '@/shared/db/database';
import type {PlainDate} from '@/shared/lib/plainDate';

export async function loadNewLegDefaults(
  database: Database,
  jobId: string,
  today: PlainDate,
): Promise<LegDetails> {
  const [job, jobLegs, latestLeg] = await Promise.all([
    findJob(database, jobId),
    listLegs(database, jobId),
    findLatestLeg(database),
  ]);
  return {
    mode: 'train',
    date: today,
    fromText: getLastLocation(job, jobLegs) ?? latestLeg?.toText ?? '',
    toText: '',
    distanceMiles: null,
    costPence: 0,
    payer: latestLeg?.payer ?? 'driver',
    notes: '',
    receiptPath: null,
  };
}

/** The end of the job's last leg, or else the drop-off of a delivered job. */
function getLastLocation(job: Job | null, legs: readonly Leg[]): string | null {
  const lastLegWithDestination = legs.filter(leg => leg.toText !== '').at(-1);
  if (lastLegWithDestination) {
    return lastLegWithDestination.toText;
  }
  if (job?.status === 'delivered' && job.dropoff) {
    return job.dropoff.town || getShortAddress(job.dropoff);
  }
  return null;
}
