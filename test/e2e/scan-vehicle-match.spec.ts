import {expect, test} from './support/fixtures';
import {RECOGNITION_TIMEOUT} from './support/scanner';
import {expectAccessibleScreen} from './support/screenAudit';

test('the job’s own vehicle is confirmed', async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob({Registration: 'BIG 5423'});

  await phone.tapButton('Right car?');

  await expect(phone.getText('It matches this job.')).toBeVisible(
    RECOGNITION_TIMEOUT,
  );
});

test('a VIN that differs is reported even though the plate matches', async ({
  phone,
}) => {
  await phone.launch();
  await phone.createAndOpenJob({
    Registration: 'BIG 5423',
    VIN: 'VF3MCYHZRKS910934',
  });

  await phone.tapButton('Right car?');

  await expect(phone.getText('Does not match')).toBeVisible(
    RECOGNITION_TIMEOUT,
  );
  await expect(
    phone.app.getByLabel('Scanned VF3MCYHZRKS910921, differs at 16, 17'),
  ).toBeVisible();
  await expectAccessibleScreen(phone, 'scanner-vehicle-match');
});
