import rateLimit, {
  type FastifyRateLimitStore,
  type RateLimitOptions,
} from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import type {Pool} from 'pg';
import type {Config} from '../config';
import {MINUTE_MS} from '../duration';
import {HttpError} from '../errors';
import {
  deleteExpiredCounters,
  incrementCounter,
  type RateLimit,
} from '../rateLimitCounters';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

/** A caller is an IPv4 address or an IPv6 /64. Many phones can share one carrier address. */
export interface CallerLimit extends RateLimit {
  /** Routes whose limits have the same name share one counter. */
  name: string;
}

/** Returns the value for a route's `config.rateLimit`. */
export function createRateLimitOptions(
  limit: CallerLimit,
  config: Config,
): RateLimitOptions {
  return {
    groupId: ` ${limit.name}`,
    max: limit.maxRequestCount * config.CALLER_LIMIT_FACTOR,
    timeWindow: limit.windowMs,
  };
}

/** Keeps the counters in PostgreSQL, so that all processes enforce one limit. */
export async function registerCallerLimits(
  app: FastifyInstance,
  pool: Pool,
): Promise<void> {
  class PostgresStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, callback, windowMs) => {
      incrementCounter(pool, key, windowMs).then(
        ({requestCount, remainingMs}) =>
          callback(null, {current: requestCount, ttl: remainingMs}),
        callback,
      );
    };

    child(): FastifyRateLimitStore {
      return this;
    }
  }

  await app.register(rateLimit, {
    global: false,
    store: PostgresStore,
    errorResponseBuilder: (_request, {after}) =>
      new HttpError(429, 'rate_limited', `Retry in ${after}`),
  });

  const cleanupTimer = setInterval(() => {
    deleteExpiredCounters(pool).catch(error =>
      app.log.error({err: error}, 'Rate limit cleanup failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(cleanupTimer));
}
