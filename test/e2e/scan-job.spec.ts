import {pickSampleFromLibrary, showCameraSample} from './support/camera';
import {expect, test} from './support/fixtures';
import {
  expectCandidate,
  getCandidate,
  RECOGNITION_TIMEOUT,
} from './support/scanner';
import {expectAccessibleScreen} from './support/screenAudit';

test('a job sheet becomes a saved job in three taps, with no network', async ({
  phone,
  page,
  context,
}) => {
  await phone.launch();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await phone.tapButton('Scan job sheet');
  await expectCandidate(phone, 'Registration AB12 CDE');
  await phone.tapButton('Accept all');
  await phone.tapButton('Save');

  await phone.openJob('J1001');
  for (const value of [
    'AB12 CDE',
    'WF0KXXGCBKCA47316',
    'SA38 8XX',
    'W7 2RQ',
    '9070',
  ]) {
    await expect(phone.getText(value)).toBeVisible();
  }
});

test('a row keeps its position when values arrive above it', async ({
  phone,
}) => {
  await phone.launch();
  await showCameraSample(phone, 'windscreen-auction-label.jpg');
  await phone.tapButton('Scan job sheet');
  await expectCandidate(phone, 'VIN VF3MCYHZRKS910921');
  const lastRowLabel = phone.getText(/^Authorisation code$/);
  const emptyBox = await lastRowLabel.boundingBox();

  await showCameraSample(phone, 'job-sheet-J1001.jpg');
  await expectCandidate(phone, 'Authorisation code 9070');

  expect((await lastRowLabel.boundingBox())!.y).toBe(emptyBox!.y);
  await expectAccessibleScreen(phone, 'scanner');
});

test('a field’s scan button replaces that field alone', async ({phone}) => {
  await phone.launch();
  await phone.fillFields({Registration: 'AB12 CDE'});

  await phone.tapButton('Scan registration');
  await getCandidate(phone, 'Registration BIG 5423').click(RECOGNITION_TIMEOUT);

  await expect(phone.getField('Registration')).toHaveValue('BIG 5423');
  await expect(phone.getField('VIN')).toHaveValue('');
});

test('a scan that finds nothing says what to try', async ({phone}) => {
  await phone.launch();
  await showCameraSample(phone, 'none-voucher.jpg');

  await phone.tapButton('Scan VIN');

  await expect(phone.getText('Nothing found yet')).toBeVisible(
    RECOGNITION_TIMEOUT,
  );
  await expectAccessibleScreen(phone, 'scanner-nothing-found');
});

test('acceptance 10: a denied camera shows a message, and the library still scans', async ({
  phone,
}) => {
  await phone.launch({isCameraAllowed: false});

  await phone.tapButton('Scan job sheet');

  await expect(phone.getText('Camera permission needed')).toBeVisible();
  await expectAccessibleScreen(phone, 'scanner-denied');
  await pickSampleFromLibrary(
    phone,
    'Pick from library',
    'job-sheet-phone-message.jpg',
  );
  await expectCandidate(phone, 'Registration VV75 RUO');
  await expectAccessibleScreen(phone, 'scanner-library');
  await phone.tapButton('Accept all');
  await expect(phone.getField('Registration')).toHaveValue('VV75 RUO');
});

test('the camera starts once it is allowed in Settings', async ({phone}) => {
  await phone.launch({isCameraAllowed: false});
  await phone.tapButton('Scan job sheet');
  await expect(phone.getButton('Open Settings')).toBeVisible();

  await phone.setConditions({isCameraAllowed: true});

  await expect(phone.app.getByTestId('camera')).toBeVisible();
});

test('the camera stops while the app is in the background', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.tapButton('Scan VIN');
  await expect(phone.app.getByTestId('camera')).toBeVisible();

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(phone.app.getByTestId('camera')).toHaveCount(0);
});

test('a scan that fails on a full disk can be retried', async ({phone}) => {
  await phone.launch();
  await phone.setConditions({isDiskFull: true});
  await phone.tapButton('Scan registration');
  await expect(phone.getText(/storage is full/)).toBeVisible();

  await phone.setConditions({isDiskFull: false});
  await phone.tapButton('Try again');

  await expectCandidate(phone, 'Registration BIG 5423');
});
