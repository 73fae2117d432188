import {createAddress} from '@/entities/address/model/address';
import {findJobByNumber, updateJob} from '@/entities/job/model/jobRepository';
import {listJobs} from '@/entities/job/model/jobSearch';
import {insertJob, NOW} from '../support/builders';
import {openTestLogbook} from '../support/testDevice';

test.each([
  ['12 cd', ['A/77']],
  ['a/7', ['A/77']],
  ['ml402', ['A/77']],
  ['ls14', ['A/77']],
  ['', ['J2', 'A/77']],
  ['77AB', []],
  ['%', []],
  ["' OR 1=1", []],
])('searching for %p finds %p', async (searchText, expectedJobNumbers) => {
  const {database} = await openTestLogbook();
  await insertJob(database, {
    jobNumber: 'A/77',
    vin: 'WF0NXXGCHNML40217',
    dropoff: createAddress({postcode: 'LS1 4AP'}),
  });
  await insertJob(database, {jobNumber: 'J2', reg: 'YK72HXD'}, NOW + 1);

  const jobs = await listJobs(database, {searchText, limit: 10});

  expect(jobs.map(job => job.jobNumber)).toEqual(expectedJobNumbers);
});

describe.each([
  ['J-1001', 'j1001'],
  ['A/77', 'a77'],
  ['A77', 'a/77'],
  ['44719', '#44719'],
])('job number %p typed as %p', (jobNumber, typedText) => {
  test('is found by a search', async () => {
    const {database} = await openTestLogbook();
    const job = await insertJob(database, {jobNumber});

    const jobs = await listJobs(database, {searchText: typedText, limit: 10});

    expect(jobs).toEqual([job]);
  });

  test('is a duplicate', async () => {
    const {database} = await openTestLogbook();
    const job = await insertJob(database, {jobNumber});

    expect(await findJobByNumber(database, typedText)).toEqual(job);
  });
});

test('an edited registration is searchable', async () => {
  const {database} = await openTestLogbook();
  const {id} = await insertJob(database);

  const job = await updateJob(database, id, NOW, () => ({reg: 'YK72HXD'}));

  expect(await listJobs(database, {searchText: 'yk72', limit: 10})).toEqual([
    job,
  ]);
});

test('pages neither skip nor repeat jobs created in the same millisecond', async () => {
  const {database} = await openTestLogbook();
  for (const offsetMs of [0, 1, 1, 1, 2]) {
    await insertJob(database, {}, NOW + offsetMs);
  }

  const firstPage = await listJobs(database, {limit: 2});
  const secondPage = await listJobs(database, {
    limit: 10,
    cursor: firstPage[1],
  });

  expect([...firstPage, ...secondPage]).toEqual(
    await listJobs(database, {limit: 5}),
  );
});
