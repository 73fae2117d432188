import './fakeVoiceModule';
import {deviceSpeechRecognizer} from '@/device/deviceSpeechRecognizer';
import {
  createDictationController,
  type DictationController,
} from '@/entities/dictation/model/dictationController';
import {
  type DictationMode,
  type DictationState,
} from '@/entities/dictation/model/dictationState';
import {getTranscriptText} from '@/entities/dictation/model/transcript';
import {createConditionsStore} from '../../../dev/fakes/conditions';
import {createConditionServices} from '../../../dev/fakes/conditionServices';
import {
  emitNativeEvents,
  type NativeEvent,
  resetVoiceState,
  voiceState,
} from './voiceEvents';

export const conditions = createConditionsStore();
export let controller: DictationController;

export async function replayEvents(...eventGroups: NativeEvent[][]) {
  for (const events of eventGroups) {
    emitNativeEvents(events);
    await jest.advanceTimersByTimeAsync(100);
  }
}

export async function startDictation(mode: DictationMode) {
  let state: DictationState;
  const handle = controller.startDictation(mode, nextState => {
    state = nextState;
  });
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...handle,
    getResult: () => ({
      status: state.status,
      text: getTranscriptText(state.transcript),
      errorCode: state.errorCode,
    }),
  };
}

type TestDictation = Awaited<ReturnType<typeof startDictation>>;

export function expectEnded(
  dictation: TestDictation,
  text: string,
  errorCode: string | null = null,
) {
  expect(dictation.getResult()).toEqual({status: 'idle', text, errorCode});
  expect(voiceState.isRecording).toBe(false);
}

beforeEach(() => {
  resetVoiceState();
  conditions.setState({isDictationAllowed: true});
  controller = createDictationController({
    permissions: createConditionServices(conditions).permissions,
    speechRecognizer: deviceSpeechRecognizer,
  });
});

afterEach(() => jest.runAllTimersAsync());
