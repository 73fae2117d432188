import {useState} from 'react';
import type {Reading} from '@/entities/reading/model/candidate';
import {type Dictation, useDictation} from './useDictation';

interface SpokenResult {
  /** The words of the latest dictation. */
  transcript: string;
  reading: Reading;
}

export interface SpokenReading extends SpokenResult {
  dictation: Dictation;
  /** Starts a dictation whose fields are added to `baseReading`, or replace those in it. */
  startListening(baseReading: Reading): void;
}

export function useSpokenReading(
  readTranscript: (transcript: string) => Reading,
): SpokenReading {
  const dictation = useDictation('continuous');
  const [result, setResult] = useState<SpokenResult>({
    transcript: '',
    reading: {},
  });

  function startListening(baseReading: Reading): void {
    setResult({transcript: '', reading: baseReading});
    dictation.start(transcript =>
      setResult({
        transcript,
        reading: {...baseReading, ...readTranscript(transcript)},
      }),
    );
  }

  return {...result, dictation, startListening};
}
