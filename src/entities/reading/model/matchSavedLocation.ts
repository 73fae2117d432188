import {matchesAddress} from '@/entities/address/model/matchAddress';
import {
  getLocationAddress,
  type SavedLocation,
} from '@/entities/address/model/savedLocation';
import type {Candidate} from './candidate';

/** Gives a postcode the address of its Saved Location. Among several, prefers the one that the page names. */
export function matchSavedLocation(
  candidate: Candidate,
  locations: readonly SavedLocation[],
): Candidate {
  const {field, value, address} = candidate;
  if (field !== 'pickupPostcode' && field !== 'dropoffPostcode') {
    return candidate;
  }
  const matches = locations.filter(({postcode}) => postcode === value);
  const location =
    matches.find(({name}) => address && matchesAddress(address, name)) ??
    matches[0];
  return location
    ? {...candidate, address: getLocationAddress(location)}
    : candidate;
}
