import {createSamplePdf} from '../../dev/sampleData/samplePdf';
import {expect, test} from './support/fixtures';
import {downloadText, launchOnPayslips, pickFile} from './support/pay';
import {downloadPdf} from './support/pdf';
import {expectCandidate} from './support/scanner';
import {expectAccessibleScreen} from './support/screenAudit';

test('the CSV has the totals of the period on screen', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 500});
  await phone.openTab('Payslips');
  await phone.tapButton(/^Totals/);
  await phone.tapButton('Previous period');
  await expect(phone.getText('11 – 17 Jan 2027')).toBeVisible();
  await expectAccessibleScreen(phone, 'totals-week');
  await phone.chooseOption('Tax year');
  await expectAccessibleScreen(phone, 'totals-tax-year');
  const screenText = await phone.getSection('Left after travel').innerText();
  const [balance, fees, ownCosts, claim] = screenText
    .replaceAll(',', '')
    .match(/\d+\.\d\d/g)!;

  const csv = await downloadText(phone, 'CSV for an accountant');

  expect(csv).toContain(
    `,Total,,,,,,,${fees},${ownCosts},${claim},0.00,${balance},`,
  );
});

test('a fare from page 2 of a PDF e-ticket is claimed with its receipt', async ({
  phone,
}) => {
  await launchOnPayslips(phone, [
    {jobNumber: 'J1001', reg: 'AB12CDE', feePence: 8500, date: '2027-01-20'},
  ]);
  await phone.openTab('Jobs');
  await phone.openJob('J1001');
  await phone.setConditions({isCameraAllowed: false});
  await phone.tapButton('Add leg');
  await phone.tapButton('Scan receipt');
  await pickFile(
    phone,
    'Open a PDF',
    'ticket.pdf',
    await createSamplePdf([
      [['Your e-ticket']],
      [['Anytime Single'], ['Total paid', '£23.40']],
    ]),
  );
  await phone.tapButton('Page 1 of 2. Next page');
  await expectCandidate(phone, 'Cost £23.40');
  await phone.tapButton('Accept');
  await phone.chooseOption('Claim back');
  await phone.tapButton('Save');
  await phone.tapButton('Back');
  await phone.openTab('Payslips');
  await phone.tapButton(/^Totals/);

  const pdf = await downloadPdf(phone, 'Expenses claim');

  expect(pdf.text).toMatch(/J1001.*Attached £23.40 Total £23.40/);
  expect(pdf.imageWidths).toHaveLength(1);
});
