import {DAY_MS} from '@/shared/lib/duration';
import {
  loadPersistedStore,
  type PersistedStore,
} from '@/shared/lib/persistedStore';
import type {StoreEntitlement} from '@/shared/services/billing';
import type {KeyValueStore} from '@/shared/services/keyValueStore';
import type {Services} from '@/shared/services/services';

const OFFLINE_GRACE_MS = 7 * DAY_MS;

/** The app store's last answer. */
export interface Entitlement extends StoreEntitlement {
  checkedAt: number;
}

export type EntitlementStore = PersistedStore<Entitlement>;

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

/** Rejects if the app store does not answer, which leaves the cached entitlement unchanged. */
export async function refreshEntitlement(
  entitlementStore: EntitlementStore,
  {billing, clock}: Pick<Services, 'billing' | 'clock'>,
): Promise<void> {
  const storeEntitlement = await billing.currentEntitlement();
  await entitlementStore.updateState({
    ...storeEntitlement,
    checkedAt: clock.now(),
  });
}
