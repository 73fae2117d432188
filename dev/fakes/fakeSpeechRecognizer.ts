import type {
  SpeechEvent,
  SpeechRecognizer,
} from '@/shared/services/speechRecognizer';
import type {ConditionsStore} from './conditions';

const WORD_INTERVAL_MS = 160;

/** Plays `conditions.spokenPhrase` word by word, and then hears silence until it is stopped. */
export function createFakeSpeechRecognizer(
  conditions: ConditionsStore,
): SpeechRecognizer {
  let sessionListener: ((event: SpeechEvent) => void) | null = null;
  let wordTimers: ReturnType<typeof setTimeout>[] = [];

  function clearWordTimers(): void {
    wordTimers.forEach(timer => clearTimeout(timer));
  }

  return {
    async startSession(listener) {
      const {spokenPhrase, isSpeechModelInstalled} = conditions.getState();
      if (!isSpeechModelInstalled) {
        listener({type: 'error', code: 'modelUnavailable'});
        return;
      }
      sessionListener = listener;
      const words = spokenPhrase.match(/\S+/g) ?? [];
      wordTimers = words.map((_word, index) => {
        const wordCount = index + 1;
        const text = words.slice(0, wordCount).join(' ');
        return setTimeout(
          () => listener({type: 'hypothesis', text}),
          wordCount * WORD_INTERVAL_MS,
        );
      });
      listener({type: 'ready'});
    },
    async stopSession() {
      clearWordTimers();
      sessionListener?.({type: 'end'});
    },
    async releaseSession() {
      clearWordTimers();
      sessionListener = null;
    },
  };
}
