import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import type {
  SpeechErrorCode,
  SpeechEvent,
} from '@/shared/services/speechRecognizer';
import {
  applyHypothesis,
  commitHypothesis,
  EMPTY_TRANSCRIPT,
  getTranscriptText,
  type Transcript,
} from './transcript';

export const START_TIMEOUT_MS = 5000;
export const FIRST_WORD_TIMEOUT_MS = 8000;
export const SILENCE_TIMEOUT_MS = {phrase: 2000, continuous: 4000};
export const FINAL_RESULT_TIMEOUT_MS = 1500;

/** A `phrase` ends at the first pause. A `continuous` dictation starts a new session there. */
export type DictationMode = keyof typeof SILENCE_TIMEOUT_MS;

export type DictationStatus =
  'authorizing' | 'starting' | 'listening' | 'restarting' | 'stopping' | 'idle';

export interface DictationState {
  mode: DictationMode;
  status: DictationStatus;
  transcript: Transcript;
  /** Why the dictation ended, if it failed. */
  errorCode: SpeechErrorCode | null;
}

export type DictationEvent =
  | SpeechEvent
  | {type: 'authorized'}
  /** The time from `getTimeoutMs` passed without a change of state. */
  | {type: 'timeout'}
  /** Ends after the final result. */
  | {type: 'stop'}
  /** Ends at once. */
  | {type: 'interrupt'};

export function createInitialState(mode: DictationMode): DictationState {
  return {
    mode,
    status: 'authorizing',
    transcript: EMPTY_TRANSCRIPT,
    errorCode: null,
  };
}

/** Returns `state` itself if `event` changes nothing. No transition discards the transcript. */
export function getNextState(
  state: DictationState,
  event: DictationEvent,
): DictationState {
  if (state.status === 'idle') {
    return state;
  }
  switch (event.type) {
    case 'authorized':
      return {...state, status: 'starting'};
    case 'ready':
      return state.status === 'stopping'
        ? state
        : {...state, status: 'listening'};
    case 'hypothesis':
      return handleHypothesis(state, event.text);
    case 'end':
      return handleSessionEnd(state);
    case 'error':
      return handleError(state, event.code);
    case 'timeout':
      return handleTimeout(state);
    case 'stop':
      return state.status === 'listening'
        ? {...state, status: 'stopping'}
        : endDictation(state);
    case 'interrupt':
      return endDictation(state);
  }
}

/** How long `state` may last, or null if there is no limit. */
export function getTimeoutMs(state: DictationState): number | null {
  switch (state.status) {
    case 'starting':
    case 'restarting':
      return START_TIMEOUT_MS;
    case 'listening':
      return hasWords(state)
        ? SILENCE_TIMEOUT_MS[state.mode]
        : FIRST_WORD_TIMEOUT_MS;
    case 'stopping':
      return FINAL_RESULT_TIMEOUT_MS;
    case 'authorizing':
    case 'idle':
      return null;
  }
}

function handleHypothesis(state: DictationState, text: string): DictationState {
  const transcript = applyHypothesis(state.transcript, text);
  const transcriptText = getTranscriptText(transcript);
  // A repeated hypothesis must not postpone the silence timeout.
  if (transcriptText === getTranscriptText(state.transcript)) {
    return state;
  }
  // The limit stops a radio in the cab from keeping the microphone open.
  return transcriptText.length > TEXT_LIMITS.notes
    ? endDictation(state)
    : {...state, transcript};
}

function handleSessionEnd(state: DictationState): DictationState {
  if (state.status === 'stopping') {
    return endDictation(state);
  }
  if (state.mode === 'continuous' && state.transcript.hypothesis !== '') {
    const transcript = commitHypothesis(state.transcript);
    return {...state, status: 'restarting', transcript};
  }
  return endDictation(state, hasWords(state) ? null : 'noSpeech');
}

function handleError(
  state: DictationState,
  code: SpeechErrorCode,
): DictationState {
  // Both platforms can report a pause, or a requested stop, as an error.
  return code === 'noSpeech' || state.status === 'stopping'
    ? handleSessionEnd(state)
    : endDictation(state, code);
}

function handleTimeout(state: DictationState): DictationState {
  if (state.status !== 'listening') {
    return handleError(state, 'failed');
  }
  return hasWords(state)
    ? {...state, status: 'stopping'}
    : endDictation(state, 'noSpeech');
}

function endDictation(
  state: DictationState,
  errorCode: SpeechErrorCode | null = null,
): DictationState {
  return {...state, status: 'idle', errorCode};
}

function hasWords(state: DictationState): boolean {
  return getTranscriptText(state.transcript) !== '';
}
