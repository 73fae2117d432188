import {
  createEncryptedPdf,
  createSamplePdf,
} from '../../dev/sampleData/samplePdf';
import {expect, test} from './support/fixtures';
import {pickFile} from './support/pay';
import {expectCandidate} from './support/scanner';
import {expectAccessibleScreen} from './support/screenAudit';

test.beforeEach(async ({phone}) => {
  await phone.launch({isCameraAllowed: false});
  await phone.tapButton('Scan job sheet');
});

test('a PDF job sheet fills New Job', async ({phone}) => {
  const rows = [
    ['Job number:', 'MV48213'],
    ['Registration:', 'LD19 KPA'],
  ];
  await pickFile(
    phone,
    'Open a PDF',
    'job.pdf',
    await createSamplePdf([rows, []]),
  );
  await expectCandidate(phone, 'Registration LD19 KPA');
  await expectAccessibleScreen(phone, 'scan-pdf');

  await phone.tapButton('Accept all');

  await expect(phone.getField('Job number')).toHaveValue('MV48213');
});

test('an encrypted PDF is reported as locked', async ({phone}) => {
  await pickFile(phone, 'Open a PDF', 'job.pdf', await createEncryptedPdf());

  await expect(
    phone.getText('That PDF is locked with a password.'),
  ).toBeVisible();
});
