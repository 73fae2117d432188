import {rmSync, writeFileSync} from 'node:fs';
import {PHOTO_CATEGORY_LABELS} from '@/entities/photo/model/photo';
import {getExportWarnings} from '@/entities/report/model/exportWarnings';
import {ALL_JOBS} from '@/features/pdf-export/model/logRange';
import {buildLogReport} from '@/features/pdf-export/model/logReport';
import {getKeys} from '@/shared/lib/object';
import {exportReport} from '../../dev/node/exportReport';
import {insertJob} from '../support/builders';
import {
  buildNewPhoto,
  createImage,
  insertPhoto,
  writeTemporaryImage,
} from '../support/images';
import {
  expectAccurateContents,
  expectWellFormedPages,
  exportJobPdf,
  type JobPdf,
  type TestLogbook,
} from '../support/pdfExport';
import {openTestLogbook} from '../support/testDevice';

describe('a job with 150 photos', () => {
  let pdf: JobPdf;

  beforeAll(async () => {
    const logbook = await openTestLogbook();
    const job = await insertJob(logbook.database);
    const categories = getKeys(PHOTO_CATEGORY_LABELS);
    for (let index = 0; index < 150; index++) {
      // Distinct heights stop Chromium from merging the images.
      const image = createImage(2560, 10 + 2 * index);
      await insertPhoto(logbook, job.id, {
        category: categories[index % categories.length],
        sourcePath: await writeTemporaryImage(logbook, image),
      });
    }
    pdf = await exportJobPdf(logbook, job.id);
  }, 180_000);

  test('embeds every photo at 1600 px', () => {
    expect(pdf.imageWidths).toEqual(new Array(150).fill(1600));
  });

  test('has accurate contents', () => {
    expectAccurateContents(pdf, [
      'Job details',
      'Vehicle',
      ...Object.values(PHOTO_CATEGORY_LABELS).map(label => `${label} photos`),
    ]);
  });

  test('has well-formed pages', () => {
    expectWellFormedPages(pdf);
  });
});

describe('a job with a missing, a corrupt and an intact photo file', () => {
  const missingNames = [
    'Pickup photo 1 of job J1001',
    'Pickup photo 2 of job J1001',
  ];
  let logbook: TestLogbook;
  let pdf: JobPdf;

  beforeAll(async () => {
    logbook = await openTestLogbook();
    const job = await insertJob(logbook.database);
    const missingPhoto = await insertPhoto(logbook, job.id);
    const corruptPhoto = await insertPhoto(logbook, job.id);
    await insertPhoto(logbook, job.id);
    rmSync(logbook.fileStore.getAbsolutePath(missingPhoto.filePath));
    writeFileSync(
      logbook.fileStore.getAbsolutePath(corruptPhoto.filePath),
      'not a JPEG',
    );
    pdf = await exportJobPdf(logbook, job.id);
  });

  test.each(missingNames)('names %s on the page', name => {
    expect(pdf.text).toContain(`File missing or unreadable ${name}`);
  });

  test('embeds the intact photo', () => {
    expect(pdf.imageWidths).toHaveLength(1);
  });

  test('warns the driver', () => {
    expect(getExportWarnings(pdf)).toEqual([
      {title: '2 photos are missing', message: missingNames.join('\n')},
    ]);
  });

  test('reports the same files when images are converted', async () => {
    const file = await exportReport(logbook, context =>
      buildLogReport(ALL_JOBS, 'small', context),
    );

    expect(file.missingImageNames).toEqual(missingNames);
  });
});

test('an export waits for a photo that is still being stored', async () => {
  const logbook = await openTestLogbook();
  const job = await insertJob(logbook.database);
  const newPhoto = await buildNewPhoto(logbook, job.id);

  const [, pdf] = await Promise.all([
    logbook.photoQueue.enqueuePhoto(newPhoto),
    exportJobPdf(logbook, job.id),
  ]);

  expect(pdf.imageWidths).toHaveLength(1);
});
