export const MIN_ADDRESS_QUERY_LENGTH = 2;
export const MAX_ADDRESS_QUERY_LENGTH = 200;

/** One element of the response body of `GET /address?q=`. An unknown part is an empty string. */
export interface AddressSuggestion {
  line1: string;
  line2: string;
  town: string;
  postcode: string;
}

export function isValidAddressQuery(query: string): boolean {
  return (
    query.trim().length >= MIN_ADDRESS_QUERY_LENGTH &&
    query.length <= MAX_ADDRESS_QUERY_LENGTH
  );
}
