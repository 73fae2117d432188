import type {
  SpeechEvent,
  SpeechRecognizer,
} from '@/shared/services/speechRecognizer';

type SpeechListener = (event: SpeechEvent) => void;

/**
 * Sequences the recognizer's sessions. A session starts only after the previous one is released,
 * a released session's late events are dropped, and a rejected call becomes an `error` event.
 */
export interface SessionManager {
  startSession(listener: SpeechListener): void;
  stopSession(): void;
  releaseSession(): void;
}

export function createSessionManager(
  recognizer: SpeechRecognizer,
): SessionManager {
  let activeEmitter: SpeechListener | null = null;
  let lastRelease: Promise<unknown> = Promise.resolve();

  function reportRejection(call: Promise<void>, emit: SpeechListener): void {
    call.catch(() => emit({type: 'error', code: 'failed'}));
  }

  function releaseSession(): void {
    if (activeEmitter) {
      activeEmitter = null;
      // A failed release must not block later sessions.
      lastRelease = lastRelease.then(() =>
        Promise.allSettled([recognizer.releaseSession()]),
      );
    }
  }

  return {
    async startSession(listener) {
      function emitEvent(event: SpeechEvent): void {
        if (activeEmitter === emitEvent) {
          listener(event);
        }
      }

      releaseSession();
      activeEmitter = emitEvent;
      await lastRelease;
      if (activeEmitter === emitEvent) {
        reportRejection(recognizer.startSession(emitEvent), emitEvent);
      }
    },
    stopSession() {
      if (activeEmitter) {
        reportRejection(recognizer.stopSession(), activeEmitter);
      }
    },
    releaseSession,
  };
}
