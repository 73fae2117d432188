import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'react-native-quick-crypto';
import {
  AES_GCM_TAG_BYTE_COUNT,
  type Cryptography,
  DERIVED_KEY_BYTE_COUNT,
} from '@/shared/services/cryptography';

export const deviceCryptography: Cryptography = {
  createRandomBytes: byteCount => randomBytes(byteCount),
  computeSha256: async bytes =>
    createHash('sha256').update(bytes).digest('hex'),
  computeHmac: async (key, bytes) =>
    createHmac('sha256', key).update(bytes).digest('hex'),
  deriveKey: async (secret, info) =>
    hkdfSync('sha256', secret, '', info, DERIVED_KEY_BYTE_COUNT),
  async encrypt({key, nonce}, plaintext) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    return Buffer.concat([
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  },
  async decrypt({key, nonce}, encrypted) {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce);
    decipher.setAuthTag(
      Buffer.from(encrypted.subarray(-AES_GCM_TAG_BYTE_COUNT)),
    );
    return Buffer.concat([
      decipher.update(encrypted.subarray(0, -AES_GCM_TAG_BYTE_COUNT)),
      decipher.final(),
    ]);
  },
};
