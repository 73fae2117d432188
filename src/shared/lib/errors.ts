/** An error whose message is written for the driver and is shown unchanged. */
export class UserFacingError extends Error {}

/** Matches SQLite's, Android's and iOS's messages, none of which comes with a stable code. */
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/**
 * Returns the text to show for `error`.
 * `failureSummary` says what did not happen, such as "The job was not saved."
 */
export function describeFailure(
  error: unknown,
  failureSummary: string,
): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (STORAGE_FULL_PATTERN.test(getErrorMessage(error))) {
    return `${failureSummary} Your phone’s storage is full. Free some space and try again.`;
  }
  return `${failureSummary} Please try again.`;
}
