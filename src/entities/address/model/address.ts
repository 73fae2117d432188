import {joinNonEmpty} from '@/shared/lib/text';

/** An unknown part is an empty string. A postcode alone is a valid address. */
export interface PostalAddress {
  line1: string;
  line2: string;
  town: string;
  postcode: string;
}

/** A job's own copy of an address. Editing the Saved Location does not change it. */
export interface Address extends PostalAddress {
  name: string;
  savedLocationId: string | null;
}

export function createAddress(parts: Partial<Address>): Address {
  return {
    name: '',
    line1: '',
    line2: '',
    town: '',
    postcode: '',
    savedLocationId: null,
    ...parts,
  };
}

export function formatPostalAddress({
  line1,
  line2,
  town,
  postcode,
}: PostalAddress): string {
  return joinNonEmpty([line1, line2, town, postcode], ', ');
}

export function formatAddress(address: Address): string {
  return joinNonEmpty([address.name, formatPostalAddress(address)], ', ');
}

/** Splits an address into its first part and the rest, for a two-line row. */
export function summarizeAddress({
  name,
  line1,
  line2,
  town,
  postcode,
}: Address): {title: string; subtitle: string} {
  const [title = '', ...otherParts] = [
    name,
    line1,
    line2,
    town,
    postcode,
  ].filter(Boolean);
  return {title, subtitle: otherParts.join(', ')};
}

/** The postcode, or the most specific part that exists without one. */
export function getShortAddress({
  name,
  line1,
  town,
  postcode,
}: Address): string {
  return postcode || name || town || line1;
}
