import {
  type PDFDocument,
  PDFHexString,
  PDFString,
  typedArrayFor,
} from 'pdf-lib';
import {sumBy} from '@/shared/lib/array';
import type {FileSystem} from '@/shared/services/fileSystem';
import type {PdfDocument} from '../document';
import {copyPages, formatReference, type PdfObject} from './copyPages';
import {buildOutlineObjects} from './outline';
import type {ResolvedBookmark} from './planDocument';

/** The second line marks the file as binary. */
const FILE_HEADER = '%PDF-1.7\n%\xE2\xE3\xCF\xD3\n';
const CATALOG_NUMBER = 1;
const PAGE_TREE_NUMBER = 2;
const OUTLINE_NUMBER = 3;
const INFO_NUMBER = 4;

type Chunk = string | Uint8Array;
type Metadata = Pick<PdfDocument, 'title' | 'author' | 'createdAt'>;

/** Concatenates PDFs on disk. Between batches it retains only numbers. */
export interface PdfWriter {
  appendPages(batch: PDFDocument): Promise<void>;
  /** Writes the page tree, the outline, the metadata and the cross-reference table. */
  finishFile(
    metadata: Metadata,
    bookmarks: readonly ResolvedBookmark[],
  ): Promise<void>;
  getByteCount(): number;
}

export async function openPdfWriter(
  fileSystem: FileSystem,
  path: string,
): Promise<PdfWriter> {
  /** The byte offset of object number n is at index n - 1. */
  const objectOffsets: number[] = new Array(INFO_NUMBER).fill(0);
  const pageObjectNumbers: number[] = [];
  let byteCount = 0;

  function allocateObjectNumber(): number {
    objectOffsets.push(0);
    return objectOffsets.length;
  }

  async function appendChunks(chunks: readonly Chunk[]): Promise<void> {
    const bytes = concatenateChunks(chunks);
    await fileSystem.appendBytes(path, bytes);
    byteCount += bytes.length;
  }

  function appendObjects(objects: readonly PdfObject[]): Promise<void> {
    const chunks: Chunk[] = [];
    let offset = byteCount;
    for (const object of objects) {
      const objectChunks = serializeObject(object);
      chunks.push(...objectChunks);
      objectOffsets[object.objectNumber - 1] = offset;
      offset += measureChunks(objectChunks);
    }
    return appendChunks(chunks);
  }

  await appendChunks([FILE_HEADER]);

  return {
    getByteCount: () => byteCount,
    appendPages(batch) {
      const copied = copyPages(batch, PAGE_TREE_NUMBER, allocateObjectNumber);
      pageObjectNumbers.push(...copied.pageObjectNumbers);
      return appendObjects(copied.objects);
    },
    async finishFile(metadata, bookmarks) {
      await appendObjects([
        ...buildRootObjects(metadata, pageObjectNumbers),
        ...buildOutlineObjects(
          bookmarks,
          pageObjectNumbers,
          OUTLINE_NUMBER,
          allocateObjectNumber,
        ),
      ]);
      await appendChunks([serializeCrossReferences(objectOffsets, byteCount)]);
    },
  };
}

function buildRootObjects(
  {title, author, createdAt}: Metadata,
  pageObjectNumbers: readonly number[],
): PdfObject[] {
  const infoEntries = [
    `/Title ${PDFHexString.fromText(title)}`,
    `/Author ${PDFHexString.fromText(author)}`,
    '/Creator (Platebook)',
    `/CreationDate ${PDFString.fromDate(new Date(createdAt))}`,
  ];
  return [
    {
      objectNumber: CATALOG_NUMBER,
      source: `<</Type /Catalog /Lang (en-GB) /Pages ${formatReference(PAGE_TREE_NUMBER)} /Outlines ${formatReference(OUTLINE_NUMBER)}>>`,
    },
    {
      objectNumber: PAGE_TREE_NUMBER,
      source: `<</Type /Pages /Count ${pageObjectNumbers.length} /Kids [${pageObjectNumbers.map(formatReference).join('\n')}]>>`,
    },
    {objectNumber: INFO_NUMBER, source: `<<${infoEntries.join(' ')}>>`},
  ];
}

function serializeObject({
  objectNumber,
  source,
  streamBytes,
}: PdfObject): Chunk[] {
  const streamChunks = streamBytes
    ? ['stream\n', streamBytes, '\nendstream\n']
    : [];
  return [`${objectNumber} 0 obj\n${source}\n`, ...streamChunks, 'endobj\n'];
}

/** Each entry is exactly 20 bytes, including the space before its line feed. */
function serializeCrossReferences(
  objectOffsets: readonly number[],
  tableOffset: number,
): string {
  const entryCount = objectOffsets.length + 1;
  return [
    `xref\n0 ${entryCount}`,
    '0000000000 65535 f ',
    ...objectOffsets.map(
      offset => `${String(offset).padStart(10, '0')} 00000 n `,
    ),
    `trailer\n<</Size ${entryCount} /Root ${formatReference(CATALOG_NUMBER)} /Info ${formatReference(INFO_NUMBER)}>>`,
    `startxref\n${tableOffset}\n%%EOF\n`,
  ].join('\n');
}

function measureChunks(chunks: readonly Chunk[]): number {
  return sumBy(chunks, chunk => chunk.length);
}

/** pdf-lib's own `mergeIntoTypedArray` copies byte by byte, which is slow without a JIT. */
function concatenateChunks(chunks: readonly Chunk[]): Uint8Array {
  const bytes = new Uint8Array(measureChunks(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(typedArrayFor(chunk), offset);
    offset += chunk.length;
  }
  return bytes;
}
