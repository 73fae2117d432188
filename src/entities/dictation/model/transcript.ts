import {containsNumberWord} from '@/entities/reading/model/speech/numberWords';
import {joinNonEmpty} from '@/shared/lib/text';

/** The words of one dictation, which can span several recognizer sessions. */
export interface Transcript {
  committedText: string;
  /** The words that the recognizer may still revise. */
  hypothesis: string;
}

export const EMPTY_TRANSCRIPT: Transcript = {committedText: '', hypothesis: ''};

export function getTranscriptText(transcript: Transcript): string {
  return joinNonEmpty([transcript.committedText, transcript.hypothesis], ' ');
}

export function commitHypothesis(transcript: Transcript): Transcript {
  return {committedText: getTranscriptText(transcript), hypothesis: ''};
}

/**
 * A hypothesis normally replaces the previous one. But Android sends empty hypotheses, and after a
 * pause iOS may send only the new words, so one that would discard most of the text does not.
 */
export function applyHypothesis(
  transcript: Transcript,
  text: string,
): Transcript {
  const hypothesis = text.trim();
  if (isRevision(transcript.hypothesis, hypothesis)) {
    return {...transcript, hypothesis};
  }
  const hasNewWords = !transcript.hypothesis
    .toLowerCase()
    .includes(hypothesis.toLowerCase());
  return hasNewWords
    ? {...commitHypothesis(transcript), hypothesis}
    : transcript;
}

/** A revision halves the text only by turning number words into digits. */
function isRevision(previous: string, next: string): boolean {
  return (
    next.length * 2 >= previous.length ||
    (containsNumberWord(previous) && /\d/.test(next))
  );
}
