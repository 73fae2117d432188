import {
  estimateLog,
  selectPhotoOption,
} from '@/features/pdf-export/model/logEstimate';
import {ALL_JOBS} from '@/features/pdf-export/model/logRange';
import {buildLogReport} from '@/features/pdf-export/model/logReport';
import {GIGABYTE, MEGABYTE} from '@/shared/lib/byteCount';
import type {PdfFile} from '@/shared/pdf/print/writePdf';
import {exportReport} from '../../dev/node/exportReport';
import {
  getSampleJobNumber,
  insertSampleLog,
} from '../../dev/sampleData/sampleLog';
import {insertJob, insertLeg} from '../support/builders';
import {getImageStorage, insertPhoto} from '../support/images';
import {expectWellFormedPages} from '../support/pdfExport';
import {type ParsedPdf, readPdf} from '../support/readPdf';
import {openTestLogbook} from '../support/testDevice';

describe('a log that takes more than one batch', () => {
  const jobCount = 30;
  const jobNumbers = Array.from({length: jobCount}, (_, index) =>
    getSampleJobNumber(index),
  );
  let file: PdfFile;
  let pdf: ParsedPdf;

  function findFirstPageNumber(jobNumber: string) {
    return (
      pdf.pages.findIndex(page =>
        page.text.includes(`record Job ${jobNumber}`),
      ) + 1
    );
  }

  beforeAll(async () => {
    const logbook = await openTestLogbook();
    await insertSampleLog(logbook, logbook.services, {
      jobCount,
      photosPerJob: 1,
    });
    file = await exportReport(logbook, context =>
      buildLogReport(ALL_JOBS, 'large', context),
    );
    pdf = await readPdf(file.path);
  });

  test('numbers its pages across batches', () => {
    expect(file.pageCount).toBeGreaterThan(40);
    expectWellFormedPages(pdf);
  });

  test('has a contents entry with the first page of each job', () => {
    const entries = [
      ...pdf.text.matchAll(
        / \d{4} (J\d{4}) .*? (?:Delivered|Collected|In progress|Draft) (\d+)/g,
      ),
    ];

    expect(
      entries.map(([, jobNumber, pageNumber]) => [
        jobNumber,
        Number(pageNumber),
      ]),
    ).toEqual(
      jobNumbers.map(jobNumber => [jobNumber, findFirstPageNumber(jobNumber)]),
    );
  });

  test('has a bookmark for the summary and for each job', () => {
    expect(pdf.outline.map(bookmark => bookmark.pageNumber)).toEqual([
      1,
      ...jobNumbers.map(findFirstPageNumber),
    ]);
  });

  test('has the watermark on every page', () => {
    expect(pdf.pages.map(page => page.runs.at(-1)!.text)).toEqual(
      new Array(file.pageCount).fill('Free version'),
    );
  });
});

describe('a date range without photos', () => {
  let pdf: ParsedPdf;

  beforeAll(async () => {
    const logbook = await openTestLogbook();
    for (const day of ['13', '12', '11', '10']) {
      const job = await insertJob(logbook.database, {
        jobNumber: `D${day}`,
        scheduledDate: `2027-01-${day}`,
      });
      await insertLeg(logbook.database, job.id, {
        costPence: 1240,
        distanceMiles: 25,
      });
      await insertPhoto(logbook, job.id, {caption: 'Scuffed wheel'});
    }
    const file = await exportReport(logbook, context =>
      buildLogReport({from: '2027-01-11', to: '2027-01-12'}, 'none', context),
    );
    pdf = await readPdf(file.path);
  });

  test('includes both end dates, oldest first', () => {
    expect(pdf.text.match(/(?<=record Job )D\d+/g)).toEqual(['D11', 'D12']);
  });

  test('totals only the jobs in the range', () => {
    expect(pdf.pages[0]!.text).toContain('Total 2 50 mi £24.80');
  });

  test('keeps the captions of the omitted photos', () => {
    expect(pdf.imageWidths).toEqual([]);
    expect(pdf.text).toContain(
      '1 photo not included in this PDF Scuffed wheel',
    );
  });

  test('says that the log cannot be restored from it', () => {
    expect(pdf.pages[0]!.text).toContain('cannot be restored');
  });
});

describe('the selected photo option', () => {
  async function estimateOptions(storedByteCount: number) {
    const logbook = await openTestLogbook();
    await insertSampleLog(logbook, logbook.services, {
      jobCount: 2,
      photosPerJob: 1,
    });
    await logbook.database.write([
      {sql: 'UPDATE photos SET byteCount = ?', params: [storedByteCount]},
    ]);
    return (
      await estimateLog(logbook.database, ALL_JOBS, getImageStorage(logbook))
    ).options;
  }

  test.each([
    ['large', 100 * MEGABYTE],
    ['small', 5 * GIGABYTE],
    ['none', 100 * GIGABYTE],
  ])(
    'defaults to %s for %d bytes of stored photos',
    async (expected, byteCount) => {
      expect(selectPhotoOption(await estimateOptions(byteCount), null)).toBe(
        expected,
      );
    },
  );

  test('ignores a choice that is over the limit', async () => {
    expect(
      selectPhotoOption(await estimateOptions(5 * GIGABYTE), 'large'),
    ).toBe('small');
  });
});
