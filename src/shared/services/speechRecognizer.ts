export type SpeechErrorCode =
  | 'noSpeech'
  | 'permissionDenied'
  /** The phone has no on-device UK English model, or dictation is switched off. */
  | 'modelUnavailable'
  | 'failed';

export type SpeechEvent =
  /** The microphone is open. It can arrive more than once. */
  | {type: 'ready'}
  /** The session's best guess so far. It replaces the previous hypothesis. */
  | {type: 'hypothesis'; text: string}
  /** The last hypothesis was final. The recognizer ends a session like this at a pause. */
  | {type: 'end'}
  | {type: 'error'; code: SpeechErrorCode};

/** On-device UK English recognition. It runs one session at a time. */
export interface SpeechRecognizer {
  /** May never settle. The `ready` event is the sign of success. */
  startSession(listener: (event: SpeechEvent) => void): Promise<void>;
  /** Asks for the final hypothesis, which may never arrive. */
  stopSession(): Promise<void>;
  /** Closes the microphone and removes the listener. Await it before the next `startSession`. */
  releaseSession(): Promise<void>;
}
