import type {AddressRecord} from './addressRecord';
import {listFiles, openTables} from './openFiles';
import {prefixError} from './prefixError';
import {formatCount, type ReportProgress} from './progress';
import {readTable} from './readTable';

const PROGRESS_INTERVAL_ROW_COUNT = 250_000;

/** Streams the records of files, archives and directories. */
export async function* readRecords(
  sourcePaths: string[],
  reportProgress: ReportProgress,
): AsyncGenerator<AddressRecord> {
  const filePathLists = await Promise.all(
    sourcePaths.map(sourcePath => listFiles(sourcePath, reportProgress)),
  );
  for (const filePath of filePathLists.flat()) {
    try {
      yield* readFileRecords(filePath, reportProgress);
    } catch (error) {
      throw prefixError(filePath, error);
    }
  }
}

async function* readFileRecords(
  filePath: string,
  reportProgress: ReportProgress,
): AsyncGenerator<AddressRecord> {
  const formatNames = new Set<string>();
  let rowCount = 0;
  let skippedRowCount = 0;
  for await (const content of openTables(filePath)) {
    const {formatName, rows} = await readTable(content);
    formatNames.add(formatName);
    for await (const records of rows) {
      yield* records;
      rowCount += 1;
      skippedRowCount += records.length === 0 ? 1 : 0;
      if (rowCount % PROGRESS_INTERVAL_ROW_COUNT === 0) {
        reportProgress(`${filePath}: ${formatCount(rowCount)} rows so far`);
      }
    }
  }

  if (skippedRowCount === rowCount) {
    throw new Error('no valid rows');
  }
  reportProgress(
    `${filePath}: ${formatCount(rowCount)} rows, ${formatCount(skippedRowCount)} skipped (${[...formatNames].join(', ')})`,
  );
}
