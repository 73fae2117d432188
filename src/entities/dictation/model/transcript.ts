import {
  containsNumberWord,
  startsWithSpokenNumber,
} from '@/entities/reading/model/speech/numberWords';
import {joinNonEmpty} from '@/shared/lib/text';

/** The words of one dictation, which can span several recognizer sessions. */
export interface Transcript {
  committedText: string;
  /** The words that the recognizer may still revise. */
  hypothesis: string;
}

/** A hypothesis shorter than this fraction of the previous one is a revision only if it has digits for words. */
const MIN_REVISION_RATIO = 0.5;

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

function isRevision(previous: string, next: string): boolean {
  return (
    next.length >= MIN_REVISION_RATIO * previous.length ||
    isRewrittenInDigits(previous, next)
  );
}

/** True for "job 447" after "job four four seven", but not for "LS1", which starts the next phrase. */
function isRewrittenInDigits(previous: string, next: string): boolean {
  const hasSameStart =
    previous.charAt(0).toLowerCase() === next.charAt(0).toLowerCase();
  return (
    /\d/.test(next) &&
    containsNumberWord(previous) &&
    (hasSameStart || startsWithSpokenNumber(previous))
  );
}
