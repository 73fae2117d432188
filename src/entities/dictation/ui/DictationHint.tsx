import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {useServices} from '@/shared/services/services';
import type {SpeechErrorCode} from '@/shared/services/speechRecognizer';
import {Notice} from '@/shared/ui/Notice';
import {useAction} from '@/shared/ui/useAction';
import type {Dictation} from '../model/useDictation';

const HINTS: Record<SpeechErrorCode, {title: string; message: string}> = {
  noSpeech: {
    title: 'Nothing heard',
    message: 'Hold the phone closer and try again.',
  },
  permissionDenied: {
    title: 'Microphone is off',
    message: Platform.select({
      ios: 'Allow Microphone and Speech Recognition in Settings to dictate. You can still type.',
      default:
        'Allow the microphone in Settings to dictate. You can still type.',
    }),
  },
  modelUnavailable: {
    title: 'Offline UK English is not set up',
    message: Platform.select({
      ios: 'On Wi-Fi, open Settings › General › Keyboard, add English (UK) and turn on Dictation. You can still type.',
      default:
        'Search your phone’s Settings for “speech recognition” and download English (UK). It needs Android 12 or later. You can still type.',
    }),
  },
  failed: {
    title: 'Dictation stopped',
    message:
      'A call or another app may be using the microphone. Try again, or type instead.',
  },
};

/** Says why the last dictation failed and what to do. Renders nothing if it did not fail. */
export function DictationHint({
  dictation: {errorCode, reset},
}: {
  dictation: Dictation;
}): ReactElement | null {
  const {permissions} = useServices();
  const openSettings = useAction(async () => {
    await permissions.openSystemSettings();
    reset();
  }, 'Settings did not open.');

  if (errorCode === null) {
    return null;
  }
  return (
    <Notice
      tone={errorCode === 'noSpeech' ? 'info' : 'warning'}
      {...HINTS[errorCode]}
      action={
        errorCode === 'permissionDenied'
          ? {label: 'Open Settings', onPress: openSettings.run}
          : undefined
      }
    />
  );
}
