import type {Database} from '@/shared/db/database';
import {FILE_CACHE_TABLE, visitFileEntries} from '../fileEntryRepository';
import {
  type Manifest,
  PART_OVERHEAD_BYTE_COUNT,
  VOLUME_OVERHEAD_BYTE_COUNT,
} from './volumeFormat';

interface VolumePlan extends Pick<Manifest, 'splitPaths'> {
  fileCount: number;
  /** The stored size of all files. */
  byteCount: number;
}

/** Divides the cached files between volumes. The rows take `rowsByteCount` of the first one. */
export async function planVolumes(
  database: Database,
  rowsByteCount: number,
  maxVolumeByteCount: number,
): Promise<VolumePlan> {
  const plan: VolumePlan = {splitPaths: [], fileCount: 0, byteCount: 0};
  let volumeByteCount = rowsByteCount;
  await visitFileEntries(database, FILE_CACHE_TABLE, file => {
    const storedByteCount =
      file.byteCount + file.partNames.length * PART_OVERHEAD_BYTE_COUNT;
    if (volumeByteCount + storedByteCount > maxVolumeByteCount) {
      plan.splitPaths.push(file.path);
      volumeByteCount = VOLUME_OVERHEAD_BYTE_COUNT;
    }
    volumeByteCount += storedByteCount;
    plan.byteCount += storedByteCount;
    plan.fileCount++;
  });
  return plan;
}
