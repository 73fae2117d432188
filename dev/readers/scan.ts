// Usage: npm run -s read:scan < CASES.jsonl. The protocol is in docs/reader.md.
import {readScan, type Scan} from '@/entities/reading/model/readScan';
import {getLondonDate} from '@/shared/lib/londonTime';
import {serveJsonLines} from './jsonLines';

const today = getLondonDate(Date.now());

serveJsonLines((scan: Scan) => {
  const bestCandidates = Object.values(readScan(scan, today)).flatMap(
    candidates => candidates[0] ?? [],
  );
  return Object.fromEntries(
    bestCandidates.map(({field, value, confidence}) => [
      field === 'costPence' ? 'totalPence' : field,
      {value, confidence},
    ]),
  );
});
