import type {InitialState} from '@react-navigation/native';
import {hasAnyJob} from '@/entities/job/model/jobRepository';
import {loadUnsavedForm} from '@/features/job-form/model/unsavedForm';
import type {KeyValueStore} from '@/shared/services/keyValueStore';
import type {StackRoutes} from '../navigation/routes';
import type {Logbook} from './openLogbook';

/** Opens on the job form if one was left unsaved, the log is empty or the setting asks for it. */
export async function loadLaunchState(
  {database, settingsStore}: Logbook,
  keyValueStore: KeyValueStore,
): Promise<InitialState> {
  const [snapshot, hasJobs] = await Promise.all([
    loadUnsavedForm(keyValueStore, database),
    hasAnyJob(database),
  ]);
  if (!snapshot && hasJobs && !settingsStore.getState().alwaysOpenNewJob) {
    return {routes: [{name: 'Tabs'}]};
  }
  const params: StackRoutes['JobForm'] = snapshot
    ? {source: {type: 'unsaved', snapshot}}
    : {};
  return {routes: [{name: 'Tabs'}, {name: 'JobForm', params}]};
}
