import type {JobSummary} from '@/entities/job/model/jobSummary';
import {
  type Leg,
  LEG_MODE_LABELS,
  type LegMode,
  type LegPayer,
} from '@/entities/leg/model/leg';
import {groupBy, sumBy} from '@/shared/lib/array';
import {getKeys} from '@/shared/lib/object';

interface Aggregate {
  /** The number of jobs or legs that the amount is the sum of. The default is 1. */
  rowCount?: number;
}

type JobAmount = Aggregate & Pick<JobSummary, 'workDate' | 'earnedPence'>;
export type LegAmount = Aggregate &
  Pick<Leg, 'date' | 'mode' | 'payer' | 'costPence'>;

/** The payable jobs and the legs of a date range. */
export interface Amounts {
  jobs: JobAmount[];
  legs: LegAmount[];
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

/** The one calculation behind the screen, the expenses claim and the CSV. */
export function computeTotals({jobs, legs}: Amounts): Totals {
  const legsByPayer = groupBy(legs, leg => leg.payer);
  const legsByMode = groupBy(legs, leg => leg.mode);
  const feePence = sumBy(jobs, job => job.earnedPence ?? 0);
  const costPenceByPayer = {
    driver: sumCosts(legsByPayer.get('driver')),
    claim: sumCosts(legsByPayer.get('claim')),
    company: sumCosts(legsByPayer.get('company')),
  };
  return {
    jobCount: countRows(jobs),
    jobWithoutFeeCount: countRows(jobs.filter(job => job.earnedPence === null)),
    feePence,
    costPenceByPayer,
    modes: getKeys(LEG_MODE_LABELS).flatMap(mode => {
      const modeLegs = legsByMode.get(mode);
      return modeLegs
        ? {mode, legCount: countRows(modeLegs), costPence: sumCosts(modeLegs)}
        : [];
    }),
    balancePence: feePence - costPenceByPayer.driver,
  };
}

function countRows(amounts: readonly Aggregate[]): number {
  return sumBy(amounts, amount => amount.rowCount ?? 1);
}

function sumCosts(legs: readonly LegAmount[] = []): number {
  return sumBy(legs, leg => leg.costPence);
}
