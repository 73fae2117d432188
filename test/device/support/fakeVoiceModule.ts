import {NativeModules, Platform} from 'react-native';
import {emitNativeEvents, voiceState} from './voiceEvents';

type Callback = (error: string | false) => void;

/** Native methods run in order, later, on the main thread. */
function postToMainThread(task: () => void) {
  Promise.resolve().then(task);
}

// Follows the patched VoiceModule.java and Voice.m. Import this file before the library.
NativeModules.Voice = {
  addListener() {},
  removeListeners() {},
  startSpeech(locale: string, ...args: [object, Callback] | [Callback]) {
    const callback = args.length === 2 ? args[1] : args[0];
    voiceState.locales.push(locale);
    postToMainThread(() => {
      if (voiceState.startBehavior === 'failing') {
        callback('Not allowed to bind to service');
      } else if (Platform.OS === 'ios' && voiceState.isRecording) {
        const error = {message: 'Speech recognition already started!'};
        emitNativeEvents([['onSpeechError', {error}]]);
      } else if (voiceState.startBehavior === 'normal') {
        voiceState.isRecording = true;
        callback(false);
        emitNativeEvents([['onSpeechStart']]);
      }
    });
  },
  stopSpeech(callback: Callback) {
    voiceState.stopCount++;
    postToMainThread(() => callback(false));
  },
  destroySpeech(callback: Callback) {
    postToMainThread(() => {
      voiceState.isRecording = false;
      callback(false);
    });
  },
};
