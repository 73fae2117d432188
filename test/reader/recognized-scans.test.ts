import {readScan, type Scan} from '@/entities/reading/model/readScan';
import {getBestValues, loadJsonLines, TODAY} from './support';

interface ScanCase extends Scan {
  id: string;
  /** Null means that the field must not be offered. */
  expect: Record<string, string | number | null>;
}

test.each(loadJsonLines<ScanCase>('scans/generated.jsonl'))(
  'reads $id',
  scanCase => {
    const {costPence, ...values} = getBestValues(readScan(scanCase, TODAY));
    const answer: Record<string, unknown> = {...values, totalPence: costPence};
    const scoredValues = Object.keys(scanCase.expect).map(field => [
      field,
      answer[field] ?? null,
    ]);

    expect(Object.fromEntries(scoredValues)).toEqual(scanCase.expect);
  },
);
