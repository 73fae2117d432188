import {createHash} from 'node:crypto';
import sharp from 'sharp';
import {getExportWarnings} from '@/entities/report/model/exportWarnings';
import {STORED_IMAGE_FORMAT} from '@/shared/files/imageStorage';
import {buildImageGrid} from '@/shared/pdf/blocks/imageGrid';
import {MAX_EMAIL_BYTE_COUNT} from '@/shared/pdf/limits';
import {exportReport} from '../../dev/node/exportReport';
import {buildTestReport} from '../support/pdfExport';
import {readPdf} from '../support/readPdf';
import {openTestLogbook} from '../support/testDevice';

/** Prints square images of seeded noise, which is stored in about 0.65 bytes per pixel. */
async function exportNoiseImages(imageCount: number, edgeLength: number) {
  const logbook = await openTestLogbook();
  const items = await Promise.all(
    Array.from({length: imageCount}, async (_, index) => {
      const path = logbook.fileStore.createTemporaryPath('jpg');
      const pixels = createHash('shake128', {
        outputLength: edgeLength ** 2,
      })
        .update(String(index))
        .digest();
      await sharp(pixels, {
        raw: {width: edgeLength, height: edgeLength, channels: 1},
      })
        .jpeg({quality: STORED_IMAGE_FORMAT.quality})
        .toFile(path);
      return {image: {path, name: 'Noise'}, caption: '', detail: ''};
    }),
  );
  const file = await exportReport(logbook, () =>
    buildTestReport([buildImageGrid(items, 'largePhotos')]),
  );
  return {...file, ...(await readPdf(file.path))};
}

jest.setTimeout(180_000);

test('images that fit in 18 MB keep their size', async () => {
  const pdf = await exportNoiseImages(1, 2560);

  expect(pdf.imageWidths).toEqual([2560]);
});

test('images shrink only as far as 18 MB requires', async () => {
  const pdf = await exportNoiseImages(6, 2560);

  expect(pdf.imageWidths).toEqual(new Array(6).fill(2320));
  expect(pdf.byteCount).toBeLessThan(MAX_EMAIL_BYTE_COUNT);
});

test('images stop shrinking at 1600 px, with a warning if the file is still too large', async () => {
  const pdf = await exportNoiseImages(15, 1700);

  expect(pdf.imageWidths).toEqual(new Array(15).fill(1600));
  expect(getExportWarnings(pdf)).toMatchObject([
    {title: 'Too large for most e-mail'},
  ]);
});
