import type {Address} from '@/entities/address/model/address';
import type {Vehicle} from '@/entities/vehicle/model/vehicle';
import type {VehicleCheck} from '@/entities/vehicle/model/vehicleCheck';
import {getLondonDate} from '@/shared/lib/londonTime';
import type {PlainDate} from '@/shared/lib/plainDate';
import type {JobPay} from './jobPay';
import type {JobProgress} from './status';

/** What the job form edits. Optional text is an empty string. */
export interface JobDetails extends Vehicle, JobPay {
  jobNumber: string;
  driverIdSuffix: string;
  authCode: string;
  coordinatorName: string;
  tradePlate: string;
  /** Always a check of `reg`. */
  vehicleCheck: VehicleCheck | null;
  pickup: Address | null;
  dropoff: Address | null;
  scheduledDate: PlainDate | null;
  notes: string;
}

export interface Job extends JobDetails, JobProgress {
  id: string;
  createdAt: number;
  updatedAt: number;
}

/** The two ends of a job's route. */
export const STOP_LABELS = {pickup: 'Pickup', dropoff: 'Drop-off'};

export type Stop = keyof typeof STOP_LABELS;

/** The London day on which the job was delivered, else scheduled, else created. */
export function getWorkDate({
  statusTimes,
  scheduledDate,
  createdAt,
}: Job): PlainDate {
  if (statusTimes.delivered) {
    return getLondonDate(statusTimes.delivered.at);
  }
  return scheduledDate ?? getLondonDate(createdAt);
}

export function isJobFinished({status}: Job): boolean {
  return status === 'delivered' || status === 'cancelled';
}

/** The date for tax and MOT badges. A finished job keeps the badges of the day of its check. */
export function getCheckReferenceDate(job: Job, today: PlainDate): PlainDate {
  return isJobFinished(job) && job.vehicleCheck
    ? getLondonDate(job.vehicleCheck.checkedAt)
    : today;
}

/** Returns an empty string without a `suffix`. A prefix that was typed again is not repeated. */
export function formatDriverId(prefix: string, suffix: string): string {
  if (suffix === '') {
    return '';
  }
  // A numeric prefix is exempt, because suffix "12" after prefix "1" is not a repetition.
  const repeatsPrefix =
    /\D/.test(prefix) &&
    prefix.length > 1 &&
    suffix.toUpperCase().startsWith(prefix.toUpperCase());
  return prefix + (repeatsPrefix ? suffix.slice(prefix.length) : suffix);
}
