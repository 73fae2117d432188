import {formatByteCount, MEGABYTE} from '@/shared/lib/byteCount';
import {UserFacingError} from '@/shared/lib/errors';
import type {FileSystem} from '@/shared/services/fileSystem';

/** Leaves room for the database's journal, and for the next job's photos. */
const RESERVED_BYTE_COUNT = 50 * MEGABYTE;

export async function assertFreeSpace(
  fileSystem: FileSystem,
  byteCount: number,
): Promise<void> {
  const shortfall =
    byteCount + RESERVED_BYTE_COUNT - (await fileSystem.getFreeByteCount());
  if (shortfall > 0) {
    throw new UserFacingError(
      `There is not enough space on this phone. Free ${formatByteCount(shortfall)} and try again.`,
    );
  }
}
