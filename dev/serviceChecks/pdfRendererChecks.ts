import {createEncryptedPdf, createSamplePdf} from '../sampleData/samplePdf';
import {assertEqual, assertRejects, type ServiceChecks} from './serviceCheck';

const PAGE_FORMAT = {longEdge: 1800, quality: 90};

export const pdfRendererChecks: ServiceChecks = {
  'counts pages': async ({fileSystem, pdfRenderer}, directory) => {
    const path = `${directory}/document`;
    await fileSystem.writeBytes(path, await createSamplePdf([[], [], []]));

    assertEqual(await pdfRenderer.getPageCount(path), 3);
  },

  'renders the requested page legibly at the requested size': async (
    {fileSystem, imageProcessor, pdfRenderer, textRecognizer},
    directory,
  ) => {
    const path = `${directory}/document`;
    const imagePath = `${directory}/page.jpg`;
    await fileSystem.writeBytes(
      path,
      await createSamplePdf([[['First page']], [['Second page']]]),
    );

    await fileSystem.moveFile(
      await pdfRenderer.renderPage({path, pageIndex: 1, ...PAGE_FORMAT}),
      imagePath,
    );

    const lines = await textRecognizer.recognizeLines(imagePath);
    const {height} = await imageProcessor.convertToJpeg({
      sourcePath: imagePath,
      targetPath: `${directory}/copy.jpg`,
      maxLongEdge: 2 * PAGE_FORMAT.longEdge,
      quality: PAGE_FORMAT.quality,
    });
    assertEqual(
      [lines[0]?.text, height],
      ['Second page', PAGE_FORMAT.longEdge],
    );
  },

  'rejects an encrypted file': async ({fileSystem, pdfRenderer}, directory) => {
    const path = `${directory}/document`;
    await fileSystem.writeBytes(path, await createEncryptedPdf());

    await assertRejects(pdfRenderer.getPageCount(path), /requires a password/);
  },
};
