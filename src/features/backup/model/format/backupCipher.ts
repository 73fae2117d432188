import {Buffer} from 'buffer';
import type {Cryptography} from '@/shared/services/cryptography';
import {PART_NAME_BYTE_COUNT} from '@contract/backup';
import {CorruptBackupError} from '../errors';

const NONCE_BYTE_COUNT = 12;

/** Everything that derives from one Restore Code. */
export interface BackupCipher {
  restoreCode: string;
  /** Identifies the backup to the server, and authorizes access to it. */
  backupId: string;
  /** Identifies the keys. Unlike `backupId`, it is not a secret. */
  keyId: string;
  computeName(content: Uint8Array): Promise<string>;
  sealContent(content: Uint8Array): Promise<Uint8Array>;
  /** Rejects with a CorruptBackupError unless `sealed` is authentic. */
  unsealContent(sealed: Uint8Array): Promise<Uint8Array>;
  /** Also verifies that `sealed` is the part called `name`, and not another part of the backup. */
  unsealPart(name: string, sealed: Uint8Array): Promise<Uint8Array>;
}

export async function createBackupCipher(
  cryptography: Cryptography,
  restoreCode: string,
): Promise<BackupCipher> {
  const [idBytes, key, namingKey] = await Promise.all([
    cryptography.deriveKey(restoreCode, 'platebook backup id'),
    cryptography.deriveKey(restoreCode, 'platebook encryption key'),
    cryptography.deriveKey(restoreCode, 'platebook naming key'),
  ]);

  async function computeName(content: Uint8Array): Promise<string> {
    const hmac = await cryptography.computeHmac(namingKey, content);
    return hmac.slice(0, 2 * PART_NAME_BYTE_COUNT);
  }

  async function unsealContent(sealed: Uint8Array): Promise<Uint8Array> {
    const nonce = sealed.subarray(0, NONCE_BYTE_COUNT);
    try {
      return await cryptography.decrypt(
        {key, nonce},
        sealed.subarray(NONCE_BYTE_COUNT),
      );
    } catch {
      throw new CorruptBackupError();
    }
  }

  return {
    restoreCode,
    backupId: Buffer.from(idBytes).toString('hex'),
    keyId: await computeName(Buffer.from('platebook key id')),
    computeName,
    async sealContent(content) {
      const nonce = cryptography.createRandomBytes(NONCE_BYTE_COUNT);
      return Buffer.concat([
        nonce,
        await cryptography.encrypt({key, nonce}, content),
      ]);
    },
    unsealContent,
    async unsealPart(name, sealed) {
      const content = await unsealContent(sealed);
      if ((await computeName(content)) !== name) {
        throw new CorruptBackupError();
      }
      return content;
    },
  };
}
