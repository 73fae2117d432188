import {useEffect, useMemo, useState} from 'react';
import type {Candidate} from '@/entities/reading/model/candidate';
import {readText} from '@/entities/reading/model/readText';
import {describeFailure} from '@/shared/lib/errors';
import type {PlainDate} from '@/shared/lib/plainDate';
import {useToday} from '@/shared/lib/useNow';
import {useServices} from '@/shared/services/services';
import {listJobCandidates} from './jobReading';

interface TextResult {
  candidates: Candidate[];
  errorMessage?: string;
}

interface PastedJob extends TextResult {
  text: string;
  setText(text: string): void;
}

/** Starts with the clipboard's text, and reads it again after each edit. */
export function usePastedJob(): PastedJob {
  const {clipboard} = useServices();
  const today = useToday();
  const [text, setText] = useState('');
  const result = useMemo(() => readJobText(text, today), [text, today]);

  useEffect(() => {
    clipboard.readText().then(
      // The driver may have typed while the clipboard was being read.
      clipboardText => setText(typedText => typedText || clipboardText),
      // If access is refused, the driver can still paste into the field.
      () => undefined,
    );
  }, [clipboard]);

  return {...result, text, setText};
}

function readJobText(text: string, today: PlainDate): TextResult {
  try {
    return {candidates: listJobCandidates(readText(text, today))};
  } catch (error) {
    return {
      candidates: [],
      errorMessage: describeFailure(error, 'The text could not be read.'),
    };
  }
}
