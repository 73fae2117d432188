import {
  isProActive,
  purchasePro,
  refreshEntitlement,
} from '@/entities/subscription/model/entitlement';
import {DAY_MS} from '@/shared/lib/duration';
import type {Conditions} from '../../dev/fakes/conditions';
import {openTestLogbook} from '../support/testDevice';

async function setUpBilling(conditions: Partial<Conditions> = {}) {
  const logbook = await openTestLogbook(conditions);
  const {entitlementStore, services} = logbook;
  return {
    ...logbook,
    runRefresh: () => refreshEntitlement(entitlementStore, services),
    runPurchase: () =>
      purchasePro(entitlementStore, services, 'platebook.pro.yearly'),
    isProAfterDays: (dayCount: number) =>
      isProActive(
        entitlementStore.getState(),
        services.clock.now() + dayCount * DAY_MS,
      ),
  };
}

test('a refresh ends a subscription that has lapsed', async () => {
  const {conditions, runRefresh, runPurchase, isProAfterDays} =
    await setUpBilling();
  await runPurchase();
  conditions.setState({isPro: false});

  await runRefresh();

  expect(isProAfterDays(0)).toBe(false);
});

test('a refresh that started before a purchase does not revoke it', async () => {
  const {services, runRefresh, runPurchase, isProAfterDays} =
    await setUpBilling();
  const staleAnswer = await services.billing.currentEntitlement();
  services.billing.currentEntitlement = async () => {
    await runPurchase();
    return staleAnswer;
  };

  await runRefresh();

  expect(isProAfterDays(0)).toBe(true);
});

test.each([
  [6, true],
  [8, false],
])(
  '%i days after the clock is set back without the store, Pro is %p',
  async (dayCount, expectedIsPro) => {
    const {conditions, runRefresh, isProAfterDays} = await setUpBilling({
      isPro: true,
      clockOffsetMs: 365 * DAY_MS,
    });
    await runRefresh();
    conditions.setState({clockOffsetMs: 0, storeBehavior: 'unavailable'});

    await expect(runRefresh()).rejects.toThrow('unavailable');

    expect(isProAfterDays(dayCount)).toBe(expectedIsPro);
  },
);

test('a paid purchase that cannot be stored is not reported as unpaid', async () => {
  const {services, runPurchase} = await setUpBilling();
  services.keyValueStore.setItem = () => Promise.reject(new Error('ENOSPC'));

  await expect(runPurchase()).rejects.toThrow('Your payment went through');
});
