import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {
  createEncryptedPdf,
  createSamplePdf,
} from '../../dev/sampleData/samplePdf';
import {expect, test} from './support/fixtures';
import {
  type DeliveredJob,
  downloadText,
  launchOnPayslips,
  pickFile,
} from './support/pay';
import type {Phone} from './support/phone';
import {RECOGNITION_TIMEOUT} from './support/scanner';
import {expectAccessibleScreen} from './support/screenAudit';

const STATEMENT_HTML = readFileSync(
  path.join(__dirname, '../fixtures/statements/self-billing-vat.html'),
  'utf8',
);

/** The statement pays all but J1003. */
const JOBS: DeliveredJob[] = [
  {jobNumber: 'J1001', reg: 'AB12CDE', feePence: 8500, date: '2026-12-14'},
  {jobNumber: 'J1002', reg: 'YK71HWP', feePence: 6250, date: '2026-12-15'},
  {jobNumber: 'J1003', reg: 'KN70UYE', feePence: 5800, date: '2026-12-16'},
  {jobNumber: 'J1004', reg: 'MT23XRE', feePence: 11000, date: '2026-12-18'},
];

const STATEMENT_FACTORIES = {
  'statement.pdf': (page: Page) => page.pdf({format: 'A4'}),
  // Tilted, dim and slightly blurred, as a photo is.
  'statement.jpg': async (page: Page) => {
    await page.setViewportSize({width: 1600, height: 1600});
    await page.addStyleTag({content: 'html {zoom: 2}'});
    return sharp(await page.screenshot())
      .rotate(1.5, {background: '#d8d2c8'})
      .linear(0.8, 20)
      .blur(0.6)
      .jpeg({quality: 75})
      .toBuffer();
  },
};

async function importFile(phone: Phone, fileName: string, bytes: Uint8Array) {
  await pickFile(phone, 'Import', fileName, bytes);
  await expect(phone.getButton('Confirm')).toBeVisible(RECOGNITION_TIMEOUT);
}

for (const [fileName, createStatement] of Object.entries(STATEMENT_FACTORIES)) {
  test(`offline, ${fileName} is read and its missing job is named`, async ({
    phone,
    context,
  }) => {
    const statementPage = await context.newPage();
    await statementPage.setContent(STATEMENT_HTML);
    const statement = await createStatement(statementPage);
    await statementPage.close();
    await launchOnPayslips(phone, JOBS);
    await phone.page.waitForLoadState('networkidle');
    await context.setOffline(true);

    await importFile(phone, fileName, statement);

    await expect(phone.getField('Gross')).toHaveValue('257.50');
    await expect(phone.getField('Net')).toHaveValue('309.00');
    await phone.tapButton('Confirm');
    await phone.expectScreen('14 – 20 Dec 2026');
    await expect(phone.getButton(/ Paid J\d+/)).toHaveCount(3);
    await expect(phone.getText('£58.00 short')).toBeVisible();
    await expect(phone.getText('J1003 is not on this payslip.')).toBeVisible();
  });
}

test('a line that fits two jobs asks which one it pays', async ({phone}) => {
  await launchOnPayslips(
    phone,
    JOBS.slice(0, 2).map(job => ({...job, reg: 'AB12CDE'})),
  );
  const rows = [
    ['Week ending 20/12/2026'],
    ['Registration', 'Fee'],
    ['AB12 CDE', '£60.00'],
    ['Net pay', '£60.00'],
  ];
  await importFile(phone, 'statement.pdf', await createSamplePdf([rows]));
  await expectAccessibleScreen(phone, 'payslip-editor');
  await phone.tapButton('Confirm');
  await expect(phone.getButton(/ Unknown J\d+/)).toHaveCount(2);
  await expectAccessibleScreen(phone, 'payslip-unresolved');

  await phone.tapButton(/£60.00/, phone.getSection('Which job is this?'));
  await phone.chooseOption(/J1002/);
  await expectAccessibleScreen(phone, 'payslip-line');
  await phone.tapButton('Save');

  await expect(phone.getButton(/£60.00 of £62.50 Short J1002/)).toBeVisible();
  await expect(phone.getButton(/Not listed J1001/)).toBeVisible();
});

test('an encrypted PDF takes typed figures and manual links', async ({
  phone,
}) => {
  await launchOnPayslips(phone, JOBS);
  await importFile(phone, 'locked.pdf', await createEncryptedPdf());
  await expect(phone.getText('This PDF is locked')).toBeVisible();
  await phone.tapButton('Confirm');
  await expect(phone.getText('Choose the first day.')).toBeVisible();

  await phone.pickDateTime('First day', '2026-12-14');
  await phone.pickDateTime('Last day', '2026-12-16');
  await phone.fillFields({Gross: '205.50', Net: '190'});
  await phone.tapButton('Confirm');
  await phone.tapButton('Link 3 jobs as paid');
  await phone.tapButton('Back');

  await expect(
    phone.getButton('14 – 16 Dec 2026 £190.00 3 jobs All paid'),
  ).toBeVisible();
});

test('a file of another kind is rejected by name', async ({phone}) => {
  await launchOnPayslips(phone, JOBS);
  await expectAccessibleScreen(phone, 'payslips-empty');

  await pickFile(phone, 'Import', 'pay.xlsx', Buffer.from('PK'));

  await expect(
    phone.getText('pay.xlsx is not a PDF or a picture'),
  ).toBeVisible();
});

test.describe('with sample payslips', () => {
  test.beforeEach(async ({phone}) => {
    await phone.launchWithSampleLog({jobCount: 60, hasPayslips: true});
    await phone.openTab('Payslips');
  });

  test('the missing job is among those not paid yet', async ({phone}) => {
    await expectAccessibleScreen(phone, 'payslips');

    await phone.tapButton(/^Not paid yet/);

    await expect(phone.getButton(/Not listed J1052/)).toBeVisible();
    await expectAccessibleScreen(phone, 'unpaid-jobs');
  });

  test('the query to the office names the missing job', async ({phone}) => {
    await phone.tapButton(/ short$/);
    await expectAccessibleScreen(phone, 'payslip-detail');

    expect(await downloadText(phone, 'Query with the office')).toContain(
      'Job J1052',
    );
  });

  test('the document opens in the viewer', async ({phone}) => {
    await phone.tapButton(/ short$/);

    await phone.tapButton('View document');

    await phone.expectScreen('Statement 2027-01-17.pdf');
  });

  test('an unlinked job is no longer paid', async ({phone}) => {
    await phone.tapButton(/ short$/);
    await phone.tapButton(/Paid J1050/);
    await expectAccessibleScreen(phone, 'payment-sheet');

    await phone.tapButton('Unlink from this payslip');

    await expect(phone.getButton(/Not listed J1050/)).toBeVisible();
  });

  test('a second payslip for a period gets a warning', async ({phone}) => {
    await importFile(
      phone,
      'copy.pdf',
      await createSamplePdf([[['Week ending 17/01/2027']]]),
    );

    await expect(
      phone.getText('Another payslip has these dates'),
    ).toBeVisible();
  });

  test('an edited figure shows in the list', async ({phone}) => {
    await phone.tapButton(/ short$/);
    await phone.tapButton('Edit payslip');

    await phone.submitForm({Net: '612.40'});
    await phone.tapButton('Back');

    await expect(phone.getButton(/^11 – 17 Jan 2027 £612.40/)).toBeVisible();
  });

  test('a deleted payslip leaves the list', async ({phone}) => {
    await phone.tapButton(/ short$/);
    await phone.tapButton('Edit payslip');

    await phone.tapButton('Delete payslip');
    await phone.tapButton('Delete');

    await expect(phone.getButton(/^4 – 10 Jan 2027/)).toBeVisible();
    await expect(phone.getButton(/^11 – 17 Jan 2027/)).toBeHidden();
  });
});
