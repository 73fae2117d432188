import {DAY_MS} from '@/shared/lib/duration';
import {OUTAGE_REG} from '../fakes/fakeRegistry';
import {expect, test} from './support/fixtures';
import {LAUNCH_TIME, type Phone} from './support/phone';
import {holdResponses, recordServerCalls} from './support/requestLog';
import {expectAccessibleScreen} from './support/screenAudit';

const ONLINE_PRO = {isOnline: true, isPro: true};
const LIGHT_DANGER_COLOR = 'rgb(163, 25, 25)';

async function checkRegistration(phone: Phone, reg: string) {
  await phone.fillFields({Registration: reg});
  await phone.tapButton('Check');
}

test('acceptance 5: an expired MOT gets a red badge, and make and colour are filled', async ({
  phone,
}) => {
  await phone.launch(ONLINE_PRO);

  await checkRegistration(phone, 'ex15 mot');

  await expect(
    phone.app.getByRole('dialog').getByText('MOT expired'),
  ).toHaveCSS('color', LIGHT_DANGER_COLOR);
  await expectAccessibleScreen(phone, 'vehicle-check');
  await phone.tapButton('Done');
  await expect(phone.getSection('Vehicle details')).toContainText(
    '2015 Vauxhall Astra · Silver · Diesel',
  );
});

test('acceptance 6: with no signal, Check says so and changes no field', async ({
  phone,
}) => {
  await phone.launch({isOnline: false, isPro: true});

  await checkRegistration(phone, 'EX15 MOT');

  await expect(phone.getText('Check needs signal')).toBeVisible();
  await phone.tapButton('Not now');
  await phone.tapButton('Add vehicle details');
  await expect(phone.getField('Registration')).toHaveValue('EX15 MOT');
  await expect(phone.getField('Make')).toHaveValue('');
});

test('Retry succeeds once signal returns', async ({phone}) => {
  await phone.launch({isOnline: false, isPro: true});
  await checkRegistration(phone, 'AB12 CDE');
  await expect(phone.getText('Check needs signal')).toBeVisible();

  await phone.setConditions({isOnline: true});
  await phone.tapButton('Retry');

  await expect(phone.app.getByRole('dialog')).toContainText('Focus');
});

test('Check opens Upgrade on the free plan', async ({phone}) => {
  await phone.launch({isOnline: true});

  await checkRegistration(phone, 'AB12 CDE');

  await phone.expectScreen('Upgrade');
});

for (const [reg, expectedTitle] of [
  ['ZZ99ZZZ', 'Registration not found'],
  [OUTAGE_REG, 'The check did not finish'],
]) {
  test(`checking ${reg} reports "${expectedTitle}"`, async ({phone}) => {
    await phone.launch(ONLINE_PRO);

    await checkRegistration(phone, reg);

    await expect(phone.getText(expectedTitle)).toBeVisible();
  });
}

test('an answer for a registration that has since been edited is dropped', async ({
  phone,
  page,
}) => {
  await phone.launch(ONLINE_PRO);
  const releaseResponses = await holdResponses(page, /\/vehicle\?/);
  await checkRegistration(phone, 'EX15 MOT');
  await phone.tapButton('Not now');
  await phone.fillFields({Registration: 'AB12 CDE'});

  await Promise.all([page.waitForResponse(/\/vehicle\?/), releaseResponses()]);
  await phone.createAndOpenJob();

  await expect(phone.getSection('Vehicle')).not.toContainText(
    /Vauxhall|MOT expired/,
  );
});

test('changing the registration removes the details of the earlier check', async ({
  phone,
}) => {
  await phone.launch(ONLINE_PRO);
  await checkRegistration(phone, 'EX15 MOT');
  await phone.tapButton('Done');

  await phone.fillFields({Registration: 'AB12 CDE'});

  await expect(phone.getText(/Vauxhall|MOT expired/)).toHaveCount(0);
});

test('a check from Job Detail puts a warning on the row', async ({phone}) => {
  await phone.launch(ONLINE_PRO);
  await phone.createAndOpenJob({Registration: 'NO68 TAX'});

  await phone.tapButton('Check MOT and tax');
  await phone.tapButton('Done');

  await expect(phone.getText('Trade plates cover tax, not MOT')).toBeVisible();
  await phone.tapButton('Back');
  await expect(
    phone.getJobRow('J1001').getByText('Tax', {exact: true}),
  ).toBeVisible();
});

test('a check older than 24 hours shows as stale', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 1});
  await phone.openJob('J1001');

  await phone.setConditions({
    clockOffsetMs: LAUNCH_TIME + 2 * DAY_MS - Date.now(),
  });

  await expect(phone.getSection('Vehicle')).toContainText('stale');
});

test('with Pro and signal, no call is made without a tap', async ({
  phone,
  page,
}) => {
  const calls = recordServerCalls(page);
  await phone.launchWithSampleLog({jobCount: 0}, ONLINE_PRO);

  await phone.tapButton('Castle Van Sales', phone.getSection('Pickup'));
  await phone.tapButton('Change');
  await phone.createAndOpenJob();
  await phone.tapButton('Start');
  await phone.restart();
  await phone.openTab('Settings');

  expect(calls).toEqual([]);
});
