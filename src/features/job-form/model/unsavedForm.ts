import type {JobDetails} from '@/entities/job/model/job';
import {findJob} from '@/entities/job/model/jobRepository';
import type {Database} from '@/shared/db/database';
import type {KeyValueStore} from '@/shared/services/keyValueStore';
import {EMPTY_JOB_FORM, type JobFormValues} from './jobFormValues';

const STORAGE_KEY = 'unsavedJobForm';

export type JobFormSnapshot = {
  /** In `create` mode, assigned when the form opens, so that one form can only create one job. */
  jobId: string;
  values: JobFormValues;
} & ({mode: 'create'} | {mode: 'edit'; originalDetails: JobDetails});

/** Never rejects: a failed autosave must not interrupt typing, and Save reports its own failure. */
export function storeUnsavedForm(
  keyValueStore: KeyValueStore,
  snapshot: JobFormSnapshot,
): Promise<void> {
  return keyValueStore
    .setItem(STORAGE_KEY, JSON.stringify(snapshot))
    .catch(logStorageFailure);
}

export function clearUnsavedForm(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.removeItem(STORAGE_KEY).catch(logStorageFailure);
}

/** Resolves to the form that was open when the app was killed, unless it no longer applies. */
export async function loadUnsavedForm(
  keyValueStore: KeyValueStore,
  database: Database,
): Promise<JobFormSnapshot | null> {
  const json = await keyValueStore.getItem(STORAGE_KEY);
  if (json === null) {
    return null;
  }
  const snapshot: JobFormSnapshot = JSON.parse(json);
  const isJobStored = (await findJob(database, snapshot.jobId)) !== null;
  // A kill between the commit and clearUnsavedForm leaves the snapshot of a job that was created.
  const isObsolete = snapshot.mode === 'create' ? isJobStored : !isJobStored;
  if (isObsolete) {
    await clearUnsavedForm(keyValueStore);
    return null;
  }
  // The defaults cover fields added by an app update since the snapshot was stored.
  return {...snapshot, values: {...EMPTY_JOB_FORM, ...snapshot.values}};
}

function logStorageFailure(error: unknown): void {
  console.warn(`Writing key "${STORAGE_KEY}" failed`, error);
}
