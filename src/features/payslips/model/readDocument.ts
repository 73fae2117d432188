import type {ReadOutcome} from '@/entities/payslip/model/payslip';
import {
  type RecognitionServices,
  recognizeImage,
} from '@/entities/reading/model/recognizeImage';
import {
  MAX_STATEMENT_PAGE_COUNT,
  readStatement,
  type StatementReading,
} from '@/entities/reading/model/statement/readStatement';
import {type DocumentKind, PDF_PAGE_FORMAT} from '@/shared/files/documents';
import {getLondonDate} from '@/shared/lib/londonTime';
import {EncryptedPdfError} from '@/shared/services/pdfRenderer';
import type {Services} from '@/shared/services/services';
import type {TextLine} from '@/shared/services/textRecognizer';

export interface ReadProgress {
  pageNumber: number;
  pageCount: number;
}

export interface ReadTask
  extends RecognitionServices, Pick<Services, 'clock' | 'pdfRenderer'> {
  /** Stops the reading after the current page, which leaves the result incomplete. */
  signal: AbortSignal;
  onProgress(progress: ReadProgress): void;
}

export interface DocumentReading {
  outcome: ReadOutcome;
  statement?: StatementReading;
}

/** Never rejects, because a document that cannot be read is still imported. */
export async function readDocument(
  task: ReadTask,
  path: string,
  kind: DocumentKind,
): Promise<DocumentReading> {
  try {
    const pageCount =
      kind === 'pdf' ? await task.pdfRenderer.getPageCount(path) : 1;
    if (pageCount > MAX_STATEMENT_PAGE_COUNT) {
      return {outcome: 'tooManyPages'};
    }
    const pages: TextLine[][] = [];
    for (
      let pageIndex = 0;
      pageIndex < pageCount && !task.signal.aborted;
      pageIndex++
    ) {
      task.onProgress({pageNumber: pageIndex + 1, pageCount});
      pages.push(
        await (kind === 'pdf'
          ? recognizePdfPage(task, path, pageIndex)
          : recognizePhoto(task, path)),
      );
    }
    return {
      outcome: 'recognized',
      statement: readStatement(pages, getLondonDate(task.clock.now())),
    };
  } catch (error) {
    return {
      outcome: error instanceof EncryptedPdfError ? 'encrypted' : 'unreadable',
    };
  }
}

async function recognizePdfPage(
  {fileSystem, pdfRenderer, textRecognizer}: ReadTask,
  path: string,
  pageIndex: number,
): Promise<TextLine[]> {
  const imagePath = await pdfRenderer.renderPage({
    path,
    pageIndex,
    ...PDF_PAGE_FORMAT,
  });
  return textRecognizer
    .recognizeLines(imagePath)
    .finally(() => fileSystem.removePath(imagePath));
}

async function recognizePhoto(
  task: ReadTask,
  path: string,
): Promise<TextLine[]> {
  const image = await recognizeImage(task, path);
  await task.fileSystem.removePath(image.path);
  return image.lines;
}
