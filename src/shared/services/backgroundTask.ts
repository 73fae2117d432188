/** `signal` aborts when the system's time allowance, about 30 seconds, runs out. */
export type BackgroundHandler = (signal: AbortSignal) => Promise<void>;

/** One periodic task, which the system runs when it chooses and at most every 15 minutes. */
export interface BackgroundTask {
  /** Must be called as the process starts, because the system can start it without any screen. */
  registerHandler(handler: BackgroundHandler): void;
  /** Rejects if the user has denied the app background activity. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
