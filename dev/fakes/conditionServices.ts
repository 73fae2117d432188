import type {PermissionName} from '@/shared/services/permissions';
import type {Services} from '@/shared/services/services';
import type {ConditionsStore} from './conditions';
import {createFakeBilling} from './fakeBilling';
import {createFakeSpeechRecognizer} from './fakeSpeechRecognizer';

/** The fakes that need nothing but `conditions`, and so run both in Node and in a browser. */
export function createConditionServices(
  conditions: ConditionsStore,
): Pick<
  Services,
  'billing' | 'clock' | 'network' | 'permissions' | 'speechRecognizer'
> {
  async function isGranted(name: PermissionName): Promise<boolean> {
    const {isCameraAllowed, isDictationAllowed} = conditions.getState();
    return name === 'camera' ? isCameraAllowed : isDictationAllowed;
  }

  return {
    billing: createFakeBilling(conditions),
    clock: {now: () => Date.now() + conditions.getState().clockOffsetMs},
    network: {
      isConnected: async () => conditions.getState().isOnline,
      subscribe: listener =>
        conditions.subscribe((current, previous) => {
          if (current.isOnline !== previous.isOnline) {
            listener(current.isOnline);
          }
        }),
    },
    permissions: {
      isGranted,
      requestPermission: isGranted,
      // Simulates a user who grants everything in the system's settings.
      openSystemSettings: async () =>
        conditions.setState({isCameraAllowed: true, isDictationAllowed: true}),
    },
    speechRecognizer: createFakeSpeechRecognizer(conditions),
  };
}
