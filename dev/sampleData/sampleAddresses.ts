import type {AddressSuggestion} from '@contract/address';

const ROWS = [
  ['Ashgrove Car Auctions', 'Airfield Road', 'Camberley', 'GU17 9ZZ'],
  ['Ashgrove Car Auctions', 'Quarry Lane', 'Leeds', 'LS26 0ZZ'],
  ['Ashgrove Car Auctions', 'Dock Street', 'Bristol', 'BS11 9ZZ'],
  ['Beacon Fleet Services', '5 Station Road', 'Leeds', 'LS1 4ZZ'],
  ['Clydeside Motor Auctions', 'Ferry Road', 'Glasgow', 'G51 4ZZ'],
  ['Dragon Van Centre', 'Unit 3, Harbour Way', 'Cardiff', 'CF10 4ZZ'],
  ['Fenland Vehicle Storage', 'Drove Road', 'Peterborough', 'PE1 5ZZ'],
  ['Harbourside Motors', '21 Quay Street', 'Southampton', 'SO14 3ZZ'],
  ['Kingsway Car Supermarket', '140 Kingsway', 'Manchester', 'M19 1ZZ'],
  ['Lagan Trade Cars', '9 Mill Street', 'Belfast', 'BT3 9ZZ'],
  ['Midland Remarketing', 'Foundry Lane', 'Birmingham', 'B24 9ZZ'],
  ['Moorfield Compound', 'Moorfield Road', 'Leeds', 'LS19 7ZZ'],
  ['O’Neill & Sons Garage', '2 High Street', 'York', 'YO1 8ZZ'],
  ['Pennine Commercials', 'Canal Road', 'Bradford', 'BD1 4ZZ'],
  ['Thameside Prestige', '77 Wharf Road', 'London', 'E16 2ZZ'],
  ['Tyne Vehicle Logistics', 'Shipyard Way', 'Gateshead', 'NE10 0ZZ'],
] as const;

/** Invented businesses, for autocomplete without the open address data. */
export const SAMPLE_ADDRESSES: AddressSuggestion[] = ROWS.map(
  ([line1, line2, town, postcode]) => ({line1, line2, town, postcode}),
);
