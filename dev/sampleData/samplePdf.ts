import {PageSizes, PDFDocument, PDFHexString} from 'pdf-lib';

const MARGIN = 56;
const COLUMN_WIDTH = 120;
const ROW_HEIGHT = 24;
const FONT_SIZE = 12;

/** Rows of cells, which are printed in equal columns. */
export type SamplePage = readonly (readonly string[])[];

export async function createSamplePdf(
  pages: readonly SamplePage[],
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (const rows of pages) {
    const page = document.addPage(PageSizes.A4);
    rows.forEach((cells, rowIndex) =>
      cells.forEach((text, columnIndex) =>
        page.drawText(text, {
          x: MARGIN + columnIndex * COLUMN_WIDTH,
          y: page.getHeight() - MARGIN - rowIndex * ROW_HEIGHT,
          size: FONT_SIZE,
        }),
      ),
    );
  }
  return document.save();
}

/** A PDF with the standard security handler, whose hashes match no password. */
export async function createEncryptedPdf(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const {context} = document;
  const hash = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.ID = context.obj([hash, hash]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4}),
  );
  return document.save({useObjectStreams: false});
}
