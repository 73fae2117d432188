import {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';
import {LoggableError} from '../errors';

export interface LogStream {
  write(line: string): void;
}

/** Replaces Fastify's log lines that hold the URL, and with it a registration, query or code. */
class RedactingLogController extends LogController {
  override requestCompleted(
    _error: unknown,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    reply.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
  }

  override replyAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({route: request.routeOptions.url}, 'Reply already sent');
  }

  override headersAlreadySent(error: unknown, request: FastifyRequest): void {
    this.replyAlreadySent(error, request);
  }
}

/** Messages from PostgreSQL, parsers and Fastify can quote their input, so they are omitted. */
function serializeError(
  error: FastifyError,
): Record<'type' | 'code' | 'message' | 'stack', string> {
  return {
    type: error.constructor.name,
    code: error.code,
    message: error instanceof LoggableError ? error.message : '[redacted]',
    stack: error.stack?.replace(error.message, '') ?? '',
  };
}

export function createLoggingOptions(
  level: string,
  stream: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: {level, stream, serializers: {err: serializeError}},
    logController: new RedactingLogController({disableRequestLogging: true}),
  };
}
