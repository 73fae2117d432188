import {Buffer} from 'buffer';
import type {AxiosResponse} from 'axios';
import {array, object, string} from 'yup';
import {
  type BackupApi,
  BackupFullError,
  type BackupRequest,
  HeadChangedError,
  MissingPartsError,
} from '@/shared/services/backupApi';
import {
  BACKUP_NOT_FOUND_CODE,
  BINARY_CONTENT_TYPE,
  encodeUpload,
  type Upload,
} from '@contract/backup';
import {ApiError} from './apiError';
import {validateBody} from './httpBackend';
import type {HttpClient, HttpRequest} from './httpClient';

const ERROR_CLASS_BY_STATUS = new Map<number, new () => Error>([
  [409, MissingPartsError],
  [412, HeadChangedError],
  [507, BackupFullError],
]);

const missingNamesSchema = object({
  missingNames: array(string().defined()).defined(),
}).defined();

export function createHttpBackupApi(httpClient: HttpClient): BackupApi {
  /** Any other status is a failure, because a Wi-Fi sign-in page responds to everything with 200. */
  async function sendRequest<Body>(
    {backupId, signal}: BackupRequest,
    expectedStatuses: number[],
    {url = '', ...options}: HttpRequest,
  ): Promise<AxiosResponse<Body>> {
    const response = await httpClient.sendRequest<Body>({
      ...options,
      url: `/backup/${backupId}${url}`,
      signal,
      // The HTTP client reports a 429 itself.
      validateStatus: status => status !== 429,
    });
    if (!expectedStatuses.includes(response.status)) {
      const ErrorClass = ERROR_CLASS_BY_STATUS.get(response.status);
      throw ErrorClass ? new ErrorClass() : new ApiError('unavailable');
    }
    return response;
  }

  return {
    async getHead(request) {
      const response = await sendRequest<ArrayBuffer>(request, [200, 404], {
        responseType: 'arraybuffer',
      });
      if (isNotFound(response)) {
        return null;
      }
      // If a proxy has removed the ETag, the next write would have no precondition.
      const {etag} = response.headers;
      if (!etag) {
        throw new ApiError('unavailable');
      }
      return {sealed: readBinaryBody(response), etag};
    },
    async putHead(request, upload, expectedEtag) {
      await sendRequest(
        request,
        [204],
        buildPut(upload, buildPrecondition(expectedEtag)),
      );
    },
    async getPart(request, name) {
      const response = await sendRequest<ArrayBuffer>(request, [200, 404], {
        url: `/parts/${name}`,
        responseType: 'arraybuffer',
      });
      if (isNotFound(response)) {
        throw new ApiError('notFound');
      }
      return readBinaryBody(response);
    },
    async putPart(request, name, upload) {
      await sendRequest(request, [204], {
        ...buildPut(upload),
        url: `/parts/${name}`,
      });
    },
    async findMissingParts(request, names) {
      const {data} = await sendRequest(request, [200], {
        method: 'POST',
        url: '/missing',
        data: {names},
      });
      return validateBody(data, missingNamesSchema).missingNames;
    },
    async deleteBackup(request, expectedEtag) {
      await sendRequest(request, [204], {
        method: 'DELETE',
        headers: buildPrecondition(expectedEtag),
      });
    },
  };
}

function buildPrecondition(
  expectedEtag: string | null,
): Record<string, string> {
  return expectedEtag === null
    ? {'If-None-Match': '*'}
    : {'If-Match': expectedEtag};
}

function buildPut(
  upload: Upload,
  headers?: Record<string, string>,
): HttpRequest {
  return {
    method: 'PUT',
    headers: {...headers, 'Content-Type': BINARY_CONTENT_TYPE},
    // A copy, because axios sends a view's whole underlying buffer.
    data: new Uint8Array(encodeUpload(upload)).buffer,
  };
}

function readBinaryBody({
  headers,
  data,
}: AxiosResponse<ArrayBuffer>): Uint8Array {
  if (headers['content-type'] !== BINARY_CONTENT_TYPE) {
    throw new ApiError('unavailable');
  }
  return new Uint8Array(data);
}

/** Tells the server's own 404 from a proxy's. */
function isNotFound({status, data}: AxiosResponse<ArrayBuffer>): boolean {
  return status === 404 && Buffer.from(data).includes(BACKUP_NOT_FOUND_CODE);
}
