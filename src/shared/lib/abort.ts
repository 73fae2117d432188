/** The user or the system cancelled the operation. It is not a failure to report. */
export class AbortError extends Error {}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AbortError();
  }
}
