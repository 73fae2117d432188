import {parsePostcode} from '../../../../contract/postcode';
import type {PlaceKind} from '../placeKind';
import {DISTRICT_PATTERN, getDistrict} from '../postcodeParts';

interface PostTownRecord {
  kind: 'postTown';
  /** A postcode sector or district. */
  prefix: string;
  town: string;
}

/** An unknown part is empty. */
export interface LocationRecord {
  kind: PlaceKind | 'postcode';
  name: string;
  /** The address lines between the name and the locality. */
  lines: string[];
  /** The last address line as published: a village, a town or sometimes a county. */
  locality: string;
  district: string;
  postcode: string;
  /** Text that is searchable but not displayed. */
  keywords: string;
}

/** What every file format is converted to. */
export type AddressRecord = PostTownRecord | LocationRecord;

/** Returns one record, or none if `fields` lacks a name or a valid postcode or district. */
export function createLocationRecords(
  kind: LocationRecord['kind'],
  fields: Partial<LocationRecord>,
): LocationRecord[] {
  const {name = '', lines = [], locality = '', keywords = ''} = fields;
  const postcode = parsePostcode(fields.postcode ?? '') ?? '';
  const district = fields.district ?? getDistrict(postcode);
  const isValid =
    DISTRICT_PATTERN.test(district) && (kind === 'postcode' || name !== '');
  return isValid
    ? [
        {
          kind,
          name,
          lines: lines.filter(Boolean),
          locality,
          district,
          postcode,
          keywords,
        },
      ]
    : [];
}
