import {load as loadTags, type Tags} from 'exifreader';
import {SECOND_MS} from '@/shared/lib/duration';
import {getLondonTimestamp} from '@/shared/lib/londonTime';
import type {FileSystem} from '@/shared/services/fileSystem';

/** A JPEG's EXIF segment is near its start and holds at most 64 KB. */
const HEADER_BYTE_COUNT = 128 * 1024;
const TAG_NAMES = ['Orientation', 'DateTimeOriginal', 'OffsetTimeOriginal'];
/** Excludes the all-zero date that a camera writes when its clock is not set. */
const DATE_TIME_PATTERN = /^([12]\d{3}:\d\d:\d\d) (\d\d:\d\d):(\d\d)$/;
const UTC_OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;

interface Exif {
  /** From 1 to 8 in a valid file. */
  orientation: number;
  takenAt: number | null;
}

/** An image with no EXIF data, or with damaged EXIF data, is upright and has no capture time. */
export async function readExif(
  fileSystem: FileSystem,
  path: string,
): Promise<Exif> {
  const tags = await readTags(fileSystem, path).catch(() => null);
  return {
    orientation: Number(tags?.Orientation?.value ?? 1),
    takenAt: parseCaptureTime(
      tags?.DateTimeOriginal?.description ?? '',
      tags?.OffsetTimeOriginal?.description ?? '',
    ),
  };
}

async function readTags(fileSystem: FileSystem, path: string): Promise<Tags> {
  const fileSize = (await fileSystem.getFileSize(path)) ?? 0;
  const header = await fileSystem.readBytes(path, {
    offset: 0,
    length: Math.min(fileSize, HEADER_BYTE_COUNT),
  });
  return loadTags(header, {includeTags: {exif: TAG_NAMES}});
}

/** Without a valid `utcOffset`, `dateTime` is taken to be London time. */
function parseCaptureTime(dateTime: string, utcOffset: string): number | null {
  const [, exifDate, time, seconds] = DATE_TIME_PATTERN.exec(dateTime) ?? [];
  const date = exifDate?.replaceAll(':', '-');
  const hasOffset = UTC_OFFSET_PATTERN.test(utcOffset);
  const timestamp = Date.parse(
    `${date}T${time}:${seconds}${hasOffset ? utcOffset : 'Z'}`,
  );
  if (!date || Number.isNaN(timestamp)) {
    return null;
  }
  return hasOffset
    ? timestamp
    : getLondonTimestamp(date, time) + Number(seconds) * SECOND_MS;
}
