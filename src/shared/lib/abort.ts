/** The user or the system cancelled the operation. It is not a failure to report. */
export class AbortError extends Error {}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AbortError();
  }
}

/** Rejects as soon as `signal` aborts. A timer alone would not end, because Android pauses timers in the background. */
export function waitUnlessAborted(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    function handleAbort(): void {
      clearTimeout(timer);
      reject(new AbortError());
    }
    signal.addEventListener('abort', handleAbort);
  });
}
