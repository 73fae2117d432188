import {showCameraSample} from './support/camera';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {expectCandidate, RECOGNITION_TIMEOUT} from './support/scanner';
import {expectAccessibleScreen} from './support/screenAudit';

test.beforeEach(async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob();
});

async function scanReceiptIntoNewLeg(phone: Phone) {
  await phone.tapButton('Add leg');
  await phone.tapButton('Scan receipt');
  await expectCandidate(phone, 'Cost £12.40');
  await phone.tapButton('Accept');
  await expect(phone.getButton('View receipt')).toBeVisible();
}

function getReservedFilePath({page}: Phone) {
  return page.evaluate(async () => {
    const {database, fileStore} = await platebookDev.runtime.getLogbook();
    const [row] = await database.query<{path: string}>(
      'SELECT path FROM unreferencedFiles',
    );
    return fileStore.getAbsolutePath(row!.path);
  });
}

function getFileSize({page}: Phone, filePath: string) {
  return page.evaluate(
    path => platebookDev.runtime.services.fileSystem.getFileSize(path),
    filePath,
  );
}

test('acceptance 7: scanning a receipt fills the cost', async ({phone}) => {
  await scanReceiptIntoNewLeg(phone);

  await expect(phone.getField('Cost')).toHaveValue('12.40');
  await expectAccessibleScreen(phone, 'leg-receipt');
});

test('a saved receipt can be viewed after a restart', async ({phone}) => {
  await scanReceiptIntoNewLeg(phone);
  const filePath = await getReservedFilePath(phone);
  await phone.tapButton('Save');
  await expect(phone.getButton(/Has a receipt/)).toBeVisible();

  await phone.restart();
  await phone.openJob('J1001');
  await phone.tapButton(/Has a receipt/);
  await phone.tapButton('View receipt');

  await expect(
    phone.page.getByRole('button', {name: 'Close viewer'}),
  ).toBeVisible();
  expect(await getFileSize(phone, filePath)).toBeGreaterThan(0);
});

test('a discarded leg leaves no receipt file', async ({phone}) => {
  await scanReceiptIntoNewLeg(phone);
  const filePath = await getReservedFilePath(phone);

  await phone.tapButton('Close');
  await phone.tapButton('Discard');

  await expect.poll(() => getFileSize(phone, filePath)).toBeNull();
});

test('a removed receipt is not saved with the leg', async ({phone}) => {
  await scanReceiptIntoNewLeg(phone);
  const filePath = await getReservedFilePath(phone);

  await phone.tapButton('Remove receipt');
  await phone.tapButton('Save');

  await expect.poll(() => getFileSize(phone, filePath)).toBeNull();
});

test('a second receipt replaces the first one’s photo and cost', async ({
  phone,
}) => {
  await scanReceiptIntoNewLeg(phone);
  const firstFilePath = await getReservedFilePath(phone);
  await showCameraSample(phone, 'receipt-fuel-vat-table.jpg');

  await phone.tapButton('Replace receipt');
  await expectCandidate(phone, 'Cost £50.93');
  await phone.tapButton('Accept');

  await expect(phone.getField('Cost')).toHaveValue('50.93');
  await expect.poll(() => getFileSize(phone, firstFilePath)).toBeNull();
});

test('a receipt without a total lists its amounts to tap', async ({phone}) => {
  await showCameraSample(phone, 'none-voucher.jpg');
  await phone.tapButton('Add leg');
  await phone.tapButton('Scan receipt');
  await expect(phone.getText('Total not found')).toBeVisible(
    RECOGNITION_TIMEOUT,
  );
  await expectAccessibleScreen(phone, 'scanner-total-not-found');

  await phone.tapButton('£8.00');

  await expect(phone.getField('Cost')).toHaveValue('8.00');
});

test('a receipt scanned from New Job starts a leg of the latest job', async ({
  phone,
}) => {
  await phone.tapButton('Back');
  await phone.tapButton('New Job');
  await phone.tapButton('Scan job sheet');

  await phone.chooseOption('Receipt');
  await expectCandidate(phone, 'Cost £12.40');
  await expectAccessibleScreen(phone, 'scanner-receipt');
  await phone.tapButton('Accept');
  await expect(phone.getField('Cost')).toHaveValue('12.40');
  await phone.tapButton('Save');

  await phone.expectScreen('New Job');
  await phone.tapButton('Close');
  await phone.openJob('J1001');
  await expect(phone.getButton(/Has a receipt.*£12\.40/)).toBeVisible();
});
