import {deviceCryptography} from '@/device/deviceCryptography';
import {webCryptography} from '../../dev/fakes/webCryptography';

// The library implements Node's API on OpenSSL in C++, which cannot load here.
jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('node:crypto'),
  Buffer: jest.requireActual('node:buffer').Buffer,
}));

const ZERO_PARAMS = {key: new Uint8Array(32), nonce: new Uint8Array(12)};
/** Test case 14 of the GCM specification: 16 zero bytes under ZERO_PARAMS. */
const ENCRYPTED_ZEROS =
  'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919';

function encodeHex(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('hex');
}

describe.each([
  ['device', deviceCryptography],
  ['web', webCryptography],
])('%s cryptography', (_, cryptography) => {
  test('SHA-256 matches FIPS 180', async () => {
    expect(await cryptography.computeSha256(Buffer.from('abc'))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('HMAC matches RFC 4231', async () => {
    expect(
      await cryptography.computeHmac(
        Buffer.from('Jefe'),
        Buffer.from('what do ya want for nothing?'),
      ),
    ).toBe('5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843');
  });

  test('key derivation matches RFC 5869', async () => {
    expect(encodeHex(await cryptography.deriveKey('\x0b'.repeat(22), ''))).toBe(
      '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d',
    );
  });

  test('encryption matches the GCM specification', async () => {
    expect(
      encodeHex(await cryptography.encrypt(ZERO_PARAMS, new Uint8Array(16))),
    ).toBe(ENCRYPTED_ZEROS);
  });

  test('decryption matches the GCM specification', async () => {
    const encrypted = Buffer.from(ENCRYPTED_ZEROS, 'hex');

    expect(encodeHex(await cryptography.decrypt(ZERO_PARAMS, encrypted))).toBe(
      '00'.repeat(16),
    );
  });

  test('decryption rejects modified ciphertext', async () => {
    const modified = Buffer.from(ENCRYPTED_ZEROS, 'hex').fill(0, 0, 1);

    await expect(
      cryptography.decrypt(ZERO_PARAMS, modified),
    ).rejects.toBeDefined();
  });
});
