export const DISTRICT_PATTERN = /^[A-Z]{1,2}\d[A-Z\d]?$/;

/** `GU17 9LG` becomes `GU17`. */
export function getDistrict(postcode: string): string {
  return postcode.replace(/ .*/, '');
}

/** `GU17 9LG` becomes `GU`. */
export function getArea(postcode: string): string {
  return postcode.replace(/\d.*/, '');
}

/** Most specific first: `GU17 9LG` gives `GU17 9`, `GU17` and `GU`. Also takes a sector or district. */
export function getPostcodePrefixes(postcode: string): string[] {
  const sector = postcode.replace(/( \d).*/, '$1');
  return [...new Set([sector, getDistrict(postcode), getArea(postcode)])];
}
