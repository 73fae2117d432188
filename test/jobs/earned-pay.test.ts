import {getEarnedPence} from '@/entities/job/model/jobPay';

test.each([
  ['delivered', 5800, 1000, 2000, 6800],
  ['cancelled', 5800, 1000, 2000, 3000],
  ['cancelled', 5800, null, null, null],
  ['delivered', null, null, 2000, null],
  ['delivered', 0, null, null, 0],
])(
  'a %s job with fee %p, waiting fee %p and cancellation fee %p earns %p',
  (status, feePence, waitingFeePence, cancellationFeePence, expectedPence) => {
    expect(
      getEarnedPence({status, feePence, waitingFeePence, cancellationFeePence}),
    ).toBe(expectedPence);
  },
);
