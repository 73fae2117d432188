import {buildChangeTrackingTriggers} from './changeTrackingTriggers';

export const CREATE_HANDOVERS = [
  // pickup and dropoff each hold a StopRecord as JSON.
  `CREATE TABLE handovers (
    jobId TEXT PRIMARY KEY NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    bodyType TEXT NOT NULL,
    pickup TEXT NOT NULL,
    dropoff TEXT NOT NULL
  )`,
  ...buildChangeTrackingTriggers('handovers', 'jobs', 'jobId'),
  'ALTER TABLE photos ADD COLUMN handoverSlot TEXT',
];
