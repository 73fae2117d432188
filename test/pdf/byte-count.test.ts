import {formatByteCount} from '@/shared/lib/byteCount';

test.each([
  [1, '1 KB'],
  [640_200, '640 KB'],
  [999_999, '1 MB'],
  [18_440_000, '18.4 MB'],
  [240_400_000, '240 MB'],
  [1_230_000_000, '1.2 GB'],
])('%d bytes are formatted as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
