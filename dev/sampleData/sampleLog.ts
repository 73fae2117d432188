import type {Logbook} from '@/app/startup/openLogbook';
import {serializeJob} from '@/entities/job/model/jobRow';
import {buildPayslipInsert} from '@/entities/payslip/model/payslipRepository';
import {buildDelete, buildInsert} from '@/shared/db/statements';
import type {Services} from '@/shared/services/services';
import {createRandom} from './random';
import {
  type CheckWarning,
  createSampleJob,
  createSampleLegs,
} from './sampleJob';
import {SAMPLE_LOCATIONS} from './sampleLocations';
import {createSamplePayslips} from './samplePayslips';
import {createSamplePhotos} from './samplePhotos';
import {listWorkingTimestamps} from './sampleSchedule';

/** Newest job first, so that the first screen of Jobs always shows both kinds of warning. */
const NEWEST_CHECK_WARNINGS: CheckWarning[] = [
  'none',
  'motDue',
  'none',
  'untaxed',
];

export interface SampleLogOptions {
  jobCount: number;
  seed?: number;
  /** A fixed time between consecutive jobs, instead of working hours. The last job is created now. */
  intervalMs?: number;
  /** Drafts have no photos. */
  photosPerJob?: number;
  hasPayslips?: boolean;
}

/** Sample jobs are numbered from J1001, oldest first. */
export function getSampleJobNumber(jobIndex: number): string {
  return `J${1001 + jobIndex}`;
}

/** The three newest jobs are a draft, one in progress and one collected. The rest are delivered. */
export async function insertSampleLog(
  {database, fileStore}: Logbook,
  {clock, cryptography, fileSystem, imageProcessor}: Services,
  {
    jobCount,
    seed = 1,
    intervalMs,
    photosPerJob = 0,
    hasPayslips = false,
  }: SampleLogOptions,
): Promise<void> {
  const random = createRandom(seed);
  const now = clock.now();
  const timestamps = listWorkingTimestamps(createRandom(seed), now, jobCount);
  const jobs = timestamps.map((timestamp, jobIndex) => {
    const newerJobCount = jobCount - 1 - jobIndex;
    return createSampleJob(random, {
      jobNumber: getSampleJobNumber(jobIndex),
      createdAt:
        intervalMs === undefined ? timestamp : now - newerJobCount * intervalMs,
      transitionCount: newerJobCount,
      checkWarning: NEWEST_CHECK_WARNINGS[newerJobCount],
    });
  });
  const legs = jobs
    .filter(job => job.status === 'delivered')
    .flatMap(job => createSampleLegs(random, job));
  const photos = await createSamplePhotos(
    {fileStore, fileSystem, imageProcessor},
    jobs.filter(job => job.status !== 'draft'),
    photosPerJob,
  );
  const payslips = hasPayslips
    ? await createSamplePayslips(
        {clock, cryptography, fileStore, fileSystem},
        jobs,
      )
    : [];

  await database.write([
    ...SAMPLE_LOCATIONS.flatMap(location => [
      buildDelete('savedLocations', location.id),
      buildInsert('savedLocations', location),
    ]),
    ...jobs.map(job => buildInsert('jobs', serializeJob(job))),
    ...legs.map(leg => buildInsert('legs', leg)),
    ...photos.map(photo => buildInsert('photos', photo)),
    ...payslips.flatMap(buildPayslipInsert),
  ]);
}
