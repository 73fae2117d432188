import {AbortError, waitUnlessAborted} from '@/shared/lib/abort';

jest.useFakeTimers();

test('resolves after the delay', async () => {
  const wait = waitUnlessAborted(250, new AbortController().signal);

  jest.advanceTimersByTime(250);

  await expect(wait).resolves.toBeUndefined();
});

test('rejects on abort while timers are paused', async () => {
  const controller = new AbortController();
  const wait = waitUnlessAborted(250, controller.signal);

  controller.abort();

  await expect(wait).rejects.toThrow(AbortError);
});

test('rejects if the signal has already aborted', async () => {
  await expect(waitUnlessAborted(250, AbortSignal.abort())).rejects.toThrow(
    AbortError,
  );
});
