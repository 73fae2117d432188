import type {AddressRecord} from '../addressRecord';

/** Returns a cell of the current row, or an empty string if the column is absent. */
export type GetCell = (columnName: string) => string;

export interface TableFormat {
  name: string;
  hasHeaderRow: boolean;
  /** Returns the column names if `cells` is the first row of this format, and otherwise null. */
  matchColumns(cells: string[]): string[] | null;
  /** Returns no records to skip the row, or throws to fail the import. */
  parseRow(getCell: GetCell): AddressRecord[];
}

/** "Post_Town" and "Post town" both become "posttown". */
export function normalizeColumnName(cell: string): string {
  return cell.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Defines a format that is recognised by the normalised names in its header row. */
export function defineHeaderFormat(
  name: string,
  requiredColumnNames: string[],
  parseRow: TableFormat['parseRow'],
): TableFormat {
  return {
    name,
    hasHeaderRow: true,
    matchColumns(cells) {
      const columnNames = cells.map(normalizeColumnName);
      return requiredColumnNames.every(column => columnNames.includes(column))
        ? columnNames
        : null;
    },
    parseRow,
  };
}
