import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {purchasePro} from '@/entities/subscription/model/entitlement';
import {
  useEntitlementStore,
  useIsPro,
} from '@/entities/subscription/model/useIsPro';
import type {Product, ProductId} from '@/shared/services/billing';
import {useServices} from '@/shared/services/services';
import {showToast} from '@/shared/ui/toast';
import {type Action, useAction} from '@/shared/ui/useAction';

interface Upgrade {
  productsQuery: UseQueryResult<Product[]>;
  selectedProduct: Product | undefined;
  selectProduct(productId: ProductId): void;
  purchase: Action<[productId: ProductId]>;
  isPurchasePending: boolean;
}

export function useUpgrade(): Upgrade {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const services = useServices();
  const entitlementStore = useEntitlementStore();
  const isPro = useIsPro();
  const [selectedProductId, selectProduct] = useState<ProductId>(
    'platebook.pro.yearly',
  );
  const [isPurchasePending, setIsPurchasePending] = useState(false);
  const productsQuery = useQuery({
    queryKey: ['products'],
    queryFn: () => services.billing.getProducts(),
  });
  const products = productsQuery.data ?? [];

  // Covers a purchase, a restore, and a pending purchase that completes later.
  // It waits for focus, because goBack closes whichever screen is on top.
  useEffect(() => {
    if (isPro && isFocused) {
      navigation.goBack();
    }
  }, [isPro, isFocused, navigation]);

  const purchase = useAction(async (productId: ProductId) => {
    const outcome = await purchasePro(entitlementStore, services, productId);
    setIsPurchasePending(outcome === 'pending');
    if (outcome === 'purchased') {
      showToast({message: 'Welcome to Platebook Pro'});
    }
  }, 'The purchase did not go through.');

  return {
    productsQuery,
    selectedProduct:
      products.find(product => product.id === selectedProductId) ?? products[0],
    selectProduct,
    purchase,
    isPurchasePending,
  };
}
