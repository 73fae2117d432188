import {PRODUCT_IDS} from '@/shared/services/billing';
import {assertEqual, type ServiceChecks} from './serviceCheck';

/** On a phone, these need the store's products and a tester account. */
export const billingChecks: ServiceChecks = {
  'lists every product with a price': async ({billing}) => {
    const products = await billing.getProducts();
    const pricedProducts = products.filter(({displayPrice}) =>
      /\d/.test(displayPrice),
    );
    assertEqual(
      pricedProducts.map(({id}) => id),
      PRODUCT_IDS,
    );
  },

  'reports a product only for a subscriber': async ({billing}) => {
    const {isPro, productId} = await billing.currentEntitlement();
    assertEqual(productId !== null, isPro);
  },
};
