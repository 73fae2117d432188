import {
  type AesGcmParams,
  type Cryptography,
  DERIVED_KEY_BYTE_COUNT,
} from '@/shared/services/cryptography';

/** Real cryptography, through the Web Crypto API of Node and of the browser. */
export const webCryptography: Cryptography = {
  createRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async bytes =>
    encodeHex(await crypto.subtle.digest('SHA-256', bytes.slice())),
  async computeHmac(key, bytes) {
    const hmacKey = await importKey(
      key,
      {name: 'HMAC', hash: 'SHA-256'},
      'sign',
    );
    return encodeHex(await crypto.subtle.sign('HMAC', hmacKey, bytes.slice()));
  },
  async deriveKey(secret, info) {
    const encoder = new TextEncoder();
    const bits = await crypto.subtle.deriveBits(
      {
        name: 'HKDF',
        hash: 'SHA-256',
        salt: new Uint8Array(),
        info: encoder.encode(info),
      },
      await importKey(encoder.encode(secret), 'HKDF', 'deriveBits'),
      DERIVED_KEY_BYTE_COUNT * 8,
    );
    return new Uint8Array(bits);
  },
  encrypt: (params, plaintext) => runAesGcm('encrypt', params, plaintext),
  decrypt: (params, encrypted) => runAesGcm('decrypt', params, encrypted),
};

function importKey(
  key: Uint8Array,
  algorithm: string | HmacImportParams,
  usage: KeyUsage,
): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', key.slice(), algorithm, false, [usage]);
}

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  {key, nonce}: AesGcmParams,
  input: Uint8Array,
): Promise<Uint8Array> {
  const output = await crypto.subtle[operation](
    {name: 'AES-GCM', iv: nonce.slice()},
    await importKey(key, 'AES-GCM', operation),
    input.slice(),
  );
  return new Uint8Array(output);
}

function encodeHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
