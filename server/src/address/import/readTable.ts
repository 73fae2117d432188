import {pipeline} from 'node:stream';
import {parse} from 'csv-parse';
import {decodeStream} from 'iconv-lite';
import type {AddressRecord} from './addressRecord';
import {CSV_OPTIONS, detectLayout, type TableLayout} from './detectLayout';
import type {TableContent} from './openFiles';
import {prefixError} from './prefixError';

/** Covers the whole of any realistic list of sites, so that its encoding is certain. */
const HEAD_BYTE_COUNT = 1024 * 1024;
/** NUL padding, soft hyphens, zero-width spaces and direction marks from pasted text. */
const INVISIBLE_CHARACTER_PATTERN = /[\0\u00AD\u200B\u200E\u200F]/g;

interface Table {
  formatName: string;
  /** The records of each data row. A skipped row has none. */
  rows: AsyncIterable<AddressRecord[]>;
}

export async function readTable(content: TableContent): Promise<Table> {
  const {head, chunks} = await peekContent(content);
  const layout = detectLayout(head);
  return {formatName: layout.format.name, rows: parseRows(chunks, layout)};
}

async function* parseRows(
  chunks: TableContent,
  {format, encoding, delimiter, columnNames, leadingRowCount}: TableLayout,
): AsyncGenerator<AddressRecord[]> {
  const rows: AsyncIterable<string[]> = pipeline(
    chunks,
    decodeStream(encoding),
    parse({...CSV_OPTIONS, delimiter, max_record_size: HEAD_BYTE_COUNT}),
    () => undefined, // The loop below receives any error.
  );

  let rowNumber = 0;
  for await (const cells of rows) {
    rowNumber += 1;
    if (rowNumber <= leadingRowCount || !cells.some(cell => cell.trim())) {
      continue;
    }
    try {
      yield format.parseRow(columnName =>
        normalizeCell(cells[columnNames.indexOf(columnName)] ?? ''),
      );
    } catch (error) {
      throw prefixError(`row ${rowNumber}`, error);
    }
  }
}

/** Returns the first bytes of `content`, and all of its chunks from the start. */
async function peekContent(
  content: TableContent,
): Promise<{head: Buffer; chunks: TableContent}> {
  const iterator = content[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  let next = await iterator.next();
  while (!next.done && head.length < HEAD_BYTE_COUNT) {
    head = Buffer.concat([head, next.value]);
    next = await iterator.next();
  }

  async function* replayChunks(): AsyncGenerator<Buffer> {
    yield head;
    while (!next.done) {
      yield next.value;
      next = await iterator.next();
    }
  }
  return {head, chunks: replayChunks()};
}

/** A line break in a cell separates address lines, so it becomes a comma. */
function normalizeCell(cell: string): string {
  return cell
    .normalize()
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim()
    .replace(/,?[\r\n]+/g, ', ')
    .replace(/[\s\p{Control}]+/gu, ' ');
}
