import {expect, test} from './support/fixtures';

test.beforeEach(async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob({
    'Authorisation code': '7K42Q',
    'Pickup address': 'LS1 4AP',
  });
});

test('Undo reverts a status change', async ({phone}) => {
  await phone.tapButton('Start');

  await phone.tapButton('Undo');

  await expect(phone.getSection('Vehicle')).toContainText('Draft');
});

test('a delivered job reopens to Collected', async ({phone}) => {
  for (const label of ['Start', 'Collected', 'Delivered', 'More actions']) {
    await phone.tapButton(label);
  }

  await phone.tapButton(/^Reopen/);

  await expect(phone.getButton('Delivered')).toBeVisible();
});

test('a corrected status time is marked as corrected', async ({phone}) => {
  await phone.tapButton('Start');

  await phone.tapButton(/Correct this time/);
  await phone.pickDateTime('Time', '07:05');
  await phone.tapButton('Save time');

  await expect(phone.getButton(/^Started 07:05/)).toContainText('Corrected');
});

test('Duplicate copies the route and leaves the identifiers blank', async ({
  phone,
}) => {
  await phone.tapButton('More actions');

  await phone.tapButton(/^Duplicate/);

  await expect(phone.getSection('Pickup')).toContainText('LS1 4AP');
  for (const label of ['Job number', 'Authorisation code', 'Registration']) {
    await expect(phone.getField(label)).toHaveValue('');
  }
});

test('Delete removes the job after a confirmation', async ({phone}) => {
  await phone.deleteOpenJob();

  await expect(phone.getText('No jobs yet')).toBeVisible();
});

test('a confirmation toast does not cover the next screen', async ({phone}) => {
  await phone.tapButton('Start');
  await expect(phone.getButton('Undo')).toBeVisible();

  await phone.tapButton('Add leg');
  await phone.expectScreen('New Travel Leg');

  // Not a retrying assertion, which would pass once the toast times out.
  expect(await phone.getButton('Undo').count()).toBe(0);
});

test('the authorisation code is visible without scrolling', async ({phone}) => {
  await expect(phone.getText('7K42Q')).toBeInViewport();
});

for (const [buttonName, fieldLabel] of [
  ['Add fee', 'Fee'],
  ['Add drop-off address', 'Drop-off address'],
] as const) {
  test(`${buttonName} opens the form on that field`, async ({phone}) => {
    await phone.tapButton(buttonName);

    await expect(phone.getField(fieldLabel)).toBeFocused();
  });
}
