export interface AesGcmParams {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes, never used twice with one key. */
  nonce: Uint8Array;
}

export const AES_GCM_TAG_BYTE_COUNT = 16;

export const DERIVED_KEY_BYTE_COUNT = 32;

export interface Cryptography {
  createRandomBytes(byteCount: number): Uint8Array;
  /** Resolves to the digest in lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Resolves to the HMAC-SHA-256 in lower-case hexadecimal. */
  computeHmac(key: Uint8Array, bytes: Uint8Array): Promise<string>;
  /** HKDF-SHA-256 with an empty salt. */
  deriveKey(secret: string, info: string): Promise<Uint8Array>;
  /** AES-256-GCM. Resolves to the ciphertext followed by the authentication tag. */
  encrypt(params: AesGcmParams, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Reverses `encrypt`. Rejects if authentication fails. */
  decrypt(params: AesGcmParams, encrypted: Uint8Array): Promise<Uint8Array>;
}
