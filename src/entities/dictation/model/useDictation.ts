import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState, Keyboard} from 'react-native';
import type {SpeechErrorCode} from '@/shared/services/speechRecognizer';
import {
  type DictationHandle,
  useDictationController,
} from './dictationController';
import type {
  DictationMode,
  DictationState,
  DictationStatus,
} from './dictationState';
import {getTranscriptText} from './transcript';

export interface Dictation {
  status: DictationStatus;
  errorCode: SpeechErrorCode | null;
  /** Calls `onTranscript` with everything heard so far, each time that changes. */
  start(onTranscript: (text: string) => void): void;
  stop(): void;
  /** Closes the microphone at once and clears `errorCode`. */
  reset(): void;
}

/** Runs a component's dictations, and interrupts them when the driver leaves the screen or the app. */
export function useDictation(mode: DictationMode): Dictation {
  const controller = useDictationController();
  const handleRef = useRef<DictationHandle>(null);
  const [state, setState] = useState<DictationState | null>(null);
  const status = state?.status ?? 'idle';

  const reset = useCallback(() => {
    handleRef.current?.interrupt();
    setState(null);
  }, []);

  useFocusEffect(useCallback(() => reset, [reset]));

  useEffect(() => {
    // Android reports its own permission prompt as the app going to the background.
    if (status === 'authorizing') {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        handleRef.current?.interrupt();
      }
    });
    return () => subscription.remove();
  }, [status]);

  function start(onTranscript: (text: string) => void): void {
    Keyboard.dismiss();
    let previousText = '';
    handleRef.current = controller.startDictation(mode, nextState => {
      setState(nextState);
      const text = getTranscriptText(nextState.transcript);
      if (text !== previousText) {
        previousText = text;
        onTranscript(text);
      }
    });
  }

  return {
    status,
    errorCode: state?.errorCode ?? null,
    start,
    stop: () => handleRef.current?.stop(),
    reset,
  };
}
