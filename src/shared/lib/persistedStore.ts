import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStore} from '@/shared/services/keyValueStore';

/** A zustand store whose state changes only after it has been written to storage. */
export interface PersistedStore<State> extends Omit<
  StoreApi<State>,
  'setState'
> {
  /** A function receives the state that all earlier updates produce. */
  updateState(
    changes: Partial<State> | ((state: State) => Partial<State>),
  ): Promise<void>;
}

export async function loadPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const storedState: Partial<State> = JSON.parse(
    (await keyValueStore.getItem(key)) ?? '{}',
  );
  const {setState, ...store} = createStore<State>(() => ({
    ...defaultState,
    ...storedState,
  }));
  const runExclusive = pLimit(1);

  return {
    ...store,
    updateState: changes =>
      runExclusive(async () => {
        const state = store.getState();
        const nextState = {
          ...state,
          ...(typeof changes === 'function' ? changes(state) : changes),
        };
        await keyValueStore.setItem(key, JSON.stringify(nextState));
        setState(nextState);
      }),
  };
}
