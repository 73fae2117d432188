import {
  type Billing,
  type Product,
  PRODUCT_IDS,
  type StoreEntitlement,
} from '@/shared/services/billing';
import {NativeStoreBilling} from './specs/NativeStoreBilling';

async function getProducts(): Promise<Product[]> {
  const storeProducts = await NativeStoreBilling.getProducts(PRODUCT_IDS);
  const products = PRODUCT_IDS.flatMap(id =>
    storeProducts
      .filter(storeProduct => storeProduct.id === id)
      .map(({displayPrice}) => ({id, displayPrice})),
  );
  if (products.length === 0) {
    throw new Error(`The store returned none of ${PRODUCT_IDS.join(', ')}`);
  }
  return products;
}

async function currentEntitlement(): Promise<StoreEntitlement> {
  const [subscription] = await NativeStoreBilling.getActiveSubscriptions();
  if (subscription) {
    const {productId, expiresAt = null} = subscription;
    return {isPro: true, productId, expiresAt};
  }
  // Offline, the store's cache misses a renewal and reports no subscription. This request rejects then.
  await getProducts();
  return {isPro: false, productId: null, expiresAt: null};
}

export const deviceBilling: Billing = {
  getProducts,
  purchase: productId => NativeStoreBilling.purchaseProduct(productId),
  async restore() {
    await NativeStoreBilling.syncPurchases();
    return currentEntitlement();
  },
  currentEntitlement,
};
