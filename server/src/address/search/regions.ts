/** Present and former postal counties. Any word that ends in "shire" also counts as one. */
const COUNTY_NAMES =
  `angus argyll beds berks bucks cambs ceredigion cleveland clwyd cornwall
  cumbria devon dorset dyfed essex fife glamorgan glos gwent gwynedd hants herts humberside kent
  lancs leics lincs lothian merseyside middlesex middx midlands midlothian norfolk northants
  northumberland notts oxon powys rutland somerset staffs suffolk surrey sussex wilts worcs
  yorks`.split(/\s+/);

const COUNTY = [
  `(?:(?:north|south|east|west|mid) )?(?:[a-z]+shire|${COUNTY_NAMES.join('|')})`,
  '(?:county|co) (?:antrim|armagh|derry|down|durham|fermanagh|londonderry|tyrone)',
  'greater (?:london|manchester)',
  'isle of wight',
  'tyne (?:and )?wear',
].join('|');
const NATION = 'england|scotland|wales|northern ireland';
const COUNTRY = 'uk|gb|united kingdom|great britain';
const TRAILING_REGION_PATTERN = new RegExp(
  `(?: (?:${COUNTY}))?(?: (?:${NATION}))?(?: (?:${COUNTRY}))?$`,
);

/** Removes the county and country that end `normalizedText`. Few imported addresses have them. */
export function removeRegion(normalizedText: string): string {
  return ` ${normalizedText}`.replace(TRAILING_REGION_PATTERN, '').trim();
}
