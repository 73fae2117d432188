import {assertEqual, assertRejects, type ServiceChecks} from './serviceCheck';

const ZERO_PARAMS = {key: new Uint8Array(32), nonce: new Uint8Array(12)};

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export const cryptographyChecks: ServiceChecks = {
  'hashes a subarray as in FIPS 180': async ({cryptography}) =>
    assertEqual(
      await cryptography.computeSha256(encodeText('-abc-').subarray(1, 4)),
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    ),

  'computes the HMAC of RFC 4231': async ({cryptography}) =>
    assertEqual(
      await cryptography.computeHmac(
        encodeText('Jefe'),
        encodeText('what do ya want for nothing?'),
      ),
      '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
    ),

  'derives the key of RFC 5869': async ({cryptography}) =>
    assertEqual(
      encodeHex(await cryptography.deriveKey('\x0b'.repeat(22), '')),
      '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d',
    ),

  'encrypts test case 14 of the GCM specification': async ({cryptography}) =>
    assertEqual(
      encodeHex(await cryptography.encrypt(ZERO_PARAMS, new Uint8Array(16))),
      'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919',
    ),

  'decrypts what it encrypted': async ({cryptography}) => {
    const encrypted = await cryptography.encrypt(
      ZERO_PARAMS,
      Uint8Array.of(1, 2),
    );
    assertEqual(
      [...(await cryptography.decrypt(ZERO_PARAMS, encrypted))],
      [1, 2],
    );
  },

  'rejects modified ciphertext': async ({cryptography}) => {
    const encrypted = await cryptography.encrypt(
      ZERO_PARAMS,
      new Uint8Array(16),
    );
    await assertRejects(
      cryptography.decrypt(ZERO_PARAMS, encrypted.fill(0, 0, 1)),
      /Error/,
    );
  },
};
