import {PageSizes, PDFDocument} from 'pdf-lib';
import {assertEqual, type ServiceChecks} from './serviceCheck';

const SIZE_TOLERANCE_POINTS = 2;

export const pdfPrinterChecks: ServiceChecks = {
  'prints two A4 pages for one forced page break': async (
    {fileSystem, pdfPrinter},
    directory,
  ) => {
    const path = `${directory}/printed.pdf`;
    const html =
      '<style>@page {size: A4}</style><p>One</p><p style="page-break-before: always">Two</p>';
    await fileSystem.moveFile(await pdfPrinter.printHtml(html), path);

    const document = await PDFDocument.load(await fileSystem.readBytes(path));
    const [a4Width, a4Height] = PageSizes.A4;
    const isA4ByPage = document
      .getPages()
      .map(
        page =>
          Math.hypot(page.getWidth() - a4Width, page.getHeight() - a4Height) <
          SIZE_TOLERANCE_POINTS,
      );
    assertEqual(isA4ByPage, [true, true]);
  },
};
