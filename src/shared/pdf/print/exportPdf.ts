import pLimit from 'p-limit';
import type {PdfDocument} from '../document';
import {planDocument} from './planDocument';
import type {PrintTask} from './printTask';
import {type PdfFile, writePdf} from './writePdf';
import {writePdfForEmail} from './writePdfForEmail';

/** An aborted export still occupies the printer until its current batch ends. */
const runExclusive = pLimit(1);

/**
 * Prints `document` to a file that the share sheet can read. The next launch, or the next export
 * with the same name, removes it.
 */
export function exportPdf(
  document: PdfDocument,
  task: PrintTask,
): Promise<PdfFile> {
  return runExclusive(async () => {
    const path = task.fileStore.getTemporaryPath(
      `${sanitizeBaseName(document.baseName)}.pdf`,
    );
    // Removed first, so that a repeated export needs no space for two copies.
    await task.fileSystem.removePath(path);

    const plan = await planDocument(document, task.signal);
    const file =
      document.imageSettings === 'fitEmail'
        ? await writePdfForEmail(plan, task)
        : await writePdf(plan, document.imageSettings, task);
    await task.fileSystem.moveFile(file.path, path);
    return {...file, path};
  });
}

/** Leaves ASCII letters, digits and single hyphens, which are safe in a path, a URL and an e-mail. */
function sanitizeBaseName(baseName: string): string {
  const unaccented = baseName.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return unaccented.match(/[a-z\d]+/gi)?.join('-') ?? 'Platebook';
}
