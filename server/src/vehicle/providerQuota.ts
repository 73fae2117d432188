import type {Pool} from 'pg';
import type {Config} from '../config';
import {DAY_MS, SECOND_MS} from '../duration';
import {LoggableError} from '../errors';
import {incrementCounter} from '../rateLimitCounters';

/** Shortest first, so that a request refused for its rate does not use up the daily quota. */
const WINDOWS = [
  {unit: 'SECOND', windowMs: SECOND_MS},
  {unit: 'DAY', windowMs: DAY_MS},
] as const;

/** Counts one request to a provider, across all processes. Rejects if it must not be sent. */
export async function consumeProviderQuota(
  providerName: 'DVLA' | 'DVSA',
  config: Config,
  pool: Pool,
): Promise<void> {
  for (const {unit, windowMs} of WINDOWS) {
    const settingName = `${providerName}_REQUESTS_PER_${unit}` as const;
    const {requestCount} = await incrementCounter(pool, settingName, windowMs);
    if (requestCount > config[settingName]) {
      throw new LoggableError(`${settingName} is exceeded`);
    }
  }
}
