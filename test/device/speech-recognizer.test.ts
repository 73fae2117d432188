import fc from 'fast-check';
import {Platform} from 'react-native';
import {
  FINAL_RESULT_TIMEOUT_MS,
  FIRST_WORD_TIMEOUT_MS,
  SILENCE_TIMEOUT_MS,
  START_TIMEOUT_MS,
} from '@/entities/dictation/model/dictationState';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {
  conditions,
  controller,
  expectEnded,
  replayEvents,
  startDictation,
} from './support/testDictation';
import {emitNativeEvents, PLATFORMS, voiceState} from './support/voiceEvents';

describe.each(PLATFORMS)('on $os', platform => {
  const {getPartialResult, getFinalResult, noSpeechError, audioError} =
    platform;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform.os);
  });

  test('the session requests UK English', async () => {
    await startDictation('phrase');

    expect(voiceState.locales).toEqual(['en-GB']);
  });

  test('the final result replaces the partial results', async () => {
    const dictation = await startDictation('phrase');

    await replayEvents(
      getPartialResult('sara'),
      getPartialResult('sara loyd'),
      getFinalResult('Sarah Lloyd'),
    );

    expectEnded(dictation, 'Sarah Lloyd');
  });

  test('an empty result does not erase the partial result', async () => {
    const dictation = await startDictation('phrase');

    await replayEvents(getPartialResult('Karen'), getFinalResult(''));

    expectEnded(dictation, 'Karen');
  });

  test('digits replace the number words that they revise', async () => {
    const dictation = await startDictation('phrase');

    await replayEvents(
      getPartialResult('four four seven one nine'),
      getFinalResult('44719'),
    );

    expectEnded(dictation, '44719');
  });

  test('earlier words survive a result that omits them', async () => {
    const dictation = await startDictation('continuous');

    await replayEvents(
      ...[
        'The train was cancelled',
        'The',
        'The taxi',
        'The taxi was late',
      ].map(getPartialResult),
    );

    expect(dictation.getResult().text).toBe(
      'The train was cancelled The taxi was late',
    );
  });

  test('no word is lost or doubled across pauses', async () => {
    const utteranceArbitrary = fc.record({
      words: fc.array(
        fc.constantFrom('no', 'keys', 'a', 'four', '40', 'cancelled'),
        {minLength: 1, maxLength: 5},
      ),
      hasFinalResult: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(utteranceArbitrary, {minLength: 1, maxLength: 4}),
        async utterances => {
          const dictation = await startDictation('continuous');

          for (const {words, hasFinalResult} of utterances) {
            await replayEvents(
              ...words.map((_word, index) =>
                getPartialResult(words.slice(0, index + 1).join(' ')),
              ),
              hasFinalResult ? getFinalResult(words.join(' ')) : noSpeechError,
            );
          }
          await replayEvents(noSpeechError);

          expectEnded(
            dictation,
            utterances.flatMap(({words}) => words).join(' '),
          );
        },
      ),
      {numRuns: 50},
    );
  });

  test('stop waits for the final result', async () => {
    const dictation = await startDictation('continuous');
    await replayEvents(getPartialResult('gate'));

    dictation.stop();
    await replayEvents(getFinalResult('gate locked'));

    expectEnded(dictation, 'gate locked');
  });

  test('the partial result is kept when no final result arrives', async () => {
    const dictation = await startDictation('continuous');
    await replayEvents(getPartialResult('gate locked'));

    dictation.stop();
    await jest.advanceTimersByTimeAsync(FINAL_RESULT_TIMEOUT_MS);

    expectEnded(dictation, 'gate locked');
  });

  test('an error after stop is not a failure', async () => {
    const dictation = await startDictation('continuous');
    await replayEvents(getPartialResult('gate locked'));

    dictation.stop();
    await replayEvents(audioError);

    expectEnded(dictation, 'gate locked');
  });

  test('an error while listening keeps the transcript', async () => {
    const dictation = await startDictation('continuous');

    await replayEvents(getPartialResult('gate locked'), audioError);

    expectEnded(dictation, 'gate locked', 'failed');
  });

  test('silence stops the session even if the result is repeated', async () => {
    await startDictation('continuous');
    await replayEvents(getPartialResult('gate locked'));

    await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS.continuous / 2);
    await replayEvents(getPartialResult('gate locked'));
    await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS.continuous / 2);

    expect(voiceState.stopCount).toBe(1);
  });

  test('a session without speech times out', async () => {
    const dictation = await startDictation('continuous');

    await jest.advanceTimersByTimeAsync(FIRST_WORD_TIMEOUT_MS);

    expectEnded(dictation, '', 'noSpeech');
  });

  test('a transcript ends at the length limit', async () => {
    const dictation = await startDictation('continuous');
    const longestText = 'a'.repeat(TEXT_LIMITS.notes);

    await replayEvents(
      getPartialResult(longestText),
      getPartialResult(`${longestText} more`),
    );

    expectEnded(dictation, longestText);
  });

  test('a start that never settles times out', async () => {
    voiceState.startBehavior = 'unresponsive';
    const dictation = await startDictation('phrase');

    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expectEnded(dictation, '', 'failed');
  });

  test('a start that never settles does not block the next dictation', async () => {
    voiceState.startBehavior = 'unresponsive';
    await startDictation('phrase');
    voiceState.startBehavior = 'normal';

    const dictation = await startDictation('phrase');
    await replayEvents(getFinalResult('Karen'));

    expectEnded(dictation, 'Karen');
  });

  test('a rejected start is a failure', async () => {
    voiceState.startBehavior = 'failing';

    expectEnded(await startDictation('phrase'), '', 'failed');
  });

  test('a late result from an interrupted dictation is dropped', async () => {
    const first = await startDictation('continuous');
    await replayEvents(getPartialResult('gate locked'));

    const secondPromise = startDictation('phrase');
    emitNativeEvents(getFinalResult('gate locked again'));
    const second = await secondPromise;
    await replayEvents(getFinalResult('Karen'));

    expectEnded(first, 'gate locked');
    expectEnded(second, 'Karen');
  });

  test('no session starts after an interrupt during the permission prompt', async () => {
    controller.startDictation('phrase', () => undefined).interrupt();

    await jest.advanceTimersByTimeAsync(0);

    expect(voiceState.locales).toEqual([]);
  });

  test('no session starts without permission', async () => {
    conditions.setState({isDictationAllowed: false});

    expectEnded(await startDictation('phrase'), '', 'permissionDenied');
    expect(voiceState.locales).toEqual([]);
  });
});
