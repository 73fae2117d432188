import {assertEqual, type ServiceChecks} from './serviceCheck';

const KEY = 'serviceCheck';

export function createKeyValueStoreChecks(
  serviceName: 'keyValueStore' | 'secretStore',
): ServiceChecks {
  return {
    'returns the last value that was set': async ({[serviceName]: store}) => {
      await store.setItem(KEY, 'first');
      await store.setItem(KEY, 'Siân £12.40 🚗');
      assertEqual(await store.getItem(KEY), 'Siân £12.40 🚗');
    },

    'returns null for an unknown key': async ({[serviceName]: store}) => {
      await store.setItem(KEY, 'value');
      assertEqual(await store.getItem(`${KEY}Unknown`), null);
    },

    'returns null for a removed key': async ({[serviceName]: store}) => {
      await store.setItem(KEY, 'value');
      await store.removeItem(KEY);
      assertEqual(await store.getItem(KEY), null);
    },
  };
}
