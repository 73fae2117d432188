import type {Address} from '@/entities/address/model/address';
import type {LegMode} from '@/entities/leg/model/leg';
import type {PlainDate} from '@/shared/lib/plainDate';
import type {BoundingBox} from '@/shared/services/textRecognizer';

/** The fields that a scan or a dictation can fill, each in its stored form. */
export interface ReadingValues {
  reg: string;
  vin: string;
  pickupPostcode: string;
  dropoffPostcode: string;
  /** A postcode that is not identified as the pickup or the drop-off. */
  postcode: string;
  jobNumber: string;
  authCode: string;
  coordinatorName: string;
  tradePlate: string;
  scheduledDate: PlainDate;
  mode: LegMode;
  fromText: string;
  toText: string;
  costPence: number;
  distanceMiles: number;
}

export type ReadingField = keyof ReadingValues;

/** A possible value of a field. A union that narrows on `field`. */
export type Candidate<Field extends ReadingField = ReadingField> = {
  [Name in Field]: {
    field: Name;
    value: ReadingValues[Name];
    /** From 0 to 1. Absent for dictation. */
    confidence?: number;
    /** Where a scan found the value. */
    box?: BoundingBox;
    /** For a postcode, the whole address if it is known. */
    address?: Address;
  };
}[Field];

/** The candidates of each field, best first. A field without candidates is absent. */
export type Reading = {[Field in ReadingField]?: Candidate<Field>[]};

/** A candidate below this confidence is marked for the driver to check. */
export const HIGH_CONFIDENCE = 0.9;

/** Per field. */
export const MAX_CANDIDATE_COUNT = 4;
