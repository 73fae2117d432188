import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PurchaseOutcome} from '@/shared/services/billing';

/** The simulated state of a phone. Fakes read it, and the preview panel and tests set it. */
export interface Conditions {
  isOnline: boolean;
  isCameraAllowed: boolean;
  isDictationAllowed: boolean;
  isDiskFull: boolean;
  isPro: boolean;
  storeBehavior: PurchaseOutcome | 'failed' | 'unavailable';
  clockOffsetMs: number;
  /** What the fake speech recognizer hears. */
  spokenPhrase: string;
  isSpeechModelInstalled: boolean;
  backendBehavior: 'normal' | 'slow' | 'failing' | 'notFound';
}

export type ConditionsStore = StoreApi<Conditions>;

export function createConditionsStore(
  overrides: Partial<Conditions> = {},
): ConditionsStore {
  return createStore<Conditions>(() => ({
    isOnline: true,
    isCameraAllowed: true,
    isDictationAllowed: true,
    isDiskFull: false,
    isPro: false,
    storeBehavior: 'purchased',
    clockOffsetMs: 0,
    spokenPhrase: '',
    isSpeechModelInstalled: true,
    backendBehavior: 'normal',
    ...overrides,
  }));
}

export function assertDiskHasSpace(conditions: ConditionsStore): void {
  if (conditions.getState().isDiskFull) {
    throw new Error('ENOSPC: no space left on device');
  }
}
