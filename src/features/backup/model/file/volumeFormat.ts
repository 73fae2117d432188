import {
  PART_NAME_BYTE_COUNT,
  SEALING_OVERHEAD_BYTE_COUNT,
} from '@contract/backup';
import type {Head} from '../format/head';

// A volume is one numbered file of a backup: SIGNATURE, the key id, the sealed parts, the sealed
// manifest, and the manifest's length. The first volume holds all rows. No file spans two volumes.

export const SIGNATURE = 'PLATEBOOK BACKUP';
export const HEADER_BYTE_COUNT = SIGNATURE.length + 2 * PART_NAME_BYTE_COUNT;
/** A big-endian unsigned integer. */
export const FOOTER_BYTE_COUNT = 4;

export const MAX_VOLUME_BYTE_COUNT = 1024 ** 3;
/** An upper bound for the header, the footer and a manifest without parts. */
export const VOLUME_OVERHEAD_BYTE_COUNT = 16 * 1024;
/** An upper bound for sealing a part and listing it in the manifest. */
export const PART_OVERHEAD_BYTE_COUNT = SEALING_OVERHEAD_BYTE_COUNT + 44;

export interface Manifest {
  head: Head;
  volumeIndex: number;
  /** Files are stored in the order of their paths. Element N is the first path of volume N + 1. */
  splitPaths: string[];
  /** The name and sealed length of each part, in the order stored. */
  parts: [string, number][];
}

export function getVolumeIndex(splitPaths: string[], path: string): number {
  return splitPaths.filter(splitPath => splitPath <= path).length;
}
