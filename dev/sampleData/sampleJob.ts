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
import {addDays, addMonths, getMonthStart} from '@/shared/lib/plainDate';
import type {Random} from './random';
import {SAMPLE_LOCATIONS} from './sampleLocations';

const PLATE_LETTERS = 'ABCDEFGHKLMNPRSVWY';
const DIGITS = '0123456789';
const MODELS = [
  {make: 'Ford', model: 'Focus', fuel: 'Petrol', vinPrefix: 'WF0NXXGCHN'},
  {make: 'Vauxhall', model: 'Corsa', fuel: 'Petrol', vinPrefix: 'VXKUPHNKSS'},
  {make: 'Kia', model: 'Soul', fuel: 'Electric', vinPrefix: 'KNAJX81EFF'},
  {make: 'Ford', model: 'Transit', fuel: 'Diesel', vinPrefix: 'WF0YXXTTGY'},
];
const CHECK_WARNINGS: CheckWarning[] = [
  'none',
  'none',
  'none',
  'none',
  'motDue',
  'untaxed',
];
const TRANSITIONS: TimedStatus[] = ['in_progress', 'collected', 'delivered'];

export type CheckWarning = 'none' | 'motDue' | 'untaxed';

interface SampleJobOptions {
  jobNumber: string;
  createdAt: number;
  /** 0 makes a draft, and 3 or more a delivered job. */
  transitionCount: number;
  /** Random by default. */
  checkWarning?: CheckWarning;
}

export function createSampleJob(
  random: Random,
  {
    jobNumber,
    createdAt,
    transitionCount,
    checkWarning = random.pickItem(CHECK_WARNINGS),
  }: SampleJobOptions,
): Job {
  const year = random.nextInteger(2015, 2023);
  const reg = `${random.nextString(PLATE_LETTERS, 2)}${year - 2000}${random.nextString(PLATE_LETTERS, 3)}`;
  const {vinPrefix, ...model} = random.pickItem(MODELS);
  const vehicle = {
    ...model,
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
    vin: `${vinPrefix}${random.nextString(PLATE_LETTERS, 2)}${random.nextString(DIGITS, 5)}`,
    vehicleCheck: {
      ...vehicle,
      taxStatus: checkWarning === 'untaxed' ? 'untaxed' : 'taxed',
      taxDue: addMonths(
        getMonthStart(createdDate),
        checkWarning === 'untaxed' ? -1 : random.nextInteger(3, 11),
      ),
      motStatus: 'valid',
      motExpiry: addDays(
        createdDate,
        checkWarning === 'motDue'
          ? random.nextInteger(7, 28)
          : random.nextInteger(60, 360),
      ),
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
