import {text as readText} from 'node:stream/consumers';
import type {Connect, Plugin} from 'vite';
import {PRINT_ENDPOINT} from '../browser/services/browserPdfPrinter.ts';
import {printWithChromium} from '../node/printWithChromium.ts';

function addPrintEndpoint({middlewares}: {middlewares: Connect.Server}): void {
  middlewares.use(PRINT_ENDPOINT, (request, response, next) => {
    // Unlike POST, PUT always needs a CORS preflight, which Vite refuses to other sites.
    if (request.method !== 'PUT') {
      next();
      return;
    }
    readText(request)
      .then(printWithChromium)
      .then(pdf =>
        response.setHeader('Content-Type', 'application/pdf').end(pdf),
      )
      .catch(next);
  });
}

/** Prints the preview's PDFs, on both the dev server and the preview server. */
export function createPdfPrinterPlugin(): Plugin {
  return {
    name: 'pdf-printer',
    configureServer: addPrintEndpoint,
    configurePreviewServer: addPrintEndpoint,
  };
}
