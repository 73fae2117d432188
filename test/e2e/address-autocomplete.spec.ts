import {expect, test} from './support/fixtures';
import {holdResponses, recordServerCalls} from './support/requestLog';
import {expectAccessibleScreen} from './support/screenAudit';

const ONLINE_PRO = {isOnline: true, isPro: true};

test('a suggestion from the server fills the address', async ({phone}) => {
  await phone.launch(ONLINE_PRO);

  await phone.getField('Pickup address').pressSequentially('ashgrove leeds');
  await phone.tapButton(/^Ashgrove Car Auctions.*Leeds/);

  await expect(
    phone.getButton('Change', phone.getSection('Pickup')),
  ).toBeVisible();
  await expect(phone.getSection('Pickup')).toContainText(
    'Quarry Lane, Leeds, LS26 0ZZ',
  );
});

test('Saved Locations are listed before the server’s suggestions', async ({
  phone,
}) => {
  await phone.launchWithSampleLog({jobCount: 0}, ONLINE_PRO);

  await phone.fillFields({'Pickup address': 'compound'});

  await expect(phone.getSection('Pickup').getByText(/, Leeds, /)).toHaveText([
    /LS12\s6HW/,
    /LS19\s7ZZ/,
  ]);
  await expectAccessibleScreen(phone, 'address-autocomplete');
});

test('the free plan matches Saved Locations without calling the server', async ({
  phone,
  page,
}) => {
  const calls = recordServerCalls(page);
  await page.clock.install();
  await phone.launchWithSampleLog({jobCount: 0}, {isOnline: true});

  await phone.fillFields({'Pickup address': 'wharf'});
  await page.clock.runFor(1000);

  await expect(phone.getButton(/^Riverside Motors/)).toBeVisible();
  expect(calls).toEqual([]);
});

test('a newer search aborts the one in flight', async ({phone, page}) => {
  await phone.launch(ONLINE_PRO);
  await holdResponses(page, /q=beacon/);
  await Promise.all([
    page.waitForRequest(/q=beacon/),
    phone.fillFields({'Pickup address': 'beacon'}),
  ]);

  const [abortedRequest] = await Promise.all([
    page.waitForEvent('requestfailed'),
    phone.fillFields({'Pickup address': 'dragon'}),
  ]);

  expect(abortedRequest.url()).toContain('q=beacon');
  await expect(phone.getButton(/^Dragon Van Centre/)).toBeVisible();
});

test('a failed search offers Retry and the job still saves', async ({
  phone,
}) => {
  await phone.launch({isOnline: false, isPro: true});

  await phone.fillFields({'Pickup address': 'LS1 4AP'});
  await expect(phone.getButton(/^Retry address search/)).toBeVisible();
  await phone.createAndOpenJob();

  await expect(phone.getSection('Addresses')).toContainText('LS1 4AP');
});
