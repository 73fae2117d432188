import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {Network} from '@/shared/services/network';

/** An unknown state counts as connected, so that a request is attempted. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected ?? true;
}

export function createDeviceNetwork(): Network {
  // By default, NetInfo polls a Google server every minute on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // Unlike fetch(), refresh() sees a change that happened while iOS had suspended the app.
    isConnected: async () => hasConnection(await NetInfo.refresh()),
    subscribe(listener) {
      // NetInfo also emits on subscription, on refresh() and when the connection type changes.
      let wasConnected: boolean | null = null;
      return NetInfo.addEventListener(state => {
        const isConnected = hasConnection(state);
        const hasChanged =
          wasConnected !== null && wasConnected !== isConnected;
        wasConnected = isConnected;
        if (hasChanged) {
          listener(isConnected);
        }
      });
    },
  };
}
