import type {ReadingField} from '@/entities/reading/model/candidate';
import type {ScanMode} from '@/entities/reading/model/readScan';
import type {Vehicle} from '@/entities/vehicle/model/vehicle';

export type ScannableField = Extract<
  ReadingField,
  'reg' | 'vin' | 'pickupPostcode' | 'dropoffPostcode'
>;

/** What the Scanner is opened for, which decides its modes and where its result goes. */
export type ScanTarget =
  | {type: 'job'}
  | {type: 'field'; field: ScannableField}
  | {type: 'receipt'; jobId: string}
  | {type: 'vehicleMatch'; vehicle: Pick<Vehicle, 'reg' | 'vin'>};

interface ScannerConfig {
  title: string;
  /** The first is the initial mode. */
  modes: [ScanMode, ...ScanMode[]];
}

const CONFIGS: Record<
  Exclude<ScanTarget['type'], 'field'> | ScannableField,
  ScannerConfig
> = {
  job: {title: 'Scan', modes: ['document', 'windscreen', 'receipt']},
  reg: {title: 'Scan Registration', modes: ['windscreen', 'document']},
  vin: {title: 'Scan VIN', modes: ['windscreen', 'document']},
  pickupPostcode: {title: 'Scan Pickup', modes: ['document']},
  dropoffPostcode: {title: 'Scan Drop-off', modes: ['document']},
  receipt: {title: 'Receipt', modes: ['receipt']},
  vehicleMatch: {title: 'Right car?', modes: ['windscreen']},
};

export function getScannerConfig(target: ScanTarget): ScannerConfig {
  return CONFIGS[target.type === 'field' ? target.field : target.type];
}
