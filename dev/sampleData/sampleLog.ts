import type {Logbook} from '@/app/startup/openLogbook';
import {serializeJob} from '@/entities/job/model/jobRow';
import {buildPayslipInsert} from '@/entities/payslip/model/payslipRepository';
import {buildDelete, buildInsert} from '@/shared/db/statements';
import {HOUR_MS} from '@/shared/lib/duration';
import type {Services} from '@/shared/services/services';
import {createRandom} from './random';
import {createSampleJob, createSampleLegs} from './sampleJob';
import {SAMPLE_LOCATIONS} from './sampleLocations';
import {createSamplePayslips} from './samplePayslips';
import {createSamplePhotos} from './samplePhotos';

/** Spreads 4,000 jobs over five years. */
const DEFAULT_INTERVAL_MS = 11 * HOUR_MS;

export interface SampleLogOptions {
  jobCount: number;
  seed?: number;
  /** The time between consecutive jobs. The last job is created now. */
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
    intervalMs = DEFAULT_INTERVAL_MS,
    photosPerJob = 0,
    hasPayslips = false,
  }: SampleLogOptions,
): Promise<void> {
  const random = createRandom(seed);
  const now = clock.now();
  const jobs = Array.from({length: jobCount}, (_, jobIndex) => {
    const newerJobCount = jobCount - 1 - jobIndex;
    return createSampleJob(random, {
      jobNumber: getSampleJobNumber(jobIndex),
      createdAt: now - newerJobCount * intervalMs,
      transitionCount: newerJobCount,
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
