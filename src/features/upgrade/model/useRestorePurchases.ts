import {restorePurchases} from '@/entities/subscription/model/entitlement';
import {useEntitlementStore} from '@/entities/subscription/model/useIsPro';
import {useServices} from '@/shared/services/services';
import {showToast} from '@/shared/ui/toast';
import {type Action, useAction} from '@/shared/ui/useAction';

export function useRestorePurchases(): Action {
  const services = useServices();
  const entitlementStore = useEntitlementStore();

  return useAction(async () => {
    const isPro = await restorePurchases(entitlementStore, services);
    showToast(
      isPro
        ? {message: 'Platebook Pro restored'}
        : {
            tone: 'info',
            message: 'No subscription was found for this store account.',
          },
    );
  }, 'The store could not be reached.');
}
