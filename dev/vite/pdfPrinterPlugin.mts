import {text as readText} from 'node:stream/consumers';
import {require as requireTypeScript} from 'tsx/cjs/api';
import type {Connect, Plugin} from 'vite';
import type * as BrowserPrinter from '../browser/services/browserPdfPrinter';
import type * as ChromiumPrinter from '../node/printWithChromium';

// Tests load these modules as CommonJS, which a Vite config must not import.
const {PRINT_ENDPOINT}: typeof BrowserPrinter = requireTypeScript(
  '../browser/services/browserPdfPrinter',
  import.meta.url,
);
const {printWithChromium}: typeof ChromiumPrinter = requireTypeScript(
  '../node/printWithChromium',
  import.meta.url,
);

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
