import type {Address, PostalAddress} from './address';

export const LOCATION_TYPE_LABELS = {
  auction: 'Auction',
  dealer: 'Dealer',
  compound: 'Compound',
  other: 'Other',
};

export type LocationType = keyof typeof LOCATION_TYPE_LABELS;

export interface SavedLocation extends PostalAddress {
  id: string;
  name: string;
  type: LocationType;
}

export function getLocationAddress({
  id,
  name,
  line1,
  line2,
  town,
  postcode,
}: SavedLocation): Address {
  return {name, line1, line2, town, postcode, savedLocationId: id};
}
