import {getCheckBadges} from '@/entities/vehicle/model/checkBadges';
import {isCheckStale} from '@/entities/vehicle/model/vehicleCheck';
import {DAY_MS} from '@/shared/lib/duration';

const TODAY = '2027-01-01';

test.each([
  ['taxed', '2027-02-01', 'success', 'Taxed'],
  ['taxed', '2027-01-31', 'warning', 'Tax due 31 Jan'],
  ['taxed', '2026-12-31', 'danger', 'Untaxed'],
  ['untaxed', null, 'danger', 'Untaxed'],
  ['sorn', null, 'danger', 'SORN'],
  ['unknown', null, 'warning', 'Tax unknown'],
])('tax status %s due %s is %s', (taxStatus, taxDue, tone, label) => {
  expect(getCheckBadges({taxStatus, taxDue}, TODAY)[0]).toMatchObject({
    tone,
    label,
  });
});

test.each([
  ['valid', '2027-02-01', 'success', 'MOT valid'],
  ['valid', '2027-01-01', 'warning', 'MOT due 1 Jan'],
  ['valid', '2026-12-31', 'danger', 'MOT expired'],
  ['expired', null, 'danger', 'MOT expired'],
  ['not_required', '2027-02-01', 'success', 'MOT not needed'],
  ['not_required', '2027-01-31', 'warning', 'MOT due 31 Jan'],
  ['no_details', null, 'warning', 'No MOT details'],
  ['unknown', null, 'warning', 'MOT unknown'],
])('MOT status %s expiring %s is %s', (motStatus, motExpiry, tone, label) => {
  expect(getCheckBadges({motStatus, motExpiry}, TODAY)[1]).toMatchObject({
    tone,
    label,
  });
});

test('a check is stale after 24 hours', () => {
  expect(isCheckStale({checkedAt: 0}, DAY_MS)).toBe(false);
  expect(isCheckStale({checkedAt: 0}, DAY_MS + 1)).toBe(true);
});

test('a check is stale once the clock has been set back by more than 24 hours', () => {
  expect(isCheckStale({checkedAt: DAY_MS + 1}, 0)).toBe(true);
});
