import {test} from './support/fixtures';
import {expectAccessibleScreen} from './support/screenAudit';

test('the screens of an empty log are accessible', async ({phone}) => {
  await phone.launch();
  await expectAccessibleScreen(phone, 'new-job');
  await phone.tapButton('Save');
  await expectAccessibleScreen(phone, 'new-job-errors');
  await phone.tapButton('Close');
  await expectAccessibleScreen(phone, 'jobs-empty');
  await phone.openTab('Settings');
  await expectAccessibleScreen(phone, 'settings');
  await phone.tapButton('Privacy and credits');
  await expectAccessibleScreen(phone, 'about');
  await phone.tapButton('Back');
  await phone.tapButton(/^Upgrade to Pro/);
  await expectAccessibleScreen(phone, 'upgrade');
});

test('the job screens are accessible', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 7});
  await expectAccessibleScreen(phone, 'jobs');
  await phone.openJob('J1004');
  await expectAccessibleScreen(phone, 'job-detail');
  await phone.tapButton('More actions');
  await expectAccessibleScreen(phone, 'job-menu');
  await phone.tapButton('Dismiss');
  await phone.tapButton(/ to York/);
  await expectAccessibleScreen(phone, 'leg-editor');
  await phone.tapButton('Close');
  await phone.tapButton('Edit job');
  await expectAccessibleScreen(phone, 'edit-job');
});

test('the location screens are accessible', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 1});
  await phone.openTab('Saved Locations');
  await expectAccessibleScreen(phone, 'locations');
  await phone.tapButton(/^North Compound/);
  await expectAccessibleScreen(phone, 'location-editor');
});
