import {getSearchKey} from '@/shared/lib/searchKey';
import {type Address, formatAddress} from './address';

/** True if every word of `searchText` occurs in the address, ignoring case, spacing and punctuation. */
export function matchesAddress(address: Address, searchText: string): boolean {
  const addressText = getSearchKey(formatAddress(address));
  return searchText
    .split(/[\s,]+/)
    .every(word => addressText.includes(getSearchKey(word)));
}
