-- Up Migration

-- Unlogged, so that counting a request never waits for the disk. A crash only resets the counts.
CREATE UNLOGGED TABLE rate_limit_counters (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
