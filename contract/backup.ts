import {Buffer} from 'buffer';

export const MAX_PART_BYTE_COUNT = 128 * 1024;
/** The nonce and the authentication tag. */
export const SEALING_OVERHEAD_BYTE_COUNT = 28;
export const MAX_CHILD_COUNT = 4096;
export const MAX_MISSING_QUERY_COUNT = 1000;
export const MAX_BACKUP_GIB = 100;

export const BACKUP_ID_PATTERN = '^[0-9a-f]{64}$';
export const PART_NAME_BYTE_COUNT = 16;
export const PART_NAME_PATTERN = `^[0-9a-f]{${2 * PART_NAME_BYTE_COUNT}}$`;

export const BINARY_CONTENT_TYPE = 'application/octet-stream';
export const BACKUP_NOT_FOUND_CODE = 'backup_not_found';

const CHECKSUM_BYTE_COUNT = 32;
const CHILD_NAMES_OFFSET = CHECKSUM_BYTE_COUNT + 2;
const MAX_SEALED_BYTE_COUNT = MAX_PART_BYTE_COUNT + SEALING_OVERHEAD_BYTE_COUNT;

export const MAX_UPLOAD_BYTE_COUNT =
  CHILD_NAMES_OFFSET +
  MAX_CHILD_COUNT * PART_NAME_BYTE_COUNT +
  MAX_SEALED_BYTE_COUNT;

/** A head or a part, as the server sees it. */
export interface Upload {
  /** The SHA-256 of `sealed`. It lets the server refuse bytes that were corrupted in transit. */
  checksum: string;
  /** The parts that the sealed content refers to. */
  childNames: string[];
  sealed: Uint8Array;
}

/** The checksum, a 16-bit big-endian child count, the child names, and the sealed bytes. */
export function encodeUpload({
  checksum,
  childNames,
  sealed,
}: Upload): Uint8Array {
  const header = Buffer.alloc(CHILD_NAMES_OFFSET);
  header.write(checksum, 0, CHECKSUM_BYTE_COUNT, 'hex');
  header.writeUInt16BE(childNames.length, CHECKSUM_BYTE_COUNT);
  return Buffer.concat([
    header,
    Buffer.from(childNames.join(''), 'hex'),
    sealed,
  ]);
}

/** Returns null if `body` is malformed or exceeds a limit. Does not verify the checksum. */
export function decodeUpload(body: Buffer): Upload | null {
  if (body.length < CHILD_NAMES_OFFSET) {
    return null;
  }
  const childCount = body.readUInt16BE(CHECKSUM_BYTE_COUNT);
  const getNameOffset = (index: number): number =>
    CHILD_NAMES_OFFSET + index * PART_NAME_BYTE_COUNT;
  const sealed = body.subarray(getNameOffset(childCount));
  if (
    childCount > MAX_CHILD_COUNT ||
    sealed.length === 0 ||
    sealed.length > MAX_SEALED_BYTE_COUNT
  ) {
    return null;
  }
  return {
    checksum: body.toString('hex', 0, CHECKSUM_BYTE_COUNT),
    childNames: Array.from({length: childCount}, (_, index) =>
      body.toString('hex', getNameOffset(index), getNameOffset(index + 1)),
    ),
    sealed,
  };
}
