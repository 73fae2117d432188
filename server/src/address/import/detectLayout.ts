import {isUtf8} from 'node:buffer';
import {type Options, parse} from 'csv-parse/sync';
import {decode} from 'iconv-lite';
import {BUSINESS_FORMATS} from './formats/businessFormats';
import {OPEN_NAMES_FORMATS} from './formats/openNamesFormats';
import {operatorFormat} from './formats/operatorFormat';
import {POSTCODE_FORMATS} from './formats/postcodeFormats';
import type {TableFormat} from './formats/tableFormat';

/** The first match applies. The business tables also have the operator format's columns. */
const FORMATS = [
  ...BUSINESS_FORMATS,
  operatorFormat,
  ...OPEN_NAMES_FORMATS,
  ...POSTCODE_FORMATS,
];
const DELIMITERS = [',', '\t', ';', '|'];
const MAX_TITLE_ROW_COUNT = 20;

export const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
} satisfies Options;

export interface TableLayout {
  format: TableFormat;
  encoding: string;
  delimiter: string;
  columnNames: string[];
  /** The number of title and header rows. */
  leadingRowCount: number;
}

/** Identifies a table from its first bytes, so that file names do not matter. */
export function detectLayout(head: Buffer): TableLayout {
  const encoding = detectEncoding(head);
  const text = decode(head, encoding);

  for (const delimiter of DELIMITERS) {
    const rows = parse(text, {
      ...CSV_OPTIONS,
      delimiter,
      skip_records_with_error: true,
      to: MAX_TITLE_ROW_COUNT + 1,
    });
    for (const [rowIndex, cells] of rows.entries()) {
      for (const format of FORMATS) {
        const columnNames = format.matchColumns(cells);
        if (columnNames) {
          const leadingRowCount = rowIndex + (format.hasHeaderRow ? 1 : 0);
          return {format, encoding, delimiter, columnNames, leadingRowCount};
        }
      }
    }
  }
  throw new Error(
    'unrecognised format. A list of sites must be a CSV file whose header row has Name and Postcode columns',
  );
}

/** Excel saves "Unicode Text" as UTF-16, "CSV UTF-8" as UTF-8, and plain "CSV" as Windows-1252. */
function detectEncoding(head: Buffer): string {
  if (['fffe', 'feff'].includes(head.toString('hex', 0, 2))) {
    return 'utf-16';
  }
  // `head` can end inside a multi-byte character.
  const lastAsciiIndex = head.findLastIndex(byte => byte < 0x80);
  return isUtf8(head.subarray(0, lastAsciiIndex)) ? 'utf-8' : 'windows-1252';
}
