import type {Database} from '@/shared/db/database';
import type {ImageStorage} from '@/shared/files/imageStorage';
import {formatByteCount, KILOBYTE, MEGABYTE} from '@/shared/lib/byteCount';
import {getKeys} from '@/shared/lib/object';
import {MAX_PDF_BYTE_COUNT} from '@/shared/pdf/limits';
import {measureSizeRatio} from '@/shared/pdf/print/images';
import {getLogCounts, listSampleImagePaths, type LogCounts} from './logQueries';
import type {LogRange} from './logRange';
import {PHOTO_OPTIONS, type PhotoOptionName} from './photoOptions';

const SAMPLE_COUNT = 4;
/** Converting a sample writes a file. With less space, images are estimated at their stored size. */
const MIN_SAMPLING_FREE_BYTE_COUNT = 5 * MEGABYTE;
/** Allows for sampling error, because an underestimate fails only at the end of a long export. */
const ESTIMATE_SAFETY_FACTOR = 1.1;
const FONT_BYTE_COUNT = 20 * KILOBYTE;
const TEXT_BYTE_COUNT_PER_JOB = 8 * KILOBYTE;
/** A typical stored size. The database records the size of a photo, but not of a receipt. */
const RECEIPT_BYTE_COUNT = 500 * KILOBYTE;

export interface OptionEstimate {
  name: PhotoOptionName;
  byteCount: number;
  /** Why the option cannot be exported, for the driver. Null if it can. */
  unavailableReason: string | null;
}

export interface LogEstimate extends LogCounts {
  /** Largest first. */
  options: OptionEstimate[];
}

/** Estimates the size of the PDF with each photo option, by converting a sample of its images. */
export async function estimateLog(
  database: Database,
  range: LogRange,
  storage: ImageStorage,
): Promise<LogEstimate> {
  const [counts, storedPaths, freeByteCount] = await Promise.all([
    getLogCounts(database, range),
    listSampleImagePaths(database, range, SAMPLE_COUNT),
    storage.fileSystem.getFreeByteCount(),
  ]);
  const samplePaths =
    freeByteCount < MIN_SAMPLING_FREE_BYTE_COUNT
      ? []
      : storedPaths.map(storage.fileStore.getAbsolutePath);
  const textByteCount =
    FONT_BYTE_COUNT + counts.jobCount * TEXT_BYTE_COUNT_PER_JOB;
  const imageByteCount =
    counts.photoByteCount + counts.receiptCount * RECEIPT_BYTE_COUNT;

  const options: OptionEstimate[] = [];
  for (const name of getKeys(PHOTO_OPTIONS)) {
    const {layout, imageSettings} = PHOTO_OPTIONS[name];
    const ratio = layout
      ? await measureSizeRatio(samplePaths, imageSettings, storage)
      : 0;
    const byteCount = textByteCount + ratio * imageByteCount;
    const unavailableReason = getUnavailableReason(byteCount, freeByteCount);
    options.push({name, byteCount, unavailableReason});
  }
  return {...counts, options};
}

/** The driver's choice if it is available, else the largest available option, else null. */
export function selectPhotoOption(
  options: readonly OptionEstimate[],
  preferredName: PhotoOptionName | null,
): PhotoOptionName | null {
  const availableNames = options
    .filter(option => option.unavailableReason === null)
    .map(option => option.name);
  return (
    availableNames.find(name => name === preferredName) ??
    availableNames[0] ??
    null
  );
}

function getUnavailableReason(
  byteCount: number,
  freeByteCount: number,
): string | null {
  const requiredByteCount = byteCount * ESTIMATE_SAFETY_FACTOR;
  if (requiredByteCount > MAX_PDF_BYTE_COUNT) {
    return `Too large for the ${formatByteCount(MAX_PDF_BYTE_COUNT)} limit. Choose a shorter date range.`;
  }
  return requiredByteCount > freeByteCount
    ? 'Not enough free space on this phone.'
    : null;
}
