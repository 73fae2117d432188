import {useNavigation} from '@react-navigation/native';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useIsPro} from '@/entities/subscription/model/useIsPro';
import {useServices} from '@/shared/services/services';
import type {VehicleCheck} from './vehicleCheck';

export interface VehicleChecker {
  /** Idle while the sheet is closed. Its variable is the registration. */
  request: UseMutationResult<VehicleCheck, Error, string>;
  startCheck(reg: string): Promise<void>;
}

/** `onResult` is also called for an answer that arrives after the sheet was closed. */
export function useVehicleCheck(
  onResult: (check: VehicleCheck) => unknown,
): VehicleChecker {
  const navigation = useNavigation();
  const {backend, clock, network} = useServices();
  const isPro = useIsPro();

  const request = useMutation({
    async mutationFn(reg: string) {
      const check = {
        ...(await backend.lookUpVehicle(reg)),
        checkedAt: clock.now(),
      };
      await onResult(check);
      return check;
    },
  });

  async function startCheck(reg: string): Promise<void> {
    // Without signal nothing can be bought either, so that message takes priority over Upgrade.
    if (!isPro && (await network.isConnected())) {
      request.reset();
      navigation.navigate('Upgrade', {reason: 'vehicleCheck'});
    } else {
      request.mutate(reg);
    }
  }

  return {request, startCheck};
}
