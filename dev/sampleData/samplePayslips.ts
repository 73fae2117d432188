import {v4 as createUuid} from 'uuid';
import {getWorkDate, type Job} from '@/entities/job/model/job';
import type {
  PayslipLine,
  PayslipRecord,
} from '@/entities/payslip/model/payslip';
import {getWeekUntil} from '@/entities/reading/model/formats/payPeriod';
import type {FileStore} from '@/shared/files/fileStore';
import {groupBy, sumBy} from '@/shared/lib/array';
import {
  countWeeksBetween,
  type DateRange,
  DAYS_PER_WEEK,
} from '@/shared/lib/dateRange';
import {getLondonDate} from '@/shared/lib/londonTime';
import {formatOptionalPence, formatPence} from '@/shared/lib/money';
import {addDays, formatDate} from '@/shared/lib/plainDate';
import type {Services} from '@/shared/services/services';
import {formatRegistration} from '@contract/registration';

/** The latest pay week ended this long ago. */
const ARREARS_DAY_COUNT = 3;
const INSURANCE_PENCE = 1250;

interface PayslipServices extends Pick<
  Services,
  'clock' | 'cryptography' | 'fileSystem'
> {
  fileStore: FileStore;
}

/**
 * One statement for each week with delivered jobs. The latest leaves out its last job.
 * The files are written without a reservation, so the caller must insert every record.
 */
export async function createSamplePayslips(
  services: PayslipServices,
  jobs: readonly Job[],
): Promise<PayslipRecord[]> {
  const lastDate = addDays(
    getLondonDate(services.clock.now()),
    -ARREARS_DAY_COUNT,
  );
  const paidJobs = jobs
    .filter(job => job.status === 'delivered' && getWorkDate(job) <= lastDate)
    .slice(0, -1);
  const jobsByWeekIndex = groupBy(paidJobs, job =>
    countWeeksBetween(getWorkDate(job), lastDate),
  );
  const records: PayslipRecord[] = [];
  for (const [weekIndex, weekJobs] of jobsByWeekIndex) {
    const period = getWeekUntil(addDays(lastDate, -weekIndex * DAYS_PER_WEEK));
    records.push(await createSamplePayslip(services, period, weekJobs));
  }
  return records;
}

async function createSamplePayslip(
  {clock, cryptography, fileStore, fileSystem}: PayslipServices,
  period: DateRange,
  jobs: readonly Job[],
): Promise<PayslipRecord> {
  const id = createUuid();
  const filePath = `${id}.pdf`;
  const grossPence = sumBy(jobs, job => job.feePence ?? 0);
  const netPence = grossPence - INSURANCE_PENCE;
  // Keeps pdf-lib out of the preview's launch path, as the app does.
  const {createSamplePdf} = await import('./samplePdf');
  const bytes = await createSamplePdf([
    [
      ['Pennine Vehicle Logistics: driver statement'],
      [`Week ending ${formatDate(period.end)}`],
      [],
      ['Date', 'Job no', 'Registration', 'Fee'],
      ...jobs.map(listCells),
      [],
      ['Gross pay', '', '', formatPence(grossPence)],
      ['Insurance', '', '', formatPence(INSURANCE_PENCE)],
      ['Net pay', '', '', formatPence(netPence)],
    ],
  ]);
  await fileSystem.writeBytes(fileStore.getAbsolutePath(filePath), bytes);

  return {
    payslip: {
      id,
      filePath,
      fileName: `Statement ${period.end}.pdf`,
      sourceSha256: await cryptography.computeSha256(bytes),
      readOutcome: 'recognized',
      period,
      grossPence,
      netPence,
      clientName: '',
      isConfirmed: true,
      areLinesVerified: false,
      importedAt: clock.now(),
    },
    lines: jobs.map((job, sortOrder): PayslipLine => ({
      id: createUuid(),
      payslipId: id,
      sortOrder,
      kind: 'fee',
      amountPence: job.feePence,
      text: listCells(job).join(' '),
      jobNumbers: job.jobNumber,
      reg: job.reg,
      date: getWorkDate(job),
      jobId: job.id,
      linkSource: 'automatic',
    })),
  };
}

function listCells(job: Job): string[] {
  return [
    formatDate(getWorkDate(job)),
    job.jobNumber,
    formatRegistration(job.reg),
    formatOptionalPence(job.feePence),
  ];
}
