import {Buffer} from 'buffer';
import {throwIfAborted} from '@/shared/lib/abort';
import type {BackupTask} from '../backupContext';
import {encodeJson, type Part} from '../format/part';
import {
  FOOTER_BYTE_COUNT,
  type Manifest,
  PART_OVERHEAD_BYTE_COUNT,
  SIGNATURE,
  VOLUME_OVERHEAD_BYTE_COUNT,
} from './volumeFormat';

export interface VolumeWriter {
  appendPart(part: Part): Promise<void>;
  /** An upper bound for the size of the volume, if it were finished now. */
  getByteCount(): number;
  appendManifest(manifest: Omit<Manifest, 'parts'>): Promise<void>;
}

export async function createVolumeWriter(
  {cipher, signal, services: {fileSystem}}: BackupTask,
  path: string,
): Promise<VolumeWriter> {
  const parts: Manifest['parts'] = [];
  let byteCount = VOLUME_OVERHEAD_BYTE_COUNT;
  await fileSystem.writeBytes(path, Buffer.from(SIGNATURE + cipher.keyId));

  return {
    async appendPart({name, content}) {
      throwIfAborted(signal);
      const sealed = await cipher.sealContent(content);
      await fileSystem.appendBytes(path, sealed);
      parts.push([name, sealed.length]);
      byteCount += content.length + PART_OVERHEAD_BYTE_COUNT;
    },
    getByteCount: () => byteCount,
    async appendManifest(manifest) {
      const sealed = await cipher.sealContent(encodeJson({...manifest, parts}));
      const footer = Buffer.alloc(FOOTER_BYTE_COUNT);
      footer.writeUInt32BE(sealed.length, 0);
      await fileSystem.appendBytes(path, Buffer.concat([sealed, footer]));
    },
  };
}
