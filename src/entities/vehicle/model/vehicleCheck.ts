import {DAY_MS} from '@/shared/lib/duration';
import type {VehicleRecord} from '@contract/vehicle';

const STALE_AFTER_MS = DAY_MS;

export interface VehicleCheck extends VehicleRecord {
  checkedAt: number;
}

export function isCheckStale({checkedAt}: VehicleCheck, now: number): boolean {
  return now - checkedAt > STALE_AFTER_MS;
}
