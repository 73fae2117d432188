import {v4 as createUuid} from 'uuid';
import {getLocationAddress} from '@/entities/address/model/savedLocation';
import type {Job} from '@/entities/job/model/job';
import {
  applyTransition,
  type JobProgress,
  type TimedStatus,
} from '@/entities/job/model/status';
import type {Leg, LegMode} from '@/entities/leg/model/leg';
import {MINUTE_MS} from '@/shared/lib/duration';
import {getLondonDate} from '@/shared/lib/londonTime';
import {addDays} from '@/shared/lib/plainDate';
import type {Random} from './random';
import {SAMPLE_LOCATIONS} from './sampleLocations';

const PLATE_LETTERS = 'ABCDEFGHKLMNPRSVWY';
const DIGITS = '0123456789';
const MODELS = [
  {make: 'Ford', model: 'Focus', fuel: 'Petrol'},
  {make: 'Vauxhall', model: 'Corsa', fuel: 'Petrol'},
  {make: 'Kia', model: 'Niro', fuel: 'Electric'},
  {make: 'Ford', model: 'Transit', fuel: 'Diesel'},
];
const TRANSITIONS: TimedStatus[] = ['in_progress', 'collected', 'delivered'];

interface SampleJobOptions {
  jobNumber: string;
  createdAt: number;
  /** 0 makes a draft, and 3 or more a delivered job. */
  transitionCount: number;
}

export function createSampleJob(
  random: Random,
  {jobNumber, createdAt, transitionCount}: SampleJobOptions,
): Job {
  const year = random.nextInteger(2015, 2023);
  const reg = `${random.nextString(PLATE_LETTERS, 2)}${year - 2000}${random.nextString(PLATE_LETTERS, 3)}`;
  const vehicle = {
    ...random.pickItem(MODELS),
    reg,
    year,
    colour: random.pickItem(['Blue', 'Grey', 'White', 'Black']),
  };
  const pickup = random.pickItem(SAMPLE_LOCATIONS);
  const dropoff = random.pickItem(
    SAMPLE_LOCATIONS.filter(location => location !== pickup),
  );
  const createdDate = getLondonDate(createdAt);

  return {
    ...vehicle,
    ...createProgress(createdAt, transitionCount),
    id: createUuid(),
    jobNumber,
    authCode: random.nextString(PLATE_LETTERS + DIGITS, 5),
    driverIdSuffix: '42',
    coordinatorName: random.pickItem([
      'Sarah Lloyd',
      'Tom Hughes',
      'Priya Patel',
    ]),
    tradePlate: '04172',
    vin: `WF0XXXGCHX${random.nextString(PLATE_LETTERS, 2)}${random.nextString(DIGITS, 5)}`,
    vehicleCheck: {
      ...vehicle,
      taxStatus: random.nextInteger(1, 5) === 1 ? 'untaxed' : 'taxed',
      taxDue: null,
      motStatus: 'valid',
      motExpiry: addDays(createdDate, random.nextInteger(1, 150)),
      checkedAt: createdAt,
    },
    pickup: getLocationAddress(pickup),
    dropoff: getLocationAddress(dropoff),
    scheduledDate: null,
    clientName: 'Pennine Vehicle Logistics',
    feePence: 50 * random.nextInteger(80, 160),
    waitingFeePence: null,
    cancellationFeePence: null,
    notes: random.pickItem([
      '',
      '',
      'Keys at the gatehouse. Ring ahead for the barrier.',
    ]),
    createdAt,
    updatedAt: createdAt,
  };
}

export function createSampleLegs(random: Random, job: Job): Leg[] {
  const town = job.dropoff?.town ?? '';
  const routes: [mode: LegMode, fromText: string, toText: string][] = [
    [
      random.pickItem(['bus', 'taxi'] as const),
      job.dropoff?.name ?? '',
      `${town} station`,
    ],
    ['train', town, 'York'],
  ];
  return routes.map(([mode, fromText, toText], sortOrder) => {
    const distanceMiles =
      mode === 'train'
        ? random.nextInteger(25, 110)
        : random.nextInteger(10, 60) / 10;
    return {
      id: createUuid(),
      jobId: job.id,
      sortOrder,
      mode,
      date: getLondonDate(job.createdAt),
      fromText,
      toText,
      distanceMiles,
      costPence:
        10 *
        (mode === 'train'
          ? random.nextInteger(80, 220)
          : random.nextInteger(20, 80)),
      payer: mode === 'train' ? 'claim' : 'driver',
      notes: '',
      receiptPath: null,
    };
  });
}

function createProgress(
  createdAt: number,
  transitionCount: number,
): JobProgress {
  let progress: JobProgress = {status: 'draft', statusTimes: {}};
  TRANSITIONS.slice(0, transitionCount).forEach((status, index) => {
    progress = applyTransition(
      progress,
      status,
      createdAt + index * 85 * MINUTE_MS,
    );
  });
  return progress;
}
