import {PDFDict, type PDFDocument} from 'pdf-lib';
import {buildParagraph} from '@/shared/pdf/blocks/text';
import {paginateBlocks} from '@/shared/pdf/paginate';
import {printBatch} from '@/shared/pdf/print/printBatch';
import {renderPage} from '@/shared/pdf/print/renderHtml';
import type {Services} from '@/shared/services/services';
import {assertEqual, type ServiceChecks} from './serviceCheck';

const A4_POINTS = [595, 842];

function printTwoPages(services: Services): Promise<PDFDocument> {
  const pages = paginateBlocks(buildParagraph('Line\n'.repeat(60)));
  const document = {author: '', createdAt: 0, watermark: 'Watermark'};
  return printBatch(
    pages.map((page, index) =>
      renderPage(
        page,
        {
          document,
          chapterTitle: '',
          pageNumber: index + 1,
          pageCount: pages.length,
        },
        {getPageNumber: () => 1, getImageUri: () => null},
      ),
    ),
    services,
  );
}

/** Runs the HTML of the PDF engine through the printer. */
export const pdfEngineChecks: ServiceChecks = {
  async 'prints each page on one A4 sheet'(services) {
    const pdf = await printTwoPages(services);
    assertEqual(
      pdf
        .getPages()
        .map(page => [page.getWidth(), page.getHeight()].map(Math.round)),
      [A4_POINTS, A4_POINTS],
    );
  },

  async 'loads the embedded font before printing'(services) {
    const pdf = await printTwoPages(services);
    const hasEmbeddedFont = pdf.context
      .enumerateIndirectObjects()
      .some(
        ([, object]) =>
          object instanceof PDFDict &&
          object.toString().includes('Roboto-SemiBold'),
      );
    assertEqual(hasEmbeddedFont, true);
  },
};
