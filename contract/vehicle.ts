export const TAX_STATUSES = ['taxed', 'untaxed', 'sorn', 'unknown'] as const;
export const MOT_STATUSES = [
  'valid',
  'expired',
  'no_details',
  'not_required',
  'unknown',
] as const;

export type TaxStatus = (typeof TAX_STATUSES)[number];
export type MotStatus = (typeof MOT_STATUSES)[number];

/** The response body of `GET /vehicle?reg=`. Dates are `YYYY-MM-DD`. */
export interface VehicleRecord {
  reg: string;
  make: string | null;
  model: string | null;
  year: number | null;
  colour: string | null;
  fuel: string | null;
  taxStatus: TaxStatus;
  taxDue: string | null;
  motStatus: MotStatus;
  /** When `motStatus` is `not_required`, the date on which the first test is due. */
  motExpiry: string | null;
}

/** The error `code` that tells an unknown registration apart from any other 404 response. */
export const VEHICLE_NOT_FOUND_CODE = 'vehicle_not_found';
