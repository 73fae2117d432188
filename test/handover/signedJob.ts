import type {DamageMark} from '@/entities/handover/model/damage';
import {
  mergeRecord,
  type StopRecord,
  STOPS,
} from '@/entities/handover/model/handover';
import {
  loadEvidence,
  updateHandover,
} from '@/entities/handover/model/handoverRepository';
import {getPhotoSlot} from '@/entities/handover/model/photoSlots';
import {signRecord} from '@/entities/handover/model/signRecord';
import type {Job, Stop} from '@/entities/job/model/job';
import {updateJob} from '@/entities/job/model/jobRepository';
import type {PhotoCategory} from '@/entities/photo/model/photo';
import {insertJob, NOW} from '../support/builders';
import {insertPhoto} from '../support/images';
import {openTestLogbook} from '../support/testDevice';

export const SCRATCH: DamageMark = {
  id: 'scratch',
  kind: 'scratch',
  side: 'nearside',
  part: 'frontDoor',
  x: 150,
  y: 68,
};

export const DENT: DamageMark = {
  id: 'dent',
  kind: 'dent',
  side: null,
  part: 'roof',
  x: 190,
  y: 280,
};

export const FULL_RECORD: StopRecord = {
  arrival: {at: NOW, isCorrected: false},
  odometerMiles: 24_118,
  fuelLevel: 'half',
  chargePercent: 80,
  keyCount: 'two',
  items: ['v5c', 'lockingWheelNut'],
  conditions: ['wet'],
  marks: [SCRATCH],
  signOff: null,
};

export const SIGNATURE = {
  name: 'Sam Reid',
  pathData: 'M40 200L120 60L150 220L230 110L260 200L520 130',
  at: NOW,
};

export type SignedJob = Awaited<ReturnType<typeof createSignedJob>>;

export async function createUnsignedJob() {
  const logbook = await openTestLogbook();
  const {database} = logbook;
  const {id: jobId} = await insertJob(database);

  return {
    ...logbook,
    jobId,
    readEvidence: () => loadEvidence(database, jobId),
    changeJob: (changes: Partial<Job>) =>
      updateJob(database, jobId, NOW, () => changes),
    changeRecord: (stop: Stop, changes: Partial<StopRecord>) =>
      updateHandover(database, jobId, ({handover}) =>
        mergeRecord(handover, stop, changes),
      ),
    addPickupPhoto: (subject: string, category: PhotoCategory = 'pickup') =>
      insertPhoto(logbook, jobId, {
        category,
        handoverSlot: getPhotoSlot('pickup', subject),
      }),
  };
}

/** A job whose pickup and drop-off records are both signed. */
export async function createSignedJob() {
  const job = await createUnsignedJob();
  await job.changeRecord('pickup', FULL_RECORD);
  await job.changeRecord('dropoff', {
    ...FULL_RECORD,
    odometerMiles: 24_236,
    conditions: [],
    marks: [DENT],
  });
  const shotPhoto = await job.addPickupPhoto('front');
  const markPhoto = await job.addPickupPhoto(SCRATCH.id, 'damage');
  for (const stop of STOPS) {
    await signRecord(job.database, await job.readEvidence(), stop, SIGNATURE);
  }
  return {...job, shotPhoto, markPhoto};
}
