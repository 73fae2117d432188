import {loadLaunchState} from '@/app/startup/launchState';
import {EMPTY_JOB_FORM} from '@/features/job-form/model/jobFormValues';
import {storeUnsavedForm} from '@/features/job-form/model/unsavedForm';
import {insertJob} from '../support/builders';
import {openTestLogbook} from '../support/testDevice';

async function openLogWithOneJob() {
  const logbook = await openTestLogbook();
  const job = await insertJob(logbook.database);
  const getLaunchScreen = async () =>
    (await loadLaunchState(logbook, logbook.services.keyValueStore)).routes.at(
      -1,
    )!.name;
  return {...logbook, job, getLaunchScreen};
}

test('a log with jobs opens on the tabs', async () => {
  const {getLaunchScreen} = await openLogWithOneJob();

  expect(await getLaunchScreen()).toBe('Tabs');
});

test('the setting makes it open on the job form', async () => {
  const {settingsStore, getLaunchScreen} = await openLogWithOneJob();

  await settingsStore.updateState({alwaysOpenNewJob: true});

  expect(await getLaunchScreen()).toBe('JobForm');
});

test('a form whose job was saved just before a kill does not reopen', async () => {
  const {services, job, getLaunchScreen} = await openLogWithOneJob();

  await storeUnsavedForm(services.keyValueStore, {
    mode: 'create',
    jobId: job.id,
    values: EMPTY_JOB_FORM,
  });

  expect(await getLaunchScreen()).toBe('Tabs');
});
