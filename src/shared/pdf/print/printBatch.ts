import {ParseSpeeds, PDFDocument} from 'pdf-lib';
import {SECOND_MS} from '@/shared/lib/duration';
import {UserFacingError} from '@/shared/lib/errors';
import type {Services} from '@/shared/services/services';
import type {Markup} from '../markup';
import {renderHtml} from './renderHtml';

/** Longer than Android's own 30 seconds. iOS has no timeout. */
export const PRINT_TIMEOUT_MS = 60 * SECOND_MS;

type PrintServices = Pick<Services, 'fileSystem' | 'pdfPrinter'>;

/** Rejects unless the printer produces exactly one sheet for each of `pages`. */
export async function printBatch(
  pages: readonly Markup[],
  services: PrintServices,
): Promise<PDFDocument> {
  const bytes = await rejectOnTimeout(
    printToBytes(renderHtml(pages), services),
  );
  const batch = await PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  if (batch.getPageCount() !== pages.length) {
    throw new Error(
      `Expected ${pages.length} printed pages, but got ${batch.getPageCount()}`,
    );
  }
  return batch;
}

async function printToBytes(
  html: string,
  {pdfPrinter, fileSystem}: PrintServices,
): Promise<Uint8Array> {
  const path = await pdfPrinter.printHtml(html);
  try {
    return await fileSystem.readBytes(path);
  } finally {
    await fileSystem.removePath(path);
  }
}

function rejectOnTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(
        new UserFacingError(
          'The PDF took too long to make. Keep Platebook open and try again.',
        ),
      );
    }, PRINT_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
