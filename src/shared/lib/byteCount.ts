import {formatNumber} from './decimal';

// Decimal units, as both phones' file browsers show them.
export const KILOBYTE = 1000;
export const MEGABYTE = 1000 * KILOBYTE;
export const GIGABYTE = 1000 * MEGABYTE;

/** Formats as `640 KB`, `18.4 MB`, `240 MB` or `1.2 GB`. */
export function formatByteCount(byteCount: number): string {
  const roundedCount = Number(byteCount.toPrecision(3));
  if (roundedCount >= GIGABYTE) {
    return `${formatNumber(roundedCount / GIGABYTE)} GB`;
  }
  if (roundedCount >= MEGABYTE) {
    return `${formatNumber(roundedCount / MEGABYTE)} MB`;
  }
  return `${Math.ceil(roundedCount / KILOBYTE)} KB`;
}
