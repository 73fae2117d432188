import {createHash} from 'node:crypto';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {
  BACKUP_ID_PATTERN,
  BACKUP_NOT_FOUND_CODE,
  BINARY_CONTENT_TYPE,
  decodeUpload,
  MAX_MISSING_QUERY_COUNT,
  MAX_UPLOAD_BYTE_COUNT,
  PART_NAME_PATTERN,
  type Upload,
} from '../../../contract/backup';
import type {ServerContext} from '../context';
import {HttpError} from '../errors';
import {createRateLimitOptions} from '../http/callerLimits';
import {chargeQuota, REQUEST_LIMIT} from './backupLimits';
import {type LockedBackup, runUpload} from './backupLock';
import {collectParts, scheduleGarbageCollection} from './garbageCollection';
import {eraseBackup, findHead, formatEtag, storeHead} from './headRepository';
import {
  findMissingNames,
  findPart,
  getStoredByteCount,
  storePart,
} from './partRepository';

const HEAD_URL = '/backup/:code';
const PART_URL = `${HEAD_URL}/parts/:name`;
/** Keeps a DELETE within the app's timeout. The hourly collection deletes any remaining parts. */
const MAX_ERASURE_BATCH_COUNT = 5;

const NAME_SCHEMA = {type: 'string', pattern: PART_NAME_PATTERN};
/** A GET of the head skips this, so that a malformed code is an unknown code. */
const PARAMS_SCHEMA = {
  type: 'object',
  properties: {
    code: {type: 'string', pattern: BACKUP_ID_PATTERN},
    name: NAME_SCHEMA,
  },
};
const MISSING_BODY_SCHEMA = {
  type: 'object',
  required: ['names'],
  properties: {
    names: {
      type: 'array',
      items: NAME_SCHEMA,
      maxItems: MAX_MISSING_QUERY_COUNT,
    },
  },
};

interface HeadRoute {
  Params: {code: string};
}

interface PartRoute {
  Params: {code: string; name: string};
}

export function registerBackupRoutes(
  app: FastifyInstance,
  {config, pool}: ServerContext,
): void {
  const options = {
    bodyLimit: MAX_UPLOAD_BYTE_COUNT,
    config: {rateLimit: createRateLimitOptions(REQUEST_LIMIT, config)},
  };
  const validatedOptions = {...options, schema: {params: PARAMS_SCHEMA}};

  async function handleUpload(
    request: FastifyRequest<HeadRoute>,
    store: (backup: LockedBackup, upload: Upload) => Promise<void>,
  ): Promise<void> {
    const upload = parseUpload(request.body);
    const caller = {ip: request.ip, config};
    await chargeQuota(
      pool,
      caller,
      'uploaded KiB',
      Math.ceil(getStoredByteCount(upload) / 1024),
    );
    await runUpload(pool, caller, hashCode(request), backup =>
      store(backup, upload),
    );
  }

  app.addContentTypeParser(
    BINARY_CONTENT_TYPE,
    {parseAs: 'buffer'},
    (_request, body, done) => done(null, body),
  );

  app.get<HeadRoute>(HEAD_URL, options, async (request, reply) => {
    const head = await findHead(pool, hashCode(request));
    if (!head) {
      throw new HttpError(404, BACKUP_NOT_FOUND_CODE, 'No such backup');
    }
    reply.type(BINARY_CONTENT_TYPE).headers({
      ETag: formatEtag(head.checksum),
      'Last-Modified': head.storedAt.toUTCString(),
    });
    return head.sealed;
  });

  app.put<HeadRoute>(HEAD_URL, validatedOptions, async (request, reply) => {
    await handleUpload(request, (backup, upload) =>
      storeHead(backup, upload, request.headers),
    );
    return reply.status(204).send();
  });

  app.delete<HeadRoute>(HEAD_URL, options, async (request, reply) => {
    const id = hashCode(request);
    await eraseBackup(pool, id, request.headers);
    await collectParts(pool, id, MAX_ERASURE_BATCH_COUNT);
    return reply.status(204).send();
  });

  app.get<PartRoute>(PART_URL, validatedOptions, async (request, reply) => {
    const sealed = await findPart(pool, hashCode(request), request.params.name);
    if (!sealed) {
      throw new HttpError(404, BACKUP_NOT_FOUND_CODE, 'No such part');
    }
    return reply.type(BINARY_CONTENT_TYPE).send(sealed);
  });

  app.put<PartRoute>(PART_URL, validatedOptions, async (request, reply) => {
    await handleUpload(request, (backup, upload) =>
      storePart(backup, request.params.name, upload),
    );
    return reply.status(204).send();
  });

  app.post<HeadRoute & {Body: {names: string[]}}>(
    `${HEAD_URL}/missing`,
    {...options, schema: {body: MISSING_BODY_SCHEMA}},
    async request => ({
      missingNames: await findMissingNames(
        pool,
        hashCode(request),
        request.body.names,
      ),
    }),
  );

  scheduleGarbageCollection(app, pool);
}

/** The code authorizes access to a backup, so a database dump must not reveal it. */
function hashCode({params}: FastifyRequest<HeadRoute>): Buffer {
  return createHash('sha256').update(params.code).digest();
}

function parseUpload(body: unknown): Upload {
  const upload = Buffer.isBuffer(body) && decodeUpload(body);
  if (!upload) {
    throw new HttpError(
      400,
      'invalid_upload',
      'The body is malformed or exceeds the limits of a part',
    );
  }
  if (
    createHash('sha256').update(upload.sealed).digest('hex') !== upload.checksum
  ) {
    throw new HttpError(
      400,
      'checksum_mismatch',
      'The body does not match its checksum',
    );
  }
  return upload;
}
