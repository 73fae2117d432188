import type {
  Billing,
  ProductId,
  StoreEntitlement,
} from '@/shared/services/billing';
import type {ConditionsStore} from './conditions';

export function createFakeBilling(conditions: ConditionsStore): Billing {
  let purchasedProductId: ProductId = 'platebook.pro.yearly';

  function assertStoreAvailable(): void {
    if (conditions.getState().storeBehavior === 'unavailable') {
      throw new Error('Billing service unavailable');
    }
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    assertStoreAvailable();
    const {isPro} = conditions.getState();
    return {
      isPro,
      productId: isPro ? purchasedProductId : null,
      expiresAt: null,
    };
  }

  return {
    async getProducts() {
      assertStoreAvailable();
      return [
        {id: 'platebook.pro.monthly', displayPrice: '£4.99'},
        {id: 'platebook.pro.yearly', displayPrice: '£39.99'},
      ];
    },
    async purchase(productId) {
      const {storeBehavior} = conditions.getState();
      if (storeBehavior === 'failed' || storeBehavior === 'unavailable') {
        throw new Error(`Purchase of ${productId} failed`);
      }
      if (storeBehavior === 'purchased') {
        purchasedProductId = productId;
        conditions.setState({isPro: true});
      }
      return storeBehavior;
    },
    restore: getEntitlement,
    currentEntitlement: getEntitlement,
  };
}
