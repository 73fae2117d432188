import {DAY_MS} from '@/shared/lib/duration';
import {expect, test} from './support/fixtures';
import {LAUNCH_TIME, type Phone} from './support/phone';

async function submitNewJob(phone: Phone) {
  await phone.tapButton('New Job');
  await phone.submitForm({'Job number': 'J2000', Registration: 'AB12 CDE'});
}

test.beforeEach(async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 20});
});

test('acceptance 2: the 21st free job opens Upgrade and is not created', async ({
  phone,
}) => {
  await submitNewJob(phone);

  await phone.expectScreen('Upgrade');
  await phone.tapButton('Close');
  await expect(phone.getField('Job number')).toHaveValue('J2000');
  await phone.tapButton('Close');
  await phone.tapButton('Discard');
  await expect(phone.getText('20 of 20 new jobs this month')).toBeVisible();
  await expect(phone.getJobRow('J2000')).toBeHidden();
});

test('acceptance 3: deleting a job does not refund the monthly count', async ({
  phone,
}) => {
  await phone.openJob('J1020');
  await phone.deleteOpenJob();

  await submitNewJob(phone);

  await phone.expectScreen('Upgrade');
});

test('after buying Pro the blocked job can be saved', async ({phone}) => {
  await submitNewJob(phone);

  await phone.tapButton(/^Buy Pro/);
  await phone.tapButton('Save');

  await expect(phone.getJobRow('J2000')).toBeVisible();
});

for (const [storeBehavior, expectedText] of [
  ['pending', 'Payment pending'],
  ['failed', 'The purchase did not go through.'],
] as const) {
  test(`a ${storeBehavior} purchase is explained and grants nothing`, async ({
    phone,
  }) => {
    await phone.setConditions({storeBehavior});
    await submitNewJob(phone);

    await phone.tapButton(/^Buy Pro/);

    await expect(phone.getText(expectedText)).toBeVisible();
    await phone.expectScreen('Upgrade');
  });
}

test('an unavailable store offers Retry', async ({phone}) => {
  await phone.setConditions({storeBehavior: 'unavailable'});
  await submitNewJob(phone);

  await expect(phone.getText('The store is unavailable')).toBeVisible();
  await expect(phone.getButton('Retry')).toBeVisible();
});

for (const [dayCount, expectedPlan] of [
  [6, 'Pro'],
  [8, 'Free'],
] as const) {
  test(`the plan is ${expectedPlan} after ${dayCount} days without the store`, async ({
    phone,
  }) => {
    await phone.setConditions({isPro: true});
    await expect(phone.getText(/new jobs this month/)).toBeHidden();

    await phone.setConditions({
      storeBehavior: 'unavailable',
      clockOffsetMs: LAUNCH_TIME + dayCount * DAY_MS - Date.now(),
    });
    await phone.restart();
    await phone.openTab('Settings');

    await expect(
      phone.getSection('Subscription').getByText(expectedPlan, {exact: true}),
    ).toBeVisible();
  });
}
