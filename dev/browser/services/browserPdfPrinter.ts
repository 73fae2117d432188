import type {PdfPrinter} from '@/shared/services/pdfPrinter';
import type {BrowserFileSystem} from './browserFileSystem';

/** Served by `dev/vite/pdfPrinterPlugin.mts`. */
export const PRINT_ENDPOINT = '/__print';

/** A page cannot print to a file, so the Vite server has Chromium print the HTML. */
export function createBrowserPdfPrinter(
  fileSystem: BrowserFileSystem,
): PdfPrinter {
  return {
    async printHtml(html) {
      const response = await fetch(PRINT_ENDPOINT, {method: 'PUT', body: html});
      if (!response.ok) {
        throw new Error(`${PRINT_ENDPOINT} returned HTTP ${response.status}`);
      }
      return fileSystem.writeTemporaryBlob(await response.blob(), 'batch.pdf');
    },
  };
}
