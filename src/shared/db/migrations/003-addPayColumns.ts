export const ADD_PAY_COLUMNS = [
  "ALTER TABLE jobs ADD COLUMN clientName TEXT NOT NULL DEFAULT ''",
  'ALTER TABLE jobs ADD COLUMN feePence INTEGER',
  'ALTER TABLE jobs ADD COLUMN waitingFeePence INTEGER',
  'ALTER TABLE jobs ADD COLUMN cancellationFeePence INTEGER',
  "ALTER TABLE legs ADD COLUMN payer TEXT NOT NULL DEFAULT 'driver'",
];
