import {compactIdentifier} from '@contract/identifier';
import {type Address, formatAddress} from './address';

/** True if every word of `searchText` occurs in the address, ignoring case and spacing. */
export function matchesAddress(address: Address, searchText: string): boolean {
  const addressText = compactIdentifier(formatAddress(address));
  return searchText
    .split(/[\s,]+/)
    .every(word => addressText.includes(compactIdentifier(word)));
}
