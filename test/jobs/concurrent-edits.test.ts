import type {JobDetails} from '@/entities/job/model/job';
import {loadJob, updateJob} from '@/entities/job/model/jobRepository';
import {listLegs, updateLeg} from '@/entities/leg/model/legRepository';
import {commitJobEdit} from '@/features/job-form/model/commitJobEdit';
import {
  getEditJobValues,
  parseJobForm,
} from '@/features/job-form/model/jobFormValues';
import {
  getLegChanges,
  getLegFormValues,
} from '@/features/leg-editor/model/legForm';
import {convertToMiles} from '@/shared/lib/distance';
import {buildLegDetails, insertJob, insertLeg, NOW} from '../support/builders';
import {openTestLogbook} from '../support/testDevice';

const CHECK_RESULT = {
  make: 'Ford',
  vehicleCheck: {reg: 'AB12CDE', checkedAt: NOW},
};

/** Saves a form that was opened before a vehicle check was stored. */
async function saveStaleForm(changes: Partial<JobDetails>) {
  const {database} = await openTestLogbook();
  const job = await insertJob(database);
  await updateJob(database, job.id, NOW, () => CHECK_RESULT);

  await commitJobEdit(database, {
    jobId: job.id,
    originalDetails: job,
    details: {...parseJobForm(getEditJobValues(job)), ...changes},
    now: NOW,
  });
  return loadJob(database, job.id);
}

test('saving a job keeps a check that was stored while its form was open', async () => {
  expect(await saveStaleForm({notes: 'Gate 2'})).toMatchObject({
    ...CHECK_RESULT,
    notes: 'Gate 2',
  });
});

test('saving a new registration removes a check that was stored while the form was open', async () => {
  expect(await saveStaleForm({reg: 'YK72HXD'})).toMatchObject({
    reg: 'YK72HXD',
    make: '',
    vehicleCheck: null,
  });
});

test('saving a stale leg keeps its newer receipt', async () => {
  const {database} = await openTestLogbook();
  const job = await insertJob(database);
  const leg = await insertLeg(database, job.id, {receiptPath: 'old.jpg'});
  await updateLeg(database, leg.id, {receiptPath: 'new.jpg'});
  const values = {...getLegFormValues(leg, 'mi'), cost: '5'};

  await updateLeg(database, leg.id, getLegChanges(leg, values, 'mi'));

  expect(await listLegs(database, job.id)).toEqual([
    {...leg, costPence: 500, receiptPath: 'new.jpg'},
  ]);
});

test('a distance entered in kilometres is not rounded by a save in miles', () => {
  const leg = buildLegDetails({distanceMiles: convertToMiles(10, 'km')});

  expect(getLegChanges(leg, getLegFormValues(leg, 'mi'), 'mi')).toEqual({});
});
