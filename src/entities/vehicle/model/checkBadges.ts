import {addDays, formatShortDate, type PlainDate} from '@/shared/lib/plainDate';
import type {VehicleRecord} from '@contract/vehicle';

const DUE_SOON_DAY_COUNT = 30;

interface CheckBadge {
  subject: 'Tax' | 'MOT';
  tone: 'success' | 'warning' | 'danger';
  label: string;
}

type BadgeState = Omit<CheckBadge, 'subject'>;

/** A due date that has passed by `today` counts as expired, whatever status the record holds. */
export function getCheckBadges(
  record: VehicleRecord,
  today: PlainDate,
): [tax: CheckBadge, mot: CheckBadge] {
  return [
    {subject: 'Tax', ...getTaxState(record, today)},
    {subject: 'MOT', ...getMotState(record, today)},
  ];
}

/** The line that accompanies a red tax badge, or null. */
export function getTradePlateNote([taxBadge]: readonly CheckBadge[]):
  string | null {
  return taxBadge?.tone === 'danger' ? 'Trade plates cover tax, not MOT' : null;
}

function getTaxState(
  {taxStatus, taxDue}: VehicleRecord,
  today: PlainDate,
): BadgeState {
  if (taxStatus === 'unknown') {
    return {tone: 'warning', label: 'Tax unknown'};
  }
  if (taxStatus === 'sorn') {
    return {tone: 'danger', label: 'SORN'};
  }
  if (taxStatus === 'untaxed' || (taxDue && taxDue < today)) {
    return {tone: 'danger', label: 'Untaxed'};
  }
  if (taxDue && isDueSoon(taxDue, today)) {
    return {
      tone: 'warning',
      label: `Tax due ${formatShortDate(taxDue, today)}`,
    };
  }
  return {tone: 'success', label: 'Taxed'};
}

function getMotState(
  {motStatus, motExpiry}: VehicleRecord,
  today: PlainDate,
): BadgeState {
  if (motStatus === 'unknown') {
    return {tone: 'warning', label: 'MOT unknown'};
  }
  if (motStatus === 'no_details') {
    return {tone: 'warning', label: 'No MOT details'};
  }
  if (motStatus === 'expired' || (motExpiry && motExpiry < today)) {
    return {tone: 'danger', label: 'MOT expired'};
  }
  if (motExpiry && isDueSoon(motExpiry, today)) {
    return {
      tone: 'warning',
      label: `MOT due ${formatShortDate(motExpiry, today)}`,
    };
  }
  return {
    tone: 'success',
    label: motStatus === 'valid' ? 'MOT valid' : 'MOT not needed',
  };
}

function isDueSoon(dueDate: PlainDate, today: PlainDate): boolean {
  return dueDate <= addDays(today, DUE_SOON_DAY_COUNT);
}
