import {Buffer} from 'buffer';
import {throwIfAborted} from '@/shared/lib/abort';
import {UserFacingError} from '@/shared/lib/errors';
import type {ByteRange} from '@/shared/services/fileSystem';
import type {BackupTask} from '../backupContext';
import {CorruptBackupError, UnknownCodeError} from '../errors';
import {assertSupportedVersion} from '../format/head';
import {decodeJson, type PartReader} from '../format/part';
import {
  FOOTER_BYTE_COUNT,
  HEADER_BYTE_COUNT,
  type Manifest,
  SIGNATURE,
} from './volumeFormat';

/** Keeps a corrupt footer from causing a huge read. It allows for over 300,000 parts. */
const MAX_READ_BYTE_COUNT = 16 * 1024 ** 2;

export interface Volume extends Omit<Manifest, 'parts'> {
  readPart: PartReader;
}

export async function openVolume(
  {cipher, signal, services: {fileSystem}}: BackupTask,
  path: string,
): Promise<Volume> {
  const fileSize = (await fileSystem.getFileSize(path)) ?? 0;

  async function readRange(range: ByteRange | undefined): Promise<Buffer> {
    if (
      !range ||
      range.offset < 0 ||
      range.length === 0 ||
      range.length > MAX_READ_BYTE_COUNT
    ) {
      throw new CorruptBackupError();
    }
    return Buffer.from(await fileSystem.readBytes(path, range));
  }

  const header =
    fileSize < HEADER_BYTE_COUNT
      ? ''
      : (await readRange({offset: 0, length: HEADER_BYTE_COUNT})).toString();
  if (!header.startsWith(SIGNATURE)) {
    throw new UserFacingError(
      'That is not a Platebook backup. Choose a file whose name ends in .platebook.',
    );
  }
  if (header !== SIGNATURE + cipher.keyId) {
    throw new UnknownCodeError();
  }

  const footerOffset = fileSize - FOOTER_BYTE_COUNT;
  const footer = await readRange({
    offset: footerOffset,
    length: FOOTER_BYTE_COUNT,
  });
  const manifestLength = footer.readUInt32BE(0);
  const manifestOffset = footerOffset - manifestLength;
  const {parts, ...manifest} = decodeJson<Manifest>(
    await cipher.unsealContent(
      await readRange({offset: manifestOffset, length: manifestLength}),
    ),
  );
  assertSupportedVersion(manifest.head);
  const rangesByName = locateParts(parts, manifestOffset);

  return {
    ...manifest,
    async readPart(name) {
      throwIfAborted(signal);
      return cipher.unsealPart(name, await readRange(rangesByName.get(name)));
    },
  };
}

function locateParts(
  parts: Manifest['parts'],
  expectedEndOffset: number,
): Map<string, ByteRange> {
  const rangesByName = new Map<string, ByteRange>();
  let offset = HEADER_BYTE_COUNT;
  for (const [name, length] of parts) {
    rangesByName.set(name, {offset, length});
    offset += length;
  }
  if (offset !== expectedEndOffset) {
    throw new CorruptBackupError();
  }
  return rangesByName;
}
