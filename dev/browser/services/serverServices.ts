import {createHttpBackend} from '@/shared/api/httpBackend';
import {createHttpClient} from '@/shared/api/httpClient';
import type {Services} from '@/shared/services/services';
import {createMemoryBackend} from '../../../test/fakes/memoryBackend';
import type {ConditionsStore} from '../../fakes/conditions';

/** Empty if the preview runs without the server. */
export const SERVER_URL: string = import.meta.env.SERVER_URL;

export function createServerServices(
  conditions: ConditionsStore,
): Pick<Services, 'backend'> {
  if (!SERVER_URL) {
    return {backend: createMemoryBackend(conditions)};
  }
  const httpClient = createHttpClient(SERVER_URL, {
    isConnected: async () => conditions.getState().isOnline,
  });
  return {backend: createHttpBackend(httpClient)};
}
