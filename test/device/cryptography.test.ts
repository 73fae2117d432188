import {deviceCryptography} from '@/device/deviceCryptography';
import {cryptographyChecks} from '../../dev/serviceChecks/cryptographyChecks';
import {runServiceCheck} from '../../dev/serviceChecks/serviceCheck';
import {createTestDevice} from '../support/testDevice';

// The library implements Node's API on OpenSSL in C++, which cannot load here.
jest.mock('react-native-quick-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  const {Buffer} = jest.requireActual('node:buffer');
  return {
    ...crypto,
    Buffer,
    // The library returns a Buffer where Node returns an ArrayBuffer.
    hkdfSync: (...args) => Buffer.from(crypto.hkdfSync(...args)),
  };
});

test.each(Object.entries(cryptographyChecks))('%s', async (_title, check) => {
  const services = {
    ...createTestDevice().services,
    cryptography: deviceCryptography,
  };

  await expect(runServiceCheck(check, services)).resolves.toBeUndefined();
});
