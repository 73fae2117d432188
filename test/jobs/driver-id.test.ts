import {formatDriverId} from '@/entities/job/model/job';

test.each([
  ['DRV-', '42', 'DRV-42'],
  ['DRV-', 'drv-42', 'DRV-42'],
  ['DRV-', '', ''],
  ['', '42', '42'],
  ['10', '1042', '101042'],
])('prefix %p and suffix %p give %p', (prefix, suffix, expectedId) => {
  expect(formatDriverId(prefix, suffix)).toBe(expectedId);
});
