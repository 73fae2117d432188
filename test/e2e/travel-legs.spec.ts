import {expect, test} from './support/fixtures';

test.beforeEach(async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob();
  await phone.addLeg({
    From: 'York',
    To: 'Leeds',
    Cost: '£12.4',
    'Distance (miles)': '25',
  });
});

test('the detail screen totals the legs', async ({phone}) => {
  await phone.addLeg({To: 'Compound', Cost: '7,60', 'Distance (miles)': '6.5'});

  await expect(phone.getText('31.5 mi · £20.00')).toBeVisible();
});

test('a new leg starts where the last one ended', async ({phone}) => {
  await phone.tapButton('Add leg');

  await expect(phone.getField('From')).toHaveValue('Leeds');
});

test('legs can be reordered', async ({phone}) => {
  await phone.addLeg({To: 'Derby'});

  await phone.tapButton('Reorder');
  await phone.tapButton('Move Leeds to Derby up');
  await phone.tapButton('Done');

  await expect(phone.getSection('Travel Legs').getByText(/ to /)).toHaveText([
    'Leeds to Derby',
    'York to Leeds',
  ]);
});

test('editing a leg updates the total', async ({phone}) => {
  await phone.tapButton(/^York to Leeds/);

  await phone.submitForm({Cost: '1,240.00'});

  await expect(phone.getText('25 mi · £1,240.00')).toBeVisible();
});

test('a leg can be deleted', async ({phone}) => {
  await phone.tapButton(/^York to Leeds/);

  await phone.tapButton('Delete leg');
  await phone.tapButton('Delete');

  await expect(phone.getSection('Travel Legs')).not.toContainText('York');
});

test('the units setting converts distances', async ({phone}) => {
  await phone.tapButton('Back');
  await phone.openTab('Settings');
  await phone.chooseOption('Kilometres');

  await phone.openTab('Jobs');
  await phone.openJob('J1001');

  await expect(phone.getText('40.2 km · £12.40')).toBeVisible();
});
