import {
  applyHypothesis,
  EMPTY_TRANSCRIPT,
  getTranscriptText,
} from '@/entities/dictation/model/transcript';

function transcribeHypotheses(...hypotheses: string[]): string {
  return getTranscriptText(
    hypotheses.reduce(applyHypothesis, EMPTY_TRANSCRIPT),
  );
}

test.each([
  ['job four four seven one nine', 'Job 44719'],
  ['double four seven one nine', '44719'],
  ['a hundred and four pounds', '£104'],
])('%p is replaced by its revision %p', (hypothesis, revision) => {
  expect(transcribeHypotheses(hypothesis, revision)).toBe(revision);
});

test('number words survive a new phrase that contains a digit', () => {
  expect(transcribeHypotheses('job four four seven from', 'LS1')).toBe(
    'job four four seven from LS1',
  );
});
