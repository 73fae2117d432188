import {fileURLToPath, pathToFileURL} from 'node:url';
import fc from 'fast-check';
import {convertPathToUri, convertUriToPath} from '@/device/fileUri';

const pathArbitrary = fc
  .string({unit: fc.constantFrom(...'aZ9 #?%&+£â🚗')})
  .map(name => `/cache/${name}.pdf`);

test('a URL parser reads the original path from its URI', () => {
  fc.assert(
    fc.property(pathArbitrary, path => {
      expect(fileURLToPath(convertPathToUri(path))).toBe(path);
    }),
  );
});

test('decodes a percent-encoded URI to its path', () => {
  fc.assert(
    fc.property(pathArbitrary, path => {
      expect(convertUriToPath(pathToFileURL(path).href)).toBe(path);
    }),
  );
});
