import {
  buildWorkDateCondition,
  isPayable,
  type JobSummary,
  listJobSummaries,
} from '@/entities/job/model/jobSummary';
import {
  getLegTotals,
  type Leg,
  LEG_MODE_LABELS,
  type LegMode,
  type LegPayer,
} from '@/entities/leg/model/leg';
import type {Database} from '@/shared/db/database';
import {sumBy} from '@/shared/lib/array';
import {type DateRange, isInRange} from '@/shared/lib/dateRange';
import {getKeys} from '@/shared/lib/object';

export type JobIdentity = Pick<
  JobSummary,
  'jobNumber' | 'reg' | 'vin' | 'clientName'
>;
export type LedgerLeg = Leg & JobIdentity;

/** The payable jobs by work date and the legs by their own date, both oldest first. */
export interface Ledger {
  jobs: JobSummary[];
  legs: LedgerLeg[];
}

export interface Totals {
  jobCount: number;
  jobWithoutFeeCount: number;
  feePence: number;
  costPenceByPayer: Record<LegPayer, number>;
  /** The modes that were used, whoever paid. */
  modes: {mode: LegMode; legCount: number; costPence: number}[];
  /** The fees less the costs that the driver bears. */
  balancePence: number;
}

export async function loadLedger(
  database: Database,
  range: DateRange,
): Promise<Ledger> {
  const [jobs, legs] = await Promise.all([
    listJobSummaries(database, buildWorkDateCondition(range)),
    database.query<LedgerLeg>(
      `SELECT legs.*, jobNumber, reg, vin, clientName FROM legs JOIN jobs ON jobs.id = jobId
        WHERE date BETWEEN ? AND ? ORDER BY date, createdAt, jobId, sortOrder`,
      [range.start, range.end],
    ),
  ]);
  return {jobs: jobs.filter(isPayable), legs};
}

export function sliceLedger({jobs, legs}: Ledger, range: DateRange): Ledger {
  return {
    jobs: jobs.filter(job => isInRange(job.workDate, range)),
    legs: legs.filter(leg => isInRange(leg.date, range)),
  };
}

/** The one calculation behind the screen, the expenses claim and the CSV. */
export function computeTotals({jobs, legs}: Ledger): Totals {
  function sumCosts(payer: LegPayer): number {
    return getLegTotals(legs.filter(leg => leg.payer === payer)).costPence;
  }

  const feePence = sumBy(jobs, job => job.earnedPence ?? 0);
  const costPenceByPayer = {
    driver: sumCosts('driver'),
    claim: sumCosts('claim'),
    company: sumCosts('company'),
  };
  const modes = getKeys(LEG_MODE_LABELS).map(mode => {
    const modeLegs = legs.filter(leg => leg.mode === mode);
    return {
      mode,
      legCount: modeLegs.length,
      costPence: getLegTotals(modeLegs).costPence,
    };
  });
  return {
    jobCount: jobs.length,
    jobWithoutFeeCount: jobs.filter(job => job.earnedPence === null).length,
    feePence,
    costPenceByPayer,
    modes: modes.filter(({legCount}) => legCount > 0),
    balancePence: feePence - costPenceByPayer.driver,
  };
}
