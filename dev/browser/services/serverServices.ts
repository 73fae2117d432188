import {createHttpBackend} from '@/shared/api/httpBackend';
import {createHttpBackupApi} from '@/shared/api/httpBackupApi';
import {createHttpClient} from '@/shared/api/httpClient';
import type {Services} from '@/shared/services/services';
import {createMemoryBackend} from '../../../test/fakes/memoryBackend';
import {createMemoryBackupApi} from '../../../test/fakes/memoryBackupApi';
import type {ConditionsStore} from '../../fakes/conditions';
import {createBrowserUploadMap} from './browserUploadMap';

/** Empty if the preview runs without the server. */
export const SERVER_URL: string = import.meta.env.SERVER_URL;

export function createServerServices(
  conditions: ConditionsStore,
): Pick<Services, 'backend' | 'backupApi'> {
  if (!SERVER_URL) {
    return {
      backend: createMemoryBackend(conditions),
      backupApi: createMemoryBackupApi(conditions, createBrowserUploadMap()),
    };
  }
  const httpClient = createHttpClient(SERVER_URL, {
    isConnected: async () => conditions.getState().isOnline,
  });
  return {
    backend: createHttpBackend(httpClient),
    backupApi: createHttpBackupApi(httpClient),
  };
}
