import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import {Platform} from 'react-native';
import type {
  SpeechErrorCode,
  SpeechRecognizer,
} from '@/shared/services/speechRecognizer';

const LOCALE = 'en-GB';

const ERROR_CODES: Record<string, SpeechErrorCode> = {
  // Android's SpeechRecognizer.ERROR_* constants
  6: 'noSpeech',
  7: 'noSpeech',
  9: 'permissionDenied',
  12: 'modelUnavailable',
  13: 'modelUnavailable',
  // iOS's NSError codes
  102: 'modelUnavailable',
  201: 'modelUnavailable',
  1110: 'noSpeech',
  // Added to the iOS module by our patch
  on_device_unsupported: 'modelUnavailable',
  permission_denied: 'permissionDenied',
};

function getErrorCode({error}: SpeechErrorEvent): SpeechErrorCode {
  // iOS reports an NSError as `recognition_fail` with the message `<code>/<description>`.
  const nativeCode =
    error?.code === 'recognition_fail'
      ? error.message?.split('/')[0]
      : error?.code;
  return ERROR_CODES[nativeCode ?? ''] ?? 'failed';
}

export const deviceSpeechRecognizer: SpeechRecognizer = {
  async startSession(listener) {
    function emitHypothesis({value}: SpeechResultsEvent): void {
      listener({type: 'hypothesis', text: value?.[0] ?? ''});
    }

    // The library subscribes these handlers in `start` and unsubscribes them in `destroy`.
    Voice.onSpeechStart = () => listener({type: 'ready'});
    Voice.onSpeechError = event =>
      listener({type: 'error', code: getErrorCode(event)});
    Voice.onSpeechPartialResults = event => {
      // On iOS this repeats the Results event, with the alternatives.
      if (Platform.OS === 'android') {
        emitHypothesis(event);
      }
    };
    // Android sends End and then its only Results. iOS sends Results for each guess and then End.
    Voice.onSpeechResults = event => {
      emitHypothesis(event);
      if (Platform.OS === 'android') {
        listener({type: 'end'});
      }
    };
    Voice.onSpeechEnd = () => {
      if (Platform.OS === 'ios') {
        listener({type: 'end'});
      }
    };
    await Voice.start(LOCALE, {REQUEST_PERMISSIONS_AUTO: false});
  },
  async stopSession() {
    await Voice.stop();
  },
  async releaseSession() {
    await Voice.destroy();
  },
};
