// Usage: npm run -s read:speech < CASES.jsonl. The protocol is in docs/dictation.md.
import {getLondonDate} from '@/shared/lib/londonTime';
import {serveJsonLines} from './jsonLines';
import {readSpeech, type SpeechRequest} from './readSpeech';

const today = getLondonDate(Date.now());

serveJsonLines((request: SpeechRequest) =>
  Object.fromEntries(
    Object.entries(readSpeech(request, today)).map(([field, value]) => [
      field,
      {value},
    ]),
  ),
);
