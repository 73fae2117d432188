import fc from 'fast-check';
import {
  applyTransition,
  canTransition,
  type JobProgress,
  STATUS_LABELS,
  STATUS_TIME_LABELS,
} from '@/entities/job/model/status';
import {getKeys} from '@/shared/lib/object';

const DRAFT: JobProgress = {status: 'draft', statusTimes: {}};
const TARGET_STATUSES = getKeys(STATUS_TIME_LABELS);

const progressArbitrary = fc
  .array(fc.constantFrom(...TARGET_STATUSES), {size: 'medium'})
  .map(statuses =>
    statuses.reduce(
      (progress, status, now) =>
        canTransition(progress.status, status)
          ? applyTransition(progress, status, now)
          : progress,
      DRAFT,
    ),
  );

test('only the specified transitions are allowed', () => {
  const allowedTransitions = getKeys(STATUS_LABELS).flatMap(from =>
    TARGET_STATUSES.filter(to => canTransition(from, to)).map(
      to => `${from} > ${to}`,
    ),
  );

  expect(allowedTransitions).toEqual([
    'draft > in_progress',
    'draft > cancelled',
    'in_progress > collected',
    'in_progress > cancelled',
    'collected > delivered',
    'collected > cancelled',
    'delivered > collected',
  ]);
});

test('a disallowed transition throws', () => {
  expect(() => applyTransition(DRAFT, 'delivered', 0)).toThrow(
    'cannot be marked Delivered',
  );
});

test('after any sequence of transitions, the current status has the latest time', () => {
  fc.assert(
    fc.property(progressArbitrary, ({status, statusTimes}) => {
      const statusesByTime = getKeys(statusTimes).sort(
        (first, second) => statusTimes[first]!.at - statusTimes[second]!.at,
      );
      expect(statusesByTime.at(-1) ?? 'draft').toBe(status);
    }),
  );
});

test('reopening keeps the original collection time', () => {
  const collected = applyTransition(
    applyTransition(DRAFT, 'in_progress', 1),
    'collected',
    2,
  );

  const reopened = applyTransition(
    applyTransition(collected, 'delivered', 3),
    'collected',
    4,
  );

  expect(reopened).toEqual(collected);
});
