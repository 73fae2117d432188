import {Platform} from 'react-native';
import {
  expectEnded,
  replayEvents,
  startDictation,
} from './support/testDictation';
import {getAndroidError, getIosError, PLATFORMS} from './support/voiceEvents';

describe('on android only', () => {
  const [{getPartialResult}] = PLATFORMS;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('a second Start and an End without Results lose nothing', async () => {
    const dictation = await startDictation('phrase');

    await replayEvents([['onSpeechStart']], getPartialResult('Karen'), [
      ['onSpeechEnd'],
    ]);
    await jest.runAllTimersAsync();

    expectEnded(dictation, 'Karen');
  });

  test('Results without matches keep the partial result', async () => {
    const dictation = await startDictation('phrase');

    await replayEvents(getPartialResult('Karen'), [
      ['onSpeechResults', {value: []}],
    ]);

    expectEnded(dictation, 'Karen');
  });
});

test.each([
  ['android', 'noSpeech', getAndroidError(6)],
  ['android', 'noSpeech', getAndroidError(7)],
  ['android', 'failed', getAndroidError(8)],
  ['android', 'permissionDenied', getAndroidError(9)],
  ['android', 'modelUnavailable', getAndroidError(12)],
  ['android', 'modelUnavailable', getAndroidError(13)],
  ['ios', 'noSpeech', getIosError(1110)],
  ['ios', 'modelUnavailable', getIosError(102)],
  ['ios', 'modelUnavailable', getIosError(201)],
  ['ios', 'modelUnavailable', getIosError('on_device_unsupported')],
  ['ios', 'permissionDenied', getIosError('permission_denied')],
  ['ios', 'failed', getIosError('start_recording')],
] as const)('%s reports %s for %j', async (os, errorCode, events) => {
  jest.replaceProperty(Platform, 'OS', os);
  const dictation = await startDictation('continuous');

  await replayEvents(events);

  expectEnded(dictation, '', errorCode);
});
