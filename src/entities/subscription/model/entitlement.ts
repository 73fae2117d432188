import {DAY_MS} from '@/shared/lib/duration';
import {UserFacingError} from '@/shared/lib/errors';
import {
  loadPersistedStore,
  type PersistedStore,
} from '@/shared/lib/persistedStore';
import type {
  ProductId,
  PurchaseOutcome,
  StoreEntitlement,
} from '@/shared/services/billing';
import type {KeyValueStore} from '@/shared/services/keyValueStore';
import type {Services} from '@/shared/services/services';

const OFFLINE_GRACE_MS = 7 * DAY_MS;

/** The app store's last answer. */
interface Entitlement extends StoreEntitlement {
  checkedAt: number;
}

export type EntitlementStore = PersistedStore<Entitlement>;

type BillingServices = Pick<Services, 'billing' | 'clock'>;

export function loadEntitlementStore(
  keyValueStore: KeyValueStore,
): Promise<EntitlementStore> {
  return loadPersistedStore<Entitlement>(keyValueStore, 'entitlement', {
    isPro: false,
    productId: null,
    expiresAt: null,
    checkedAt: 0,
  });
}

/** Ignores `expiresAt`, because a subscription renews while the phone is offline. */
export function isProActive(
  {isPro, checkedAt}: Entitlement,
  now: number,
): boolean {
  return isPro && now - checkedAt <= OFFLINE_GRACE_MS;
}

/** Rejects if the app store does not answer, which leaves the cached answer in force. */
export async function refreshEntitlement(
  entitlementStore: EntitlementStore,
  {billing, clock}: BillingServices,
): Promise<void> {
  // A clock that was set back would otherwise extend the grace period by the same amount.
  if (entitlementStore.getState().checkedAt > clock.now()) {
    await entitlementStore.updateState({checkedAt: clock.now()});
  }

  const entitlementBeforeRequest = entitlementStore.getState();
  const answer = await billing.currentEntitlement();
  await entitlementStore.updateState(entitlement => {
    // Closing the store's payment sheet foregrounds the app, so a refresh races each purchase.
    const wasGrantedDuringRequest =
      entitlement.isPro && entitlement !== entitlementBeforeRequest;
    return wasGrantedDuringRequest && !answer.isPro
      ? entitlement
      : {...answer, checkedAt: clock.now()};
  });
}

/** Grants Pro without a second store request, whose failure would report a paid purchase as failed. */
export async function purchasePro(
  entitlementStore: EntitlementStore,
  {billing, clock}: BillingServices,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const outcome = await billing.purchase(productId);
  if (outcome === 'purchased') {
    await entitlementStore
      .updateState({
        isPro: true,
        productId,
        expiresAt: null,
        checkedAt: clock.now(),
      })
      .catch(() => {
        throw new UserFacingError(
          'Your payment went through, but this phone could not save it. Free some space, then tap Restore purchases.',
        );
      });
  }
  return outcome;
}

/** Resolves to whether the store account has a subscription. */
export async function restorePurchases(
  entitlementStore: EntitlementStore,
  {billing, clock}: BillingServices,
): Promise<boolean> {
  const answer = await billing.restore();
  await entitlementStore.updateState({...answer, checkedAt: clock.now()});
  return answer.isPro;
}
