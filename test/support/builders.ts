import {v4 as createUuid} from 'uuid';
import type {JobDetails} from '@/entities/job/model/job';
import {createJob} from '@/entities/job/model/jobRepository';
import type {LegDetails} from '@/entities/leg/model/leg';
import {appendLeg} from '@/entities/leg/model/legRepository';
import {
  EMPTY_JOB_FORM,
  parseJobForm,
} from '@/features/job-form/model/jobFormValues';
import type {Database} from '@/shared/db/database';

export const NOW = Date.parse('2027-01-20T10:00:00Z');

export function buildJobDetails(
  overrides: Partial<JobDetails> = {},
): JobDetails {
  return {
    ...parseJobForm(EMPTY_JOB_FORM),
    jobNumber: 'J1001',
    reg: 'AB12CDE',
    ...overrides,
  };
}

export function buildLegDetails(
  overrides: Partial<LegDetails> = {},
): LegDetails {
  return {
    mode: 'train',
    date: '2027-01-20',
    fromText: 'Leeds',
    toText: 'York',
    distanceMiles: null,
    costPence: 1240,
    payer: 'driver',
    notes: '',
    receiptPath: null,
    ...overrides,
  };
}

export async function insertJob(
  database: Database,
  overrides: Partial<JobDetails> = {},
  now = NOW,
) {
  return (await createJob(database, {
    id: createUuid(),
    details: buildJobDetails(overrides),
    now,
    isPro: true,
  }))!;
}

export function insertLeg(
  database: Database,
  jobId: string,
  overrides: Partial<LegDetails> = {},
) {
  return appendLeg(database, jobId, buildLegDetails(overrides));
}
