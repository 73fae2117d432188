import {expect, test} from './support/fixtures';
import {
  drawSignature,
  markDamage,
  NEARSIDE_FRONT_DOOR,
  OFFSIDE_REAR_WHEEL,
  signRecord,
  startTouchCounter,
  tapAndType,
} from './support/handover';
import {downloadPdf} from './support/pdf';
import type {Phone} from './support/phone';
import {
  getPhotoTiles,
  listPhotoPaths,
  pauseImageProcessor,
  takePhotos,
} from './support/photos';
import {expectAccessibleScreen} from './support/screenAudit';

const ODOMETER = 'Odometer (miles)';

/** J1001 is in progress. */
async function openPickupRecord(phone: Phone) {
  await phone.launchWithSampleLog({jobCount: 2});
  await phone.openJob('J1001');
  await phone.tapButton('Record pickup');
}

async function openDropoffRecord(phone: Phone) {
  await openPickupRecord(phone);
  await phone.fillFields({[ODOMETER]: '24118'});
  await markDamage(phone, NEARSIDE_FRONT_DOOR, 'Scratch');
  await phone.tapButton('Sign later');
  await phone.tapButton('Record drop-off');
}

test('a full pickup takes at most 25 touches with no signal, survives a restart half-way and is in the PDF', async ({
  phone,
}) => {
  const getTouchCount = await startTouchCounter(phone);
  await openPickupRecord(phone);
  await tapAndType(phone, ODOMETER, '24118');
  await phone.chooseOption('½');
  await phone.tapButton('Take all 8');
  await takePhotos(phone, 4);
  await expect.poll(() => listPhotoPaths(phone)).toHaveLength(4);

  await phone.restart();
  await phone.openJob('J1001');
  await phone.tapButton(/^Pickup record/);
  await phone.tapButton('Take 4 more');
  await phone.expectScreen('Nearside rear');
  await takePhotos(phone, 4);
  await markDamage(phone, NEARSIDE_FRONT_DOOR, 'Scratch');
  await expect(phone.getSection('Walk-round')).toContainText('Complete');
  await signRecord(phone);

  expect(await getTouchCount()).toBeLessThanOrEqual(25);
  const {pages} = await downloadPdf(phone);
  expect(pages[1]!.text).toMatch(
    /Condition.*24,118 mi.*½.*8 of 8 photos.*1\. Scratch, nearside front door.*Signed by Sam Reid/,
  );
});

test('the walk-round names the next shot and shows which are missing', async ({
  phone,
}) => {
  await openPickupRecord(phone);
  await expectAccessibleScreen(phone, 'handover-empty');

  await phone.tapButton('Take photo: Interior');
  await takePhotos(phone, 2);

  await phone.expectScreen('Front');
  await expect(phone.app.getByRole('radio', {name: /taken$/})).toHaveText([
    'Interior',
    'Dashboard',
  ]);
  await expectAccessibleScreen(phone, 'walk-round');
});

test('damage on a van can be chosen from a list, and given a photo', async ({
  phone,
}) => {
  await openPickupRecord(phone);

  await phone.tapButton('It’s a van');
  await phone.tapButton('Add damage from a list');
  await phone.tapButton('Rear doors');
  await expectAccessibleScreen(phone, 'damage-kind');
  await phone.tapButton('Dent');
  await phone.tapButton('Add photo of mark 1');
  await takePhotos(phone, 1);

  await expect(
    phone.getButton(/^Damage photo, Dent, rear doors, at pickup/),
  ).toBeVisible();
});

test('drop-off distinguishes new damage from the marks of the pickup', async ({
  phone,
}) => {
  await openDropoffRecord(phone);

  await markDamage(phone, OFFSIDE_REAR_WHEEL, 'Scuff');

  await expect(phone.getSection('Damage')).toContainText(
    /1\. Scratch, nearside front door\s*There at pickup\s*2\. Scuff, offside rear wheel\s*New/,
  );
  await phone.getButton('Remove mark 2').scrollIntoViewIfNeeded();
  await expectAccessibleScreen(phone, 'handover-damage');
});

test('the two readings give the miles driven', async ({phone}) => {
  await openDropoffRecord(phone);

  await phone.fillFields({[ODOMETER]: '24,236'});
  await phone.tapButton('Sign later');

  await expect(phone.getSection('Handover')).toContainText(
    /Miles driven\s*118 mi/,
  );
});

test('a lower drop-off reading is queried before signing', async ({phone}) => {
  await openDropoffRecord(phone);

  await phone.fillFields({[ODOMETER]: '2423'});
  await phone.tapButton('Sign');

  await expect(phone.app.getByRole('dialog')).toContainText(
    '(2,423 mi) is lower than the pickup reading (24,118 mi)',
  );
});

test('the status timeline shows the odometer', async ({phone}) => {
  await openPickupRecord(phone);
  await phone.fillFields({[ODOMETER]: '24118'});
  await phone.tapButton('Sign later');

  await phone.tapButton('Collected');

  await expect(phone.getSection('Vehicle')).toContainText('24,118 mi');
});

test('a corrected arrival time is marked as corrected', async ({phone}) => {
  await openPickupRecord(phone);
  await phone.tapButton('Arrived now');

  await phone.tapButton(/^Arrived 10:/);
  await phone.pickDateTime('Time', '09:15');
  await phone.tapButton('Save time');

  await expect(phone.getButton(/^Arrived 09:15/)).toContainText('Corrected');
});

test('a signature needs a name and a drawing', async ({phone}) => {
  await openPickupRecord(phone);
  await phone.tapButton('Sign');

  await phone.app.getByRole('img', {name: /^Signature box/}).click();
  await phone.tapButton('Save');

  await expect(phone.app.getByRole('alert')).toHaveText([
    'Sign in the box.',
    'Enter the name of the person signing.',
  ]);
});

test('a record cannot be signed until its photos are stored', async ({
  phone,
}) => {
  await openPickupRecord(phone);
  const resumeImageProcessor = await pauseImageProcessor(phone);
  await phone.tapButton('Take all 8');
  await takePhotos(phone, 1);
  await phone.tapButton('Done');
  await phone.tapButton('Sign');

  await phone.expectScreen('Sign for Pickup');
  await expect(phone.getSection('Signature')).toBeHidden();
  await resumeImageProcessor();

  await expect(phone.getText('1 of 8 photos')).toBeVisible();
  await drawSignature(phone);
  await expectAccessibleScreen(phone, 'signature');
});

test('"Nobody available" replaces a signature', async ({phone}) => {
  await openPickupRecord(phone);

  await phone.tapButton('Sign');
  await phone.tapButton('Nobody available');

  await expect(phone.getSection('Handover')).toContainText('Nobody available');
});

test('a cancelled job takes an optional reason', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 2});
  await phone.openJob('J1001');
  await phone.tapButton('More actions');
  await phone.tapButton(/^Cancel job/);

  await phone.chooseOption('Non-runner');

  await expect(phone.app.getByRole('radio', {checked: true})).toHaveText(
    'Non-runner',
  );
});

test.describe('a signed record', () => {
  test.beforeEach(async ({phone}) => {
    await openPickupRecord(phone);
    await phone.tapButton('Take all 8');
    await takePhotos(phone, 1);
    await phone.tapButton('Done');
    await expect(getPhotoTiles(phone.app)).toBeVisible();
    await signRecord(phone);
  });

  test('can be changed only by voiding its signature', async ({phone}) => {
    await phone.tapButton(/^Pickup record.*Signed/);
    await expectAccessibleScreen(phone, 'handover-signed');

    await phone.tapButton('Change record');
    await phone.tapButton('Void and change');

    await expect(phone.getText('changed after Sam Reid signed')).toBeVisible();
    await expect(phone.getField(ODOMETER)).toBeVisible();
  });

  test('keeps its photo and its signature if the warning is declined', async ({
    phone,
  }) => {
    await getPhotoTiles(phone.app).click();
    await phone.tapButton('Edit photo');
    await phone.tapButton('Delete photo');
    await phone.tapButton('Delete');

    await phone.tapButton('Keep the signature');
    await phone.tapButton('Close');

    await expect(getPhotoTiles(phone.app)).toBeVisible();
    await expect(phone.getSection('Handover')).toContainText('Signed by');
  });

  test('stays void after a changed registration is changed back', async ({
    phone,
  }) => {
    await phone.tapButton('Edit job');
    const registration = await phone.getField('Registration').inputValue();
    await phone.submitForm({Registration: 'AB12 CDE'});
    await phone.tapButton('Void and change');

    await phone.tapButton('Edit job');
    await phone.submitForm({Registration: registration});

    await expect(
      phone.app.getByRole('img', {name: registration}),
    ).toBeVisible();
    await expect(phone.getSection('Handover')).toContainText('Signature void');
  });
});
