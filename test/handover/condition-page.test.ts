import {MAX_MARKS_PER_STOP} from '@/entities/handover/model/damage';
import {STOPS} from '@/entities/handover/model/handover';
import {buildConditionSections} from '@/features/pdf-export/model/condition/conditionSections';
import {MINUTE_MS} from '@/shared/lib/duration';
import {NOW} from '../support/builders';
import {
  expectWellFormedPages,
  exportJobPdf,
  type JobPdf,
} from '../support/pdfExport';
import {
  createSignedJob,
  createUnsignedJob,
  SCRATCH,
  SIGNATURE,
  type SignedJob,
} from './signedJob';

async function renderConditionHtml({
  readEvidence,
}: Pick<SignedJob, 'readEvidence'>) {
  return buildConditionSections(await readEvidence(), 'mi')
    .flatMap(section => section.blocks)
    .map(block =>
      block.render({getPageNumber: () => 1, getImageUri: () => null}),
    )
    .join('');
}

describe('with both records signed', () => {
  let page: JobPdf['pages'][number];

  beforeAll(async () => {
    const job = await createSignedJob();
    await job.changeJob({
      statusTimes: {collected: {at: NOW + 45 * MINUTE_MS, isCorrected: true}},
    });
    page = (await exportJobPdf(job, job.jobId)).pages[1]!;
  });

  test('the two readings are side by side', () => {
    const [pickupRun, dropoffRun] = ['24,118 mi', '24,236 mi'].map(text =>
      page.runs.find(run => run.text === text),
    );

    expect(pickupRun!.baseline).toBe(dropoffRun!.baseline);
  });

  test.each([
    '1. Scratch, nearside front door Photo: Damage 1',
    'There at pickup 2. Dent, roof New',
    'Signed by Sam Reid, 20 Jan 2027, 10:00',
    'Waited at pickup 45 min (from a corrected time)',
    'Miles driven 118 mi',
  ])('the page has "%s"', expectedText => {
    expect(page.text).toContain(expectedText);
  });
});

test('a job without a record has no condition page', async () => {
  const job = await createUnsignedJob();

  const {pages} = await exportJobPdf(job, job.jobId);

  expect(pages.map(page => page.text)).toEqual([
    expect.not.stringContaining('Condition'),
  ]);
});

test('photos do not share the condition page', async () => {
  const job = await createUnsignedJob();
  await job.addPickupPhoto('front');

  const {pages} = await exportJobPdf(job, job.jobId);

  expect(pages.map(page => page.imageWidths.length)).toEqual([0, 0, 1]);
});

test('the maximum number of marks continues on further pages', async () => {
  const job = await createSignedJob();
  for (const stop of STOPS) {
    await job.changeRecord(stop, {
      marks: new Array(MAX_MARKS_PER_STOP).fill(SCRATCH),
    });
  }

  const pdf = await exportJobPdf(job, job.jobId);

  expectWellFormedPages(pdf);
  expect(pdf.text).toContain('100. Scratch');
});

test('a valid signature is drawn', async () => {
  expect(await renderConditionHtml(await createSignedJob())).toContain(
    SIGNATURE.pathData,
  );
});

test('a signature is not drawn once the registration has changed', async () => {
  const job = await createSignedJob();

  await job.changeJob({reg: 'YK72HXD'});

  expect(await renderConditionHtml(job)).not.toContain(SIGNATURE.pathData);
});

test('a corrected arrival is marked', async () => {
  const job = await createUnsignedJob();

  await job.changeRecord('pickup', {arrival: {at: NOW, isCorrected: true}});

  expect(await renderConditionHtml(job)).toContain(
    '20 Jan 2027, 10:00 (corrected)',
  );
});

test('an unsigned record without marks makes no statement about damage', async () => {
  const job = await createUnsignedJob();

  await job.changeRecord('pickup', {odometerMiles: 24_118});

  expect(await renderConditionHtml(job)).not.toMatch(/damage|<svg/);
});

test('a lower drop-off reading gives no distance', async () => {
  const job = await createSignedJob();

  await job.changeRecord('dropoff', {odometerMiles: 2423});

  expect(await renderConditionHtml(job)).toContain(
    'Unknown: the drop-off reading',
  );
});

test('a cancelled job shows its reason', async () => {
  const job = await createUnsignedJob();

  await job.changeJob({
    status: 'cancelled',
    statusTimes: {
      cancelled: {at: NOW, isCorrected: false, reason: 'nonRunner'},
    },
  });

  expect((await exportJobPdf(job, job.jobId)).text).toContain(
    'Reason Non-runner',
  );
});
