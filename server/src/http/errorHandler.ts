import {STATUS_CODES} from 'node:http';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {HttpError} from '../errors';

/** Sends `{code, message}`, and reveals nothing about an unexpected error. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const statusCode = error.statusCode ?? 500;
  reply.status(statusCode);
  if (error instanceof HttpError) {
    reply.send({code: error.code, message: error.message});
  } else if (statusCode < 500) {
    reply.send({code: 'invalid_request', message: STATUS_CODES[statusCode]});
  } else {
    request.log.error({err: error}, 'Request failed');
    reply.send({code: 'internal_error', message: STATUS_CODES[statusCode]});
  }
}
