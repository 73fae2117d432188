import {expect, test} from './support/fixtures';

test('acceptance 12: picking a Saved Location fills the pickup', async ({
  phone,
}) => {
  await phone.launch();
  await phone.tapButton('Close');
  await phone.openTab('Saved Locations');
  await phone.tapButton('Add Location');
  await phone.submitForm({
    Name: 'North Compound',
    Address: 'Gelderd Road',
    Town: 'Leeds',
    Postcode: 'ls126hw',
  });

  await phone.openTab('Jobs');
  await phone.tapButton('New Job');
  await phone.tapButton('North Compound', phone.getSection('Pickup'));

  await expect(phone.getSection('Pickup')).toContainText(
    'Gelderd Road, Leeds, LS12 6HW',
  );
});

test('the picker returns a location to the form', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 0});
  await phone.fillFields({'Job number': 'J1'});

  await phone.tapButton('Saved Locations', phone.getSection('Drop-off'));
  await phone.tapButton(/^Riverside Motors/);

  await expect(phone.getSection('Drop-off')).toContainText('DE24 8UX');
  await expect(phone.getField('Job number')).toHaveValue('J1');
});

test('a typed address can be kept as a Saved Location', async ({phone}) => {
  await phone.launch();
  await phone.fillFields({
    'Pickup address': 'Eastgate Cars, 2 Mill Lane, Birmingham b330tj',
  });

  await phone.tapButton('Keep as a Saved Location');
  await phone.expectScreen('New Location');
  await phone.tapButton('Save');

  await expect(
    phone.getButton('Eastgate Cars', phone.getSection('Drop-off')),
  ).toBeVisible();
});

test('deleting a location leaves the addresses of its jobs', async ({
  phone,
}) => {
  await phone.launchWithSampleLog({jobCount: 0});
  await phone.tapButton('Castle Van Sales', phone.getSection('Pickup'));
  await phone.submitForm({'Job number': 'J1', Registration: 'A1'});

  await phone.openTab('Saved Locations');
  await phone.tapButton(/^Castle Van Sales/);
  await phone.tapButton('Delete location');
  await phone.tapButton('Delete');
  await phone.openTab('Jobs');

  await expect(phone.getJobRow('J1')).toContainText('NG7 2TG');
});
