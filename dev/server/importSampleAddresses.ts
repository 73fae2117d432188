import type {Pool} from 'pg';
import {createLocationRecords} from '../../server/src/address/import/addressRecord';
import {replaceAddressData} from '../../server/src/address/import/replaceAddressData';
import {SAMPLE_ADDRESSES} from '../sampleData/sampleAddresses';

/** Imports each sample business, and the street that it is on. */
export function importSampleAddresses(pool: Pool): Promise<void> {
  const records = SAMPLE_ADDRESSES.flatMap(({line1, line2, town, postcode}) => [
    ...createLocationRecords('operatorSite', {
      name: line1,
      lines: [line2],
      locality: town,
      postcode,
    }),
    ...createLocationRecords('street', {
      name: line2.replace(/.*\d,? /, ''),
      postcode,
    }),
  ]);
  return replaceAddressData(pool, records, () => undefined);
}
