import type {Pool} from 'pg';

export interface RateLimit {
  maxRequestCount: number;
  windowMs: number;
}

interface Counter {
  requestCount: number;
  remainingMs: number;
}

/** Counts `amount` requests in the fixed window of `key`, which opens with its first request. */
export async function incrementCounter(
  pool: Pick<Pool, 'query'>,
  key: string,
  windowMs: number,
  amount = 1,
): Promise<Counter> {
  const {rows} = await pool.query<Counter>({
    name: 'incrementCounter',
    text: `
      INSERT INTO rate_limit_counters AS counter (key, request_count, expires_at)
      VALUES ($1, $3, now() + $2 * interval '1 millisecond')
      ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at > now()
          THEN counter.request_count + $3 ELSE $3 END,
        expires_at = CASE WHEN counter.expires_at > now()
          THEN counter.expires_at ELSE excluded.expires_at END
      RETURNING
        request_count AS "requestCount",
        date_part('epoch', expires_at - now()) * 1000 AS "remainingMs"`,
    values: [key, windowMs, amount],
  });
  return rows[0] as Counter;
}

export async function deleteExpiredCounters(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM rate_limit_counters WHERE expires_at < now()');
}
