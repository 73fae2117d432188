import type {MotStatus, VehicleRecord} from '../../../contract/vehicle';

/** Decides between records with the same expiry date. A problem outranks everything else. */
const MOT_STATUS_PRECEDENCE: MotStatus[] = [
  'expired',
  'not_required',
  'valid',
  'no_details',
  'unknown',
];

/** Fills the gaps in `primary` from `secondary`. A status stays together with its date. */
export function mergeVehicleRecords(
  primary: VehicleRecord,
  secondary: VehicleRecord,
): VehicleRecord {
  const {taxStatus, taxDue} =
    primary.taxStatus === 'unknown' ? secondary : primary;
  const {motStatus, motExpiry} = selectMotRecord(primary, secondary);
  return {
    reg: primary.reg,
    make: primary.make ?? secondary.make,
    model: primary.model ?? secondary.model,
    year: primary.year ?? secondary.year,
    colour: primary.colour ?? secondary.colour,
    fuel: primary.fuel ?? secondary.fuel,
    taxStatus,
    taxDue,
    motStatus,
    motExpiry,
  };
}

/** The later expiry wins, because a new test reaches one provider before the other. */
function selectMotRecord(
  first: VehicleRecord,
  second: VehicleRecord,
): VehicleRecord {
  if (first.motExpiry !== second.motExpiry) {
    return (first.motExpiry ?? '') > (second.motExpiry ?? '') ? first : second;
  }
  return MOT_STATUS_PRECEDENCE.indexOf(first.motStatus) <=
    MOT_STATUS_PRECEDENCE.indexOf(second.motStatus)
    ? first
    : second;
}
