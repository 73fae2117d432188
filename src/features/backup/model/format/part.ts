import {Buffer} from 'buffer';
import type {ByteRange} from '@/shared/services/fileSystem';
import {MAX_PART_BYTE_COUNT} from '@contract/backup';
import type {BackupCipher} from './backupCipher';

/** A node of the backup's tree, before it is sealed. */
export interface Part {
  name: string;
  content: Uint8Array;
  childNames: string[];
}

/** Resolves to the verified content of the part called `name`. */
export type PartReader = (name: string) => Promise<Uint8Array>;

export async function createPart(
  cipher: BackupCipher,
  content: Uint8Array,
  childNames: string[] = [],
): Promise<Part> {
  return {name: await cipher.computeName(content), content, childNames};
}

export function splitIntoPartRanges(byteCount: number): ByteRange[] {
  const partCount = Math.ceil(byteCount / MAX_PART_BYTE_COUNT);
  return Array.from({length: partCount}, (_, index) =>
    getPartRange(byteCount, index),
  );
}

export function getPartRange(byteCount: number, partIndex: number): ByteRange {
  const offset = partIndex * MAX_PART_BYTE_COUNT;
  return {offset, length: Math.min(MAX_PART_BYTE_COUNT, byteCount - offset)};
}

export function encodeJson(value: object): Uint8Array {
  return Buffer.from(JSON.stringify(value));
}

/** `content` must have been authenticated. */
export function decodeJson<Value>(content: Uint8Array): Value {
  return JSON.parse(Buffer.from(content).toString());
}
