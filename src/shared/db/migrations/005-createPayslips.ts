import {buildChangeTrackingTriggers} from './changeTrackingTriggers';
import {buildFileReferenceTriggers} from './fileReferenceTriggers';

export const CREATE_PAYSLIPS = [
  `CREATE TABLE payslips (
    id TEXT PRIMARY KEY NOT NULL,
    filePath TEXT NOT NULL,
    fileName TEXT NOT NULL,
    sourceSha256 TEXT NOT NULL,
    readOutcome TEXT NOT NULL,
    periodStart TEXT,
    periodEnd TEXT,
    grossPence INTEGER,
    netPence INTEGER,
    clientName TEXT NOT NULL,
    isConfirmed INTEGER NOT NULL,
    areLinesVerified INTEGER NOT NULL,
    importedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX payslipsByPeriod ON payslips (isConfirmed, periodEnd DESC, id)',
  'CREATE INDEX payslipsBySource ON payslips (sourceSha256)',

  // jobId is not a foreign key. A backup reads payslips and jobs as separate records, so it can
  // hold a line whose job was deleted in between, and must still restore.
  `CREATE TABLE payslipLines (
    id TEXT PRIMARY KEY NOT NULL,
    payslipId TEXT NOT NULL REFERENCES payslips (id) ON DELETE CASCADE,
    sortOrder INTEGER NOT NULL,
    kind TEXT NOT NULL,
    amountPence INTEGER,
    text TEXT NOT NULL,
    jobNumbers TEXT NOT NULL,
    reg TEXT,
    date TEXT,
    jobId TEXT,
    linkSource TEXT NOT NULL
  )`,
  'CREATE INDEX payslipLinesByPayslip ON payslipLines (payslipId, sortOrder)',
  'CREATE INDEX payslipLinesByJob ON payslipLines (jobId)',

  ...buildFileReferenceTriggers('payslips', 'filePath'),
  ...buildChangeTrackingTriggers('payslips', 'payslips', 'id'),
  ...buildChangeTrackingTriggers('payslipLines', 'payslips', 'payslipId'),
];
