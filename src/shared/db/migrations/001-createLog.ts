import {buildFileReferenceTriggers} from './fileReferenceTriggers';

export const CREATE_LOG = [
  // pickup, dropoff, statusTimes and vehicleCheck hold JSON.
  // jobNumberKey, searchText and workDate are derived from the other columns on every write.
  `CREATE TABLE jobs (
    id TEXT PRIMARY KEY NOT NULL,
    jobNumber TEXT NOT NULL,
    driverIdSuffix TEXT NOT NULL,
    authCode TEXT NOT NULL,
    coordinatorName TEXT NOT NULL,
    tradePlate TEXT NOT NULL,
    reg TEXT NOT NULL,
    vin TEXT NOT NULL,
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    year INTEGER,
    colour TEXT NOT NULL,
    fuel TEXT NOT NULL,
    vehicleCheck TEXT NOT NULL,
    pickup TEXT NOT NULL,
    dropoff TEXT NOT NULL,
    scheduledDate TEXT,
    status TEXT NOT NULL,
    statusTimes TEXT NOT NULL,
    notes TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    jobNumberKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    workDate TEXT NOT NULL
  )`,
  // Both list indexes include searchText, so that a search scans the index and not the table.
  'CREATE INDEX jobsByCreation ON jobs (createdAt, id, searchText)',
  'CREATE INDEX jobsByStatus ON jobs (status, createdAt, id, searchText)',
  'CREATE INDEX jobsByNumber ON jobs (jobNumberKey)',
  'CREATE INDEX jobsByWorkDate ON jobs (workDate)',

  // Tombstones, because a deleted job still counts towards the monthly limit.
  `CREATE TABLE deletedJobs (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt INTEGER NOT NULL,
    deletedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX deletedJobsByCreation ON deletedJobs (createdAt)',

  `CREATE TABLE legs (
    id TEXT PRIMARY KEY NOT NULL,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    sortOrder INTEGER NOT NULL,
    mode TEXT NOT NULL,
    date TEXT NOT NULL,
    fromText TEXT NOT NULL,
    toText TEXT NOT NULL,
    distanceMiles REAL,
    costPence INTEGER NOT NULL,
    notes TEXT NOT NULL,
    receiptPath TEXT
  )`,
  'CREATE INDEX legsByJob ON legs (jobId, sortOrder)',
  'CREATE INDEX legsByDate ON legs (date)',

  `CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    category TEXT NOT NULL,
    caption TEXT NOT NULL,
    source TEXT NOT NULL,
    filePath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    byteCount INTEGER NOT NULL,
    takenAt INTEGER,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX photosByJob ON photos (jobId, createdAt)',

  `CREATE TABLE savedLocations (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    line1 TEXT NOT NULL,
    line2 TEXT NOT NULL,
    town TEXT NOT NULL,
    postcode TEXT NOT NULL
  )`,

  // state is 'pending' before a file's row is inserted, and 'released' after its row is deleted.
  `CREATE TABLE unreferencedFiles (
    path TEXT PRIMARY KEY NOT NULL,
    state TEXT NOT NULL
  )`,
  ...buildFileReferenceTriggers('legs', 'receiptPath'),
  ...buildFileReferenceTriggers('photos', 'filePath'),
];
