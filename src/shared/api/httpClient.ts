import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {SECOND_MS} from '@/shared/lib/duration';
import type {Network} from '@/shared/services/network';
import {ApiError, type ApiErrorKind} from './apiError';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** 404 is absent, because only the body tells the server's own 404 from a proxy's. */
const ERROR_KIND_BY_STATUS = new Map<number | undefined, ApiErrorKind>([
  [429, 'rateLimited'],
  [501, 'notConfigured'],
]);

export interface HttpRequest extends Omit<
  AxiosRequestConfig,
  'baseURL' | 'signal' | 'timeout'
> {
  signal?: AbortSignal;
}

export interface HttpClient {
  /**
   * Rejects with an ApiError, or with axios's CanceledError if `request.signal` aborts.
   * To handle an error status itself, the caller passes `validateStatus`.
   */
  sendRequest<Body = unknown>(
    request: HttpRequest,
  ): Promise<AxiosResponse<Body>>;
}

/** Without `serverUrl`, every request fails as `notConfigured`. */
export function createHttpClient(
  serverUrl: string | undefined,
  network: Pick<Network, 'isConnected'>,
): HttpClient {
  return {
    async sendRequest({signal, ...request}) {
      if (!(await network.isConnected())) {
        throw new ApiError('offline');
      }
      if (!serverUrl) {
        throw new ApiError('notConfigured');
      }

      // On iOS, axios's `timeout` limits only the idle time, so a slow transfer could outlast it.
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      signal?.addEventListener('abort', abortRequest);
      if (signal?.aborted) {
        abortRequest();
      }
      try {
        return await axios.request({
          ...request,
          baseURL: serverUrl,
          signal: controller.signal,
        });
      } catch (error) {
        throw signal?.aborted ? error : new ApiError(classifyError(error));
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}

function classifyError(error: unknown): ApiErrorKind {
  if (axios.isCancel(error)) {
    return 'timeout';
  }
  const status = axios.isAxiosError(error) ? error.response?.status : undefined;
  return ERROR_KIND_BY_STATUS.get(status) ?? 'unavailable';
}
