import {DeviceEventEmitter} from 'react-native';

export type NativeEvent = [name: string, body?: object];

const INITIAL_STATE = {
  isRecording: false,
  startBehavior: 'normal' as 'normal' | 'unresponsive' | 'failing',
  locales: [] as string[],
  stopCount: 0,
};

export const voiceState = {...INITIAL_STATE};

export function resetVoiceState() {
  Object.assign(voiceState, INITIAL_STATE, {locales: []});
}

export function emitNativeEvents(events: NativeEvent[]) {
  events.forEach(([name, body]) => DeviceEventEmitter.emit(name, body));
}

export function getAndroidError(code: number): NativeEvent[] {
  const error = {code: String(code), message: `${code}/Error`};
  return [['onSpeechError', {error}]];
}

export function getIosError(code: number | string): NativeEvent[] {
  const error =
    typeof code === 'number'
      ? {code: 'recognition_fail', message: `${code}/Error`}
      : {code};
  return [['onSpeechError', {error}]];
}

function getIosResult(text: string, isFinal: boolean): NativeEvent[] {
  return [
    ['onSpeechResults', {value: [text]}],
    ['onSpeechPartialResults', {value: [text, 'second best']}],
    ['onSpeechRecognized', {isFinal}],
  ];
}

/** The events that each native module sends, in its order. */
export const PLATFORMS = [
  {
    os: 'android',
    getPartialResult: (text: string): NativeEvent[] => [
      ['onSpeechPartialResults', {value: [text]}],
    ],
    getFinalResult: (text: string): NativeEvent[] => [
      ['onSpeechEnd', {error: false}],
      ['onSpeechResults', {value: [text, 'second best']}],
    ],
    noSpeechError: getAndroidError(7),
    audioError: getAndroidError(3),
  },
  {
    os: 'ios',
    getPartialResult: (text: string) => getIosResult(text, false),
    getFinalResult: (text: string): NativeEvent[] => [
      ...getIosResult(text, true),
      ['onSpeechEnd'],
    ],
    noSpeechError: getIosError(1110),
    audioError: getIosError('audio'),
  },
] as const;
