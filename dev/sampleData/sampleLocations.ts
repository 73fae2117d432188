import type {SavedLocation} from '@/entities/address/model/savedLocation';

const ROWS = [
  ['North Compound', 'compound', 'Gelderd Road', 'Leeds', 'LS12 6HW'],
  ['Riverside Motors', 'dealer', '14 Wharf Road', 'Derby', 'DE24 8UX'],
  ['Eastgate Cars', 'dealer', '2 Mill Lane', 'Birmingham', 'B33 0TJ'],
  [
    'Trafford Vehicle Auctions',
    'auction',
    'Unit 7, Canal Way',
    'Manchester',
    'M17 1AB',
  ],
  [
    'Don Valley Fleet Centre',
    'compound',
    'Forge Street',
    'Sheffield',
    'S9 1XU',
  ],
  ['Castle Van Sales', 'dealer', '88 Abbey Road', 'Nottingham', 'NG7 2TG'],
] as const;

/** Invented businesses. */
export const SAMPLE_LOCATIONS: SavedLocation[] = ROWS.map(
  ([name, type, line1, town, postcode], index) => ({
    id: `sample-location-${index}`,
    name,
    type,
    line1,
    line2: '',
    town,
    postcode,
  }),
);
