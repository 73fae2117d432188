import {expect, test} from './support/fixtures';
import {downloadPdf} from './support/pdf';
import type {Phone} from './support/phone';
import {expectAccessibleScreen} from './support/screenAudit';

async function openExportScreen(phone: Phone) {
  await phone.openTab('Settings');
  await phone.tapButton(/^Export whole log PDF/);
}

// J1001 and J1002 are dated 18 Jan, J1003 and J1004 19 Jan, and J1005 and J1006 20 Jan.
test.beforeEach(({phone}) =>
  phone.launchWithSampleLog(
    {jobCount: 6, photosPerJob: 1, intervalMs: 12 * 60 * 60 * 1000},
    {clockOffsetMs: Date.parse('2027-01-20T18:00:00Z') - Date.now()},
  ),
);

test('the whole log is exported with large photos by default', async ({
  phone,
}) => {
  await openExportScreen(phone);
  await expect(
    phone.app.getByRole('radio', {name: /^Large photos.* \d+ KB$/}),
  ).toBeChecked();
  await expect(phone.getText('cannot be restored')).toBeVisible();
  await expectAccessibleScreen(phone, 'export-log');

  await phone.tapButton('Export PDF');
  const pdf = await downloadPdf(phone, 'Share');

  expect(pdf.fileName).toBe('Platebook-log-to-2027-01-20.pdf');
  expect(pdf.text).toContain('Jobs 6');
  expect(pdf.imageWidths).toEqual(new Array(5).fill(1600));
});

test('a date range and a photo option limit the export', async ({phone}) => {
  await openExportScreen(phone);
  await phone.chooseOption('Date range');
  await phone.pickDateTime('From', '2027-01-19');
  await expect(phone.getText('4 jobs')).toBeVisible();
  await phone.chooseOption(/^No photos/);

  await phone.tapButton('Export PDF');
  const pdf = await downloadPdf(phone, 'Share');

  expect(pdf.text).toContain('Jobs 4');
  expect(pdf.imageWidths).toEqual([]);
});

test('a reversed date range cannot be exported', async ({phone}) => {
  await openExportScreen(phone);
  await phone.chooseOption('Date range');

  await phone.pickDateTime('From', '2027-02-01');

  await expect(
    phone.getText('The From date is after the To date.'),
  ).toBeVisible();
  await expect(phone.getButton('Export PDF')).toBeDisabled();
});

test('a PDF that does not fit on the phone cannot be exported', async ({
  phone,
}) => {
  await phone.setConditions({isDiskFull: true});

  await openExportScreen(phone);
  await phone.chooseOption('Date range');

  await expect(phone.getText('Not enough free space')).toHaveCount(3);
  await expect(phone.getButton('Export PDF')).toBeDisabled();
  await expectAccessibleScreen(phone, 'export-log-unavailable');
});
