// Usage: node extractPdfText.mjs PDF_PATH
// Prints each page's text runs and the outline as JSON. It runs in its own process, because Jest
// cannot load pdfjs-dist, which is an ES module.
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdf = await getDocument({
  url: process.argv[2],
  stopAtErrors: true,
}).promise;

const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const {items} = await (await pdf.getPage(pageNumber)).getTextContent();
  pages.push(
    items
      .filter(item => item.str.trim() !== '')
      .map(({str, width, transform: [, , , , x, y]}) => ({
        text: str,
        right: x + width,
        baseline: y,
      })),
  );
}

const outline = [];
for (const {title, dest} of (await pdf.getOutline()) ?? []) {
  outline.push({title, pageNumber: (await pdf.getPageIndex(dest[0])) + 1});
}

console.log(JSON.stringify({pages, outline}));
