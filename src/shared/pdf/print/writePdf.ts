import {throwIfAborted} from '@/shared/lib/abort';
import {formatByteCount} from '@/shared/lib/byteCount';
import {UserFacingError} from '@/shared/lib/errors';
import type {ImageSettings} from '../document';
import {MAX_PDF_BYTE_COUNT} from '../limits';
import type {Markup} from '../markup';
import {openPdfWriter} from './pdfWriter';
import type {DocumentPlan} from './planDocument';
import {printBatch} from './printBatch';
import type {PrintTask} from './printTask';
import {renderPages} from './renderPages';

/** A batch is printed on reaching either limit, which bounds its memory and its printing time. */
const BATCH_PAGE_LIMIT = 40;
const BATCH_HTML_LENGTH_LIMIT = 6_000_000;

export interface PdfFile {
  path: string;
  byteCount: number;
  pageCount: number;
  missingImageNames: string[];
}

/** Prints `plan` to a temporary file. A failure or an abort leaves no file. */
export async function writePdf(
  plan: DocumentPlan,
  imageSettings: ImageSettings | null,
  task: PrintTask,
): Promise<PdfFile> {
  const path = task.fileStore.createTemporaryPath('pdf');
  try {
    return await writeBatches(path, plan, imageSettings, task);
  } catch (error) {
    await task.fileSystem.removePath(path);
    throw error;
  }
}

async function writeBatches(
  path: string,
  plan: DocumentPlan,
  imageSettings: ImageSettings | null,
  task: PrintTask,
): Promise<PdfFile> {
  const writer = await openPdfWriter(task.fileSystem, path);
  const missingImageNames: string[] = [];
  let batchPages: Markup[] = [];
  let batchHtmlLength = 0;

  async function flushBatch(): Promise<void> {
    const batch = await printBatch(batchPages, task);
    batchPages = [];
    batchHtmlLength = 0;
    throwIfAborted(task.signal);
    await writer.appendPages(batch);
    if (writer.getByteCount() > MAX_PDF_BYTE_COUNT) {
      throw new UserFacingError(
        `The PDF would be over ${formatByteCount(MAX_PDF_BYTE_COUNT)}. Choose fewer jobs or smaller photos.`,
      );
    }
  }

  await renderPages(plan, imageSettings, task, async page => {
    missingImageNames.push(...page.missingImages.map(image => image.name));
    batchPages.push(page.content);
    batchHtmlLength += page.content.toString().length;
    if (
      batchPages.length >= BATCH_PAGE_LIMIT ||
      batchHtmlLength >= BATCH_HTML_LENGTH_LIMIT
    ) {
      await flushBatch();
    }
  });
  if (batchPages.length > 0) {
    await flushBatch();
  }
  await writer.finishFile(plan.document, [...plan.bookmarksById.values()]);
  throwIfAborted(task.signal);

  return {
    path,
    byteCount: writer.getByteCount(),
    pageCount: plan.pageCount,
    missingImageNames,
  };
}
