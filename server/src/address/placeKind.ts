/** From the most to the least likely destination of a job. */
export const PLACE_KINDS = [
  'operatorSite',
  'auction',
  'locality',
  'business',
  'street',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

/** Auctions and compounds, which are suggested ahead of comparable matches. */
export const TRADE_SITE_KINDS: readonly PlaceKind[] = [
  'operatorSite',
  'auction',
];

/** These kinds contain many addresses, whereas any other is one address. */
export function isStreetOrLocality(kind: PlaceKind): boolean {
  return kind === 'street' || kind === 'locality';
}
