import {
  type Address,
  formatPostalAddress,
} from '@/entities/address/model/address';
import {matchesAddress} from '@/entities/address/model/matchAddress';
import {getLocationAddress} from '@/entities/address/model/savedLocation';
import {dedupeBy} from '@/shared/lib/array';
import {getSearchKey} from '@/shared/lib/searchKey';
import {MIN_ADDRESS_QUERY_LENGTH} from '@contract/address';
import type {RecentValues} from './recentValues';

const MAX_MATCH_COUNT = 3;

export function dedupeAddresses(addresses: readonly Address[]): Address[] {
  return dedupeBy(addresses, address =>
    getSearchKey(formatPostalAddress(address)),
  );
}

/** Matches Saved Locations, then the addresses of recent jobs. Needs no network. */
export function findKnownAddresses(
  {savedLocations, addresses}: RecentValues,
  text: string,
): Address[] {
  if (text.trim().length < MIN_ADDRESS_QUERY_LENGTH) {
    return [];
  }
  const knownAddresses = [
    ...savedLocations.map(getLocationAddress),
    ...addresses,
  ];
  return dedupeAddresses(
    knownAddresses.filter(address => matchesAddress(address, text)),
  ).slice(0, MAX_MATCH_COUNT);
}
