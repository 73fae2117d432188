import {listJobs} from '@/entities/job/model/jobSearch';
import type {JobStatus} from '@/entities/job/model/status';
import {getLegTotals, type Leg} from '@/entities/leg/model/leg';
import type {Photo} from '@/entities/photo/model/photo';
import type {Database} from '@/shared/db/database';

interface JobModel {
  notes: string;
  status: JobStatus;
  totalPence: number;
  photoCount: number;
}

/** What the log should hold, kept without any of the app's code. */
export interface LogModel {
  jobsById: Record<string, JobModel>;
  /** The London month in which each job was created, deleted jobs included. Sorted. */
  creationMonths: string[];
}

export const monthFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  year: 'numeric',
  month: '2-digit',
});

export async function readActualModel(database: Database): Promise<LogModel> {
  const jobs = await listJobs(database, {limit: 100_000});
  const legs = await database.query<Leg>('SELECT jobId, costPence FROM legs');
  const photos = await database.query<Photo>('SELECT jobId FROM photos');
  const tombstones = await database.query<{createdAt: number}>(
    'SELECT createdAt FROM deletedJobs',
  );
  const entries = jobs.map(({id, notes, status}) => [
    id,
    {
      notes,
      status,
      totalPence: getLegTotals(legs.filter(leg => leg.jobId === id)).costPence,
      photoCount: photos.filter(photo => photo.jobId === id).length,
    },
  ]);
  return {
    jobsById: Object.fromEntries(entries),
    creationMonths: [...jobs, ...tombstones]
      .map(({createdAt}) => monthFormat.format(createdAt))
      .sort(),
  };
}
