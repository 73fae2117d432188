import {chunkArray} from '@/shared/lib/array';
import type {BackupCipher} from './backupCipher';
import {
  createPart,
  decodeJson,
  encodeJson,
  type Part,
  type PartReader,
} from './part';

/** The most records in a group, and the most children of an index part. */
export const FAN_OUT = 64;

export interface RecordKey {
  /** The creation order. It never changes, so a record stays in its group. */
  position: number;
  rootTable: string;
  rootId: string;
}

export interface RecordEntry extends RecordKey {
  partNames: string[];
}

/** A leaf of the index. */
export interface Group {
  groupIndex: number;
  records: RecordEntry[];
}

interface Index {
  children: string[];
}

export function getGroupIndex(position: number): number {
  return Math.floor(position / FAN_OUT);
}

export function createGroupPart(
  cipher: BackupCipher,
  group: Group,
): Promise<Part> {
  return createPart(
    cipher,
    encodeJson(group),
    group.records.flatMap(record => record.partNames),
  );
}

/** Builds the levels above `childNames`, lowest first, and resolves to the name of the root. */
export async function storeIndexParts(
  cipher: BackupCipher,
  childNames: string[],
  storePart: (part: Part) => Promise<void>,
): Promise<string> {
  if (childNames.length <= FAN_OUT) {
    const index: Index = {children: childNames};
    const part = await createPart(cipher, encodeJson(index), childNames);
    await storePart(part);
    return part.name;
  }
  const parentNames: string[] = [];
  for (const siblingNames of chunkArray(childNames, FAN_OUT)) {
    parentNames.push(await storeIndexParts(cipher, siblingNames, storePart));
  }
  return storeIndexParts(cipher, parentNames, storePart);
}

/** Visits the groups under the part called `name` in order, with one in memory at a time. */
export async function visitGroups(
  readPart: PartReader,
  name: string,
  visitGroup: (group: Group, partName: string) => Promise<void>,
): Promise<void> {
  const node = decodeJson<Index | Group>(await readPart(name));
  if ('records' in node) {
    await visitGroup(node, name);
    return;
  }
  for (const childName of node.children) {
    await visitGroups(readPart, childName, visitGroup);
  }
}

export function listJobIds({records}: Group): string[] {
  return records
    .filter(record => record.rootTable === 'jobs')
    .map(record => record.rootId);
}
