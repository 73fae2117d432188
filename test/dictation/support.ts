import {readSpeech, type SpeechRequest} from '../../dev/readers/readSpeech';

export const TODAY = '2027-01-20';

/** Maps each field to the value that the app would offer first. */
export function readPhrase(
  target: SpeechRequest['target'],
  heard: string,
): Record<string, string | number> {
  return readSpeech({target, heard}, TODAY);
}
