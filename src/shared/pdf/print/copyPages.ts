import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFName,
  PDFNull,
  type PDFObject,
  PDFPageLeaf,
  PDFRef,
  PDFStream,
} from 'pdf-lib';

/** An indirect object of the output file. */
export interface PdfObject {
  objectNumber: number;
  /** PDF syntax, with one character per byte. */
  source: string;
  streamBytes?: Uint8Array;
}

interface CopiedPages {
  pageObjectNumbers: number[];
  objects: PdfObject[];
}

export function formatReference(objectNumber: number): string {
  return `${objectNumber} 0 R`;
}

/**
 * Serializes the pages of `batch`, and every object that they refer to, under new object numbers.
 * It creates no PDFRef for those numbers, because pdf-lib interns each one permanently.
 */
export function copyPages(
  batch: PDFDocument,
  pageTreeNumber: number,
  allocateObjectNumber: () => number,
): CopiedPages {
  const objectNumbersByRef = new Map<PDFRef, number>();

  function getObjectNumber(ref: PDFRef): number {
    const objectNumber = objectNumbersByRef.get(ref) ?? allocateObjectNumber();
    objectNumbersByRef.set(ref, objectNumber);
    return objectNumber;
  }

  function serializeEntries(entries: [PDFName, PDFObject][]): string {
    return entries.flat().map(serializeValue).join(' ');
  }

  function serializeValue(value: PDFObject): string {
    if (value instanceof PDFRef) {
      return formatReference(getObjectNumber(value));
    }
    if (value instanceof PDFPageLeaf) {
      return `<</Parent ${formatReference(pageTreeNumber)} ${serializeEntries(getPageEntries(value))}>>`;
    }
    if (value instanceof PDFDict) {
      return `<<${serializeEntries(value.entries())}>>`;
    }
    if (value instanceof PDFArray) {
      return `[${value.asArray().map(serializeValue).join(' ')}]`;
    }
    if (value instanceof PDFStream) {
      // Makes /Length direct and equal to the parsed contents.
      value.updateDict();
      return serializeValue(value.dict);
    }
    return value.toString();
  }

  const pageObjectNumbers = batch
    .getPages()
    .map(page => getObjectNumber(page.ref));
  const objects: PdfObject[] = [];
  // A Map's forEach also visits the entries that serializeValue adds during it.
  objectNumbersByRef.forEach((objectNumber, ref) => {
    const value = batch.context.lookup(ref) ?? PDFNull;
    objects.push({
      objectNumber,
      source: serializeValue(value),
      streamBytes: value instanceof PDFStream ? value.getContents() : undefined,
    });
  });
  return {pageObjectNumbers, objects};
}

/** The entries of `page` and those it inherits, without its links to the batch's own trees. */
function getPageEntries(page: PDFPageLeaf): [PDFName, PDFObject][] {
  const entries = page.asMap();
  for (const key of PDFPageLeaf.InheritableEntries.map(PDFName.of)) {
    const value = page.getInheritableAttribute(key);
    if (value) {
      entries.set(key, value);
    }
  }
  entries.delete(PDFName.Parent);
  entries.delete(PDFName.of('StructParents'));
  return [...entries];
}
