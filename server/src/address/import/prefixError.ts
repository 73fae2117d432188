/** Adds the file or row in which `cause` occurred to its message. */
export function prefixError(location: string, cause: unknown): Error {
  const message = cause instanceof Error ? cause.message : String(cause);
  return new Error(`${location}: ${message}`, {cause});
}
