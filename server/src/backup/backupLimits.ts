import {normalizeIP} from '@fastify/rate-limit';
import type {Pool} from 'pg';
import type {Config} from '../config';
import {DAY_MS, MINUTE_MS} from '../duration';
import {HttpError} from '../errors';
import type {CallerLimit} from '../http/callerLimits';
import {incrementCounter} from '../rateLimitCounters';

export const REQUEST_LIMIT: CallerLimit = {
  name: 'backup',
  maxRequestCount: 30_000,
  windowMs: MINUTE_MS,
};

const DAILY_QUOTAS = {
  'new backups': 50,
  'uploaded KiB': 50 * 1024 ** 2,
};

export interface Caller {
  ip: string;
  config: Config;
}

/** Adds `amount` to the caller's use of a daily quota, and throws a 429 once that exceeds it. */
export async function chargeQuota(
  database: Pick<Pool, 'query'>,
  {ip, config}: Caller,
  quotaName: keyof typeof DAILY_QUOTAS,
  amount: number,
): Promise<void> {
  const quota = DAILY_QUOTAS[quotaName] * config.CALLER_LIMIT_FACTOR;
  const {requestCount} = await incrementCounter(
    database,
    `${normalizeIP(ip)} ${quotaName}`,
    DAY_MS,
    amount,
  );
  if (requestCount > quota) {
    throw new HttpError(
      429,
      'rate_limited',
      `The limit is ${quota} ${quotaName} a day`,
    );
  }
}
