import {type TurboModule, TurboModuleRegistry} from 'react-native';

export type StoreProduct = {id: string; displayPrice: string};

export type StoreSubscription = {
  productId: string;
  /** Epoch milliseconds. Play Billing reports none. */
  expiresAt?: number;
};

/** Implemented on StoreKit 2 in ios/ and on Play Billing in android/. */
export interface Spec extends TurboModule {
  /** Omits the products that the store does not offer. Rejects if the store is unreachable. */
  getProducts(productIds: ReadonlyArray<string>): Promise<StoreProduct[]>;
  purchaseProduct(
    productId: string,
  ): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** May prompt the user to sign in to the store. */
  syncPurchases(): Promise<void>;
  /** May answer from the store's on-device cache. */
  getActiveSubscriptions(): Promise<StoreSubscription[]>;
}

export const NativeStoreBilling =
  TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
