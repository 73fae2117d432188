import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {useClockValue} from '@/shared/lib/useNow';
import {type EntitlementStore, isProActive} from './entitlement';

export const [EntitlementStoreContext, useEntitlementStore] =
  createRequiredContext<EntitlementStore>('EntitlementStore');

export function useIsPro(): boolean {
  const entitlement = useStore(useEntitlementStore());
  return useClockValue(now => isProActive(entitlement, now));
}
