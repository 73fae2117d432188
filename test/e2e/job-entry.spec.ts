import {expect, test} from './support/fixtures';

const FIRST_JOB = {'Job number': 'J1001', Registration: 'AB12 CDE'};

test('acceptance 1: a fresh install with no signal opens on New Job and saves a draft', async ({
  phone,
  context,
}) => {
  await phone.launch();
  await context.setOffline(true);
  await phone.expectScreen('New Job');

  await phone.submitForm(FIRST_JOB);

  await expect(phone.getJobRow('J1001')).toContainText('AB12 CDE');
  await expect(phone.getJobRow('J1001')).toContainText('Draft');
});

test('a saved job survives a restart', async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob();

  await phone.restart();

  await expect(phone.getJobRow('J1001')).toBeVisible();
});

test('logging a job from Draft to Delivered sends no request', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await page.evaluate(() => document.fonts.ready);
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await phone.createAndOpenJob({'Pickup address': 'LS1 4AP'});
  for (const label of ['Start', 'Collected', 'Delivered']) {
    await phone.tapButton(label);
  }

  await expect(phone.getText(/^Delivered at/)).toBeVisible();
  expect(requestedUrls.filter(url => !/\.(woff2|ttf)$/.test(url))).toEqual([]);
});

test('input in any case or spacing is stored in its standard form', async ({
  phone,
}) => {
  await phone.launch();

  await phone.createAndOpenJob({
    Registration: 'ab12 cde',
    VIN: 'wf0 nxxgch nml40217',
    'Pickup address': 'ls14ap',
  });

  await expect(phone.getSection('Vehicle')).toContainText('AB12 CDE');
  await expect(phone.getSection('Addresses')).toContainText('LS1 4AP');
  await expect(phone.getSection('Details')).toContainText('WF0NXXGCHNML40217');
});

test('invalid input gets an error beside each field and is kept', async ({
  phone,
}) => {
  await phone.launch();

  await phone.submitForm({
    VIN: 'WFONXXGCHNML40217',
    'Pickup address': 'Leeds LS1 4A',
  });

  await expect(phone.getText('Enter the job number.')).toBeVisible();
  await expect(phone.getText('A VIN never has the letter O.')).toBeVisible();
  await expect(
    phone.getText('“LS1 4A” is not a full UK postcode.'),
  ).toBeVisible();
  await expect(phone.getField('VIN')).toHaveValue('WFONXXGCHNML40217');
});

test('a VIN replaces the registration of an unregistered car', async ({
  phone,
}) => {
  await phone.launch();

  await phone.submitForm({'Job number': 'J1001', VIN: 'WF0NXXGCHNML40217'});

  await expect(phone.getJobRow('J1001')).toContainText('VIN ML40217');
});

test('Next moves to the following field', async ({phone}) => {
  await phone.launch();

  await phone.getField('Authorisation code').press('Enter');

  await expect(phone.getField('Registration')).toBeFocused();
});

test('an unsaved form reopens after the app is killed', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 2});
  await phone.tapButton('New Job');
  await phone.fillFields({'Job number': 'J2000', Notes: 'Keys at gate'});

  await phone.restart();

  await expect(phone.getField('Job number')).toHaveValue('J2000');
  await expect(phone.getField('Notes')).toHaveValue('Keys at gate');
});

test('a discarded form does not reopen', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 2});
  await phone.tapButton('New Job');
  await phone.fillFields({'Job number': 'J2000'});

  await phone.tapButton('Close');
  await phone.tapButton('Discard');
  await phone.expectScreen('Jobs');
  await phone.restart();

  await phone.expectScreen('Jobs');
});

test('a double tap on Save creates one job', async ({phone}) => {
  await phone.launch();
  await phone.fillFields(FIRST_JOB);

  await phone.getButton('Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(phone.getText('J1001 saved')).toBeVisible();
  await expect(phone.getText('1 of 20 new jobs this month')).toBeVisible();
});

test('a failed save names the cause and keeps the form filled', async ({
  phone,
}) => {
  await phone.launch();
  await phone.setConditions({isDiskFull: true});

  await phone.submitForm(FIRST_JOB);

  await expect(
    phone.getText('The job was not saved. Your phone’s storage is full.'),
  ).toBeVisible();
  await expect(phone.getField('Job number')).toHaveValue('J1001');
});

test('a repeated job number is saved after a confirmation', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 1});
  await phone.tapButton('New Job');

  await phone.submitForm({...FIRST_JOB, 'Job number': ' j1001 '});
  await phone.tapButton('Save anyway');

  await expect(phone.getJobRow('J1001')).toHaveCount(2);
});

test('a new job starts with the last trade plate and driver-ID suffix', async ({
  phone,
}) => {
  await phone.launchWithSampleLog({jobCount: 1});

  await phone.tapButton('New Job');

  await expect(phone.getField('Trade plate number')).toHaveValue('04172');
  await expect(phone.getField('Driver-ID suffix')).toHaveValue('42');
});

test('the last drop-off and a recent coordinator take one tap each', async ({
  phone,
}) => {
  await phone.launch();
  await phone.submitForm({
    ...FIRST_JOB,
    'Drop-off address': 'm171ab',
    'Coordinator name': 'Sarah Lloyd',
  });
  await phone.tapButton('New Job');

  await phone.tapButton('Last drop-off');
  await phone.tapButton('Sarah Lloyd');

  await expect(phone.getSection('Pickup')).toContainText('M17 1AB');
  await expect(phone.getField('Coordinator name')).toHaveValue('Sarah Lloyd');
});

test('an edit appears on the detail screen', async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob();

  await phone.tapButton('Edit job');
  await phone.pickDateTime('Scheduled date', '2027-02-03');
  await phone.tapButton('Add vehicle details');
  await phone.submitForm({Make: 'Ford', Year: '2022'});

  await expect(phone.getSection('Vehicle')).toContainText('2022 Ford');
  await expect(phone.getSection('Details')).toContainText('3 Feb 2027');
});

test('a fee and waiting time are totalled on the detail screen', async ({
  phone,
}) => {
  await phone.launch();
  await phone.tapButton('Add pay');

  await phone.createAndOpenJob({Fee: '58', 'Waiting time': '7,50'});

  await expect(phone.getSection('Pay')).toContainText('£65.50');
});
