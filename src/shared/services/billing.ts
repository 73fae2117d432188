export const PRODUCT_IDS = [
  'platebook.pro.monthly',
  'platebook.pro.yearly',
] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the currency of the user's account. */
  displayPrice: string;
}

export interface StoreEntitlement {
  isPro: boolean;
  productId: string | null;
  /** Null on Android, where Play Billing reports no expiry to the client. */
  expiresAt: number | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every method rejects if the store is unavailable or the request fails. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  restore(): Promise<StoreEntitlement>;
  currentEntitlement(): Promise<StoreEntitlement>;
}
