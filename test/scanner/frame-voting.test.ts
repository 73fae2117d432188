import fc from 'fast-check';
import {isDoubtful} from '@/entities/reading/model/acceptance';
import type {Reading} from '@/entities/reading/model/candidate';
import {addVotes, tallyVotes} from '@/features/scanner/model/votes';

const JOB_NUMBER_FRAME: Reading = {
  jobNumber: [{field: 'jobNumber', value: 'J1001', confidence: 0.95}],
};

function buildRegFrame(value: string, confidence = 0.95): Reading {
  return {reg: [{field: 'reg', value, confidence}]};
}

function tallyFrames(frames: Reading[]) {
  return tallyVotes(frames.reduce(addVotes, {}));
}

test('one misreading is outvoted and becomes a runner-up', () => {
  const frames = ['AB12CDE', 'AB12CDE', 'AB12COE'].map(reg =>
    buildRegFrame(reg),
  );

  expect(tallyFrames(frames).reg).toMatchObject([
    {value: 'AB12CDE'},
    {value: 'AB12COE'},
  ]);
});

test('an even split makes the best candidate doubtful', () => {
  const {reg} = tallyFrames([
    buildRegFrame('AB12CDE'),
    buildRegFrame('AB12COE'),
  ]);

  expect(isDoubtful(reg![0]!)).toBe(true);
});

test('a long run of one value is outvoted by three frames of another', () => {
  const frames = [
    ...Array(50).fill(buildRegFrame('AB12CDE')),
    ...Array(3).fill(buildRegFrame('AB12CDF')),
  ];

  expect(tallyFrames(frames).reg![0]!.value).toBe('AB12CDF');
});

test('a value survives frames that do not show its field', () => {
  const frames = [
    JOB_NUMBER_FRAME,
    ...Array(20).fill(buildRegFrame('AB12CDE')),
  ];

  expect(tallyFrames(frames)).toMatchObject(JOB_NUMBER_FRAME);
});

test('fields keep their order of first appearance', () => {
  const frames = [
    JOB_NUMBER_FRAME,
    {...buildRegFrame('AB12CDE'), ...JOB_NUMBER_FRAME},
  ];

  expect(Object.keys(tallyFrames(frames))).toEqual(['jobNumber', 'reg']);
});

test('a different vehicle discards the earlier values', () => {
  const frames = [
    JOB_NUMBER_FRAME,
    buildRegFrame('AB12CDE'),
    buildRegFrame('LD21WNB'),
  ];

  expect(tallyFrames(frames)).toEqual(buildRegFrame('LD21WNB'));
});

test('a doubtful registration does not count as a different vehicle', () => {
  const frames = [
    JOB_NUMBER_FRAME,
    buildRegFrame('AB12CDE'),
    buildRegFrame('LD21WNB', 0.4),
  ];

  expect(tallyFrames(frames)).toMatchObject(JOB_NUMBER_FRAME);
});

test('voting never gives a value more confidence than any frame gave it', () => {
  const frameArbitrary = fc.record({
    value: fc.constantFrom('AB12CDE', 'AB12COE', 'LD21WNB'),
    confidence: fc.double({min: 0, max: 1, noNaN: true}),
  });

  fc.assert(
    fc.property(fc.array(frameArbitrary, {minLength: 1}), frames => {
      const {reg} = tallyFrames(
        frames.map(({value, confidence}) => buildRegFrame(value, confidence)),
      );

      for (const {value, confidence} of reg!) {
        const frameConfidences = frames
          .filter(frame => frame.value === value)
          .map(frame => frame.confidence);
        expect(confidence).toBeLessThanOrEqual(Math.max(...frameConfidences));
      }
    }),
  );
});
