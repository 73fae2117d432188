import {PRINT_ENDPOINT} from '../../dev/browser/services/browserPdfPrinter';
import {expect, test} from './support/fixtures';
import {downloadPdf} from './support/pdf';
import {expectAccessibleScreen} from './support/screenAudit';

const TWO_PAGE_NOTES = 'Ring ahead\n'.repeat(60);

test('one tap shares a PDF named for the job', async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob();

  const pdf = await downloadPdf(phone);

  expect(pdf.fileName).toBe('J1001-AB12CDE.pdf');
  await expect(phone.app.getByRole('dialog')).toBeHidden();
});

test('acceptance 4: the PDF shows the driver ID with its prefix', async ({
  phone,
}) => {
  await phone.launchWithSampleLog({jobCount: 1});
  await phone.openTab('Settings');
  await phone.fillFields({'Driver-ID prefix': 'DRV-'});
  await phone.openTab('Jobs');
  await phone.tapButton('New Job');
  await phone.createAndOpenJob({
    'Job number': 'J2001',
    'Driver-ID suffix': '42',
  });

  const pdf = await downloadPdf(phone);

  expect(pdf.text).toContain('Driver ID DRV-42');
});

test('acceptance 8: the detail screen and the PDF both total £20.00', async ({
  phone,
}) => {
  await phone.launch();
  await phone.createAndOpenJob();
  await phone.addLeg({To: 'Leeds', Cost: '12.40'});
  await phone.addLeg({To: 'York', Cost: '7.60'});
  await expect(phone.getSection('Travel Legs')).toContainText('£20.00');

  const pdf = await downloadPdf(phone);

  expect(pdf.text).toMatch(/£12\.40 .* £7\.60 Total £20\.00/);
});

test('acceptance 9: every page has the watermark until the driver is Pro', async ({
  phone,
}) => {
  await phone.launch();
  await phone.createAndOpenJob({Notes: TWO_PAGE_NOTES});

  const freePdf = await downloadPdf(phone);
  await phone.setConditions({isOnline: true, isPro: true});
  const proPdf = await downloadPdf(phone);

  expect(freePdf.pages.map(page => page.runs.at(-1)?.text)).toEqual([
    'Free version',
    'Free version',
  ]);
  expect(proPdf.pages).toHaveLength(2);
  expect(proPdf.text).not.toContain('Free version');
});

test('an export shows its progress, and can be cancelled', async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob();
  // A handler that never responds keeps the export running.
  await phone.page.route(PRINT_ENDPOINT, () => undefined);
  await phone.tapButton('Export PDF');
  await expect(phone.getText('Making page 1 of 1')).toBeVisible();
  await expectAccessibleScreen(phone, 'pdf-progress');

  await phone.tapButton('Cancel');

  await expect(phone.app.getByRole('dialog')).toBeHidden();
  await expectAccessibleScreen(phone, 'pdf-button');
});

test('a tap outside the sheet does not cancel an export', async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob();
  await phone.page.route(PRINT_ENDPOINT, async route => {
    // Hovering waits until the sheet has finished opening.
    await phone.getButton('Cancel').hover();
    await phone.page.mouse.click(200, 200);
    await route.continue();
  });

  const pdf = await downloadPdf(phone);

  expect(pdf.text).toContain('Job J1001');
});

test('an export that fails on a full disk can be retried', async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob();
  await phone.setConditions({isDiskFull: true});
  await phone.tapButton('Export PDF');
  await expect(
    phone.getText(/The PDF was not made.*storage is full/),
  ).toBeVisible();
  await phone.setConditions({isDiskFull: false});

  const pdf = await downloadPdf(phone, 'Try again');

  expect(pdf.text).toContain('Job J1001');
});

test('a missing photo is named before the PDF is shared', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 2, photosPerJob: 2});
  await phone.page.evaluate(async () => {
    const {runtime} = platebookDev;
    const {database, fileStore} = await runtime.getLogbook();
    const [photo] = await database.query<{filePath: string}>(
      'SELECT filePath FROM photos ORDER BY createdAt',
    );
    await runtime.services.fileSystem.removePath(
      fileStore.getAbsolutePath(photo!.filePath),
    );
  });
  await phone.openJob('J1001');

  await phone.tapButton('Export PDF');
  const pdf = await downloadPdf(phone, 'Share');

  await expect(phone.getText('1 photo is missing')).toBeVisible();
  await expect(phone.getText('Pickup photo 1 of job J1001')).toBeVisible();
  expect(pdf.text).toContain('Pickup photo 1 of job J1001');
  await expectAccessibleScreen(phone, 'pdf-warning');
});
