import {
  EMPTY_HANDOVER,
  type StopRecord,
  STOPS,
} from '@/entities/handover/model/handover';
import {updateHandover} from '@/entities/handover/model/handoverRepository';
import {serializeSignedContent} from '@/entities/handover/model/signature';
import {signRecord} from '@/entities/handover/model/signRecord';
import {deletePhoto, updatePhoto} from '@/entities/photo/model/photoRepository';
import {NOW} from '../support/builders';
import {dumpTables} from '../support/dumpTables';
import {insertPhoto} from '../support/images';
import {
  createSignedJob,
  createUnsignedJob,
  DENT,
  FULL_RECORD,
  SCRATCH,
  SIGNATURE,
  type SignedJob,
} from './signedJob';

type Change = [
  description: string,
  apply: (job: SignedJob) => Promise<unknown>,
];

/** The type makes a new field of StopRecord a compile error until it is tested here. */
const CHANGED_FIELDS: Omit<StopRecord, 'marks' | 'signOff'> = {
  arrival: {at: NOW - 60_000, isCorrected: true},
  odometerMiles: 24_119,
  fuelLevel: 'full',
  chargePercent: null,
  keyCount: 'one',
  items: ['v5c'],
  conditions: ['wet', 'dark'],
};

async function listSignedStops({readEvidence}: SignedJob) {
  const {handover} = await readEvidence();
  return STOPS.filter(stop => handover[stop].signOff?.type === 'signed');
}

test.each(Object.entries(CHANGED_FIELDS))(
  'changing %s voids only the signature of that stop',
  async (field, value) => {
    const job = await createSignedJob();

    await job.changeRecord('pickup', {[field]: value});

    expect(await listSignedStops(job)).toEqual(['dropoff']);
  },
);

test.each<Change>([
  ['adding a walk-round photo', job => job.addPickupPhoto('rear')],
  ['retaking a walk-round photo', job => job.addPickupPhoto('front')],
  [
    'deleting a walk-round photo',
    job => deletePhoto(job.database, job.shotPhoto.id),
  ],
  ['adding a photo of a mark', job => job.addPickupPhoto(SCRATCH.id)],
  [
    'deleting a photo of a mark',
    job => deletePhoto(job.database, job.markPhoto.id),
  ],
  [
    'changing a caption',
    job =>
      updatePhoto(job.database, job.markPhoto.id, {
        category: 'damage',
        caption: 'Deep',
      }),
  ],
  [
    'changing a category',
    job =>
      updatePhoto(job.database, job.shotPhoto.id, {
        category: 'dropoff',
        caption: '',
      }),
  ],
])('%s at pickup voids the pickup signature', async (_description, apply) => {
  const job = await createSignedJob();

  await apply(job);

  expect(await listSignedStops(job)).toEqual(['dropoff']);
});

test.each<Change>([
  [
    'adding a pickup mark',
    job => job.changeRecord('pickup', {marks: [SCRATCH, DENT]}),
  ],
  ['removing a pickup mark', job => job.changeRecord('pickup', {marks: []})],
  [
    'moving a pickup mark',
    job => job.changeRecord('pickup', {marks: [{...SCRATCH, x: 151}]}),
  ],
  ['changing the registration', job => job.changeJob({reg: 'YK72HXD'})],
  [
    'changing the body type',
    job =>
      updateHandover(job.database, job.jobId, ({handover}) => ({
        ...handover,
        bodyType: 'van',
      })),
  ],
])('%s voids both signatures', async (_description, apply) => {
  const job = await createSignedJob();

  await apply(job);

  expect(await listSignedStops(job)).toEqual([]);
});

test('removing a drop-off mark keeps the pickup signature', async () => {
  const job = await createSignedJob();

  await job.changeRecord('dropoff', {marks: []});

  expect(await listSignedStops(job)).toEqual(['pickup']);
});

test.each<Change>([
  ['changing the status', job => job.changeJob({status: 'collected'})],
  ['changing the notes', job => job.changeJob({notes: 'Gate 2'})],
  ['adding a photo outside the record', job => insertPhoto(job, job.jobId)],
])('%s keeps both signatures', async (_description, apply) => {
  const job = await createSignedJob();

  await apply(job);

  expect(await listSignedStops(job)).toEqual(STOPS);
});

test('reverting a change does not restore the signature', async () => {
  const job = await createSignedJob();

  await job.changeRecord('pickup', {keyCount: 'one'});
  await job.changeRecord('pickup', {keyCount: FULL_RECORD.keyCount});

  expect(await listSignedStops(job)).toEqual(['dropoff']);
});

test('the drawing of a voided signature is deleted', async () => {
  const job = await createSignedJob();

  await job.changeRecord('pickup', {marks: []});

  expect(JSON.stringify(await dumpTables(job.database))).not.toContain(
    SIGNATURE.pathData,
  );
});

test('a record that changed after it was shown cannot be signed', async () => {
  const job = await createUnsignedJob();
  const shownEvidence = await job.readEvidence();
  await job.addPickupPhoto('front');

  await expect(
    signRecord(job.database, shownEvidence, 'pickup', SIGNATURE),
  ).rejects.toThrow('has just changed');

  expect((await job.readEvidence()).handover).toEqual(EMPTY_HANDOVER);
});

test('signed content keeps the format that stored signatures have', async () => {
  const {readEvidence, shotPhoto, markPhoto} = await createSignedJob();

  expect(serializeSignedContent(await readEvidence(), 'pickup')).toBe(
    `["AB12CDE","car",[${NOW},false],24118,"half",80,"two",["v5c","lockingWheelNut"],["wet"],` +
      '[["pickup","scratch","nearside","frontDoor",150,68]],' +
      `[["${shotPhoto.id}","pickup/front","pickup",""],["${markPhoto.id}","pickup/scratch","damage",""]]]`,
  );
});
